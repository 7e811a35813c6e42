import { isInsideBounds } from '@services/geometry/bounds';
import { findMinimumBy, groupBy } from '@utils/arrays';
import { mapSubtasks } from '@utils/subtasks';
import type { Task } from '@utils/task';

import { LAYER, MARKING_LAYERS, NOTCH_LAYERS, VALIDATION_LAYERS } from './layers';
import { getString, GROUP_CODE } from './parseDxf';
import { readPieceText } from './pieceText';
import type { PieceBlock } from './readBlock';
import type { DxfContent, DxfPath } from './readContent';
import { type DxfText, parseKeyValue } from './texts';
import { type DrawnPiece, listUnusedContourWarnings, readDrawing } from '../outline/readDrawing';
import { computeGapMm, containsPosition, getLineBounds } from '../outline/regions';
import { samplePath } from '../outline/samplePath';
import type { Contour } from '../outline/types';

export interface FilePieces {
  readonly blocks: readonly PieceBlock[];
  readonly warnings: readonly string[];
}

/** The "Key: value" texts of one piece. */
interface PieceLabel {
  readonly nameText: DxfText;
  readonly texts: readonly DxfText[];
}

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
export function* readPlainDxf({ paths, texts }: DxfContent): Task<FilePieces> {
  const labels = listPieceLabels(texts);
  const labelsByLayer = groupBy(labels, ({ nameText }) => nameText.layer);
  const sizeCount = new Set(labels.map((label) => readPieceText(label.texts, '').sizeName)).size;
  const isNest = sizeCount > 1 && labelsByLayer.size > 1;
  const sheets = isNest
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
    const contours = sheet.paths
      .filter(isDrawnLine)
      .map((path, index) => createContour(path, index, getTags(path)));
    return readDrawing({ contours, labels: freeTexts, page: null });
  });
  const blocks = drawings.flatMap(({ pieces }, index) =>
    applyLabels(pieces, sheets[index].labels).map((block) => ({
      ...block,
      id: `${block.id}-${index}`,
    })),
  );
  return { blocks, warnings: listUnusedContourWarnings(drawings) };
}

function isDrawnLine({ layer, nodes }: DxfPath): boolean {
  const isMarker = nodes.length === 1 && (layer === LAYER.turnPoint || layer === LAYER.curvePoint);
  return !isMarker && !VALIDATION_LAYERS.includes(layer);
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

/** Gives each label to the nearest piece that has none yet. */
function applyLabels(pieces: readonly DrawnPiece[], labels: readonly PieceLabel[]): PieceBlock[] {
  const textsByPiece = new Map<DrawnPiece, readonly DxfText[]>();
  for (const { nameText, texts } of labels) {
    const unlabeledPieces = pieces.filter((piece) => !textsByPiece.has(piece));
    const nearestPiece = findMinimumBy(unlabeledPieces, ({ outline, isPageElement }) => {
      if (containsPosition(outline, nameText) && !isPageElement) return 0;
      const penaltyMm = isInsideBounds(nameText, getLineBounds(outline))
        ? 0
        : OUTSIDE_BOUNDS_PENALTY_MM;
      return penaltyMm + computeGapMm(nameText, outline);
    });
    if (nearestPiece) textsByPiece.set(nearestPiece, texts);
  }
  return pieces.map((piece) => {
    const texts = textsByPiece.get(piece);
    const block = { ...piece, sizeName: '', category: '', gradeReference: null };
    return texts ? { ...block, ...readPieceText(texts, piece.name), isPageElement: false } : block;
  });
}
