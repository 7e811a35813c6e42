import type { Position } from '@app-types/geometry';

export function flipX({ xMm, yMm }: Position): Position {
  return { xMm: -xMm, yMm };
}

export function flipY({ xMm, yMm }: Position): Position {
  return { xMm, yMm: -yMm };
}
