import { SignInScreen } from '../screens/auth/SignInScreen';

export const authScreens = { SignIn: SignInScreen };

export const onboardingScreens = {};
