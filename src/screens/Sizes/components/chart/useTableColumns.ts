import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { useTextScale } from '@hooks/useTextScale';

/** The column layout that a table's sticky header and its body share. */
export interface TableColumns {
  readonly pinnedWidth: number;
  readonly columnWidth: number;
  readonly scrollOffset: SharedValue<number>;
  /** For the body's sideways scroll view. */
  readonly handleScroll: ScrollHandlerProcessed;
}

/** Widths at normal text size. */
interface ColumnRequirements {
  readonly minPinnedWidth: number;
  readonly minColumnWidth: number;
  readonly columnCount: number;
}

const PINNED_WIDTH_FRACTION = { min: 0.24, max: 0.55 };

export function useTableColumns(
  tableWidth: number,
  { minPinnedWidth, minColumnWidth, columnCount }: ColumnRequirements,
): TableColumns {
  const textScale = useTextScale();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.x),
  );
  const pinnedWidth = Math.min(
    tableWidth * PINNED_WIDTH_FRACTION.max,
    Math.max(minPinnedWidth * textScale, tableWidth * PINNED_WIDTH_FRACTION.min),
  );
  const scrollingWidth = tableWidth - pinnedWidth;
  const fittingCount = scrollingWidth / (minColumnWidth * textScale);
  // When not all columns fit, half of one stays in view to show that the table scrolls.
  const visibleCount =
    fittingCount >= columnCount ? columnCount : Math.max(1, Math.round(fittingCount) - 0.5);
  const columnWidth = Math.max(minColumnWidth * textScale, scrollingWidth / visibleCount);
  return { pinnedWidth, columnWidth, scrollOffset, handleScroll };
}
