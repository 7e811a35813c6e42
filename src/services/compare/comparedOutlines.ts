import type { NameMatch } from '@app-types/comparison';
import type { Bounds, Position } from '@app-types/geometry';
import type { Piece, Point, Size } from '@app-types/style';
import { mergeBounds } from '@services/geometry/bounds';
import { gradePoint } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';

import { matchByName } from './matchByName';

/** The step at which each of two compared styles is drawn. */
export interface ComparedSteps {
  readonly before: number;
  readonly after: number;
  /** True when the other style has no size of the chosen name, and is drawn at the same step. */
  readonly isSizeUnmatched: boolean;
}

/** `size` belongs to the `after` style; without one, both styles are drawn at the base step. */
export function findComparedSteps(
  beforeSizes: readonly Size[],
  size: Size | undefined,
): ComparedSteps {
  if (!size) return { before: BASE_STEP, after: BASE_STEP, isSizeUnmatched: false };
  const [{ before: matchingSize }] = matchByName(beforeSizes, [size]);
  return { before: (matchingSize ?? size).step, after: size.step, isSizeUnmatched: !matchingSize };
}

/** The graded position of the point in each style that has it, `before` first. */
export function locateComparedPoint(match: NameMatch<Point>, steps: ComparedSteps): Position[] {
  return mapComparedRecords(match, steps, gradePoint);
}

export function computeComparedBounds(match: NameMatch<Piece>, steps: ComparedSteps): Bounds {
  return mergeBounds(
    mapComparedRecords(match, steps, (piece, step) => computePieceBounds(piece, [step], 'sew')),
  );
}

function mapComparedRecords<Item, Result>(
  match: NameMatch<Item>,
  steps: ComparedSteps,
  mapRecord: (record: Item, step: number) => Result,
): Result[] {
  return (['before', 'after'] as const).flatMap((version) => {
    const record = match[version];
    return record ? [mapRecord(record, steps[version])] : [];
  });
}
