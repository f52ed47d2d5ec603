import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../services/platform';

export function Pager({ pageIndex, onPageChange, children }: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const nativeIndexRef = useRef(pageIndex);

  useEffect(() => {
    // After a swipe the pager is already there, and a command would interrupt the next swipe.
    if (pageIndex === nativeIndexRef.current) return;
    nativeIndexRef.current = pageIndex;
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  function handlePageSelected(selectedIndex: number): void {
    nativeIndexRef.current = selectedIndex;
    onPageChange(selectedIndex);
  }

  return (
    <PagerView
      ref={pagerRef}
      initialPage={pageIndex}
      onPageSelected={(event) => handlePageSelected(event.nativeEvent.position)}
      style={styles.pager}
    >
      {children.map((page, index) => (
        <View key={index} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
