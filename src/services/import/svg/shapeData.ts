import { parseNumberList, resolveLength } from './lengths';
import type { SvgElement } from './parseSvg';
import type { Dimensions } from './viewport';

/** The path data that draws a path or a basic shape, or null for any other element. */
export function getShapeData(
  { name, attributes }: SvgElement,
  viewport: Dimensions,
): string | null {
  function getX(attributeName: string): number {
    return resolveLength(attributes[attributeName], viewport.width) ?? 0;
  }
  function getY(attributeName: string): number {
    return resolveLength(attributes[attributeName], viewport.height) ?? 0;
  }
  const xRadius = attributes.rx === undefined ? getY('ry') : getX('rx');
  const yRadius = attributes.ry === undefined ? xRadius : getY('ry');

  switch (name) {
    case 'path':
      return attributes.d ?? '';
    case 'line':
      return `M${getX('x1')} ${getY('y1')}L${getX('x2')} ${getY('y2')}`;
    case 'polyline':
      return formatPoints(attributes.points, '');
    case 'polygon':
      return formatPoints(attributes.points, 'Z');
    case 'rect':
      return formatRectangle(
        getX('x'),
        getY('y'),
        { width: getX('width'), height: getY('height') },
        xRadius,
        yRadius,
      );
    case 'circle': {
      const radius =
        resolveLength(attributes.r, Math.hypot(viewport.width, viewport.height) / Math.SQRT2) ?? 0;
      return formatEllipse(getX('cx'), getY('cy'), radius, radius);
    }
    case 'ellipse':
      return formatEllipse(getX('cx'), getY('cy'), xRadius, yRadius);
    default:
      return null;
  }
}

function formatPoints(points: string | undefined, closingCommand: string): string {
  const numbers = parseNumberList(points);
  if (numbers.length < 4) return '';
  return `M${numbers.slice(0, numbers.length - (numbers.length % 2)).join(' ')}${closingCommand}`;
}

function formatEllipse(x: number, y: number, xRadius: number, yRadius: number): string {
  if (xRadius <= 0 || yRadius <= 0) return '';
  const arc = `A${xRadius} ${yRadius} 0 0 1 `;
  return `M${x + xRadius} ${y}${arc}${x - xRadius} ${y}${arc}${x + xRadius} ${y}Z`;
}

function formatRectangle(
  left: number,
  top: number,
  { width, height }: Dimensions,
  xRadius: number,
  yRadius: number,
): string {
  if (width <= 0 || height <= 0) return '';
  const [right, bottom] = [left + width, top + height];
  const [rx, ry] = [Math.min(xRadius, width / 2), Math.min(yRadius, height / 2)];
  if (rx <= 0 || ry <= 0) return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const arc = `A${rx} ${ry} 0 0 1 `;
  return [
    `M${left + rx} ${top}`,
    `H${right - rx}${arc}${right} ${top + ry}`,
    `V${bottom - ry}${arc}${right - rx} ${bottom}`,
    `H${left + rx}${arc}${left} ${bottom - ry}`,
    `V${top + ry}${arc}${left + rx} ${top}Z`,
  ].join('');
}
