import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { radii, spacing, type Tone, tones } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

type Props = { label: string; tone?: Tone; icon?: IconName; isSmall?: boolean };

export function Badge({ label, tone = 'success', icon, isSmall }: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <Row
      gap="xs"
      justify="center"
      style={[styles.badge, isSmall && styles.small, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={isSmall ? 11 : 14} color={foreground} />}
      <Text variant={isSmall ? 'small' : 'label'} color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.gap, paddingVertical: 6, borderRadius: radii.pill },
  small: { minWidth: 42, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
