import type { LineSegment, Path } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { transformPath } from '@services/geometry/paths';
import {
  computeDirection,
  computeDistanceMm,
  interpolatePositions,
  moveAlong,
  rotateQuarterTurn,
} from '@services/geometry/vectors';
import { getFoldLines } from '@services/grading/folds';
import { getOutlineWinding } from '@services/grading/outline';
import { printColors } from '@theme/printColors';

import { createTextStyle, type TextStyle } from '../graphics/graphics';
import { createBounds, createRectanglePath } from '../graphics/rectangles';
import { estimateTextWidthMm, type Paragraph } from '../graphics/textLayout';
import { type Matrix, transformPosition } from '../graphics/transform';
import type { LayoutOptions } from '../pdfOptions';
import { listAllowanceNotes } from './allowanceNotes';
import { getLabelFontSizesPt } from './labelText';

const FONT_SIZE_PT = 10;
/** Centers the caption inside the fold mark's bracket. */
const FOLD_CAPTION_OFFSET_MM = 8;
const FOLD_CAPTION_FRACTIONS = [0.33, 0.67];

/** Text along a line, such as "Grainline". */
export interface LineCaption extends Paragraph {
  /** Maps the origin to the caption's center, and the x axis to its reading direction. */
  readonly matrix: Matrix;
  readonly frame: Path;
}

/** A line that is shorter than its caption gets none. */
export function listLineCaptions(
  piece: Piece,
  step: number,
  isOpenedOut: boolean,
  options: LayoutOptions,
): LineCaption[] {
  const style = createTextStyle(Math.max(FONT_SIZE_PT, getLabelFontSizesPt(options).min));
  const winding = getOutlineWinding(piece, step);
  const foldCaptions = getFoldLines(piece, step).flatMap((fold) => {
    const offsetMm = winding * FOLD_CAPTION_OFFSET_MM;
    if (isOpenedOut) return createCaption('Center line, do not cut', style, fold, offsetMm);
    const [start, end] = FOLD_CAPTION_FRACTIONS.map((fraction) =>
      interpolatePositions(fold.start, fold.end, fraction),
    );
    return createCaption('Place on fold', style, { start, end }, offsetMm);
  });
  const allowanceCaptions = listAllowanceNotes(piece, step, options.unit).flatMap(
    ({ text, tangent }) =>
      createCaption(
        text,
        { ...style, color: printColors.mutedText },
        tangent,
        winding * style.sizeMm,
      ),
  );
  const grainlineCaptions = piece.grainline
    ? createCaption('Grainline', style, piece.grainline, -style.sizeMm)
    : [];
  return [...foldCaptions, ...allowanceCaptions, ...grainlineCaptions];
}

/** A positive `offsetMm` is on the clockwise side of the line. */
function createCaption(
  text: string,
  style: TextStyle,
  { start, end }: LineSegment,
  offsetMm: number,
): LineCaption[] {
  const widthMm = estimateTextWidthMm(text, style);
  if (widthMm > computeDistanceMm(start, end)) return [];

  const direction = computeDirection(start, end);
  const midpoint = interpolatePositions(start, end, 0.5);
  const center = moveAlong(midpoint, rotateQuarterTurn(direction), offsetMm);
  const isReadable = direction.xMm > direction.yMm / 2;
  const { xMm: cosine, yMm: sine } = isReadable ? direction : computeDirection(end, start);
  const matrix: Matrix = [cosine, sine, -sine, cosine, center.xMm, center.yMm];

  const heightMm = style.sizeMm;
  const bounds = createBounds({ xMm: -widthMm / 2, yMm: -heightMm / 2 }, { widthMm, heightMm });
  const frame = transformPath(createRectanglePath(bounds), (corner) =>
    transformPosition(corner, matrix),
  );
  return [{ text, style, matrix, frame }];
}
