import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { CreditsScreen } from '../screens/profile/CreditsScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TargetsScreen } from '../screens/profile/TargetsScreen';
import { WeightScreen } from '../screens/profile/WeightScreen';

export const profileScreens = {
  Profile: ProfileScreen,
  EditProfile: EditProfileScreen,
  Targets: TargetsScreen,
  Weight: WeightScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Credits: CreditsScreen,
  Paywall: PaywallScreen,
};
