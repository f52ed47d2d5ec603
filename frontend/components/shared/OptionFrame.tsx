import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { playSelectionHaptic } from '../../services/feedback';
import { Touchable } from '../ui/Touchable';

export type OptionProps = {
  role: 'checkbox' | 'radio';
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
};

type Props = PropsWithChildren<OptionProps & { style: ViewStyle }>;

/** The selectable outline of an OptionCard or OptionTile. */
export function OptionFrame({
  role,
  title,
  description,
  isSelected,
  onPress,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={description ? `${title}. ${description}` : title}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.frame, style, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderWidth: 2, borderColor: colors.border, backgroundColor: colors.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.softTint },
}));
