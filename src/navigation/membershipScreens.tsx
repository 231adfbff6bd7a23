import { ApplicationScreen } from '../screens/driver/application/ApplicationScreen';
import { DocumentsStep } from '../screens/driver/application/DocumentsStep';
import { LicenceStep } from '../screens/driver/application/LicenceStep';
import { ReviewStep } from '../screens/driver/application/ReviewStep';
import { VehicleStep } from '../screens/driver/application/VehicleStep';
import { SubscriptionScreen } from '../screens/driver/subscription/SubscriptionScreen';
import { Stack } from './Stack';

export type MembershipParams = {
  Subscription: undefined;
  Application: undefined;
  /** The application screen as the root of `ApplicantNavigator`. */
  ApplicantHome: undefined;
  ApplicationVehicle: { plateError: string } | undefined;
  ApplicationLicence: undefined;
  ApplicationDocuments: undefined;
  ApplicationReview: undefined;
};

export const applicationStepScreens = (
  <Stack.Group>
    <Stack.Screen name="ApplicationVehicle" component={VehicleStep} />
    <Stack.Screen name="ApplicationLicence" component={LicenceStep} />
    <Stack.Screen name="ApplicationDocuments" component={DocumentsStep} />
    <Stack.Screen name="ApplicationReview" component={ReviewStep} />
  </Stack.Group>
);

export const membershipScreens = (
  <Stack.Group>
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="Application" component={ApplicationScreen} />
    {applicationStepScreens}
  </Stack.Group>
);
