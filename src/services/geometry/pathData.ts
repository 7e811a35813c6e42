import type { Path, Position } from '@app-types/geometry';

import { ORIGIN } from './vectors';

/** "", ".01" to ".99". Converting integers to text is several times faster than converting floats. */
const DECIMAL_SUFFIXES = Array.from({ length: 100 }, (_, index) => String(index / 100).slice(1));

/** Rounds to 0.01 mm, with no exponent, no trailing zero and no negative zero. */
export function formatCoordinate(valueMm: number): string {
  const hundredths = Math.round(valueMm * 100);
  const wholeMm = Math.trunc(hundredths / 100);
  if (hundredths >= 0) return wholeMm + DECIMAL_SUFFIXES[hundredths - 100 * wholeMm];
  return (wholeMm === 0 ? '-0' : wholeMm) + DECIMAL_SUFFIXES[100 * wholeMm - hundredths];
}

/** SVG path data with absolute commands. A closed path ends in Z. */
export function formatPathData({ nodes, isClosed }: Path, translation: Position = ORIGIN): string {
  if (nodes.length === 0) return '';
  const { xMm: dxMm, yMm: dyMm } = translation;
  const tokens: string[] = [];
  function addPosition(command: string, { xMm, yMm }: Position): void {
    tokens.push(command + formatCoordinate(xMm + dxMm), formatCoordinate(yMm + dyMm));
  }

  addPosition('M', nodes[0]);
  const segmentCount = isClosed ? nodes.length : nodes.length - 1;
  for (let index = 0; index < segmentCount; index += 1) {
    const controls = nodes[index].controlsToNext;
    const endIndex = (index + 1) % nodes.length;
    if (controls) {
      addPosition('C', controls[0]);
      addPosition('', controls[1]);
      addPosition('', nodes[endIndex]);
    } else if (endIndex !== 0) {
      addPosition('L', nodes[endIndex]);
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
