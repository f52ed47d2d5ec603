import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LogEntryRead } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useUndoableActions } from '../../hooks/log/useUndoableActions';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  title: string;
  subtitle: string;
  accessibilityLabel?: string;
  leading: ReactNode;
  logEntries: () => Promise<LogEntryRead[]>;
  style?: StyleProp<ViewStyle>;
};

/** Something that one tap logs, with Undo. */
export function SuggestionTile({
  title,
  subtitle,
  accessibilityLabel,
  leading,
  logEntries,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const { announceAddedEntries } = useUndoableActions();
  const runWrite = useSingleFlight();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => runWrite(() => logEntries().then(announceAddedEntries))}
      style={[styles.tile, style]}
    >
      {leading}
      <Column style={styles.text}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" color="onTrack" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
      <Icon name="add" size={18} color="link" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.softTint,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
