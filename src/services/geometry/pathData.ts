import type { Path, Position } from '@app-types/geometry';

import { ORIGIN } from './vectors';

/** "", ".01" to ".99". Converting integers to text is several times faster than converting floats. */
const DECIMAL_SUFFIXES = Array.from({ length: 100 }, (_, index) => String(index / 100).slice(1));

/** Rounds to 0.01 mm, with no exponent, no trailing zero and no negative zero. */
export function formatCoordinate(valueMm: number): string {
  const hundredths = Math.round(valueMm * 100);
  const magnitude = hundredths < 0 ? -hundredths : hundredths;
  const decimals = magnitude % 100;
  const text = (magnitude - decimals) / 100 + DECIMAL_SUFFIXES[decimals];
  return hundredths < 0 ? `-${text}` : text;
}

/** SVG path data with absolute commands. A closed path ends in Z. */
export function formatPathData({ nodes, isClosed }: Path, translation: Position = ORIGIN): string {
  if (nodes.length === 0) return '';
  const { xMm: dxMm, yMm: dyMm } = translation;
  const tokens = [
    'M' + formatCoordinate(nodes[0].xMm + dxMm),
    formatCoordinate(nodes[0].yMm + dyMm),
  ];
  const segmentCount = isClosed ? nodes.length : nodes.length - 1;
  for (let index = 0; index < segmentCount; index += 1) {
    const controls = nodes[index].controlsToNext;
    const endIndex = (index + 1) % nodes.length;
    const endX = formatCoordinate(nodes[endIndex].xMm + dxMm);
    const endY = formatCoordinate(nodes[endIndex].yMm + dyMm);
    if (controls) {
      tokens.push(
        'C' + formatCoordinate(controls[0].xMm + dxMm),
        formatCoordinate(controls[0].yMm + dyMm),
        formatCoordinate(controls[1].xMm + dxMm),
        formatCoordinate(controls[1].yMm + dyMm),
        endX,
        endY,
      );
    } else if (endIndex !== 0) {
      tokens.push('L' + endX, endY);
    }
  }
  if (isClosed) tokens.push('Z');
  return tokens.join(' ');
}

/** One path data string with a subpath for each of `paths`. */
export function formatCompoundPathData(
  paths: readonly Path[],
  translation: Position = ORIGIN,
): string {
  return paths.map((path) => formatPathData(path, translation)).join(' ');
}
