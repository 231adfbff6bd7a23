import { Stack } from './Stack';

export type ContactParams = { Chat: undefined };

export const contactScreens = <Stack.Group>{null}</Stack.Group>;
