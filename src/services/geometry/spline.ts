import type { Position } from '@app-types/geometry';

import { computeDistanceMm } from './vectors';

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
  const xSlopes = solveSlopes(
    knots.map((knot) => knot.xMm),
    chordsMm,
  );
  const ySlopes = solveSlopes(
    knots.map((knot) => knot.yMm),
    chordsMm,
  );

  function getControl(knotIndex: number, handleMm: number): Position {
    return {
      xMm: knots[knotIndex].xMm + xSlopes[knotIndex] * handleMm,
      yMm: knots[knotIndex].yMm + ySlopes[knotIndex] * handleMm,
    };
  }
  return chordsMm.map((chordMm, index) => [
    getControl(index, chordMm / 3),
    getControl(index + 1, -chordMm / 3),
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

/** Solves the tridiagonal system for one coordinate's first derivatives (Thomas algorithm). */
function solveSlopes(values: readonly number[], chordsMm: readonly number[]): number[] {
  const lastIndex = chordsMm.length;
  const secants = chordsMm.map((chordMm, index) => (values[index + 1] - values[index]) / chordMm);

  const upperFactors = [0.5];
  const slopes = [1.5 * secants[0]];
  for (let index = 1; index < lastIndex; index += 1) {
    const lower = chordsMm[index];
    const upper = chordsMm[index - 1];
    const pivot = 2 * (lower + upper) - lower * upperFactors[index - 1];
    const rightSide = 3 * (lower * secants[index - 1] + upper * secants[index]);
    upperFactors.push(upper / pivot);
    slopes.push((rightSide - lower * slopes[index - 1]) / pivot);
  }
  slopes.push(
    (3 * secants[lastIndex - 1] - slopes[lastIndex - 1]) / (2 - upperFactors[lastIndex - 1]),
  );

  for (let index = lastIndex - 1; index >= 0; index -= 1) {
    slopes[index] -= upperFactors[index] * slopes[index + 1];
  }
  return slopes;
}
