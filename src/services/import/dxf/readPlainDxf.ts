import {
  LAYER,
  MARKING_LAYERS,
  NOTCH_LAYERS,
  VALIDATION_LAYERS,
} from '@services/fileFormats/dxfLayers';
import { isInsideBounds } from '@services/geometry/bounds';
import { computeGapMm, containsPosition, getLineBounds } from '@services/polyline/regions';
import { samplePath } from '@services/polyline/samplePath';
import { findMinimumBy, groupBy } from '@utils/arrays';
import { mapSubtasks, type Task } from '@utils/task';

import { getString, GROUP_CODE } from './entity';
import { readPieceText } from './pieceText';
import { isPointMarker } from './pointMarkers';
import type { PieceBlock } from './readBlock';
import type { DxfContent, DxfPath } from './readContent';
import { type DxfText, parseKeyValue } from './texts';
import { type DrawnPiece, listUnusedContourWarnings, readDrawing } from '../drawing/readDrawing';
import type { Contour } from '../types';

export interface FilePieces {
  readonly blocks: readonly PieceBlock[];
  readonly warnings: readonly string[];
}

/** The "Key: value" texts of one piece. */
interface PieceLabel {
  readonly nameText: DxfText;
  readonly texts: readonly DxfText[];
}

/** The whole drawing, or one size of a nest. */
interface Sheet {
  readonly labels: readonly PieceLabel[];
  /** By contour index. */
  readonly paths: readonly DxfPath[];
}

type LabelsByPiece = Map<DrawnPiece, PieceLabel>;

/** A file without blocks may still use the layers of the standard. */
const LAYER_TAGS = new Map<string, string>([
  ...NOTCH_LAYERS.map((layer) => [layer, 'notch'] as const),
  [LAYER.mirrorLine, 'fold'],
  [LAYER.grainline, 'grainline'],
  [MARKING_LAYERS.drillHole, 'drill'],
]);
const GENERATED_NAME_PATTERN = /^(\*.*|A\$.*|defpoints|default|(layer|block)?[\s\d_-]*)$/i;
/** Ranks a piece whose bounds hold a label before every piece whose bounds do not. */
const OUTSIDE_BOUNDS_PENALTY_MM = 1e6;

/** Reads a DXF that has no piece blocks. In Optitex's plain nest, each size is on its own layer. */
export function* readPlainDxf(content: DxfContent): Task<FilePieces> {
  const { texts } = content;
  const paths = content.paths.filter(isDrawnLine);
  const labels = listPieceLabels(texts);
  const labelsByLayer = groupBy(labels, ({ nameText }) => nameText.layer);
  const sizeCount = new Set(labels.map((label) => readPieceText(label.texts, '').sizeName)).size;
  const isNest = sizeCount > 1 && labelsByLayer.size > 1;
  const sheets: Sheet[] = isNest
    ? [...labelsByLayer].map(([sizeLayer, sizeLabels]) => ({
        labels: sizeLabels,
        paths: paths.filter(({ layer }) => layer === sizeLayer || !labelsByLayer.has(layer)),
      }))
    : [{ labels, paths }];

  function getTags({ layer }: DxfPath): string {
    if (isNest && labelsByLayer.has(layer)) return '';
    if (layer === LAYER.default && labels.length > 0 && !labelsByLayer.has(layer))
      return 'grainline';
    return LAYER_TAGS.get(layer) ?? layer;
  }

  const freeTexts = texts.filter(({ text }) => !parseKeyValue(text));
  const drawings = yield* mapSubtasks(sheets, (sheet) => {
    const contours = sheet.paths.map((path, index) => createContour(path, index, getTags(path)));
    return readDrawing({ contours, labels: freeTexts, page: null });
  });
  const blocks = drawings.flatMap(({ pieces }, index) =>
    applyLabels(pieces, sheets[index]).map((block) => ({
      ...block,
      id: `${block.id}-${index}`,
    })),
  );
  return { blocks, warnings: listUnusedContourWarnings(drawings) };
}

function isDrawnLine(path: DxfPath): boolean {
  return !isPointMarker(path) && !VALIDATION_LAYERS.includes(path.layer);
}

function createContour(path: DxfPath, index: number, tags: string): Contour {
  const { insert, layer } = path;
  const blockName = insert ? getString(insert, GROUP_CODE.name) : '';
  return {
    ...samplePath(path),
    index,
    groupKey: `${insert?.lineNumber}/${layer}`,
    names: [blockName, layer].filter((name) => !GENERATED_NAME_PATTERN.test(name)),
    tags: `${blockName} ${tags}`,
  };
}

/** A key that repeats starts the texts of the next piece. */
function listPieceLabels(texts: readonly DxfText[]): PieceLabel[] {
  const groups = [new Map<string, DxfText>()];
  for (const text of texts) {
    const key = parseKeyValue(text.text)?.[0];
    if (key === undefined) continue;
    if (groups[groups.length - 1].has(key)) groups.push(new Map());
    groups[groups.length - 1].set(key, text);
  }
  return groups.flatMap((group) => {
    const nameText = group.get('piece name');
    return nameText ? { nameText, texts: [...group.values()] } : [];
  });
}

function applyLabels(pieces: readonly DrawnPiece[], sheet: Sheet): PieceBlock[] {
  const labelsByPiece = pairByFileOrder(pieces, sheet) ?? pairByPosition(pieces, sheet);
  return pieces.map((piece) => {
    const label = labelsByPiece.get(piece);
    const block = { ...piece, sizeName: '', category: '', gradeReference: null };
    if (!label) return block;
    const text = readPieceText(label.texts, piece.name);
    const warnings = [...text.warnings, ...(piece.isUnselected ? [] : piece.warnings)];
    return { ...block, ...text, warnings, isUnselected: false };
  });
}

/**
 * Null unless outlines and labels alternate in the file. In a tight layout a label can start on a
 * neighbor of its piece.
 */
function pairByFileOrder(
  pieces: readonly DrawnPiece[],
  { labels, paths }: Sheet,
): LabelsByPiece | null {
  if (pieces.length !== labels.length) return null;
  const sortedPieces = [...pieces].sort(
    (first, second) => first.contourIndex - second.contourIndex,
  );
  const lineNumberPairs = sortedPieces.map(({ contourIndex }, index) => [
    paths[contourIndex].lineNumber,
    labels[index].nameText.lineNumber,
  ]);
  const doAlternate = lineNumberPairs
    .slice(1)
    .every((pair, index) => Math.min(...pair) > Math.max(...lineNumberPairs[index]));
  return doAlternate ? new Map(sortedPieces.map((piece, index) => [piece, labels[index]])) : null;
}

/** Gives each label to the nearest piece that has none yet. */
function pairByPosition(pieces: readonly DrawnPiece[], { labels }: Sheet): LabelsByPiece {
  const labelsByPiece: LabelsByPiece = new Map();
  for (const label of labels) {
    const { nameText } = label;
    const unlabeledPieces = pieces.filter((piece) => !labelsByPiece.has(piece));
    const nearestPiece = findMinimumBy(unlabeledPieces, ({ outline, isUnselected }) => {
      if (containsPosition(outline, nameText) && !isUnselected) return 0;
      const penaltyMm = isInsideBounds(nameText, getLineBounds(outline))
        ? 0
        : OUTSIDE_BOUNDS_PENALTY_MM;
      return penaltyMm + computeGapMm(nameText, outline);
    });
    if (nearestPiece) labelsByPiece.set(nearestPiece, label);
  }
  return labelsByPiece;
}
