import type { Position } from '@app-types/geometry';
import { LAYER } from '@services/fileFormats/dxfLayers';
import { computeGapMm, containsPosition } from '@services/polyline/regions';
import { samplePath } from '@services/polyline/samplePath';
import { findIntervalIndex, groupBy } from '@utils/arrays';

import type { DxfContent, DxfPath } from './readContent';
import { type DxfText, parseKeyValue } from './texts';

export function isBoundaryPath({ layer, nodes }: DxfPath): boolean {
  return layer === LAYER.boundary && nodes.length > 1;
}

/**
 * One content for each piece of a block in pattern space. Some writers repeat block names, and a
 * program that saves their file again merges those blocks into one.
 */
export function splitBlock(content: DxfContent): DxfContent[] {
  const startLineNumbers = listPieceStarts(content);
  if (startLineNumbers.length <= 1) return [content];

  function getIndexByOrder({ lineNumber }: DxfPath | DxfText): number {
    return findIntervalIndex([...startLineNumbers, Infinity], lineNumber);
  }
  const outlines = [...groupBy(content.paths.filter(isBoundaryPath), getIndexByOrder).values()].map(
    (paths) => ({ vertices: paths.flatMap((path) => samplePath(path).vertices), isClosed: true }),
  );
  /** A line or a note may come before the boundary and the text of its piece. */
  function getIndexByPosition(record: DxfPath | DxfText, position: Position): number {
    const index = getIndexByOrder(record);
    const [outline, nextOutline] = outlines.slice(index);
    if (!nextOutline || containsPosition(outline, position)) return index;
    const isNearerToNext = computeGapMm(position, nextOutline) < computeGapMm(position, outline);
    return isNearerToNext ? index + 1 : index;
  }

  const pathsByIndex = groupBy(content.paths, (path) => getIndexByPosition(path, path.nodes[0]));
  const textsByIndex = groupBy(content.texts, (text) =>
    parseKeyValue(text.text) ? getIndexByOrder(text) : getIndexByPosition(text, text),
  );
  const parts = outlines.map((_, index) => ({
    paths: pathsByIndex.get(index) ?? [],
    texts: textsByIndex.get(index) ?? [],
  }));
  return parts.every(hasPieceNameKey) ? parts : [content];
}

/** The line number at which each pair of a boundary and "Key: value" texts starts. */
function listPieceStarts({ paths, texts }: DxfContent): number[] {
  const runStarts = [
    ...paths.filter(isBoundaryPath).map(({ lineNumber }) => ({ lineNumber, isText: false })),
    ...texts
      .filter(({ text }) => parseKeyValue(text))
      .map(({ lineNumber }) => ({ lineNumber, isText: true })),
  ]
    .sort((first, second) => first.lineNumber - second.lineNumber)
    .filter(({ isText }, index, records) => isText !== records[index - 1]?.isText);
  if (runStarts.length % 2 === 1) return [];
  return runStarts.filter((_, index) => index % 2 === 0).map(({ lineNumber }) => lineNumber);
}

/** The value of the key may be empty. */
export function hasPieceNameKey({ texts }: DxfContent): boolean {
  return texts.some(({ text }) => parseKeyValue(text)?.[0] === 'piece name');
}
