import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buttonVariants } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName, radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const ICON_TO_CIRCLE_RATIO = 0.6;

type Props = {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof buttonVariants;
  color?: ColorName;
  /** The diameter of the visible circle. The touch target is at least MIN_TOUCH_SIZE. */
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = 36,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = buttonVariants[variant];
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
        <Icon name={icon} size={Math.round(size * ICON_TO_CIRCLE_RATIO)} color={color ?? foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
