import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** Continues a screen's header below its title, to hold a SegmentedControl. */
export function SegmentBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.gap,
    backgroundColor: colors.card,
  },
}));
