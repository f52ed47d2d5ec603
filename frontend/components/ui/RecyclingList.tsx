import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList throws on a late layout event for an index that its data no longer has, so those are dropped. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const mountedIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  return <View {...props} onLayout={(event) => mountedIndexRef.current === index && onLayout?.(event)} />;
}

/** The FlashList of every long list. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
