import type { Bounds, Path, Position } from '@app-types/geometry';
import { getBoundsCenter, getWidthMm } from '@services/geometry/bounds';
import { transformPath } from '@services/geometry/paths';
import { isInsidePolygon } from '@services/geometry/polygons';
import { ORIGIN, rotateQuarterTurn } from '@services/geometry/vectors';
import type { NumberRange } from '@services/validation/limits';

import { createBounds, createRectanglePath } from '../graphics/rectangles';
import { estimateTextWidthMm } from '../graphics/textLayout';
import { createPlacementMatrix, transformBounds, transformPosition } from '../graphics/transform';
import { type Extent, MM_PER_POINT } from '../paperFormats';
import { findFreeSpans } from './freeSpans';
import { findLabelFontSizePt, type LabelText, layOutLabel } from './labelText';

/** Candidate heights, in multiples of the unwrapped label's height at the largest font size. */
const HEIGHT_FACTORS = [1, 0.75, 0.5, 1.6];
/** Candidate distances from the preferred center, in multiples of the box's height. */
const OFFSET_FACTORS = [0, -0.5, 0.5, -1, 1, -2, 2];
/** The search ends at the first box that allows this fraction of the largest font size. */
const SUFFICIENT_SIZE_FRACTION = 0.85;
/** A rotated label must be this much larger than an upright one to be chosen. */
const ROTATION_PENALTY = 1.3;
/** In multiples of a font size. */
const PADDING = 0.8;
/** In multiples of the label's font size. */
const OUTSIDE_MIN_WIDTH = 18;

export interface LabelBox extends Extent {
  readonly center: Position;
  /** True when the text reads upward. The width is then measured along y. */
  readonly isRotated: boolean;
}

export interface LabelRequest {
  readonly text: LabelText;
  readonly fontSizesPt: NumberRange;
  readonly preferredCenter: Position;
  /** Closed polylines that must all contain the label. */
  readonly outlines: readonly Path[];
  /** Other polylines that must not cross it. */
  readonly obstacles: readonly Path[];
}

/** The clear box inside the piece that allows the largest text, or null when none is legible. */
export function findInsideLabelBox(request: LabelRequest): LabelBox | null {
  const { text, fontSizesPt } = request;
  let bestBox: LabelBox | null = null;
  let bestScore = 0;
  for (const isRotated of [false, true]) {
    const penalty = isRotated ? ROTATION_PENALTY : 1;
    for (const box of generateClearBoxes(request, isRotated)) {
      const score =
        (findLabelFontSizePt(text, box, fontSizesPt, estimateTextWidthMm) ?? 0) / penalty;
      if (score > bestScore) {
        bestBox = box;
        bestScore = score;
      }
      if (bestScore * penalty >= fontSizesPt.max * SUFFICIENT_SIZE_FRACTION) return bestBox;
    }
  }
  return bestBox;
}

/** A box under a piece that has no free area for its label. */
export function createOutsideLabelBox(
  { text, fontSizesPt }: LabelRequest,
  pieceBounds: Bounds,
): LabelBox {
  const fontSizePt = (fontSizesPt.min + fontSizesPt.max) / 2;
  const fontSizeMm = fontSizePt * MM_PER_POINT;
  const widthMm = Math.max(getWidthMm(pieceBounds), OUTSIDE_MIN_WIDTH * fontSizeMm);
  const { heightMm } = layOutLabel(text, fontSizePt, widthMm, estimateTextWidthMm);
  const center = {
    xMm: getBoundsCenter(pieceBounds).xMm,
    yMm: pieceBounds.maxYMm + PADDING * fontSizeMm + heightMm / 2,
  };
  return { center, widthMm, heightMm, isRotated: false };
}

export function createLabelBoxPath(box: LabelBox): Path {
  const centeredBounds = createBounds({ xMm: -box.widthMm / 2, yMm: -box.heightMm / 2 }, box);
  const matrix = createPlacementMatrix(box.center, box.isRotated);
  return createRectanglePath(transformBounds(centeredBounds, matrix));
}

/** Searches in text space, in which the label's lines are horizontal. */
function* generateClearBoxes(request: LabelRequest, isRotated: boolean): Generator<LabelBox> {
  const { text, fontSizesPt, preferredCenter, outlines, obstacles } = request;
  const polylines = [...outlines, ...obstacles].map((path) =>
    isRotated ? transformPath(path, rotateQuarterTurn) : path,
  );
  const preferredYMm = (isRotated ? rotateQuarterTurn(preferredCenter) : preferredCenter).yMm;
  const toPieceSpace = createPlacementMatrix(ORIGIN, isRotated);
  const paddingMm = PADDING * fontSizesPt.min * MM_PER_POINT;
  const fullHeightMm = layOutLabel(text, fontSizesPt.max, Infinity, estimateTextWidthMm).heightMm;

  for (const heightMm of HEIGHT_FACTORS.map((factor) => factor * fullHeightMm)) {
    for (const yMm of OFFSET_FACTORS.map((factor) => preferredYMm + factor * heightMm)) {
      const reachMm = heightMm / 2 + paddingMm;
      yield* findFreeSpans(polylines, { min: yMm - reachMm, max: yMm + reachMm })
        .map(({ min, max }) => ({
          center: transformPosition({ xMm: (min + max) / 2, yMm }, toPieceSpace),
          widthMm: max - min - 2 * paddingMm,
          heightMm,
          isRotated,
        }))
        .filter((box) => box.widthMm > heightMm)
        .filter((box) => outlines.every(({ nodes }) => isInsidePolygon(box.center, nodes)));
    }
  }
}
