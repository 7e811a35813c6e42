import type { Marking, Piece, Point, StyleTree } from '@app-types/style';
import { listPiecePoints } from '@services/records/lookup';
import { getCyclicItem } from '@utils/arrays';
import { formatCount, formatList } from '@utils/text';

import { describeDependentRecords } from './dependentRecords';

export function describePieceDeletion(tree: StyleTree, piece: Piece): string {
  const points = listPiecePoints(piece);
  return appendDependentRecords(describeChildRecords(points, points.length), tree, piece.points);
}

export function describePointDeletion(tree: StyleTree, piece: Piece, point: Point): string {
  const sentences = `${describeChildRecords([point], 0)} ${describeMergedEdge(piece, point)}`;
  return appendDependentRecords(sentences.trim(), tree, [point]);
}

/** "" unless the two edges at an outline point differ, so that merging them loses a setting. */
function describeMergedEdge({ points }: Piece, point: Point): string {
  if (!points.includes(point)) return '';
  const { finish, allowanceMm } = getCyclicItem(points, points.indexOf(point) - 1).edgeToNext;
  const areEdgesAlike =
    finish === point.edgeToNext.finish && allowanceMm === point.edgeToNext.allowanceMm;
  return areEdgesAlike
    ? ''
    : 'Its two edges become one, without the hem, fold or allowance that only one of them has.';
}

export function describeMarkingDeletion({ points }: Marking): string {
  return describeChildRecords(points, points.length);
}

/** Counts `pointCount` points and the rules and notches of `points`; "" when there are none. */
function describeChildRecords(points: readonly Point[], pointCount: number): string {
  const ruleCount = points.filter((point) => point.rule).length;
  const notchCount = points.filter((point) => point.notch).length;
  const counts = [
    pointCount > 0 && formatCount(pointCount, 'point'),
    ruleCount > 0 && formatCount(ruleCount, 'rule'),
    notchCount > 0 && formatCount(notchCount, 'notch', 'notches'),
  ].filter((count) => count !== false);
  return counts.length === 0 ? '' : `It will be deleted with ${formatList(counts)}.`;
}

function appendDependentRecords(
  sentence: string,
  tree: StyleTree,
  points: readonly Point[],
): string {
  const dependentSentence = describeDependentRecords(
    tree,
    points.map((point) => point.id),
  );
  return `${sentence} ${dependentSentence}`.trim() || 'Nothing else goes with it.';
}
