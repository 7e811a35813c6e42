import type { LineSegment, Position } from '@app-types/geometry';

export const LINE_BREAK = '\r\n';

const TEXT_HEIGHT_MM = 5;
const TEXT_LINE_SPACING_MM = 8;
/** With two decimals, rounding would bend a fold and add size breaks to an even grade. */
const DECIMAL_COUNT = 3;

/** A group code and its value. */
type Group = readonly [number, string | number];

export function formatLength(lengthMm: number): string {
  const text = lengthMm.toFixed(DECIMAL_COUNT);
  return text === '-0.000' ? '0.000' : text;
}

export function formatRecord(type: string, groups: readonly Group[] = []): string {
  let text = `0${LINE_BREAK}${type}${LINE_BREAK}`;
  for (const group of groups) text += group[0] + LINE_BREAK + group[1] + LINE_BREAK;
  return text;
}

/** Reverses y, which points down in pattern space and up in a DXF. */
export function formatEntity(
  type: string,
  layer: string,
  { xMm, yMm }: Position,
  groups: readonly Group[] = [],
): string {
  return formatRecord(type, [
    [8, layer],
    [10, formatLength(xMm)],
    [20, formatLength(-yMm)],
    ...groups,
  ]);
}

export function formatLine(layer: string, { start, end }: LineSegment): string {
  return formatEntity('LINE', layer, start, [
    [11, formatLength(end.xMm)],
    [21, formatLength(-end.yMm)],
  ]);
}

export function formatPolyline(
  layer: string,
  positions: readonly Position[],
  isClosed: boolean,
): string {
  return (
    formatRecord('POLYLINE', [
      [8, layer],
      [66, 1],
      [70, isClosed ? 1 : 0],
    ]) +
    positions.map((position) => formatEntity('VERTEX', layer, position)).join('') +
    formatRecord('SEQEND', [[8, layer]])
  );
}

/** One TEXT for each of `lines`, from `position` downward. */
export function formatTexts(
  layer: string,
  { xMm, yMm }: Position,
  lines: readonly string[],
): string {
  return lines
    .map((line, index) =>
      formatEntity('TEXT', layer, { xMm, yMm: yMm + index * TEXT_LINE_SPACING_MM }, [
        [40, formatLength(TEXT_HEIGHT_MM)],
        [1, line],
      ]),
    )
    .join('');
}

/** A slit notch with its depth, and the direction in which it enters the piece. */
export function formatNotch(
  layer: string,
  position: Position,
  direction: Position,
  depthMm: number,
): string {
  const degrees = ((Math.atan2(-direction.yMm, direction.xMm) * 180) / Math.PI + 360) % 360;
  return formatEntity('POINT', layer, position, [
    [30, formatLength(depthMm)],
    [39, formatLength(0)],
    [50, degrees.toFixed(2)],
  ]);
}

export function formatBlock(name: string, content: string): string {
  const origin = formatLength(0);
  return (
    formatRecord('BLOCK', [
      [8, 0],
      [2, name],
      [70, 64],
      [10, origin],
      [20, origin],
    ]) +
    content +
    formatRecord('ENDBLK')
  );
}

export function formatInsert(layer: string, blockName: string): string {
  return formatRecord('INSERT', [
    [8, layer],
    [2, blockName],
    [10, formatLength(0)],
    [20, formatLength(0)],
  ]);
}

export function formatSection(name: string, chunks: readonly string[]): string[] {
  return [formatRecord('SECTION', [[2, name]]), ...chunks, formatRecord('ENDSEC')];
}
