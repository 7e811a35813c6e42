import type { Path } from '@app-types/geometry';
import { getHeightMm, getWidthMm } from '@services/geometry/bounds';
import { computePathBounds } from '@services/geometry/paths';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { formatCount } from '@utils/text';

import { compareValues, type FileReport, importCorpusFiles, readExpectation } from './corpusFiles';

interface SvgExpectation {
  readonly visible_piece_count: number | null;
  /** The width and height of every outline that is closed in the file, in mm. */
  readonly closed_outline_sizes_mm: readonly (readonly number[])[] | null;
}

const DIMENSION_TOLERANCE_MM = 0.25;

export function checkSvgFile(path: string): FileReport {
  const expected = readExpectation<SvgExpectation>(path);
  const expectedSizesMm = expected.closed_outline_sizes_mm ?? [];
  const { pieces } = importCorpusFiles([path]);

  const failures = compareValues(
    'piece count',
    pieces.length,
    expected.visible_piece_count ?? pieces.length,
  );
  for (const piece of expectedSizesMm.length > 0 ? pieces : []) {
    // A cut line that is open in the file is not among the expected outlines, but its sew line is.
    const { outline, markings } = gradePiece(piece, BASE_STEP);
    const sewLines = markings.filter((_, index) => piece.markings[index].kind === 'sewLine');
    if (![outline, ...sewLines].some((path) => hasExpectedSize(path, expectedSizesMm))) {
      failures.push(`the dimensions of ${piece.name} match no expected outline`);
    }
  }
  return { summary: formatCount(pieces.length, 'piece'), failures };
}

function hasExpectedSize(path: Path, expectedSizesMm: readonly (readonly number[])[]): boolean {
  const bounds = computePathBounds(path);
  return expectedSizesMm.some(
    ([widthMm, heightMm]) =>
      Math.abs(getWidthMm(bounds) - widthMm) <= DIMENSION_TOLERANCE_MM &&
      Math.abs(getHeightMm(bounds) - heightMm) <= DIMENSION_TOLERANCE_MM,
  );
}
