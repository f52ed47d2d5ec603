import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_OVERLAP, spacing } from '../../constants/theme';
import { useUser } from '../../context/AccountContext';
import { useTheme } from '../../context/ThemeContext';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  /** A control beside the avatar. */
  action?: ReactNode;
  /** Leaves room for the first card of a TabScrollView. */
  hasOverlap?: boolean;
}>;

/** The green header of a tab. */
export function TabHeader({ title, subtitle, action, hasOverlap, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { displayName } = useUser();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const padding = {
    paddingTop: insets.top + spacing.gap,
    paddingBottom: hasOverlap ? HEADER_OVERLAP + spacing.gap : spacing.page,
  };

  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      locations={[0.25, 1]}
      style={[styles.header, padding]}
    >
      {isFocused && <StatusBar style="light" />}
      <Row gap="xs" style={styles.titleRow}>
        <Column isFlexible>
          <Text variant="caption" color="onPrimaryMuted" numberOfLines={1}>
            {subtitle}
          </Text>
          <Text variant="title" color="onPrimary" role="heading" numberOfLines={1}>
            {title}
          </Text>
        </Column>
        {action}
        <Touchable aria-label={t('openProfile')} onPress={() => navigation.navigate('Profile')}>
          <Avatar name={displayName} />
        </Touchable>
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingHorizontal: spacing.page },
  titleRow: { paddingLeft: spacing.xs },
});
