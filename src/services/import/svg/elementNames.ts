import { getTextContent, type SvgElement } from './parseSvg';

/** The ids and layer names that drawing programs make up, such as "path12" and "Layer_1". */
const GENERATED_NAME_PATTERN =
  /^(svg|g|group|layer|ebene|calque|capa|page|surface|artboard|vector|shape|patch|axes|figure|path|rect|rectangle|polygon|polyline|line|circle|ellipse|use|symbol|fs|XMLID|SVGID|id)?[\s\d_.-]*$/i;
/** Names that say what a line is for, and not which piece it is. */
const ROLE_NAME_PATTERN =
  /^(cut|cutting|sew|sewing|seam|stitch|out)[\s_-]*(lines?|allowance)?[\s\d_-]*$|\b(cut|seam)line\b/i;
const SIZE_NAME_PATTERN = /^(?:size[\s_-]*(\S.*)|(\d?X*[SL]|M))$/i;
const TAG_ATTRIBUTE_NAMES = [
  'id',
  'class',
  'inkscape:label',
  'data-role',
  'data-type',
  'data-text',
  'marker-start',
];
const FREESEWING_PREFIX_PATTERN = /^fs-(stack|part)-.*\./;

/** The name that a person gave to `element`, if any. */
export function getElementName({ attributes, children }: SvgElement): string | undefined {
  const title = children.find(({ name }) => name === 'title');
  const candidates = [
    attributes['data-piece'],
    attributes['inkscape:label'],
    attributes['data-name'],
    attributes['serif:id'],
    title && getTextContent(title),
    attributes.id && decodeId(attributes.id),
  ];
  return candidates.find(
    (name) => name && !GENERATED_NAME_PATTERN.test(name) && !ROLE_NAME_PATTERN.test(name),
  );
}

/** Illustrator writes a space as "_" and other characters as "_x2F_". */
function decodeId(id: string): string {
  return id
    .replace(FREESEWING_PREFIX_PATTERN, '')
    .replace(/_x([\dA-F]{2,4})_|_/g, (_, code?: string) =>
      code ? String.fromCharCode(parseInt(code, 16)) : ' ',
    );
}

/** The size that a layer of a layered pattern stands for, such as "XL" or "Size 12". */
export function getSizeName(group: SvgElement): string | undefined {
  const match = SIZE_NAME_PATTERN.exec(getElementName(group) ?? '');
  return group.attributes['data-size'] ?? match?.[1] ?? match?.[2];
}

/** The words that may say what an element is for. */
export function getElementTags({ attributes }: SvgElement): string {
  return TAG_ATTRIBUTE_NAMES.map((name) => attributes[name])
    .join(' ')
    .replace(/_/g, ' ');
}

/** The quantity and the fold that Seamly2D states on the group of a piece, worded as a label. */
export function getCutInstruction({ attributes }: SvgElement): string | undefined {
  const quantity = attributes['data-quantity'];
  const isOnFold = attributes['data-on-fold'] === 'true';
  if (!quantity && !isOnFold) return undefined;
  return ['Cut', quantity, isOnFold && 'on fold'].filter(Boolean).join(' ');
}
