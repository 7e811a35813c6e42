import type { Bounds } from '@app-types/geometry';
import { doBoundsOverlap, expandBounds } from '@services/geometry/bounds';
import { sampleEvenly } from '@services/polyline/measurePolyline';
import {
  computeGapMm,
  containsPosition,
  getLineBounds,
  isOverlay,
  ON_LINE_TOLERANCE_MM,
} from '@services/polyline/regions';
import { findMinimumBy, groupBy, sumBy } from '@utils/arrays';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';
import { formatCount } from '@utils/text';

import { findShapes, type Shape } from './findShapes';
import { closeGaps, joinContours, MAX_GAP_MM } from './joinContours';
import { isCalibrationGrid, isTestSquare } from './pageElements';
import { type Details, readDetails } from './readDetails';
import { findLabelNames, listNotes, readCutInstruction } from './readLabels';
import type { Contour, Label, SourcePiece } from '../types';

/** The content of an SVG or a plain DXF: lines and text without a structure of pieces. */
interface Drawing {
  readonly contours: readonly Contour[];
  readonly labels: readonly Label[];
  readonly page: Bounds | null;
}

export interface DrawnPiece extends SourcePiece {
  /** The `index` of the contour that is the outline. */
  readonly contourIndex: number;
  /** True for a shape that is probably no piece, such as a page frame or a test square. */
  readonly isUnselected: boolean;
}

interface DrawingContent {
  readonly pieces: readonly DrawnPiece[];
  readonly unusedContourCount: number;
}

const PAGE_ELEMENT_WARNING = 'not selected, because it looks like a page frame or a test square.';
const OVERLAY_WARNING = 'not selected, because it looks like a line drawn on another piece.';
const GAP_WARNING = `gaps of up to ${MAX_GAP_MM} mm in the outline were closed.`;

/** The pieces in file order, and then the unselected shapes. */
export function* readDrawing({ labels, page, ...drawing }: Drawing): Task<DrawingContent> {
  const contours = closeGaps(joinContours(drawing.contours));
  const shapes = yield* scaleProgress(findShapes(contours, page), 0, 0.5);
  const shapeIndexes = new Set(
    shapes.flatMap(({ outline, sewLine }) => [outline.index, sewLine?.index]),
  );
  const unusedContours = new Set(contours.filter(({ index }) => !shapeIndexes.has(index)));
  const contoursByShape = groupByShape([...unusedContours], shapes);

  const outlines = shapes.filter((shape) => !shape.isFrame).map((shape) => shape.outline);
  const labelsByShape = shapes.map(({ outline, isFrame }) =>
    isFrame ? [] : labels.filter((label) => containsPosition(outline, label)),
  );
  const labelNames = findLabelNames(labelsByShape);

  const task = mapAsTask(shapes, (shape, index) => {
    const details = readDetails(shape.outline, shape.sewLine, contoursByShape.get(shape) ?? []);
    details.usedContours.forEach((contour) => unusedContours.delete(contour));
    const name = findOwnName(shape, shapes) ?? labelNames[index] ?? '';
    const piece = createDrawnPiece(shape, details, name, labelsByShape[index]);
    if (shape.isFrame) return markUnselected(piece, 'Page frame', PAGE_ELEMENT_WARNING);
    if (shape.sewLine || shapes.length === 1) return piece;
    if (isTestSquare(shape.outline, labels) || isCalibrationGrid(shape.outline, details.markings)) {
      return markUnselected(piece, name || 'Test square', PAGE_ELEMENT_WARNING);
    }
    return name === '' && isOverlay(shape.outline, outlines)
      ? markUnselected(piece, 'Overlapping shape', OVERLAY_WARNING)
      : piece;
  });
  const pieces = yield* scaleProgress(task, 0.5, 1);
  pieces.sort((first, second) => Number(first.isUnselected) - Number(second.isUnselected));
  return { pieces, unusedContourCount: unusedContours.size };
}

/** The most specific layer name or id of `shape` that no other of `shapes` has. */
function findOwnName(shape: Shape, shapes: readonly Shape[]): string | undefined {
  return shape.outline.names.find((name) =>
    shapes.every((other) => other === shape || !other.outline.names.includes(name)),
  );
}

function createDrawnPiece(
  { outline, openSide }: Shape,
  { markings, notches, foldLines, grainline }: Details,
  name: string,
  labels: readonly Label[],
): DrawnPiece {
  const texts = labels.map(({ text }) => text).concat(outline.cutInstruction ?? []);
  return {
    id: `piece-${outline.index}`,
    contourIndex: outline.index,
    name,
    ...readCutInstruction(texts),
    notes: listNotes(texts).join('\n'),
    outline: { vertices: outline.vertices, isClosed: true },
    markings,
    notches,
    foldLines: openSide && texts.some((text) => /fold/i.test(text)) ? [openSide] : foldLines,
    grainline,
    warnings: outline.hasClosedGaps ? [GAP_WARNING] : [],
    isUnselected: false,
  };
}

function markUnselected(piece: DrawnPiece, name: string, warning: string): DrawnPiece {
  return { ...piece, name, warnings: [warning], isUnselected: true };
}

/** Assigns each contour to the shape that holds its middle, or else to the nearest that it overlaps. */
function groupByShape(
  contours: readonly Contour[],
  shapes: readonly Shape[],
): Map<Shape | undefined, Contour[]> {
  const targets = shapes
    .filter((shape) => !shape.isFrame)
    .map((shape) => ({
      shape,
      bounds: expandBounds(getLineBounds(shape.outline), ON_LINE_TOLERANCE_MM),
    }));
  return groupBy(contours, (contour) => {
    const contourBounds = getLineBounds(contour);
    const candidates = targets.filter(({ bounds }) => doBoundsOverlap(bounds, contourBounds));
    if (candidates.length <= 1) return candidates[0]?.shape;
    const [middle] = sampleEvenly(contour, 1);
    return findMinimumBy(candidates, ({ shape: { outline } }) =>
      containsPosition(outline, middle) ? 0 : computeGapMm(middle, outline),
    )?.shape;
  });
}

export function listUnusedContourWarnings(drawings: readonly DrawingContent[]): string[] {
  const unusedContourCount = sumBy(drawings, (drawing) => drawing.unusedContourCount);
  if (unusedContourCount === 0) return [];
  const lines = formatCount(unusedContourCount, 'other line or symbol', 'other lines and symbols');
  return [`Left out: ${lines}, such as lettering and lines that do not close into a piece.`];
}
