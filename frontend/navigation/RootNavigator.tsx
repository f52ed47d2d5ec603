import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { rootStack } from './rootStack';
import { AccountProvider } from '../context/AccountContext';
import { useOptionalUser } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';

const Navigation = createStaticNavigation(rootStack);

export function RootNavigator(): ReactNode {
  const user = useOptionalUser();
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, card, text, track: border, link: primary } = colors;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background, card, text, border, primary } };
  const navigation = <Navigation theme={theme} onReady={SplashScreen.hide} />;

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {user ? <AccountProvider user={user}>{navigation}</AccountProvider> : navigation}
    </>
  );
}
