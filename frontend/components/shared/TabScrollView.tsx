import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_OVERLAP, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useRefreshControl } from '../../hooks/shared/useRefreshControl';

type Props = PropsWithChildren<{
  /** A TabHeader with `hasOverlap`. */
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}>;

/** A tab whose header scrolls away, and whose first card overlaps that header. */
export function TabScrollView({ header, onRefresh, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.screen}>
      <ScrollView refreshControl={refreshControl} showsVerticalScrollIndicator={false}>
        {header}
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    gap: spacing.gap,
    marginTop: -HEADER_OVERLAP,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.lg,
  },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.headerStart,
  },
}));
