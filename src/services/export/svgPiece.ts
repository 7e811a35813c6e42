import type { Path } from '@app-types/geometry';
import type { LineKind } from '@app-types/grading';
import type { LengthUnit } from '@app-types/settings';
import type { MarkingKind } from '@app-types/style';
import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { formatCompoundPathData, formatCoordinate } from '@services/geometry/pathData';
import { addVectors } from '@services/geometry/vectors';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { drawFoldMarks, drawGrainline } from '@services/nest/annotations';
import { findLabelArea } from '@services/nest/labelArea';
import type { PiecePlacement } from '@services/nest/layout';
import { drawPiece } from '@services/nest/pieceDrawing';
import { formatAllowanceNote, formatCutInstruction } from '@services/nest/pieceLabel';
import { getSizeColor } from '@theme/sizePalette';

import { escapeXml, formatElement, type XmlAttributes } from './xml';

const SEW_LINE_STYLE = { 'stroke-dasharray': '4 2' };
const ANNOTATION_STYLE = { 'stroke-width': 0.35 };

const MARKING_ATTRIBUTES: Record<MarkingKind, XmlAttributes> = {
  internalLine: { 'data-role': 'internal-line' },
  cutout: { 'data-role': 'cutout' },
  sewLine: { 'data-role': 'sew-line', ...SEW_LINE_STYLE },
  drillHole: { 'data-role': 'drill-hole' },
};

const FONT_SIZE_MM = { min: 2, max: 8 };
/** In multiples of the font size. */
const AVERAGE_CHARACTER_WIDTH = 0.62;
const LINE_HEIGHT = 1.4;

/** The elements of one size of a piece: outline, cut line, notches and markings. */
export function formatPieceSize(
  placement: PiecePlacement,
  step: number,
  lineKind: LineKind,
): string[] {
  const { piece } = placement;
  const { boundary, notches, markings } = drawPiece(piece, step, lineKind);
  const hasCutLine = lineKind === 'cut' && hasSeparateCutLine(piece);
  const outlineAttributes = {
    'data-role': 'outline',
    'data-piece': piece.name,
    'data-seam-allowance-mm': piece.seamAllowanceMm ?? undefined,
    'data-allowance-included': piece.isAllowanceIncluded ? 'true' : undefined,
    ...(hasCutLine ? SEW_LINE_STYLE : {}),
  };
  return [
    ...formatPaths(placement, [gradePiece(piece, step).outline], outlineAttributes),
    ...formatPaths(placement, hasCutLine ? [boundary] : [], { 'data-role': 'cut-line' }),
    ...formatPaths(placement, notches, { 'data-role': 'notch' }),
    ...markings.flatMap(({ kind, paths }) =>
      formatPaths(placement, paths, MARKING_ATTRIBUTES[kind]),
    ),
  ];
}

/** The elements that a piece has once: grainline, fold marks and label. */
export function formatPieceAnnotations(
  placement: PiecePlacement,
  lineKind: LineKind,
  unit: LengthUnit,
): string[] {
  const { piece } = placement;
  return [
    ...formatPaths(placement, drawGrainline(piece), {
      'data-role': 'grainline',
      ...ANNOTATION_STYLE,
    }),
    ...formatPaths(placement, drawFoldMarks(piece, BASE_STEP), {
      'data-role': 'fold-mark',
      ...ANNOTATION_STYLE,
    }),
    formatLabel(placement, [
      piece.name,
      formatCutInstruction(piece),
      formatAllowanceNote(piece, lineKind, unit),
    ]),
  ];
}

/** One element with a subpath for each of `paths`, or no element when there is no path. */
function formatPaths(
  { piece, translation }: PiecePlacement,
  paths: readonly Path[],
  attributes: XmlAttributes,
): string[] {
  if (paths.length === 0) return [];
  const pathData = formatCompoundPathData(paths, translation);
  return [formatElement('path', { ...attributes, 'data-piece': piece.name, d: pathData })];
}

function formatLabel({ piece, translation }: PiecePlacement, lines: readonly string[]): string {
  const area = findLabelArea(piece, BASE_STEP);
  const center = addVectors(area.center, translation);
  const longestLineLength = Math.max(...lines.map((line) => line.length));
  const fittingFontSizeMm = Math.min(
    area.widthMm / (longestLineLength * AVERAGE_CHARACTER_WIDTH),
    area.heightMm / (lines.length * LINE_HEIGHT),
  );
  const fontSizeMm = Math.max(FONT_SIZE_MM.min, Math.min(FONT_SIZE_MM.max, fittingFontSizeMm));

  const spans = lines.map((line, index) => {
    const baselineMm = center.yMm + (index + 0.75 - lines.length / 2) * LINE_HEIGHT * fontSizeMm;
    return formatElement(
      'tspan',
      { x: formatCoordinate(center.xMm), y: formatCoordinate(baselineMm) },
      escapeXml(line),
    );
  });
  const attributes = {
    'data-role': 'label',
    'data-piece': piece.name,
    'font-family': 'Inter, Helvetica, Arial, sans-serif',
    'font-size': formatCoordinate(fontSizeMm),
    'text-anchor': 'middle',
    fill: getSizeColor(BASE_STEP),
    stroke: 'none',
  };
  return formatElement('text', attributes, spans.join(''));
}
