import type { PatternDraft } from '@app-types/patternImport';
import { LENGTH_UNITS } from '@services/units/units';

import { MM_PER_PIXEL, parseLength, parseNumberList, resolveLength } from './lengths';
import type { Properties } from './styles';

export interface Dimensions {
  readonly width: number;
  readonly height: number;
}

interface SvgViewport {
  /** In the user units of the parent. */
  readonly outerDimensions: Dimensions;
  /** In the viewport's own user units; percentages inside it refer to these. */
  readonly innerDimensions: Dimensions;
  /** From its own user units to those of the parent, as a transform attribute. */
  readonly transform: string;
}

const ALIGNMENT_FRACTIONS: Partial<Record<string, number>> = { Min: 0, Max: 1 };

/** The unit of the root's width or height. Without a physical one, a pixel is 1/96 inch. */
export function readPageUnit({
  width,
  height,
}: Properties): Pick<PatternDraft, 'fileUnit' | 'mmPerFileUnit'> {
  const length = [width, height]
    .map(parseLength)
    .find((candidate) => candidate?.mmPerUnit && candidate.value > 0);
  if (!length?.mmPerUnit) return { fileUnit: 'unknown', mmPerFileUnit: MM_PER_PIXEL };
  return {
    fileUnit: LENGTH_UNITS.find((unit) => unit === length.unit) ?? 'other',
    mmPerFileUnit: length.mmPerUnit,
  };
}

/** The viewport of the root, in pixels. A missing width or height follows the viewBox. */
export function readRootViewport(properties: Properties): SvgViewport {
  const [, , boxWidth = 0, boxHeight = 0] = parseNumberList(properties.viewBox);
  const width = Math.max(0, resolveLength(properties.width, 0) ?? 0);
  const height = Math.max(0, resolveLength(properties.height, 0) ?? 0);
  const scale = boxWidth > 0 && boxHeight > 0 ? width / boxWidth || height / boxHeight || 1 : 0;
  return fitViewBox(properties, {
    width: width || boxWidth * scale,
    height: height || boxHeight * scale,
  });
}

/** The viewport of a nested svg or a symbol. */
export function readNestedViewport(properties: Properties, parent: Dimensions): SvgViewport {
  const viewport = fitViewBox(properties, {
    width: resolveLength(properties.width, parent.width) ?? parent.width,
    height: resolveLength(properties.height, parent.height) ?? parent.height,
  });
  return { ...viewport, transform: `${formatOffset(properties, parent)} ${viewport.transform}` };
}

/** The translation by an element's x and y. */
export function formatOffset({ x, y }: Properties, { width, height }: Dimensions): string {
  return `translate(${resolveLength(x, width) ?? 0} ${resolveLength(y, height) ?? 0})`;
}

function fitViewBox(
  { viewBox, preserveAspectRatio = '' }: Properties,
  outerDimensions: Dimensions,
): SvgViewport {
  const [left, top, width = 0, height = 0] = parseNumberList(viewBox);
  if (width <= 0 || height <= 0)
    return { outerDimensions, innerDimensions: outerDimensions, transform: '' };

  let scales = [outerDimensions.width / width, outerDimensions.height / height];
  if (!preserveAspectRatio.includes('none')) {
    const scale = preserveAspectRatio.includes('slice') ? Math.max(...scales) : Math.min(...scales);
    scales = [scale, scale];
  }
  const [, xAlignment = '', yAlignment = ''] = /x(M..)Y(M..)/.exec(preserveAspectRatio) ?? [];
  const dx = (outerDimensions.width - width * scales[0]) * (ALIGNMENT_FRACTIONS[xAlignment] ?? 0.5);
  const dy =
    (outerDimensions.height - height * scales[1]) * (ALIGNMENT_FRACTIONS[yAlignment] ?? 0.5);
  return {
    outerDimensions,
    innerDimensions: { width, height },
    transform: `translate(${dx} ${dy}) scale(${scales.join(' ')}) translate(${-left} ${-top})`,
  };
}
