import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radii, spacing, type Tone, tones } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Notice({
  message,
  tone = 'neutral',
  icon = 'information-circle-outline',
  action,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button isCompact variant="raised" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.gap,
    paddingVertical: 2,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
