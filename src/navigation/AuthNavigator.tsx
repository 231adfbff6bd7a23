import type { ReactElement } from 'react';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { RoleScreen } from '../screens/auth/RoleScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack, STACK_OPTIONS } from './Stack';

export type AuthParams = {
  SignIn: undefined;
  Code: { phone: string; resendAfterSeconds: number };
  Role: undefined;
  ProfileSetup: { role: 'passenger' | 'driver' };
};

export function AuthNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}

export function ProfileSetupNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Role" component={RoleScreen} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>
  );
}
