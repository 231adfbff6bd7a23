import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { OwnReportsScreen } from '../screens/safety/OwnReportsScreen';
import { Stack } from './Stack';

export type AccountParams = {
  /** The account screen where there is no tab bar to hold it. */
  Settings: undefined;
  EditProfile: undefined;
  OwnReports: undefined;
  DeleteAccount: undefined;
  Suspended: undefined;
};

/** Screens that every role reaches from its account. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={AccountScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="OwnReports" component={OwnReportsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
