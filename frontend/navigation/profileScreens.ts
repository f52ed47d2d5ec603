import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';

export const profileScreens = { Profile: ProfileScreen, Paywall: PaywallScreen };
