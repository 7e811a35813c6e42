import { samplePath } from '@services/polyline/samplePath';
import { UserError } from '@services/validation/userError';
import type { Task } from '@utils/task';
import { formatInteger } from '@utils/text';

import { getCutInstruction, getElementName, getElementTags, getSizeName } from './elementNames';
import { getReference, listElements, type SvgElement } from './parseSvg';
import { readSubpaths } from './readSubpaths';
import { getShapeData } from './shapeData';
import { createPropertyResolver, type Properties } from './styles';
import { findTextAnchor, splitLabels } from './textLabels';
import { type Dimensions, formatOffset, readNestedViewport } from './viewport';
import type { Contour, Label } from '../types';

/** What is drawn in one size layer, or outside any. */
export interface SvgContent {
  readonly contours: Contour[];
  readonly labels: Label[];
}

/** The state that an element passes on to its children. */
interface Context {
  /** From the root to the element. */
  readonly elementPath: readonly SvgElement[];
  /** From the element's user units to mm. */
  readonly transform: string;
  readonly viewport: Dimensions;
  readonly paint: Properties;
  readonly groupKey: string;
  /** Innermost first. */
  readonly names: readonly string[];
  readonly sizeName: string;
  readonly cutInstruction?: string;
}

const CONTAINER_NAMES = ['svg', 'g', 'a', 'switch'];
const MAX_ELEMENT_COUNT = 100_000;
const MAX_VERTEX_COUNT = 1_000_000;
const MAX_DEPTH = 200;
/** A role is often named on a group around the shape, or on the `use` around that group. */
const TAGGED_ANCESTOR_COUNT = 3;

/** The visible shapes and texts of `root` in mm, by size name, which is empty outside a size layer. */
export function* collectContent(
  root: SvgElement,
  transform: string,
  viewport: Dimensions,
): Task<Map<string, SvgContent>> {
  const elements = listElements(root).filter(({ name }) => name !== '#text');
  const elementsById = new Map<string, SvgElement>(
    elements.map((element) => [`#${element.attributes.id}`, element] as const).reverse(),
  );
  const resolveProperties = createPropertyResolver(elements);
  const contentBySize = new Map<string, SvgContent>();
  let elementCount = 0;
  let contourCount = 0;
  let vertexCount = 0;

  function getContent({ sizeName }: Context): SvgContent {
    const content = contentBySize.get(sizeName) ?? { contours: [], labels: [] };
    contentBySize.set(sizeName, content);
    return content;
  }

  function* visitElement(element: SvgElement, parent: Context, use?: Properties): Task<void> {
    if (element.name === '#text' || parent.elementPath.includes(element)) return;
    elementCount += 1;
    assertWithinLimits(elementCount, vertexCount, parent.elementPath.length);
    const properties = resolveProperties([...parent.elementPath, element]);
    if (properties.display === 'none' || parseFloat(properties.opacity ?? '') === 0) return;
    const context = enterElement(element, { ...properties, ...use }, parent);

    if (CONTAINER_NAMES.includes(element.name) || (use && element.name === 'symbol')) {
      const groupContext = { ...context, groupKey: String(elementCount) };
      for (const child of element.children) yield* visitElement(child, groupContext);
    } else if (element.name === 'use') {
      const target = elementsById.get(getReference(element));
      if (target)
        yield* visitElement(target, context, pickProperties(properties, ['width', 'height']));
    } else if (element.name === 'text') {
      const anchor = isVisible(context) && findTextAnchor(element, context.transform, elementsById);
      if (anchor) getContent(context).labels.push(...splitLabels(element, anchor));
    } else if (isVisible(context)) {
      for (const contour of readContours(element, context, contourCount)) {
        getContent(context).contours.push(contour);
        contourCount += 1;
        vertexCount += contour.vertices.length;
      }
      yield Math.min(1, elementCount / elements.length);
    }
  }

  const paint = inheritPaint({}, resolveProperties([root]));
  const rootContext = {
    elementPath: [root],
    transform,
    viewport,
    paint,
    groupKey: '',
    names: [],
    sizeName: '',
  };
  for (const child of root.children) yield* visitElement(child, rootContext);
  return contentBySize;
}

function assertWithinLimits(elementCount: number, vertexCount: number, depth: number): void {
  if (elementCount <= MAX_ELEMENT_COUNT && vertexCount <= MAX_VERTEX_COUNT && depth <= MAX_DEPTH)
    return;
  throw new UserError(
    `This SVG is too detailed: the limits are ${formatInteger(MAX_ELEMENT_COUNT)} objects, ${formatInteger(MAX_VERTEX_COUNT)} points and ${MAX_DEPTH} nested groups. Save a copy with only the pieces you need.`,
  );
}

function pickProperties(properties: Properties, names: readonly string[]): Properties {
  const entries = names.map((name) => [name, properties[name]]);
  return Object.fromEntries(
    entries.filter(([, value]) => value !== undefined && value !== 'inherit'),
  );
}

function inheritPaint(parentPaint: Properties, properties: Properties): Properties {
  return { ...parentPaint, ...pickProperties(properties, ['fill', 'stroke', 'visibility']) };
}

function isVisible({ paint: { fill, stroke = 'none', visibility = 'visible' } }: Context): boolean {
  return visibility === 'visible' && (fill !== 'none' || stroke !== 'none');
}

function enterElement(element: SvgElement, properties: Properties, parent: Context): Context {
  const hasViewport = element.name === 'svg' || element.name === 'symbol';
  const viewport = hasViewport ? readNestedViewport(properties, parent.viewport) : null;
  const sizeName = element.name === 'g' ? getSizeName(element) : undefined;
  const name = sizeName === undefined ? getElementName(element) : undefined;
  const transforms = [
    parent.transform,
    properties.transform?.replace(/px|deg/g, ''),
    element.name === 'use' ? formatOffset(properties, parent.viewport) : viewport?.transform,
  ];
  return {
    elementPath: [...parent.elementPath, element],
    transform: transforms.join(' '),
    viewport: viewport?.innerDimensions ?? parent.viewport,
    paint: inheritPaint(parent.paint, properties),
    groupKey: parent.groupKey,
    names: name === undefined ? parent.names : [name, ...parent.names],
    sizeName: sizeName ?? parent.sizeName,
    cutInstruction: getCutInstruction(element) ?? parent.cutInstruction,
  };
}

function readContours(element: SvgElement, context: Context, firstIndex: number): Contour[] {
  const { groupKey, names, paint, elementPath, cutInstruction } = context;
  const subpaths = readSubpaths(getShapeData(element, context.viewport) ?? '', context.transform);
  if (!subpaths) {
    const { id } = element.attributes;
    throw new UserError(
      `This SVG is damaged: ${id ? `the path “${id}”` : 'a path'} has data that cannot be read.`,
    );
  }
  const tags = elementPath.slice(1).slice(-TAGGED_ANCESTOR_COUNT).map(getElementTags).join(' ');
  const isFillOnly = (paint.stroke ?? 'none') === 'none';
  return subpaths.map((path, index) => ({
    ...samplePath(path),
    index: firstIndex + index,
    groupKey,
    names,
    tags,
    isFillOnly,
    cutInstruction,
  }));
}
