import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useStyleTree } from '@hooks/useStyleTree';
import { useTextScale } from '@hooks/useTextScale';

/** The column layout that the matrix's pinned header and its body share. */
export interface PerimeterColumns {
  readonly pinnedWidth: number;
  readonly columnWidth: number;
  readonly scrollOffset: SharedValue<number>;
}

const MIN_PINNED_WIDTH = 104;
const PINNED_WIDTH_FRACTION = 0.24;
const MIN_COLUMN_WIDTH = 72;

export function usePerimeterColumns(tableWidth: number): PerimeterColumns {
  const { sizes } = useStyleTree();
  const textScale = useTextScale();
  const scrollOffset = useSharedValue(0);
  const pinnedWidth = Math.max(MIN_PINNED_WIDTH, tableWidth * PINNED_WIDTH_FRACTION);
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH * textScale,
    (tableWidth - pinnedWidth) / sizes.length,
  );
  return { pinnedWidth, columnWidth, scrollOffset };
}
