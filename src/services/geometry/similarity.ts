import type { LineSegment, Position } from '@app-types/geometry';

import { CONTACT_TOLERANCE_MM } from './tolerance';
import { computeCrossProduct, computeDotProduct, subtractVectors } from './vectors';

/**
 * The rotation, uniform scale and translation that maps the chord `source` onto `target`. It is a
 * translation alone when `source` has no length.
 */
export function createSimilarityTransform(
  source: LineSegment,
  target: LineSegment,
): (position: Position) => Position {
  const sourceChord = subtractVectors(source.end, source.start);
  const targetChord = subtractVectors(target.end, target.start);
  const squaredLength = computeDotProduct(sourceChord, sourceChord);
  const hasLength = squaredLength > CONTACT_TOLERANCE_MM ** 2;
  const scaledCosine = hasLength ? computeDotProduct(sourceChord, targetChord) / squaredLength : 1;
  const scaledSine = hasLength ? computeCrossProduct(sourceChord, targetChord) / squaredLength : 0;

  return (position) => {
    const dxMm = position.xMm - source.start.xMm;
    const dyMm = position.yMm - source.start.yMm;
    return {
      xMm: target.start.xMm + dxMm * scaledCosine - dyMm * scaledSine,
      yMm: target.start.yMm + dxMm * scaledSine + dyMm * scaledCosine,
    };
  };
}
