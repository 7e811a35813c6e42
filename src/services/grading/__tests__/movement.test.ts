import * as fc from 'fast-check';

import type { Movement } from '@app-types/style';
import { movements } from '@test/arbitraries/styleTrees';

import { fitMovement } from '../fitMovement';
import { computeOffset, isStationary, transformMovement } from '../movement';

function buildMovement(dxPerStepMm: number, ...breaks: [number, number][]): Movement {
  return {
    dxPerStepMm,
    dyPerStepMm: 0,
    breaks: breaks.map(([fromStep, dxMm]) => ({ fromStep, dxPerStepMm: dxMm, dyPerStepMm: 0 })),
  };
}

/** Adds up the increments one step at a time. */
function sumIncrements(movement: Movement, step: number) {
  let increment: Omit<Movement, 'breaks'> = movement;
  const offset = { xMm: 0, yMm: 0 };
  const sign = Math.sign(step);
  for (let distance = 1; distance <= Math.abs(step); distance += 1) {
    increment = movement.breaks.find(({ fromStep }) => fromStep === sign * distance) ?? increment;
    offset.xMm += sign * increment.dxPerStepMm;
    offset.yMm += sign * increment.dyPerStepMm;
  }
  return offset;
}

function expectOffset(
  movement: Movement,
  step: number,
  { xMm, yMm }: ReturnType<typeof sumIncrements>,
) {
  expect(computeOffset(movement, step)).toEqual({
    xMm: expect.closeTo(xMm, 6),
    yMm: expect.closeTo(yMm, 6),
  });
}

const steps = fc.integer({ min: -15, max: 15 });

describe('computeOffset', () => {
  it('uses a break for the increment that reaches its step, and those beyond', () => {
    const movement = buildMovement(12.5, [3, 15]);
    expect([-2, -1, 0, 1, 2, 3, 4].map((step) => 255 + computeOffset(movement, step).xMm)).toEqual([
      230, 242.5, 255, 267.5, 280, 295, 310,
    ]);
  });

  it('applies a negative break below the base only', () => {
    const movement = buildMovement(10, [-2, 4]);
    expect([-3, -2, -1, 2].map((step) => computeOffset(movement, step).xMm)).toEqual([
      -18, -14, -10, 20,
    ]);
  });

  it('equals the sum of the increments for any breaks', () => {
    const property = fc.property(movements, steps, (movement, step) => {
      expectOffset(movement, step, sumIncrements(movement, step));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('fitMovement', () => {
  function fitTable(offsetsMm: readonly number[], minStep: number, toleranceMm?: number) {
    return fitMovement(
      (step) => ({ xMm: offsetsMm[step - minStep], yMm: 0 }),
      { min: minStep, max: minStep + offsetsMm.length - 1 },
      toleranceMm,
    );
  }

  it('adds a break only where the increment changes', () => {
    expect(fitTable([-25, -12.5, 0, 12.5, 25, 40, 55], -2)).toEqual(buildMovement(12.5, [3, 15]));
  });

  it('takes the increment from below when no size is above the base', () => {
    expect(fitTable([-8, -4, 0], -2)).toEqual(buildMovement(4));
  });

  it('adds no break for rounding within the tolerance', () => {
    expect(fitTable([0, 3.2, 6.3, 9.5, 12.7], 0, 0.1)).toEqual(buildMovement(3.175));
  });

  it('reproduces any table of offsets', () => {
    const property = fc.property(movements, steps, (movement, step) => {
      const fittedMovement = fitMovement((tableStep) => sumIncrements(movement, tableStep), {
        min: -15,
        max: 15,
      });
      expectOffset(fittedMovement, step, sumIncrements(movement, step));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

it('isStationary is false when only a break moves the point', () => {
  expect(isStationary(buildMovement(0, [2, 1]))).toBe(false);
});

it('transformMovement also transforms the breaks', () => {
  expect(
    transformMovement(buildMovement(5, [2, 7]), ({ xMm, yMm }) => ({ xMm: -xMm, yMm: -yMm })),
  ).toEqual(buildMovement(-5, [2, -7]));
});
