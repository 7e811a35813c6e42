import type { Position } from '@app-types/geometry';
import type { LengthUnit } from '@app-types/settings';
import { findRoundLengthMm } from '@services/units/roundLengths';
import { INPUT_RANGE } from '@services/validation/limits';
import { findMinimumBy } from '@utils/arrays';
import { removeRoundingError } from '@utils/numbers';

const ALIGNMENT_PIXELS = 4;
const MIN_GRID_PIXELS = 2;

export interface SnappedPosition {
  readonly position: Position;
  /** The anchors with which `position` lines up. */
  readonly alignedAnchors: readonly Position[];
}

/** Snaps each coordinate to that of a nearby anchor, or else to a grid that gets finer with zoom. */
export function snapPosition(
  position: Position,
  anchors: readonly Position[],
  pixelsPerMm: number,
  unit: LengthUnit,
): SnappedPosition {
  const gridMm = findRoundLengthMm(MIN_GRID_PIXELS / pixelsPerMm, unit);
  const { min, max } = INPUT_RANGE.coordinateMm;

  function findAnchor(axis: keyof Position): Position | undefined {
    return findMinimumBy(
      anchors,
      (anchor) => Math.abs(anchor[axis] - position[axis]),
      ALIGNMENT_PIXELS / pixelsPerMm,
    );
  }
  function snapToGrid(valueMm: number): number {
    return Math.min(max, Math.max(min, removeRoundingError(Math.round(valueMm / gridMm) * gridMm)));
  }

  const xAnchor = findAnchor('xMm');
  const yAnchor = findAnchor('yMm');
  return {
    position: {
      xMm: xAnchor?.xMm ?? snapToGrid(position.xMm),
      yMm: yAnchor?.yMm ?? snapToGrid(position.yMm),
    },
    alignedAnchors: [xAnchor, yAnchor].filter((anchor) => anchor !== undefined),
  };
}
