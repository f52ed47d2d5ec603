import memoize from 'lodash/memoize';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useRequiredContext } from './useRequiredContext';
import { type Colors, darkColors, lightColors } from '../constants/theme';
import { deviceStorage } from '../storage/jsonStorage';

const PREFERENCE_KEY = 'theme';

export type ThemePreference = 'system' | 'light' | 'dark';

type Theme = {
  colors: Colors;
  isDark: boolean;
  preference: ThemePreference;
  savePreference: (preference: ThemePreference) => void;
};

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference | null>(null);

  useEffect(() => {
    void deviceStorage
      .readValue<ThemePreference>(PREFERENCE_KEY)
      .then((stored) => setPreference(stored ?? 'system'));
  }, []);

  function savePreference(newPreference: ThemePreference): void {
    setPreference(newPreference);
    void deviceStorage.writeValue(PREFERENCE_KEY, newPreference);
  }

  if (preference === null) return null;
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const colors = isDark ? darkColors : lightColors;
  return <ThemeContext value={{ colors, isDark, preference, savePreference }}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}

/** `StyleSheet.create` for styles with colours. Returns a hook that gives the current theme's sheet. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    'use no memo'; // React Compiler supports only hooks that are declared at module level.
    return getStyles(useTheme().colors);
  };
}
