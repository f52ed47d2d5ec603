import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDeferredRows } from '../../hooks/foods/useDeferredRows';

/** More rows than the tallest screen shows. */
const PAGE_SIZE = 24;

type Props = {
  /** A new query returns to the top, and to the first page. */
  query: string;
  /** Keyed by index, so that the next results reuse the mounted rows. */
  rows: ReactElement[];
  header: ReactNode;
  footer: ReactNode;
};

/** A short list that each keystroke replaces. FlashList's measuring would make a keystroke a third slower. */
export function ResultScrollView({ query, rows, header, footer }: Props): ReactNode {
  const [limit, setLimit] = useState({ query, rowCount: PAGE_SIZE });
  const maxRowCount = limit.query === query ? limit.rowCount : PAGE_SIZE;
  const renderedRows = useDeferredRows(rows.slice(0, maxRowCount));
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && renderedRows.length === maxRowCount) {
      setLimit({ query, rowCount: maxRowCount + PAGE_SIZE });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={(event) => handleScroll(event.nativeEvent)}
    >
      {header}
      {renderedRows}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
});
