import { AccountScreen } from '../screens/account/AccountScreen';
import { Stack } from './Stack';

export type AccountParams = {
  /** The account screen where there is no tab bar to hold it. */
  Settings: undefined;
};

/** Screens that every role reaches from its account. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={AccountScreen} />
  </Stack.Group>
);
