import { and, desc, eq, getTableColumns, inArray, lt, sql } from 'drizzle-orm';

import type { StyleRepository } from '@app-types/repositories';
import type { RowSet } from '@app-types/rows';
import type { Database } from '@db/migrateDatabase';
import {
  gradeRules,
  markings,
  measurements,
  notches,
  pieces,
  points,
  seamPairs,
  sizes,
  styles,
} from '@db/schema';
import { assembleStyleTree, TABLE_NAMES } from '@services/records/rows';

import { createTableWriter } from './tableWriter';

const TABLES = {
  styles,
  pieces,
  markings,
  points,
  gradeRules,
  notches,
  sizes,
  seamPairs,
  measurements,
};

export function createStyleRepository(database: Database): StyleRepository {
  const loadRows = createRowLoader(database);
  const writers = Object.fromEntries(
    TABLE_NAMES.map((tableName) => [tableName, createTableWriter(database, TABLES[tableName])]),
  );
  const summariesQuery = database
    .select({
      ...getTableColumns(styles),
      pieceCount: database.$count(pieces, eq(pieces.styleId, styles.id)),
    })
    .from(styles)
    .orderBy(desc(styles.updatedAt), styles.id)
    .prepare();

  return {
    listSummaries: () => summariesQuery.all(),

    loadStyleTree(styleId, maxPieceCount = Number.MAX_SAFE_INTEGER) {
      const rows = loadRows(styleId, maxPieceCount);
      if (rows.styles.length === 0) throw new Error(`No style has styleId ${styleId}`);
      return assembleStyleTree(rows);
    },

    applyChanges(changes) {
      // The callback must be synchronous: drizzle commits as soon as it returns.
      database.transaction(() => {
        // A backup can list a revision before its parent style.
        database.run(sql`PRAGMA defer_foreign_keys = ON`);
        changes.forEach((tableChanges) => writers[tableChanges.tableName](tableChanges));
      });
    },
  };
}

function createRowLoader(database: Database): (styleId: string, maxPieceCount: number) => RowSet {
  const styleIdParameter = sql.placeholder('styleId');
  const isLoadedPiece = and(
    eq(pieces.styleId, styleIdParameter),
    lt(pieces.sortOrder, sql.placeholder('maxPieceCount')),
  );
  const pieceIds = database.select({ id: pieces.id }).from(pieces).where(isLoadedPiece);
  const isLoadedPoint = inArray(points.pieceId, pieceIds);

  const queries = {
    styles: database.select().from(styles).where(eq(styles.id, styleIdParameter)).prepare(),
    pieces: database.select().from(pieces).where(isLoadedPiece).prepare(),
    markings: database.select().from(markings).where(inArray(markings.pieceId, pieceIds)).prepare(),
    points: database.select().from(points).where(isLoadedPoint).prepare(),
    gradeRules: database
      .select(getTableColumns(gradeRules))
      .from(points)
      .innerJoin(gradeRules, eq(gradeRules.pointId, points.id))
      .where(isLoadedPoint)
      .prepare(),
    notches: database
      .select(getTableColumns(notches))
      .from(points)
      .innerJoin(notches, eq(notches.pointId, points.id))
      .where(isLoadedPoint)
      .prepare(),
    sizes: database.select().from(sizes).where(eq(sizes.styleId, styleIdParameter)).prepare(),
    seamPairs: database
      .select()
      .from(seamPairs)
      .where(eq(seamPairs.styleId, styleIdParameter))
      .prepare(),
    measurements: database
      .select()
      .from(measurements)
      .where(eq(measurements.styleId, styleIdParameter))
      .prepare(),
  };

  return (styleId, maxPieceCount) => {
    const parameters = { styleId, maxPieceCount };
    return {
      styles: queries.styles.all(parameters),
      pieces: queries.pieces.all(parameters),
      markings: queries.markings.all(parameters),
      points: queries.points.all(parameters),
      gradeRules: queries.gradeRules.all(parameters),
      notches: queries.notches.all(parameters),
      sizes: queries.sizes.all(parameters),
      seamPairs: queries.seamPairs.all(parameters),
      measurements: queries.measurements.all(parameters),
    };
  };
}
