import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { radii, shadows, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

type Props = ViewProps & {
  title?: string;
  /** Tighter spacing, for a card of ListRows. */
  isList?: boolean;
};

export function Card({ title, isList, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isList && styles.list, style]} {...props}>
      {title !== undefined && (
        <Text variant="heading" role="heading" style={isList && styles.listTitle}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.page,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.sm },
  listTitle: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
