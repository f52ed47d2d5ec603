import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { HEADER_OVERLAP, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = PropsWithChildren<{
  title: string;
  /** Content on the green background. It scrolls away, and the first child overlaps it. */
  hero: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}>;

/** A Screen with a green header. */
export function HeroScreen({ title, hero, footer, onRefresh, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  const header = (
    <Row style={[styles.bar, { paddingTop: insets.top + spacing.xs, backgroundColor: colors.headerStart }]}>
      {isFocused && <StatusBar style="light" />}
      <IconButton
        icon="chevron-back"
        color="onPrimary"
        label={t('back')}
        size={42}
        onPress={navigation.goBack}
      />
      <Text variant="heading" color="onPrimary" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
    </Row>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={onRefresh}>
      <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={styles.hero}>
        {hero}
      </LinearGradient>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
  hero: {
    margin: -spacing.page,
    marginBottom: -HEADER_OVERLAP - spacing.gap,
    paddingTop: spacing.xs,
    paddingHorizontal: 20,
    paddingBottom: HEADER_OVERLAP + 20,
  },
});
