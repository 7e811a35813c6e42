import type { Path, Position } from '@app-types/geometry';
import type { NumberRange } from '@services/validation/limits';

/** The x range of the part of a segment whose y is within `band`. The segment must reach `band`. */
export function clipSegmentToBand(start: Position, end: Position, band: NumberRange): NumberRange {
  function getClippedXMm({ xMm, yMm }: Position): number {
    const overshootMm = yMm - Math.min(band.max, Math.max(band.min, yMm));
    if (overshootMm === 0 || start.yMm === end.yMm) return xMm;
    return xMm - (overshootMm * (end.xMm - start.xMm)) / (end.yMm - start.yMm);
  }
  const startXMm = getClippedXMm(start);
  const endXMm = getClippedXMm(end);
  return { min: Math.min(startXMm, endXMm), max: Math.max(startXMm, endXMm) };
}

/** The x ranges between `polylines` that none of them enters within the horizontal `band`. */
export function findFreeSpans(polylines: readonly Path[], band: NumberRange): NumberRange[] {
  const occupiedSpans: NumberRange[] = [];
  for (const { nodes, isClosed } of polylines) {
    for (let index = isClosed ? 0 : 1; index < nodes.length; index += 1) {
      const start = nodes[index === 0 ? nodes.length - 1 : index - 1];
      const end = nodes[index];
      const isAbove = start.yMm < band.min && end.yMm < band.min;
      const isBelow = start.yMm > band.max && end.yMm > band.max;
      if (!isAbove && !isBelow) occupiedSpans.push(clipSegmentToBand(start, end, band));
    }
  }
  occupiedSpans.sort((first, second) => first.min - second.min);

  const freeSpans: NumberRange[] = [];
  let occupiedEndMm = occupiedSpans[0]?.max;
  for (const { min, max } of occupiedSpans) {
    if (min > occupiedEndMm) freeSpans.push({ min: occupiedEndMm, max: min });
    occupiedEndMm = Math.max(occupiedEndMm, max);
  }
  return freeSpans;
}
