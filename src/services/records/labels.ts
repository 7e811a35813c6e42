import type { ChartColumn, MarkingKind, Piece, Size, Style } from '@app-types/style';
import { getCyclicItem } from '@utils/arrays';

export const CHART_COLUMNS: readonly ChartColumn[] = ['bustMm', 'waistMm', 'hipMm', 'backLengthMm'];

export const CHART_COLUMN_LABELS: Record<ChartColumn, string> = {
  bustMm: 'Bust',
  waistMm: 'Waist',
  hipMm: 'Hip',
  backLengthMm: 'Back length',
};

export const MARKING_KIND_LABELS: Record<MarkingKind, string> = {
  internalLine: 'Internal line',
  cutout: 'Cutout',
  sewLine: 'Sew line',
  drillHole: 'Drill hole',
};

export const PHYSICAL_SAMPLE_NOTICE =
  'A development aid only. Verify fit, curves, seams, notches and tolerances with physical samples.';

const REVISION_PREFIX = 'Rev ';

export function formatRevisionLabel(revisionNumber: number): string {
  return `${REVISION_PREFIX}${revisionNumber}`;
}

export function getRevisionNumber({ revisionLabel }: Style): number {
  return Number(revisionLabel.slice(REVISION_PREFIX.length));
}

/** " Rev 2", or "" for the first revision. */
export function formatRevisionSuffix(style: Style): string {
  return getRevisionNumber(style) === 1 ? '' : ` ${style.revisionLabel}`;
}

/** "Bodice Rev 2". */
export function formatStyleTitle({ name, revisionLabel }: Style): string {
  return `${name} ${revisionLabel}`;
}

/** "A–B". */
export function formatEdgeName({ points }: Piece, edgeIndex: number): string {
  return `${points[edgeIndex].name}–${getCyclicItem(points, edgeIndex + 1).name}`;
}

/** "XS–3XL", the name of a single size, or "" for no size. */
export function formatSizeRange(sizes: readonly Size[]): string {
  if (sizes.length <= 1) return sizes[0]?.name ?? '';
  return `${sizes[0].name}–${sizes[sizes.length - 1].name}`;
}
