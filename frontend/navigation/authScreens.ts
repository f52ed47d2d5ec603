import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { ResetCodeScreen } from '../screens/auth/ResetCodeScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { ResetRequestScreen } from '../screens/auth/ResetRequestScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';

export const authScreens = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
  ResetRequest: ResetRequestScreen,
  ResetCode: ResetCodeScreen,
  ResetPassword: ResetPasswordScreen,
};

export const onboardingScreens = { Onboarding: OnboardingScreen };
