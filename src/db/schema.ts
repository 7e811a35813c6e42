import {
  type AnySQLiteColumn,
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { LineSegment } from '@app-types/geometry';
import type { LengthUnit } from '@app-types/settings';
import type {
  AuditStatus,
  ChartColumn,
  CurvePoint,
  EdgeFinish,
  MarkingKind,
  MeasurementSpan,
  NotchType,
  OutlineRange,
  PointKind,
  SizeBreak,
} from '@app-types/style';

const CASCADE = { onDelete: 'cascade' } as const;

export const styles = sqliteTable('styles', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  revisionLabel: text('revision_label').notNull(),
  parentStyleId: text('parent_style_id').references((): AnySQLiteColumn => styles.id, {
    onDelete: 'set null',
  }),
  familyId: text('family_id').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  lastAuditStatus: text('last_audit_status').$type<AuditStatus>().notNull(),
});

const styleChildColumns = {
  id: text('id').primaryKey(),
  styleId: text('style_id')
    .notNull()
    .references(() => styles.id, CASCADE),
  sortOrder: integer('sort_order').notNull(),
  name: text('name').notNull(),
};

export const pieces = sqliteTable(
  'pieces',
  {
    ...styleChildColumns,
    seamAllowanceMm: real('seam_allowance_mm'),
    isAllowanceIncluded: integer('is_allowance_included', { mode: 'boolean' }).notNull(),
    cutQuantity: integer('cut_quantity').notNull(),
    mirrored: integer('mirrored', { mode: 'boolean' }).notNull(),
    notes: text('notes').notNull(),
    grainline: text('grainline', { mode: 'json' }).$type<LineSegment>(),
  },
  (table) => [index('pieces_style_id').on(table.styleId)],
);

const pieceChildColumns = {
  id: text('id').primaryKey(),
  pieceId: text('piece_id')
    .notNull()
    .references(() => pieces.id, CASCADE),
  sortOrder: integer('sort_order').notNull(),
  name: text('name').notNull(),
};

export const markings = sqliteTable(
  'markings',
  {
    ...pieceChildColumns,
    kind: text('kind').$type<MarkingKind>().notNull(),
    isClosed: integer('is_closed', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('markings_piece_id').on(table.pieceId)],
);

export const points = sqliteTable(
  'points',
  {
    ...pieceChildColumns,
    markingId: text('marking_id').references(() => markings.id, CASCADE),
    xMm: real('x_mm').notNull(),
    yMm: real('y_mm').notNull(),
    kind: text('kind').$type<PointKind>().notNull(),
    curvePoints: text('edge_curve_points', { mode: 'json' })
      .$type<readonly CurvePoint[]>()
      .notNull(),
    finish: text('edge_finish').$type<EdgeFinish>().notNull(),
    allowanceMm: real('edge_allowance_mm'),
  },
  (table) => [
    index('points_piece_id').on(table.pieceId),
    index('points_marking_id').on(table.markingId),
  ],
);

export const gradeRules = sqliteTable('grade_rules', {
  id: text('id').primaryKey(),
  pointId: text('point_id')
    .notNull()
    .unique()
    .references(() => points.id, CASCADE),
  name: text('name').notNull(),
  dxPerStepMm: real('dx_per_step_mm').notNull(),
  dyPerStepMm: real('dy_per_step_mm').notNull(),
  breaks: text('breaks', { mode: 'json' }).$type<readonly SizeBreak[]>().notNull(),
  rationale: text('rationale').notNull(),
});

export const notches = sqliteTable('notches', {
  id: text('id').primaryKey(),
  pointId: text('point_id')
    .notNull()
    .unique()
    .references(() => points.id, CASCADE),
  type: text('type').$type<NotchType>().notNull(),
  label: text('label'),
});

/** `step` has no unique constraint: a repeated step can be saved, and the audit reports it. */
export const sizes = sqliteTable(
  'sizes',
  {
    ...styleChildColumns,
    step: integer('step').notNull(),
    bustMm: real('bust_mm'),
    waistMm: real('waist_mm'),
    hipMm: real('hip_mm'),
    backLengthMm: real('back_length_mm'),
  },
  (table) => [index('sizes_style_id').on(table.styleId)],
);

export const seamPairs = sqliteTable(
  'seam_pairs',
  {
    ...styleChildColumns,
    sideA: text('side_a', { mode: 'json' }).$type<readonly OutlineRange[]>().notNull(),
    sideB: text('side_b', { mode: 'json' }).$type<readonly OutlineRange[]>().notNull(),
    easeMm: real('ease_mm').notNull(),
    toleranceMm: real('tolerance_mm').notNull(),
  },
  (table) => [index('seam_pairs_style_id').on(table.styleId)],
);

export const measurements = sqliteTable(
  'measurements',
  {
    ...styleChildColumns,
    spans: text('spans', { mode: 'json' }).$type<readonly MeasurementSpan[]>().notNull(),
    multiplier: real('multiplier').notNull(),
    chartColumn: text('chart_column').$type<ChartColumn>(),
    toleranceMm: real('tolerance_mm').notNull(),
  },
  (table) => [index('measurements_style_id').on(table.styleId)],
);

/** Has at most one row. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  unit: text('unit').$type<LengthUnit>().notNull(),
});
