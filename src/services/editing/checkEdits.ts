import type { Measurement, SeamPair, StyleTree } from '@app-types/style';
import { upsertRecord } from '@utils/arrays';

export function saveSeamPair(tree: StyleTree, seamPair: SeamPair): StyleTree {
  return { ...tree, seamPairs: upsertRecord(tree.seamPairs, seamPair) };
}

export function deleteSeamPair(tree: StyleTree, seamPairId: string): StyleTree {
  return { ...tree, seamPairs: tree.seamPairs.filter(({ id }) => id !== seamPairId) };
}

export function saveMeasurement(tree: StyleTree, measurement: Measurement): StyleTree {
  return { ...tree, measurements: upsertRecord(tree.measurements, measurement) };
}

export function deleteMeasurement(tree: StyleTree, measurementId: string): StyleTree {
  return { ...tree, measurements: tree.measurements.filter(({ id }) => id !== measurementId) };
}
