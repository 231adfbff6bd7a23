import { useEffect, type ReactElement } from 'react';
import { ApplicationScreen } from '../screens/driver/application/ApplicationScreen';
import { markAsApplicant } from '../store/application';
import { accountScreens } from './accountScreens';
import { applicationStepScreens } from './membershipScreens';
import { Stack, STACK_OPTIONS } from './Stack';

/** For a driver who has not applied, is under review or was rejected. */
export function ApplicantNavigator(): ReactElement {
  useEffect(() => void markAsApplicant(), []);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ApplicantHome" component={ApplicationScreen} />
      {applicationStepScreens}
      {accountScreens}
    </Stack.Navigator>
  );
}
