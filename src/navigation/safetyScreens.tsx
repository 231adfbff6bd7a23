import { Stack } from './Stack';

export type SafetyParams = { Report: { tripId: string } };

export const safetyScreens = <Stack.Group>{null}</Stack.Group>;
