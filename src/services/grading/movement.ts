import type { Position } from '@app-types/geometry';
import type { Increment, Movement, SizeBreak } from '@app-types/style';
import { ORIGIN } from '@services/geometry/vectors';
import { removeRoundingError } from '@utils/numbers';

export const NO_MOVEMENT: Movement = { dxPerStepMm: 0, dyPerStepMm: 0, breaks: [] };

/** The displacement from the base size at `step`: the sum of the increments on the way there. */
export function computeOffset(movement: Movement, step: number): Position {
  return applyMovement(ORIGIN, movement, step);
}

/** `basePosition` displaced by the offset at `step`. */
export function applyMovement(basePosition: Position, movement: Movement, step: number): Position {
  const { breaks } = movement;
  const sign = step < 0 ? -1 : 1;
  let { xMm, yMm } = basePosition;
  // Walks from `step` back to the base, one run of steps with the same increment at a time.
  let runEndStep = step;
  for (let index = 0; index < breaks.length; index += 1) {
    const sizeBreak = breaks[sign < 0 ? index : breaks.length - 1 - index];
    const { fromStep } = sizeBreak;
    if (sign * fromStep < 0) break;
    const signedStepCount = runEndStep - fromStep + sign;
    if (sign * signedStepCount <= 0) continue;
    xMm += signedStepCount * sizeBreak.dxPerStepMm;
    yMm += signedStepCount * sizeBreak.dyPerStepMm;
    runEndStep -= signedStepCount;
  }
  return {
    xMm: xMm + runEndStep * movement.dxPerStepMm,
    yMm: yMm + runEndStep * movement.dyPerStepMm,
  };
}

/** The movement fields of a rule, without its id, name and rationale. */
export function getMovement({ dxPerStepMm, dyPerStepMm, breaks }: Movement): Movement {
  return { dxPerStepMm, dyPerStepMm, breaks };
}

export function findSizeBreak(movement: Movement | null, step: number): SizeBreak | null {
  return movement?.breaks.find(({ fromStep }) => fromStep === step) ?? null;
}

export function isStationary(movement: Movement): boolean {
  return [movement, ...movement.breaks].every(
    ({ dxPerStepMm, dyPerStepMm }) => dxPerStepMm === 0 && dyPerStepMm === 0,
  );
}

/** Applies a linear `transform` to the base increment and to that of every size break. */
export function transformMovement(
  movement: Movement,
  transform: (vector: Position) => Position,
): Movement {
  function transformIncrement({ dxPerStepMm, dyPerStepMm }: Increment): Increment {
    return toIncrement(transform({ xMm: dxPerStepMm, yMm: dyPerStepMm }));
  }
  return {
    ...transformIncrement(movement),
    breaks: movement.breaks.map((sizeBreak) => ({
      ...sizeBreak,
      ...transformIncrement(sizeBreak),
    })),
  };
}

export function toIncrement({ xMm, yMm }: Position): Increment {
  return { dxPerStepMm: removeRoundingError(xMm), dyPerStepMm: removeRoundingError(yMm) };
}
