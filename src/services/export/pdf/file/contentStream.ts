import type { Path, Position } from '@app-types/geometry';
import { formatCoordinate } from '@services/geometry/pathData';
import { roundToDecimals } from '@utils/numbers';

import type {
  Graphic,
  Group,
  Page,
  Shape,
  Stroke,
  TextAlignment,
  TextLine,
} from '../graphics/graphics';
import { createRectanglePath } from '../graphics/rectangles';
import type { Matrix } from '../graphics/transform';
import { MM_PER_POINT } from '../paperFormats';
import type { Typeface } from './typeface';

/** JavaScript writes a smaller number with an exponent, which PDF does not allow. */
const MAX_DECIMAL_COUNT = 6;
const ROUND_CAPS_AND_JOINS = '1 J 1 j';
const ANCHOR_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

export function formatLayerKey(layerIndex: number): string {
  return `Layer${layerIndex}`;
}

export function formatPieceKey(placementIndex: number): string {
  return `Piece${placementIndex}`;
}

/** Maps mm from the top left of the page to PDF's points from the bottom left. */
export function formatPageContent({ heightMm, graphics }: Page, typeface: Typeface): string {
  const scale = 1 / MM_PER_POINT;
  const matrix: Matrix = [scale, 0, 0, -scale, 0, heightMm * scale];
  return formatGroup({ kind: 'group', matrix, children: graphics }, typeface);
}

/** Content stream operators (ISO 32000-1, annex A). A font's resource key is its weight. */
export function formatGraphics(graphics: readonly Graphic[], typeface: Typeface): string {
  return graphics.map((graphic) => formatGraphic(graphic, typeface)).join('\n');
}

function formatGraphic(graphic: Graphic, typeface: Typeface): string {
  switch (graphic.kind) {
    case 'shape':
      return formatShape(graphic);
    case 'text':
      return formatTextLine(graphic, typeface);
    case 'group':
      return formatGroup(graphic, typeface);
    case 'piece':
      return `/${formatPieceKey(graphic.placementIndex)} Do`;
  }
}

function formatGroup({ clip, matrix, layerIndex, children }: Group, typeface: Typeface): string {
  const operators = ['q'];
  if (clip) operators.push(`${formatPath(createRectanglePath(clip))} W n`);
  if (matrix) operators.push(`${formatNumbers(matrix)} cm`);
  const content = [...operators, formatGraphics(children, typeface), 'Q'].join('\n');
  return layerIndex === undefined
    ? content
    : `/OC /${formatLayerKey(layerIndex)} BDC\n${content}\nEMC`;
}

function formatShape({ paths, stroke, fillColor }: Shape): string {
  const subpaths = paths.filter(({ nodes }) => nodes.length > 0).map(formatPath);
  if (subpaths.length === 0) return '';

  const operators: string[] = [];
  if (stroke) operators.push(formatStroke(stroke));
  if (fillColor) operators.push(`${formatColor(fillColor)} rg`);
  const strokingOperator = fillColor ? 'B' : 'S';
  return [...operators, subpaths.join('\n'), stroke ? strokingOperator : 'f'].join('\n');
}

function formatStroke({ color, widthMm, dashesMm = [] }: Stroke): string {
  const lineStyle = `${formatNumbers([widthMm])} w [${formatNumbers(dashesMm)}] 0 d`;
  return `${formatColor(color)} RG ${lineStyle} ${ROUND_CAPS_AND_JOINS}`;
}

function formatPath({ nodes, isClosed }: Path): string {
  const endNodes = isClosed ? [...nodes.slice(1), nodes[0]] : nodes.slice(1);
  const segments = endNodes.map((endNode, index) => {
    const controls = nodes[index].controlsToNext;
    return controls
      ? `${[...controls, endNode].map(formatPosition).join(' ')} c`
      : `${formatPosition(endNode)} l`;
  });
  return `${formatPosition(nodes[0])} m\n${segments.join('\n')}${isClosed ? ' h' : ''}`;
}

function formatTextLine({ text, anchor, style, alignment }: TextLine, typeface: Typeface): string {
  const face = typeface.faces[style.weight];
  const xMm = anchor.xMm - ANCHOR_FRACTIONS[alignment] * typeface.measureText(text, style);
  const glyphCodes = Array.from(text, (character) => face.getGlyph(character).code);
  return [
    `BT ${formatColor(style.color)} rg`,
    `/${style.weight} ${formatNumbers([style.sizeMm])} Tf`,
    `1 0 0 -1 ${formatPosition({ xMm, yMm: anchor.yMm })} Tm`,
    `<${glyphCodes.join('')}> Tj ET`,
  ].join(' ');
}

function formatPosition({ xMm, yMm }: Position): string {
  return `${formatCoordinate(xMm)} ${formatCoordinate(yMm)}`;
}

function formatNumbers(values: readonly number[]): string {
  return values.map((value) => roundToDecimals(value, MAX_DECIMAL_COUNT)).join(' ');
}

/** `hexColor` has the form #RRGGBB. */
function formatColor(hexColor: string): string {
  return formatNumbers(
    [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255),
  );
}
