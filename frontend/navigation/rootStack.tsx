import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { authScreens, onboardingScreens } from './authScreens';
import { communityScreens } from './communityScreens';
import { dataTransferScreens } from './dataTransferScreens';
import { learnScreens } from './learnScreens';
import { mainTabs } from './mainTabs';
import { moderationScreens } from './moderationScreens';
import { placeScreens } from './placeScreens';
import { planScreens } from './planScreens';
import { profileScreens } from './profileScreens';
import { recipeScreens } from './recipeScreens';
import { reportScreens } from './reportScreens';
import { supplementScreens } from './supplementScreens';
import { trackingScreens } from './trackingScreens';
import { OverlayProvider } from '../components/shared/OverlayProvider';
import { ScreenLogProvider } from '../context/ScreenLogContext';
import { useOptionalUser } from '../context/SessionContext';

function useIsSignedOut(): boolean {
  return useOptionalUser() === null;
}

function useNeedsOnboarding(): boolean {
  return useOptionalUser()?.isOnboarded === false;
}

function useIsOnboarded(): boolean {
  return useOptionalUser()?.isOnboarded === true;
}

export const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <OverlayProvider>{children}</OverlayProvider>,
  groups: {
    SignedOut: { if: useIsSignedOut, screens: authScreens },
    Onboarding: { if: useNeedsOnboarding, screens: onboardingScreens },
    SignedIn: {
      if: useIsOnboarded,
      screenLayout: ({ children }) => <ScreenLogProvider>{children}</ScreenLogProvider>,
      screens: {
        Tabs: mainTabs,
        ...profileScreens,
        ...trackingScreens,
        ...reportScreens,
        ...supplementScreens,
        ...dataTransferScreens,
        ...recipeScreens,
        ...moderationScreens,
        ...planScreens,
        ...communityScreens,
        ...placeScreens,
        ...learnScreens,
      },
    },
  },
});

// Types `useNavigation` everywhere. Each route's parameters come from its screen's StaticScreenProps.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StaticParamList<typeof rootStack> {}
  }
}
