import { ChatScreen } from '../screens/contact/ChatScreen';
import { Stack } from './Stack';

export type ContactParams = { Chat: undefined };

export const contactScreens = (
  <Stack.Group>
    <Stack.Screen name="Chat" component={ChatScreen} />
  </Stack.Group>
);
