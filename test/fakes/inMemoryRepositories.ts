import type { Repositories } from '@app-types/repositories';
import type { RowSet, TableChanges } from '@app-types/rows';
import type { Settings } from '@app-types/settings';
import { assembleStyleTree, TABLE_NAMES } from '@services/records/rows';
import { sortByLastEdit } from '@services/records/summaries';

export interface FailingRepositories extends Repositories {
  failNextWrite(): void;
}

export function createInMemoryRepositories(): FailingRepositories {
  let rows = Object.fromEntries(
    TABLE_NAMES.map((tableName) => [tableName, []]),
  ) as unknown as RowSet;
  let storedSettings: Settings | null = null;
  let shouldFail = false;

  function beginWrite() {
    if (!shouldFail) return;
    shouldFail = false;
    throw new Error('Write failed: failNextWrite was called');
  }

  return {
    failNextWrite() {
      shouldFail = true;
    },
    settings: {
      loadSettings: () => storedSettings,
      saveSettings(settings) {
        beginWrite();
        storedSettings = settings;
      },
    },
    styles: {
      listSummaries: () =>
        sortByLastEdit(
          rows.styles.map((style) => ({
            ...style,
            pieceCount: rows.pieces.filter((piece) => piece.styleId === style.id).length,
          })),
        ),
      loadStyleTree(styleId, maxPieceCount = Infinity) {
        const styles = rows.styles.filter((style) => style.id === styleId);
        if (styles.length === 0) throw new Error(`No style has styleId ${styleId}`);
        const pieces = rows.pieces.filter((piece) => piece.sortOrder < maxPieceCount);
        return assembleStyleTree({ ...cascadeDeletions({ ...rows, styles, pieces }), styles });
      },
      applyChanges(changes) {
        beginWrite();
        const changedRows = cascadeDeletions(changes.reduce(applyTableChanges, rows));
        assertParentsExist(changes, changedRows);
        rows = changedRows;
      },
    },
  };
}

function applyTableChanges(
  rows: RowSet,
  { tableName, upsertedRows, deletedIds }: TableChanges,
): RowSet {
  const rowsById = new Map([...rows[tableName], ...upsertedRows].map((row) => [row.id, row]));
  deletedIds.forEach((id) => rowsById.delete(id));
  return { ...rows, [tableName]: [...rowsById.values()] };
}

/** The cascade drops or rewrites a row whose parent is missing, which SQLite would refuse. */
function assertParentsExist(changes: readonly TableChanges[], rows: RowSet) {
  const storedRows = new Set<unknown>(Object.values(rows).flat());
  const orphan = changes
    .flatMap(({ upsertedRows }) => upsertedRows)
    .find((row) => !storedRows.has(row));
  if (orphan) throw new Error(`FOREIGN KEY constraint failed for the row with id ${orphan.id}`);
}

function keepChildrenOf<Row>(
  parents: readonly { id: string }[],
  children: readonly Row[],
  foreignKey: keyof Row,
) {
  const parentIds = new Set<unknown>([null, ...parents.map((parent) => parent.id)]);
  return children.filter((child) => parentIds.has(child[foreignKey]));
}

function cascadeDeletions(rows: RowSet): RowSet {
  const pieces = keepChildrenOf(rows.styles, rows.pieces, 'styleId');
  const markings = keepChildrenOf(pieces, rows.markings, 'pieceId');
  const points = keepChildrenOf(
    markings,
    keepChildrenOf(pieces, rows.points, 'pieceId'),
    'markingId',
  );
  const linkedStyles = keepChildrenOf(rows.styles, rows.styles, 'parentStyleId');
  return {
    styles: rows.styles.map((style) =>
      linkedStyles.includes(style) ? style : { ...style, parentStyleId: null },
    ),
    pieces,
    markings,
    points,
    gradeRules: keepChildrenOf(points, rows.gradeRules, 'pointId'),
    notches: keepChildrenOf(points, rows.notches, 'pointId'),
    sizes: keepChildrenOf(rows.styles, rows.sizes, 'styleId'),
    seamPairs: keepChildrenOf(rows.styles, rows.seamPairs, 'styleId'),
    measurements: keepChildrenOf(rows.styles, rows.measurements, 'styleId'),
  };
}
