import type { PatternDraft, ScaleOverride, TextFile } from '@app-types/patternImport';
import { mapAsTask, mapSubtasks, scaleProgress, type Task } from '@utils/task';

import { collectContent, type SvgContent } from './collectContent';
import { MM_PER_PIXEL } from './lengths';
import { parseSvg } from './parseSvg';
import { readPageUnit, readRootViewport } from './viewport';
import { type DrawnPiece, listUnusedContourWarnings, readDrawing } from '../drawing/readDrawing';
import {
  assemblePieces,
  assertDraftPieceCount,
  buildSizes,
  DEFAULT_SIZE_NAME,
} from '../piece/assembleDraft';
import { buildUngradedPiece } from '../piece/buildPiece';
import { proposeStyleName } from '../styleName';

const ASSUMED_SCALE_WARNING =
  'The file has no physical unit, so it was read at 96 pixels per inch. One known length sets the true size.';
const SIZE_LAYER_WARNING =
  'Each size is listed as a piece of its own. Choose the pieces of your base size.';

/** Imports the visible closed shapes of an SVG as ungraded pieces. */
export function* importSvg(svg: TextFile, scaleOverride: ScaleOverride): Task<PatternDraft> {
  yield 0;
  const root = parseSvg(svg);
  const pageUnit = readPageUnit(root.attributes);
  const mmPerFileUnit = scaleOverride ?? pageUnit.mmPerFileUnit;
  const mmPerPixel = (MM_PER_PIXEL * mmPerFileUnit) / pageUnit.mmPerFileUnit;
  const { transform, innerDimensions, outerDimensions } = readRootViewport(root.attributes);
  const page = {
    minXMm: 0,
    minYMm: 0,
    maxXMm: outerDimensions.width * mmPerPixel,
    maxYMm: outerDimensions.height * mmPerPixel,
  };

  const rootTransform = `scale(${mmPerPixel}) ${root.attributes.transform ?? ''} ${transform}`;
  const contentBySize = yield* scaleProgress(
    collectContent(root, rootTransform, innerDimensions),
    0.1,
    0.5,
  );
  const hasSizeLayers = [...contentBySize.keys()].filter(Boolean).length > 1;
  // Each size is read by itself, so that a smaller one is not taken for a larger one's sew line.
  const layers = [...(hasSizeLayers ? contentBySize : mergeLayers(contentBySize))];
  const drawings = yield* scaleProgress(
    mapSubtasks(layers, ([, content]) => readDrawing({ ...content, page })),
    0.5,
    0.7,
  );
  const drawnPieces = layers.flatMap(([sizeName], index) =>
    appendSizeName(drawings[index].pieces, sizeName),
  );
  assertDraftPieceCount(svg.name, drawnPieces.length);
  const builtPieces = yield* scaleProgress(mapAsTask(drawnPieces, buildUngradedPiece), 0.7, 1);

  const { warnings, ...pieces } = assemblePieces(builtPieces);
  const isScaleAssumed = pageUnit.fileUnit === 'unknown' && scaleOverride === null;
  return {
    ...pieces,
    styleName: proposeStyleName(svg.name),
    sizes: buildSizes([DEFAULT_SIZE_NAME], 0),
    unselectedPieceIds: drawnPieces.filter((piece) => piece.isUnselected).map(({ id }) => id),
    warnings: [
      ...(isScaleAssumed ? [ASSUMED_SCALE_WARNING] : []),
      ...(hasSizeLayers ? [SIZE_LAYER_WARNING] : []),
      ...warnings,
      ...listUnusedContourWarnings(drawings),
    ],
    mmPerFileUnit,
    fileUnit: pageUnit.fileUnit,
    isRuleTableMissing: false,
  };
}

function mergeLayers(contentBySize: ReadonlyMap<string, SvgContent>): Map<string, SvgContent> {
  const layers = [...contentBySize.values()];
  const contours = layers.flatMap((layer) => layer.contours);
  return new Map([['', { contours, labels: layers.flatMap((layer) => layer.labels) }]]);
}

function appendSizeName(pieces: readonly DrawnPiece[], sizeName: string): readonly DrawnPiece[] {
  if (sizeName === '') return pieces;
  return pieces.map((piece, index) => ({
    ...piece,
    name: `${piece.name || `Piece ${index + 1}`} ${sizeName}`,
  }));
}
