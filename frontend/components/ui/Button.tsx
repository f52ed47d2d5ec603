import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radii, spacing, tones } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export const buttonVariants = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'tint', foreground: 'link' },
  neutral: { background: 'track', foreground: 'text' },
  raised: { background: 'card', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'link' },
  muted: { background: 'transparent', foreground: 'secondaryText' },
  destructive: { background: 'dangerFill', foreground: 'onPrimary' },
  danger: tones.danger,
  b12: tones.b12,
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof buttonVariants;
  icon?: IconName;
  /** A small pill for use inside cards and rows. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = buttonVariants[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={style}
    >
      <View
        style={[
          styles.surface,
          isCompact ? styles.compact : styles.regular,
          { backgroundColor: colors[background] },
        ]}
      >
        {isLoading && <ActivityIndicator size="small" color={colors[foreground]} />}
        {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 20} color={foreground} />}
        <Text variant={isCompact ? 'label' : 'button'} color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  regular: {
    minHeight: 52,
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: 34, gap: spacing.xs, paddingHorizontal: spacing.gap, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
