import type { StyleTree } from '@app-types/style';
import { findPiece, findPointIndex, listPiecePoints } from '@services/records/lookup';
import { getNameKey } from '@services/validation/names';

/** The first repeated id, repeated name or dangling reference, as a clause for the user, or null. */
export function findIntegrityProblem(tree: StyleTree): string | null {
  return findRepeatedId(tree) ?? findRepeatedName(tree) ?? findDanglingReference(tree);
}

function findRepeatedValue(
  values: readonly string[],
  getKey: (value: string) => string,
): string | undefined {
  const keys = new Set<string>();
  for (const value of values) {
    const key = getKey(value);
    if (keys.has(key)) return value;
    keys.add(key);
  }
  return undefined;
}

function findRepeatedId({ pieces, sizes, seamPairs, measurements }: StyleTree): string | null {
  const points = pieces.flatMap((piece) => listPiecePoints(piece));
  const records = [
    ...pieces,
    ...pieces.flatMap((piece) => piece.markings),
    ...points.flatMap((point) => [point, point.rule, point.notch]),
    ...sizes,
    ...seamPairs,
    ...measurements,
  ];
  const repeatedId = findRepeatedValue(
    records.flatMap((record) => record?.id ?? []),
    (id) => id,
  );
  return repeatedId === undefined ? null : `two records have the id “${repeatedId}”`;
}

function findRepeatedName({ pieces, sizes }: StyleTree): string | null {
  const groups = [
    { label: 'pieces', records: pieces },
    { label: 'sizes', records: sizes },
    ...pieces.map((piece) => ({
      label: `points of ${piece.name}`,
      records: listPiecePoints(piece),
    })),
  ];
  for (const { label, records } of groups) {
    const repeatedName = findRepeatedValue(
      records.map((record) => record.name),
      getNameKey,
    );
    if (repeatedName !== undefined) return `two ${label} are named “${repeatedName}”`;
  }
  return null;
}

function findDanglingReference(tree: StyleTree): string | null {
  const owners = [
    ...tree.seamPairs.map(({ name, sideA, sideB }) => ({ name, ranges: [...sideA, ...sideB] })),
    ...tree.measurements.map(({ name, spans }) => ({ name, ranges: spans })),
  ];
  const brokenOwner = owners.find(({ ranges }) =>
    ranges.some(({ pieceId, fromPointId, toPointId }) => {
      const piece = findPiece(tree, pieceId);
      return !piece || [fromPointId, toPointId].some((id) => findPointIndex(piece, id) === -1);
    }),
  );
  return brokenOwner ? `“${brokenOwner.name}” uses a point that is not in the style` : null;
}
