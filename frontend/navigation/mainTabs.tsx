import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactNode } from 'react';

import { communityTabs } from './communityScreens';
import { useDeepLinks } from './deepLinks';
import { placeTabs } from './placeScreens';
import { planTabs } from './planScreens';
import { recipeTabs } from './recipeScreens';
import { TabBar } from './TabBar';
import { useSessionRenewal } from '../hooks/auth/useSessionRenewal';
import { useReminderScheduling } from '../hooks/reminders/useReminderScheduling';
import { useRefreshAfterWeightSync } from '../hooks/weight/useRefreshAfterWeightSync';
import { TodayScreen } from '../screens/today/TodayScreen';

/** Runs the work that lasts as long as a member is signed in. */
function SignedInEffects({ children }: PropsWithChildren): ReactNode {
  useSessionRenewal();
  useDeepLinks();
  useReminderScheduling();
  useRefreshAfterWeightSync();
  return children;
}

export const mainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <SignedInEffects>{children}</SignedInEffects>,
  tabBar: (props) => <TabBar {...props} />,
  screens: { Today: TodayScreen, ...planTabs, ...recipeTabs, ...placeTabs, ...communityTabs },
});
