import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

type SurfaceProps = { label: string; isSelected?: boolean; icon?: IconName; trailingIcon?: IconName };

export function ChipSurface({ label, isSelected, icon, trailingIcon }: SurfaceProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Row>
  );
}

type Props = SurfaceProps & { onPress: () => void; role?: 'checkbox' | 'radio' | 'button' };

export function Chip({ onPress, role = 'checkbox', ...surface }: Props): ReactNode {
  const isChecked = role === 'button' ? undefined : Boolean(surface.isSelected);
  return (
    <Touchable role={role} aria-label={surface.label} aria-checked={isChecked} onPress={() => onPress()}>
      <ChipSurface {...surface} />
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of a padded page. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 34,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
}));
