import type { Position } from '@app-types/geometry';

import { computeDistanceMm } from './vectors';

export type ControlPair = readonly [Position, Position];

/** The first derivative by knot index. Arrays of numbers allocate far less than vectors. */
interface Slopes {
  readonly xSlopes: readonly number[];
  readonly ySlopes: readonly number[];
}

/** Keeps the equations solvable when two knots coincide. */
const MIN_CHORD_MM = 1e-9;

/** An end condition's influence at least halves per knot, so it is below 1e-9 after 32 knots. */
const PERIODIC_PADDING_COUNT = 32;

/**
 * The natural cubic spline through `knots` with chord-length parameters, as the Bezier control
 * points of each segment. Requires at least two knots.
 */
export function fitNaturalSpline(knots: readonly Position[]): ControlPair[] {
  const chordsMm: number[] = [];
  for (let index = 1; index < knots.length; index += 1) {
    chordsMm.push(Math.max(MIN_CHORD_MM, computeDistanceMm(knots[index - 1], knots[index])));
  }
  const { xSlopes, ySlopes } = solveSlopes(knots, chordsMm);
  return chordsMm.map((chordMm, index) => {
    const start = knots[index];
    const end = knots[index + 1];
    const handleMm = chordMm / 3;
    const first = {
      xMm: start.xMm + xSlopes[index] * handleMm,
      yMm: start.yMm + ySlopes[index] * handleMm,
    };
    const second = {
      xMm: end.xMm - xSlopes[index + 1] * handleMm,
      yMm: end.yMm - ySlopes[index + 1] * handleMm,
    };
    return [first, second];
  });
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
function solveSlopes(knots: readonly Position[], chordsMm: readonly number[]): Slopes {
  const lastIndex = chordsMm.length;
  const upperFactors: number[] = [];
  const xSlopes: number[] = [];
  const ySlopes: number[] = [];
  let upperFactor = 0;
  let xSlope = 0;
  let ySlope = 0;
  let lower = 0;
  let xLowerTerm = 0;
  let yLowerTerm = 0;
  for (let index = 0; index <= lastIndex; index += 1) {
    const knot = knots[index];
    const next = index < lastIndex ? knots[index + 1] : knot;
    const upper = index < lastIndex ? 1 / chordsMm[index] : 0;
    const xUpperTerm = upper * upper * (next.xMm - knot.xMm);
    const yUpperTerm = upper * upper * (next.yMm - knot.yMm);
    const pivot = 2 * (lower + upper) - lower * upperFactor;
    upperFactor = upper / pivot;
    xSlope = (3 * (xLowerTerm + xUpperTerm) - lower * xSlope) / pivot;
    ySlope = (3 * (yLowerTerm + yUpperTerm) - lower * ySlope) / pivot;
    upperFactors.push(upperFactor);
    xSlopes.push(xSlope);
    ySlopes.push(ySlope);
    lower = upper;
    xLowerTerm = xUpperTerm;
    yLowerTerm = yUpperTerm;
  }

  for (let index = lastIndex - 1; index >= 0; index -= 1) {
    xSlopes[index] -= xSlopes[index + 1] * upperFactors[index];
    ySlopes[index] -= ySlopes[index + 1] * upperFactors[index];
  }
  return { xSlopes, ySlopes };
}
