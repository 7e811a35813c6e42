import type { OutlineRange, StyleTree } from '@app-types/style';
import { formatList } from '@utils/text';

type DependentRecords = Pick<StyleTree, 'seamPairs' | 'measurements'>;

/** Removes the seam pairs and measurements that have a range end at one of `pointIds`. */
export function removeDependentRecords(tree: StyleTree, pointIds: readonly string[]): StyleTree {
  const { seamPairs, measurements } = findDependentRecords(tree, pointIds);
  return {
    ...tree,
    seamPairs: tree.seamPairs.filter((seamPair) => !seamPairs.includes(seamPair)),
    measurements: tree.measurements.filter((measurement) => !measurements.includes(measurement)),
  };
}

/** A sentence that names what `removeDependentRecords` would remove, or '' for nothing. */
export function describeDependentRecords(tree: StyleTree, pointIds: readonly string[]): string {
  const { seamPairs, measurements } = findDependentRecords(tree, pointIds);
  const phrases = [
    formatRecordNames('seam', seamPairs),
    formatRecordNames('measurement', measurements),
  ].filter((phrase) => phrase !== '');
  if (phrases.length === 0) return '';
  return `This also deletes ${phrases.join(seamPairs.length > 1 ? ', and ' : ' and ')}.`;
}

/** A range only refers to its two ends, so it survives the deletion of a point between them. */
function findDependentRecords(tree: StyleTree, pointIds: readonly string[]): DependentRecords {
  const pointIdSet = new Set(pointIds);
  function isDependent({ fromPointId, toPointId }: OutlineRange): boolean {
    return pointIdSet.has(fromPointId) || pointIdSet.has(toPointId);
  }
  return {
    seamPairs: tree.seamPairs.filter(({ sideA, sideB }) => [...sideA, ...sideB].some(isDependent)),
    measurements: tree.measurements.filter(({ spans }) => spans.some(isDependent)),
  };
}

function formatRecordNames(noun: string, records: readonly { name: string }[]): string {
  if (records.length === 0) return '';
  const names = formatList(records.map(({ name }) => `“${name}”`));
  return `the ${noun}${records.length === 1 ? '' : 's'} ${names}`;
}
