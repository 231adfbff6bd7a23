import { Stack } from './Stack';

export type MembershipParams = { Subscription: undefined; Application: undefined };

export const membershipScreens = <Stack.Group>{null}</Stack.Group>;
