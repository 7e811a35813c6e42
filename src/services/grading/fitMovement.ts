import type { Position } from '@app-types/geometry';
import type { Movement, SizeBreak } from '@app-types/style';
import {
  computeDistanceMm,
  moveAlong,
  ORIGIN,
  scaleVector,
  subtractVectors,
} from '@services/geometry/vectors';
import type { NumberRange } from '@services/validation/limits';

import { toIncrement } from './movement';

const EXACT_TOLERANCE_MM = 1e-7;

/** Consecutive steps, from `firstStep` away from the base, that share one increment. */
interface Run {
  readonly firstStep: number;
  readonly increment: Position;
}

/**
 * The movement whose offsets are within `toleranceMm` of `getOffset` at every step of `stepRange`,
 * with a size break only where the current increment no longer fits. `stepRange` includes 0.
 */
export function fitMovement(
  getOffset: (step: number) => Position,
  stepRange: NumberRange,
  toleranceMm = EXACT_TOLERANCE_MM,
): Movement {
  /** Fits the steps from the base to `lastStep`, keeping `initialIncrement` for as long as it fits. */
  function fitRuns(lastStep: number, initialIncrement?: Position): Run[] {
    const sign = Math.sign(lastStep);
    const runs: Run[] = [];
    let step = 0;
    let offset = ORIGIN;

    function countFittingSteps(increment: Position): number {
      let count = 0;
      while (step + sign * count !== lastStep) {
        const stepDistance = sign * (count + 1);
        const errorMm = computeDistanceMm(
          moveAlong(offset, increment, stepDistance),
          getOffset(step + stepDistance),
        );
        if (errorMm > toleranceMm) break;
        count += 1;
      }
      return count;
    }

    function findLongestIncrement(): Position {
      for (let count = Math.abs(lastStep - step); ; count -= 1) {
        const displacement = subtractVectors(getOffset(step + sign * count), offset);
        const increment = scaleVector(displacement, sign / count);
        if (count === 1 || countFittingSteps(increment) >= count) return increment;
      }
    }

    function advanceSteps(increment: Position, count: number): void {
      offset = moveAlong(offset, increment, sign * count);
      step += sign * count;
    }

    if (initialIncrement) advanceSteps(initialIncrement, countFittingSteps(initialIncrement));
    while (step !== lastStep) {
      const increment = findLongestIncrement();
      runs.push({ firstStep: step + sign, increment });
      advanceSteps(increment, Math.max(1, countFittingSteps(increment)));
    }
    return runs;
  }

  const runsAbove = fitRuns(stepRange.max);
  const runsBelow = fitRuns(stepRange.min, runsAbove[0]?.increment);
  const [baseRun, ...breakRuns] = [...runsAbove, ...runsBelow];
  const breaks = breakRuns
    .map((run): SizeBreak => ({ fromStep: run.firstStep, ...toIncrement(run.increment) }))
    .sort((first, second) => first.fromStep - second.fromStep);
  return { ...toIncrement(baseRun?.increment ?? ORIGIN), breaks };
}
