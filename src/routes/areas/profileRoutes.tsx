import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EditBioScreen } from '../../screens/profile/edit/EditBioScreen';
import { EditProfileScreen } from '../../screens/profile/edit/EditProfileScreen';
import { type PinParams, PinScreen } from '../../screens/profile/pin/PinScreen';
import { AccessLogScreen } from '../../screens/profile/privacy/AccessLogScreen';
import { ConfidentialityScreen } from '../../screens/profile/privacy/ConfidentialityScreen';
import { DeleteAccountScreen } from '../../screens/profile/privacy/DeleteAccountScreen';
import { PrivacyScreen } from '../../screens/profile/privacy/PrivacyScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ChangePasswordScreen } from '../../screens/profile/security/ChangePasswordScreen';
import { DevicesScreen } from '../../screens/profile/security/DevicesScreen';
import { SecurityScreen } from '../../screens/profile/security/SecurityScreen';

export type ProfileRoutes = {
  Profile: undefined;
  EditProfile: undefined;
  EditBio: undefined;
  Security: undefined;
  ChangePassword: undefined;
  Pin: PinParams;
  Devices: undefined;
  Privacy: undefined;
  AccessLog: undefined;
  Confidentiality: undefined;
  DeleteAccount: undefined;
};

const Stack = createNativeStackNavigator<ProfileRoutes>();

const memberScreens = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="AccessLog" component={AccessLogScreen} />
    <Stack.Screen name="Confidentiality" component={ConfidentialityScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const profileScreens = (role: Role) => (
  <>
    {role === 'member' && memberScreens}
    {role === 'provider' && (
      <Stack.Screen name="EditBio" component={EditBioScreen} />
    )}
    <Stack.Screen name="Security" component={SecurityScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Pin" component={PinScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
  </>
);
