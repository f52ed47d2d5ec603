import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeArtwork } from '../../components/auth/WelcomeArtwork';
import { WelcomePanel } from '../../components/auth/WelcomePanel';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export function WelcomeScreen(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      locations={[0, 0.65]}
      style={styles.screen}
    >
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top + spacing.page }]}
      >
        <Text variant="display" color="onPrimary" align="center">
          Sorrel
        </Text>
        <WelcomeArtwork />
        <WelcomePanel />
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm },
});
