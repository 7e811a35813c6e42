import { z } from 'zod';

import type { Piece } from '@app-types/style';
import { sortSizes } from '@services/grading/steps';
import { CHART_COLUMNS } from '@services/records/labels';
import { createNameField, createTextSchema } from '@services/validation/fields';
import {
  INPUT_RANGE,
  MAX_STORED_LENGTH_MM,
  MAX_TEXT_LENGTH,
  type NumberRange,
} from '@services/validation/limits';

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  const message = `Expected a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

const id = z.string().min(1);
const name = createNameField('').schema;
const lengthMm = createRangeSchema({ min: -MAX_STORED_LENGTH_MM, max: MAX_STORED_LENGTH_MM });
const unsignedLengthMm = createRangeSchema({ min: 0, max: MAX_STORED_LENGTH_MM });
const step = createRangeSchema(INPUT_RANGE.step).int();
/** Stored in UTC, because styles are sorted by this text. */
const dateTime = z.iso
  .datetime({ offset: true })
  .transform((text) => (text.endsWith('Z') ? text : new Date(text).toISOString()));
const position = z.object({ xMm: lengthMm, yMm: lengthMm });
const increment = z.object({ dxPerStepMm: lengthMm, dyPerStepMm: lengthMm });

const breaks = z
  .array(increment.extend({ fromStep: step }))
  .refine(
    (items) =>
      items.every(
        ({ fromStep }, index) =>
          fromStep !== 0 && (index === 0 || fromStep > items[index - 1].fromStep),
      ),
    'Expected size breaks in rising order, at different steps other than 0',
  );

const point = position.extend({
  id,
  name,
  kind: z.enum(['corner', 'smooth', 'dartTip']),
  rule: increment
    .extend({ id, name, breaks, rationale: createTextSchema(MAX_TEXT_LENGTH.rationale) })
    .nullable(),
  notch: z
    .object({
      id,
      type: z.enum(['single', 'double']),
      label: createTextSchema(MAX_TEXT_LENGTH.name).nullable(),
    })
    .nullable(),
  edgeToNext: z.object({
    curvePoints: z.array(position.extend({ isCorner: z.literal(true).optional() })),
    finish: z.enum(['seam', 'hem', 'fold']),
    allowanceMm: createRangeSchema(INPUT_RANGE.edgeAllowanceMm).nullable(),
  }),
});

const marking = z.object({
  id,
  name,
  kind: z.enum(['internalLine', 'cutout', 'sewLine', 'drillHole']),
  isClosed: z.boolean(),
  points: z.array(point).min(1),
});

export const pieceSchema: z.ZodType<Piece> = z.object({
  id,
  name,
  seamAllowanceMm: createRangeSchema(INPUT_RANGE.seamAllowanceMm).nullable(),
  isAllowanceIncluded: z.boolean(),
  cutQuantity: createRangeSchema(INPUT_RANGE.cutQuantity).int(),
  mirrored: z.boolean(),
  notes: createTextSchema(MAX_TEXT_LENGTH.notes),
  grainline: z.object({ start: position, end: position }).nullable(),
  points: z.array(point),
  markings: z.array(marking),
});

const size = z.object({
  id,
  name: createNameField('', { maxLength: MAX_TEXT_LENGTH.sizeName }).schema,
  step,
  bustMm: unsignedLengthMm.nullable(),
  waistMm: unsignedLengthMm.nullable(),
  hipMm: unsignedLengthMm.nullable(),
  backLengthMm: unsignedLengthMm.nullable(),
});

const outlineRange = z.object({ pieceId: id, fromPointId: id, toPointId: id });

const seamPair = z.object({
  id,
  name,
  sideA: z.array(outlineRange).min(1),
  sideB: z.array(outlineRange).min(1),
  easeMm: lengthMm,
  toleranceMm: unsignedLengthMm,
});

const measurement = z.object({
  id,
  name,
  spans: z
    .array(outlineRange.extend({ kind: z.enum(['straight', 'horizontal', 'vertical', 'outline']) }))
    .min(1),
  multiplier: z.number().positive(),
  chartColumn: z.enum(CHART_COLUMNS).nullable(),
  toleranceMm: unsignedLengthMm,
});

export const styleTreeSchema = z.object({
  style: z.object({
    id,
    name,
    revisionLabel: z.string().regex(/^Rev [1-9]\d{0,8}$/, 'Expected a label such as "Rev 2"'),
    parentStyleId: id.nullable(),
    familyId: id,
    createdAt: dateTime,
    updatedAt: dateTime,
    lastAuditStatus: z.enum(['notRun', 'pass', 'issues']),
  }),
  pieces: z.array(pieceSchema),
  sizes: z.array(size).transform(sortSizes),
  seamPairs: z.array(seamPair),
  measurements: z.array(measurement),
});
