import { getArea } from '@services/polyline/regions';
import { findMinimumBy, groupBy, sumBy } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { getSizeKey } from './parseRuleTable';
import type { PieceBlock } from './readBlock';

/** The blocks of one piece, at most one for each size. */
export type NestGroup = readonly PieceBlock[];

/** Writers repeat a piece's name in each size, append the size to it, or number each block. */
const NAME_KEYS: readonly ((block: PieceBlock) => string)[] = [
  ({ name }) => name,
  removeSizeFromName,
  (block) => removeSizeFromName(block).replace(/\d/g, ''),
];
/** A first size that is this much larger than another shows that the file is not in size order. */
const UNORDERED_AREA_RATIO = 1.005;

export const getBlockSizeKey = memoizeByIdentity((block: PieceBlock) => getSizeKey(block.sizeName));

function removeSizeFromName({ name, sizeName }: PieceBlock): string {
  const index = name.lastIndexOf(sizeName);
  return index === -1 ? name : name.slice(0, index) + name.slice(index + sizeName.length);
}

/** The name of `sample`, without its size when the names in `group` differ only by their sizes. */
export function getGroupName(group: NestGroup, sample: PieceBlock): string {
  const hasSizeInName =
    group.some(({ name }) => name !== sample.name) &&
    new Set(group.map(removeSizeFromName)).size === 1;
  return hasSizeInName ? removeSizeFromName(sample).replace(/^[\s_.-]|[\s_.-]$/g, '') : sample.name;
}

function countSizes(blocks: readonly PieceBlock[]): number {
  return new Set(blocks.map((block) => getBlockSizeKey(block))).size;
}

/** Collects the sizes of each piece, in the order in which the pieces first appear. */
export function groupNest(blocks: readonly PieceBlock[]): NestGroup[] {
  const sameNameLists: PieceBlock[][] = [];
  let ungroupedBlocks = blocks.filter(({ sizeName }) => sizeName !== '');
  for (const getKey of NAME_KEYS) {
    const lists = [...groupBy(ungroupedBlocks, getKey).values()].filter(
      (list) => countSizes(list) > 1,
    );
    const groupedBlocks = new Set(lists.flat());
    sameNameLists.push(...lists);
    ungroupedBlocks = ungroupedBlocks.filter((block) => !groupedBlocks.has(block));
  }

  const sizeChangeCount = blocks.filter(
    (block, index) => index > 0 && getBlockSizeKey(block) !== getBlockSizeKey(blocks[index - 1]),
  ).length;
  const isOrderedBySize = sizeChangeCount < countSizes(blocks);
  const sizeKeys = listSizeKeys([blocks, ...sameNameLists]);
  const groups = sameNameLists.flatMap((list) =>
    splitSameNameBlocks(list, isOrderedBySize, sizeKeys),
  );

  const groupsByBlock = new Map(
    groups.flatMap((group) => group.map((block) => [block, group] as const)),
  );
  return [...new Set(blocks.map((block) => groupsByBlock.get(block) ?? [block]))];
}

/** In the order of the longest list in which no size repeats, and then of first appearance. */
function listSizeKeys(lists: readonly NestGroup[]): string[] {
  const longestList = findMinimumBy(lists, (list) =>
    countSizes(list) === list.length ? -list.length : Infinity,
  );
  return [
    ...new Set([...(longestList ?? []), ...lists.flat()].map((block) => getBlockSizeKey(block))),
  ];
}

/** Separates different pieces that share a name. */
function splitSameNameBlocks(
  blocks: NestGroup,
  isOrderedBySize: boolean,
  sizeKeys: readonly string[],
): NestGroup[] {
  if (countSizes(blocks) === blocks.length) return [blocks];
  const categoryLists = [...groupBy(blocks, ({ category }) => category).values()];
  if (
    categoryLists.every((list) => list[0].category !== '' && countSizes(list) === list.length) &&
    categoryLists.length < blocks.length
  ) {
    return categoryLists;
  }

  if (isOrderedBySize) {
    const blocksBySize = groupBy(blocks, (block) => getBlockSizeKey(block));
    return [
      ...groupBy(blocks, (block) =>
        blocksBySize.get(getBlockSizeKey(block))?.indexOf(block),
      ).values(),
    ];
  }
  const runs: PieceBlock[][] = [];
  let previousRank = Infinity;
  for (const block of blocks) {
    const rank = sizeKeys.indexOf(getBlockSizeKey(block));
    if (rank <= previousRank) runs.push([]);
    runs[runs.length - 1].push(block);
    previousRank = rank;
  }
  return runs;
}

/** The sizes in the file's order when that starts with the smallest, and otherwise by area. */
export function listNestSizeNames(groups: readonly NestGroup[]): string[] {
  const gradedGroups = groups.filter((group) => group.length > 1);
  const relativeAreas = gradedGroups.flatMap((group) => {
    const meanArea = sumBy(group, ({ outline }) => getArea(outline)) / group.length;
    return group.map((block) => ({ block, ratio: getArea(block.outline) / meanArea }));
  });
  const sizeKeys = listSizeKeys(gradedGroups);
  const sizes = [...groupBy(relativeAreas, ({ block }) => getBlockSizeKey(block))]
    .map(([key, entries]) => ({
      name: entries[0].block.sizeName,
      rank: sizeKeys.indexOf(key),
      ratio: sumBy(entries, ({ ratio }) => ratio) / entries.length,
    }))
    .sort((first, second) => first.rank - second.rank);
  if (sizes.some(({ ratio }) => sizes[0].ratio > UNORDERED_AREA_RATIO * ratio)) {
    sizes.sort((first, second) => first.ratio - second.ratio);
  }
  return sizes.map(({ name }) => name);
}
