import { useMemo, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Piece } from '@app-types/style';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** Enough rows to fill the tallest screen, so that there is always something to scroll. */
const PAGE_ROW_COUNT = 20;

/** The first of `pieces`, and an `onScroll` handler that adds a page within one screen of the end. */
export function usePagedPieces(
  pieces: readonly Piece[],
): [readonly Piece[], (event: ScrollEvent) => void] {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const pagedPieces = useMemo(() => pieces.slice(0, rowCount), [pieces, rowCount]);

  function handleScroll({ nativeEvent }: ScrollEvent): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const remainingHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (remainingHeight < layoutMeasurement.height)
      setRowCount(pagedPieces.length + PAGE_ROW_COUNT);
  }
  return [pagedPieces, handleScroll];
}
