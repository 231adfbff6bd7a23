import type { ReactElement } from 'react';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { SuspendedScreen } from '../screens/account/SuspendedScreen';
import { Stack, STACK_OPTIONS } from './Stack';

export function SuspendedNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Suspended" component={SuspendedScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
