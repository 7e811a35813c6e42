import type { Position } from '@app-types/geometry';

import { computeDistanceMm, moveAlong, ORIGIN } from './vectors';

export type ControlPair = readonly [Position, Position];

/** Keeps the equations solvable when two knots coincide. */
const MIN_CHORD_MM = 1e-9;

/** An end condition's influence at least halves per knot, so it is below 1e-9 after 32 knots. */
const PERIODIC_PADDING_COUNT = 32;

/**
 * The natural cubic spline through `knots` with chord-length parameters, as the Bezier control
 * points of each segment. Requires at least two knots.
 */
export function fitNaturalSpline(knots: readonly Position[]): ControlPair[] {
  const chordsMm = knots
    .slice(1)
    .map((knot, index) => Math.max(MIN_CHORD_MM, computeDistanceMm(knots[index], knot)));
  const slopes = solveSlopes(knots, chordsMm);
  return chordsMm.map((chordMm, index) => [
    moveAlong(knots[index], slopes[index], chordMm / 3),
    moveAlong(knots[index + 1], slopes[index + 1], -chordMm / 3),
  ]);
}

/** The closed spline through `knots`: the middle period of a natural spline that wraps around. */
export function fitPeriodicSpline(knots: readonly Position[]): ControlPair[] {
  const knotCount = knots.length;
  const firstIndex = knotCount - (PERIODIC_PADDING_COUNT % knotCount);
  const paddedKnots = Array.from(
    { length: knotCount + 2 * PERIODIC_PADDING_COUNT + 1 },
    (_, index) => knots[(firstIndex + index) % knotCount],
  );
  return fitNaturalSpline(paddedKnots).slice(PERIODIC_PADDING_COUNT, -PERIODIC_PADDING_COUNT);
}

/**
 * Solves the tridiagonal system for the first derivative at each knot (Thomas algorithm). A knot's
 * equation weighs each neighbor by the inverse of the chord to it; an end has only one neighbor.
 */
function solveSlopes(knots: readonly Position[], chordsMm: readonly number[]): Position[] {
  const lastIndex = chordsMm.length;
  const upperFactors: number[] = [];
  const slopes: Position[] = [];
  let upperFactor = 0;
  let slope = ORIGIN;
  for (let index = 0; index <= lastIndex; index += 1) {
    const knot = knots[index];
    const previous = index > 0 ? knots[index - 1] : knot;
    const next = index < lastIndex ? knots[index + 1] : knot;
    const lower = index > 0 ? 1 / chordsMm[index - 1] : 0;
    const upper = index < lastIndex ? 1 / chordsMm[index] : 0;
    const xSum = lower * lower * (knot.xMm - previous.xMm) + upper * upper * (next.xMm - knot.xMm);
    const ySum = lower * lower * (knot.yMm - previous.yMm) + upper * upper * (next.yMm - knot.yMm);
    const pivot = 2 * (lower + upper) - lower * upperFactor;
    upperFactor = upper / pivot;
    slope = {
      xMm: (3 * xSum - lower * slope.xMm) / pivot,
      yMm: (3 * ySum - lower * slope.yMm) / pivot,
    };
    upperFactors.push(upperFactor);
    slopes.push(slope);
  }

  for (let index = lastIndex - 1; index >= 0; index -= 1) {
    slopes[index] = moveAlong(slopes[index], slopes[index + 1], -upperFactors[index]);
  }
  return slopes;
}
