import type { Position } from '@app-types/geometry';
import { sampleEvenly } from '@services/polyline/measurePolyline';
import { samplePath } from '@services/polyline/samplePath';

import type { Label } from '../types';
import { parseNumberList } from './lengths';
import { getReference, getTextContent, listElements, type SvgElement } from './parseSvg';
import { readSubpaths } from './readSubpaths';

/** The position of `text`, or the middle of the path that it follows. */
export function findTextAnchor(
  text: SvgElement,
  transform: string,
  elementsById: ReadonlyMap<string, SvgElement>,
): Position | undefined {
  const elements = listElements(text);
  const textPath = elements.find(({ name }) => name === 'textPath');
  const path = textPath && elementsById.get(getReference(textPath))?.attributes;
  const start = elements.find(({ attributes }) => attributes.x !== undefined)?.attributes;
  const [x = 0] = parseNumberList(start?.x);
  const [y = 0] = parseNumberList(start?.y);
  const [baseline] =
    readSubpaths(path?.d ?? `M${x} ${y}h0`, `${transform} ${path?.transform ?? ''}`) ?? [];
  return baseline && sampleEvenly(samplePath(baseline), 1)[0];
}

/** One label at the given anchor for each line of `text`. */
export function splitLabels(text: SvgElement, { xMm, yMm }: Position): Label[] {
  return getTextContent(text)
    .split('\n')
    .map((line) => ({ xMm, yMm, text: line.trim() }))
    .filter((label) => label.text !== '');
}
