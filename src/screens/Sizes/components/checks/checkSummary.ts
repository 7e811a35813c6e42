import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Path, Position } from '@app-types/geometry';
import type { LengthUnit } from '@app-types/settings';
import type { Piece, Size } from '@app-types/style';
import type { BadgeProps } from '@components/shared/feedback/Badge';
import type { ColorName } from '@theme/theme';
import { formatCount } from '@utils/text';

/** The part of a piece's base outline that a seam side or a measurement span covers. */
export interface Highlight {
  readonly piece: Piece;
  readonly color: ColorName;
  readonly paths: readonly Path[];
  readonly extensionPaths?: readonly Path[];
  readonly endPositions?: readonly Position[];
  /** Drawn beside the longest path, so that the sides of a seam differ by more than color. */
  readonly letter?: string;
}

export interface SizeResult {
  readonly size: Size;
  /** Formatted lengths, by column index. */
  readonly figures: readonly string[];
  readonly isFlagged: boolean;
}

export interface ResultTable {
  /** `isOnCard` marks the columns that the compact strip shows. */
  readonly columns: readonly { label: string; isOnCard?: true }[];
  readonly results: readonly SizeResult[];
  readonly unit: LengthUnit;
}

/** What a card and a detail sheet show about a seam pair or a measurement. */
export interface CheckSummary {
  readonly id: string;
  readonly name: string;
  readonly caption: string;
  readonly badge: BadgeProps | null;
  /** Names the flagged sizes, or says why no size can be checked. */
  readonly warning: string | null;
  readonly isOnCutLine: boolean;
  readonly highlights: readonly Highlight[];
  readonly table: ResultTable;
}

export const CUT_LINE_NOTE = 'Measured on the cut line, so the lengths include seam allowance.';

export function createStatusBadge(flaggedCount: number, passLabel: string): BadgeProps {
  if (flaggedCount === 0) return { label: passLabel, tone: 'success', icon: CircleCheck };
  return {
    label: `${formatCount(flaggedCount, 'size')} out`,
    tone: 'warning',
    icon: TriangleAlert,
  };
}

export function sortFlaggedFirst(summaries: readonly CheckSummary[]): CheckSummary[] {
  function isFlagged({ table }: CheckSummary): boolean {
    return table.results.some((result) => result.isFlagged);
  }
  return [...summaries.filter(isFlagged), ...summaries.filter((summary) => !isFlagged(summary))];
}

/** For screen readers: "M: Side A 123.7, Side B 124.0, Difference +0.3 mm". */
export function formatResultLabel({ columns, unit }: ResultTable, result: SizeResult): string {
  const figures = columns.map(({ label }, index) => `${label} ${result.figures[index]}`);
  const flag = result.isFlagged ? ', out of tolerance' : '';
  return `${result.size.name}: ${figures.join(', ')} ${unit}${flag}`;
}
