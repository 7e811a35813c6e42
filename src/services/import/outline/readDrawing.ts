import type { Bounds } from '@app-types/geometry';
import { doBoundsOverlap, expandBounds } from '@services/geometry/bounds';
import { INPUT_RANGE } from '@services/validation/limits';
import { findMinimumBy, groupBy, sumBy } from '@utils/arrays';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';
import { formatCount } from '@utils/text';

import { findShapes, type Shape } from './findShapes';
import { joinContours } from './joinContours';
import { sampleEvenly } from './measurePolyline';
import { isTestSquare } from './pageElements';
import { readDetails } from './readDetails';
import { computeGapMm, containsPosition, getLineBounds, ON_LINE_TOLERANCE_MM } from './regions';
import type { Contour, Label, SourcePiece } from './types';

/** The content of an SVG or a plain DXF: lines and text without a structure of pieces. */
interface Drawing {
  readonly contours: readonly Contour[];
  readonly labels: readonly Label[];
  readonly page: Bounds | null;
}

export interface DrawnPiece extends SourcePiece {
  /** True for a page frame or a test square. */
  readonly isPageElement: boolean;
}

interface DrawingContent {
  readonly pieces: readonly DrawnPiece[];
  readonly unusedContourCount: number;
}

const CUT_QUANTITY_PATTERN = /\bcut\s*[x×]?\s*(\d{1,2})\b/i;
const NAME_LABEL_PATTERN = /^(?=.*\p{L}).{3,40}$/u;

export function* readDrawing({ labels, page, ...drawing }: Drawing): Task<DrawingContent> {
  const contours = joinContours(drawing.contours);
  const shapes = yield* scaleProgress(findShapes(contours, page), 0, 0.5);
  const shapeIndexes = new Set(
    shapes.flatMap(({ outline, sewLine }) => [outline.index, sewLine?.index]),
  );
  const unusedContours = new Set(contours.filter(({ index }) => !shapeIndexes.has(index)));
  const contoursByShape = groupByShape([...unusedContours], shapes);
  const shapesByName = groupBy(
    shapes.flatMap(({ outline }) => [...new Set(outline.names)]),
    (name) => name,
  );

  function readPiece(shape: Shape): DrawnPiece {
    const { outline, sewLine, openSide, isFrame = false } = shape;
    const { usedContours, ...details } = readDetails(
      outline,
      sewLine,
      contoursByShape.get(shape) ?? [],
    );
    usedContours.forEach((contour) => unusedContours.delete(contour));
    const texts = labels
      .filter((label) => !isFrame && containsPosition(outline, label))
      .map(({ text }) => text);
    const isSquare = !isFrame && !sewLine && shapes.length > 1 && isTestSquare(outline, labels);
    const name = [
      isFrame && 'Page frame',
      outline.names.find((candidate) => shapesByName.get(candidate)?.length === 1),
      texts.find((text) => NAME_LABEL_PATTERN.test(text) && !CUT_QUANTITY_PATTERN.test(text)),
      isSquare && 'Test square',
    ].find(Boolean);
    return {
      ...details,
      id: `piece-${outline.index}`,
      name: name || '',
      cutQuantity: findCutQuantity(texts),
      mirrored: false,
      notes: [...new Set(texts.filter((text) => NAME_LABEL_PATTERN.test(text)))].join('\n'),
      outline: { vertices: outline.vertices, isClosed: true },
      foldLines:
        openSide && texts.some((text) => /fold/i.test(text)) ? [openSide] : details.foldLines,
      warnings:
        isFrame || isSquare
          ? ['not selected, because it looks like a page frame or a test square.']
          : [],
      isPageElement: isFrame || isSquare,
    };
  }

  const pieces = yield* scaleProgress(mapAsTask(shapes, readPiece), 0.5, 1);
  return { pieces, unusedContourCount: unusedContours.size };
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

/** The number in a label such as "Cut 2", or 1. */
export function findCutQuantity(texts: readonly string[]): number {
  const match = CUT_QUANTITY_PATTERN.exec(texts.join(';'));
  return Math.max(INPUT_RANGE.cutQuantity.min, Number(match?.[1] ?? 0));
}

export function listUnusedContourWarnings(drawings: readonly DrawingContent[]): string[] {
  const unusedContourCount = sumBy(drawings, (drawing) => drawing.unusedContourCount);
  if (unusedContourCount === 0) return [];
  const lines = formatCount(unusedContourCount, 'other line or symbol', 'other lines and symbols');
  return [`Left out: ${lines}, such as lettering and lines that do not close into a piece.`];
}
