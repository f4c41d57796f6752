import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';

const DRAW_AHEAD = 300;

const settings = {
  overrideProps: { initialDrawBatchSize: 10 },
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
} as const;

/** The props of a list of results, which starts from the top for each `search`. */
export function useSearchList<Item>(search: string) {
  const ref = useRef<FlashListRef<Item>>(null);
  // Rows out of sight would triple the work of a keystroke, so they wait for a scroll.
  const [scrolled, setScrolled] = useState<string>();

  useLayoutEffect(() => {
    if (scrolled === undefined || scrolled === search) return;
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search, scrolled]);

  const onScroll: FlashListProps<Item>['onScroll'] = ({ nativeEvent }) => {
    if (nativeEvent.contentOffset.y > 0) setScrolled(search);
  };
  const drawDistance = scrolled === search ? DRAW_AHEAD : 0;
  return { ...settings, ref, drawDistance, onScroll };
}
