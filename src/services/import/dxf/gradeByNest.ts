import type { Position } from '@app-types/geometry';
import { computeMaxDistanceMm } from '@services/geometry/segmentIndex';
import { addVectors, subtractVectors } from '@services/geometry/vectors';
import { flattenOutline } from '@services/grading/outline';
import type { GradedPolyline } from '@services/polyline/types';
import { findMinimumBy } from '@utils/arrays';
import { mapAsTask, mapSubtasks, type Task } from '@utils/task';
import { formatShortList } from '@utils/text';

import { alignSizes } from './alignSizes';
import { followOutline } from './followGrade';
import { createMismatchError } from './gradeByRules';
import { getBlockSizeKey, getGroupName, listNestSizeNames, type NestGroup } from './groupNest';
import { matchNestLine, type NestLine } from './matchNestLine';
import { findSizeIndex, getSizeKey, type RuleTable } from './parseRuleTable';
import type { PieceBlock } from './readBlock';
import { createSizeRun, type GradedPieces, type SizeRun, UNGRADED_PIECE_WARNING } from './sizeRun';
import { buildPiece, type BuiltPiece } from '../piece/buildPiece';
import { fitPiece, normalizePiece } from '../piece/normalizePiece';
import type { SourcePiece } from '../types';

interface NestSize {
  readonly block: PieceBlock;
  readonly normalizedPiece: SourcePiece;
  readonly translation: Position;
}

interface NestPiece extends BuiltPiece {
  readonly deviationMm: number;
}

/** Derives the rules from the sizes of each piece. A rule `table` supplies only their order. */
export function* gradeByNest(
  groups: readonly NestGroup[],
  sampleSizeName: string,
  table: RuleTable | null,
): Task<GradedPieces> {
  const sizeNames = table
    ? sortByRuleTable(listNestSizeNames(groups), table)
    : listNestSizeNames(groups);
  const declaredIndex = findSizeIndex(sizeNames, sampleSizeName);
  const sampleIndex = declaredIndex === -1 ? Math.floor((sizeNames.length - 1) / 2) : declaredIndex;
  const sizeRun = createSizeRun(sizeNames, sampleIndex);

  const builtPieces = yield* mapSubtasks(groups, (group) =>
    gradeGroup(group, sizeRun, sampleIndex),
  );

  const deviationMm = Math.max(...builtPieces.map((piece) => piece.deviationMm));
  const warnings = [
    ...(declaredIndex === -1
      ? [
          `The file names none of its sizes as the sample, so ${sizeNames[sampleIndex]} is the base size.`,
        ]
      : []),
    ...sizeRun.warnings,
    `The rules were worked out from the nest. The largest deviation from the file is ${deviationMm.toFixed(2)} mm.`,
  ];
  return { ...sizeRun, builtPieces, warnings };
}

function sortByRuleTable(sizeNames: readonly string[], table: RuleTable): string[] {
  const missingNames = sizeNames.filter((name) => findSizeIndex(table.sizeNames, name) === -1);
  if (missingNames.length > 0)
    throw createMismatchError(table, `its size list lacks ${formatShortList(missingNames)}`);
  return [...sizeNames].sort(
    (first, second) =>
      findSizeIndex(table.sizeNames, first) - findSizeIndex(table.sizeNames, second),
  );
}

function* gradeGroup(
  group: NestGroup,
  { sizeNames, baseIndex }: SizeRun,
  sampleIndex: number,
): Task<NestPiece> {
  const sizeKeys = sizeNames.map(getSizeKey);
  const blocks = sizeKeys.map(
    (_, sizeIndex) =>
      findMinimumBy(group, (block) =>
        Math.abs(sizeKeys.indexOf(getBlockSizeKey(block)) - sizeIndex),
      ) ?? group[0],
  );
  const translations = alignSizes(group, blocks[sampleIndex]);
  const distinctSizes = yield* mapAsTask(group, (block, index) => ({
    block,
    normalizedPiece: normalizePiece(block),
    translation: translations[index],
  }));
  const sizes = blocks.map((block) => distinctSizes[group.indexOf(block)]);

  const piece = fitPiece(sizes[sampleIndex].normalizedPiece);
  const outlines = sizes.map(({ block, normalizedPiece, translation }) => ({
    fileLine: block.outline,
    normalizedLine: normalizedPiece.outline,
    translation,
  }));
  const outline = matchNestLine(piece.outline, outlines[sampleIndex], outlines);
  const markings = piece.markings.map((_, index) => gradeMarking(piece, index, sizes, sampleIndex));

  const warnings = [
    ...piece.warnings,
    ...distinctSizes.flatMap((size) => size.normalizedPiece.warnings),
    ...describeMissingSizes(group, sizeNames),
  ];
  if (markings.includes(null))
    warnings.push('markings that are not in every size move with the nearest edge.');

  const lines = markings.map(
    (line, index) => line ?? followOutline(piece.markings[index], outline),
  );
  const name = getGroupName(group, blocks[sampleIndex]);
  const builtPiece = buildPiece({ ...piece, name, warnings }, [outline, ...lines], baseIndex);
  const deviationsMm = sizes.map((size, index) =>
    computeDeviationMm(builtPiece, index - baseIndex, size),
  );
  return { ...builtPiece, deviationMm: Math.max(...deviationsMm) };
}

function describeMissingSizes(group: NestGroup, sizeNames: readonly string[]): string[] {
  if (group.length === 1) return [UNGRADED_PIECE_WARNING];
  const sizeKeys = group.map((block) => getBlockSizeKey(block));
  const missingNames = sizeNames.filter((name) => !sizeKeys.includes(getSizeKey(name)));
  if (missingNames.length === 0) return [];
  return [`missing in ${formatShortList(missingNames)}, where the nearest size is repeated.`];
}

/** Pairs the markings of one kind in file order. Null unless every size has equally many of them. */
function gradeMarking(
  piece: SourcePiece,
  markingIndex: number,
  sizes: readonly NestSize[],
  sampleIndex: number,
): GradedPolyline | null {
  const marking = piece.markings[markingIndex];
  function listIndexesOfKind({ markings }: SourcePiece): number[] {
    return [...markings.keys()].filter((index) => markings[index].kind === marking.kind);
  }

  const sampleIndexes = listIndexesOfKind(piece);
  const lines: NestLine[] = [];
  for (const { block, normalizedPiece, translation } of sizes) {
    const indexes = listIndexesOfKind(normalizedPiece);
    if (indexes.length !== sampleIndexes.length) return null;
    const index = indexes[sampleIndexes.indexOf(markingIndex)];
    const normalizedLine = normalizedPiece.markings[index];
    lines.push({ fileLine: block.markings[index] ?? normalizedLine, normalizedLine, translation });
  }
  return matchNestLine(marking, lines[sampleIndex], lines);
}

/** The largest distance from a vertex of the file's outline to the graded outline. */
function computeDeviationMm(
  { piece, origin }: BuiltPiece,
  step: number,
  { block, translation }: NestSize,
): number {
  const offset = subtractVectors(translation, origin);
  const filePositions = block.outline.vertices.map((vertex) => addVectors(vertex, offset));
  return computeMaxDistanceMm(filePositions, flattenOutline(piece, step).vertices, true);
}
