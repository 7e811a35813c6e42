import * as fc from 'fast-check';

import type { Marking, Movement, Piece, Point, Size, StyleTree } from '@app-types/style';

import { buildStyle, createTestId } from '../builders';

/** Multiples of 50 repeat often, which gives coincident and collinear points. */
const lengthMm = fc.oneof(
  fc.nat(2).map((count) => 50 * count),
  fc.integer({ min: -700, max: 700 }).map((count) => count / 7),
);
const unsignedLengthMm = fc.nat(350).map((count) => count / 7);
const id = fc.constant(null).map(createTestId);
const text = fc.string({ unit: 'binary', maxLength: 8 }).filter((value) => !value.includes('\0'));
/** The id makes it unique. */
const name = fc.tuple(id, text).map(([prefix, suffix]) => `${prefix} ${suffix}`.trim().normalize());
const step = fc.integer({ min: -15, max: 15 });
const position = { xMm: lengthMm, yMm: lengthMm };
const increment = { dxPerStepMm: lengthMm, dyPerStepMm: lengthMm };

export const movements: fc.Arbitrary<Movement> = fc.record({
  ...increment,
  breaks: fc
    .uniqueArray(fc.record({ ...increment, fromStep: step.filter((value) => value !== 0) }), {
      selector: ({ fromStep }) => fromStep,
      maxLength: 5,
    })
    .map((breaks) => [...breaks].sort((first, second) => first.fromStep - second.fromStep)),
});

const rule = fc
  .tuple(movements, fc.record({ id, name, rationale: text }))
  .map(([movement, fields]) => ({ ...movement, ...fields }));

const point: fc.Arbitrary<Point> = fc.record({
  id,
  name,
  ...position,
  kind: fc.constantFrom('corner', 'smooth', 'dartTip'),
  rule: fc.option(rule),
  notch: fc.option(
    fc.record({ id, type: fc.constantFrom('single', 'double'), label: fc.option(text) }),
  ),
  edgeToNext: fc.record({
    curvePoints: fc.array(
      fc.oneof(fc.record(position), fc.record({ ...position, isCorner: fc.constant(true) })),
      { maxLength: 2 },
    ),
    finish: fc.constantFrom('seam', 'hem', 'fold'),
    allowanceMm: fc.option(unsignedLengthMm),
  }),
});

const marking: fc.Arbitrary<Marking> = fc.record({
  id,
  name,
  kind: fc.constantFrom('internalLine', 'cutout', 'sewLine', 'drillHole'),
  isClosed: fc.boolean(),
  points: fc.array(point, { minLength: 1, maxLength: 3 }),
});

const piece: fc.Arbitrary<Piece> = fc.record({
  id,
  name,
  seamAllowanceMm: fc.option(unsignedLengthMm),
  isAllowanceIncluded: fc.constantFrom(false, false, false, true),
  cutQuantity: fc.integer({ min: 1, max: 99 }),
  mirrored: fc.boolean(),
  notes: text,
  grainline: fc.option(fc.record({ start: fc.record(position), end: fc.record(position) })),
  points: fc.array(point, { maxLength: 5 }),
  markings: fc.array(marking, { maxLength: 2 }),
});

const bodyMm = fc.option(unsignedLengthMm);
const size: fc.Arbitrary<Size> = fc.record({
  id,
  name,
  step,
  bustMm: bodyMm,
  waistMm: bodyMm,
  hipMm: bodyMm,
  backLengthMm: bodyMm,
});

/** Styles that the app can store. Their outlines are mostly not closed, and their text is any Unicode. */
export const styleTrees: fc.Arbitrary<StyleTree> = fc.record({
  style: fc.record({ name }).map(buildStyle),
  pieces: fc.array(piece, { maxLength: 2 }),
  sizes: fc
    .array(size, { maxLength: 3 })
    .map((sizes) => [...sizes].sort((first, second) => first.step - second.step)),
  seamPairs: fc.constant([]),
  measurements: fc.constant([]),
});
