import type { RowByTable, RowSet, TableName } from '@app-types/rows';
import type { Piece, Point, StyleTree } from '@app-types/style';
import { groupBy } from '@utils/arrays';

/** Each parent table comes before its child tables. */
export const TABLE_NAMES: readonly TableName[] = [
  'styles',
  'pieces',
  'markings',
  'points',
  'gradeRules',
  'notches',
  'sizes',
  'seamPairs',
  'measurements',
];

/** The rows of `tree`, without the child rows of the pieces in `skippedPieces`. */
export function flattenStyleTree(tree: StyleTree, skippedPieces: ReadonlySet<Piece>): RowSet {
  function toStyleChild<Fields>(
    fields: Fields,
    sortOrder: number,
  ): Fields & { styleId: string; sortOrder: number } {
    return { ...fields, styleId: tree.style.id, sortOrder };
  }
  return {
    styles: [tree.style],
    pieces: tree.pieces.map(({ points, markings, ...fields }, index) =>
      toStyleChild(fields, index),
    ),
    ...flattenPieceChildren(tree.pieces.filter((piece) => !skippedPieces.has(piece))),
    sizes: tree.sizes.map(toStyleChild),
    seamPairs: tree.seamPairs.map(toStyleChild),
    measurements: tree.measurements.map(toStyleChild),
  };
}

function flattenPieceChildren(
  pieces: readonly Piece[],
): Pick<RowSet, 'markings' | 'points' | 'gradeRules' | 'notches'> {
  const markings: RowByTable['markings'][] = [];
  const points: RowByTable['points'][] = [];
  const gradeRules: RowByTable['gradeRules'][] = [];
  const notches: RowByTable['notches'][] = [];

  function addPoints(
    pathPoints: readonly Point[],
    pieceId: string,
    markingId: string | null,
  ): void {
    pathPoints.forEach(({ id, name, xMm, yMm, kind, rule, notch, edgeToNext }, sortOrder) => {
      points.push({ id, pieceId, markingId, sortOrder, name, xMm, yMm, kind, ...edgeToNext });
      if (rule) gradeRules.push({ pointId: id, ...rule });
      if (notch) notches.push({ pointId: id, ...notch });
    });
  }

  for (const piece of pieces) {
    addPoints(piece.points, piece.id, null);
    piece.markings.forEach(({ points: markingPoints, ...fields }, sortOrder) => {
      markings.push({ ...fields, pieceId: piece.id, sortOrder });
      addPoints(markingPoints, piece.id, fields.id);
    });
  }
  return { markings, points, gradeRules, notches };
}

/** The inverse of `flattenStyleTree`. `rows` holds one style, and its tables may be in any order. */
export function assembleStyleTree(rows: RowSet): StyleTree {
  const rulesByPointId = new Map(rows.gradeRules.map(({ pointId, ...rule }) => [pointId, rule]));
  const notchesByPointId = new Map(rows.notches.map(({ pointId, ...notch }) => [pointId, notch]));
  const pointRowsByPathId = groupBy(rows.points, (row) => row.markingId ?? row.pieceId);
  const markingRowsByPieceId = groupBy(rows.markings, (row) => row.pieceId);

  function assemblePoints(pathId: string): Point[] {
    return sortRows(pointRowsByPathId.get(pathId)).map(
      ({ id, name, xMm, yMm, kind, curvePoints, finish, allowanceMm }) => ({
        id,
        name,
        xMm,
        yMm,
        kind,
        rule: rulesByPointId.get(id) ?? null,
        notch: notchesByPointId.get(id) ?? null,
        edgeToNext: { curvePoints, finish, allowanceMm },
      }),
    );
  }

  return {
    style: rows.styles[0],
    pieces: assembleStyleChildren(rows.pieces).map((piece) => ({
      ...piece,
      points: assemblePoints(piece.id),
      markings: sortRows(markingRowsByPieceId.get(piece.id)).map(
        ({ pieceId, sortOrder, ...marking }) => ({
          ...marking,
          points: assemblePoints(marking.id),
        }),
      ),
    })),
    sizes: assembleStyleChildren(rows.sizes),
    seamPairs: assembleStyleChildren(rows.seamPairs),
    measurements: assembleStyleChildren(rows.measurements),
  };
}

function sortRows<Row extends { sortOrder: number }>(rows: readonly Row[] = []): Row[] {
  return [...rows].sort((first, second) => first.sortOrder - second.sortOrder);
}

function assembleStyleChildren<Row extends { styleId: string; sortOrder: number }>(
  rows: readonly Row[],
): Omit<Row, 'styleId' | 'sortOrder'>[] {
  return sortRows(rows).map(({ styleId, sortOrder, ...record }) => record);
}
