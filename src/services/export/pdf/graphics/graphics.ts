import type { EmbeddedFontWeight } from '@app-types/dependencies';
import type { Bounds, Path, Position } from '@app-types/geometry';
import { createOpenPath } from '@services/geometry/paths';
import { printColors } from '@theme/printColors';

import { type Extent, MM_PER_POINT } from '../paperFormats';
import { createRectanglePath } from './rectangles';
import { createPlacementMatrix, type Matrix } from './transform';

/** Some readers skip a line of zero length. */
const DOT_PATH_LENGTH_MM = 0.02;

export interface Stroke {
  readonly color: string;
  readonly widthMm: number;
  /** Alternating dash and gap lengths. Absent or empty for a solid line. */
  readonly dashesMm?: readonly number[];
}

interface Paint {
  readonly stroke?: Stroke;
  readonly fillColor?: string;
}

export interface TextStyle {
  readonly sizeMm: number;
  readonly weight: EmbeddedFontWeight;
  readonly color: string;
}

export type TextAlignment = 'left' | 'center' | 'right';

export interface Shape extends Paint {
  readonly kind: 'shape';
  readonly paths: readonly Path[];
}

export interface TextLine {
  readonly kind: 'text';
  readonly text: string;
  /** On the baseline. */
  readonly anchor: Position;
  readonly style: TextStyle;
  readonly alignment: TextAlignment;
}

export interface Group {
  readonly kind: 'group';
  readonly children: readonly Graphic[];
  /** In the parent's coordinates. */
  readonly clip?: Bounds;
  readonly matrix?: Matrix;
  /** An index into the document's layer names. */
  readonly layerIndex?: number;
}

/** A piece's drawing, which the file stores once however many pages show it. */
interface PieceReference {
  readonly kind: 'piece';
  readonly placementIndex: number;
}

/** Page content in mm, with y pointing down. */
export type Graphic = Shape | TextLine | Group | PieceReference;

export interface Page extends Extent {
  readonly graphics: readonly Graphic[];
}

export function createTextStyle(
  sizePt: number,
  weight: EmbeddedFontWeight = 'regular',
  color: string = printColors.text,
): TextStyle {
  return { sizeMm: sizePt * MM_PER_POINT, weight, color };
}

export function scaleStroke({ color, widthMm, dashesMm }: Stroke, factor: number): Stroke {
  return { color, widthMm: widthMm * factor, dashesMm: dashesMm?.map((dashMm) => dashMm * factor) };
}

export function drawText(
  text: string,
  anchor: Position,
  style: TextStyle,
  alignment: TextAlignment = 'left',
): Graphic {
  return { kind: 'text', text, anchor, style, alignment };
}

/** Lines have round caps, so this path is stroked as a dot as wide as the line. */
export function createDotPath(center: Position): Path {
  return createOpenPath(center, { xMm: center.xMm + DOT_PATH_LENGTH_MM, yMm: center.yMm });
}

export function drawRectangle(bounds: Bounds, paint: Paint): Graphic {
  return { kind: 'shape', paths: [createRectanglePath(bounds)], ...paint };
}

export function drawHorizontalLine(start: Position, lengthMm: number, stroke: Stroke): Graphic {
  const end = { xMm: start.xMm + lengthMm, yMm: start.yMm };
  return { kind: 'shape', paths: [createOpenPath(start, end)], stroke };
}

export function translateGraphics(children: readonly Graphic[], translation: Position): Graphic {
  return { kind: 'group', matrix: createPlacementMatrix(translation), children };
}
