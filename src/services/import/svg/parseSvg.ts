import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { TextFile } from '@app-types/patternImport';
import { UserError } from '@services/validation/userError';

export interface SvgElement {
  /** Without the prefix of the SVG namespace. A text node has the name "#text". */
  readonly name: string;
  readonly attributes: Readonly<Partial<Record<string, string>>>;
  readonly children: readonly SvgElement[];
  readonly text: string;
}

/** fast-xml-parser's ordered form: the children under the tag name, and the attributes under ":@". */
type XmlNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

/** The root element of a well-formed SVG. */
export function parseSvg(file: TextFile): SvgElement {
  const root = parseXml(file)
    .map(convertNode)
    .find(({ name }) => name === 'svg');
  if (!root) throw new UserError(`${file.name} is not an SVG drawing.`);
  return root;
}

function parseXml({ name, text }: TextFile): XmlNode[] {
  const xml = text.trim();
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const location = /<\/(svg:)?svg>$/.test(xml)
      ? `damaged near line ${validation.err.line}`
      : 'cut off before its end';
    throw new UserError(`${name} is ${location}. Export or copy it again.`);
  }
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    trimValues: false,
    htmlEntities: true,
  });
  try {
    return parser.parse(xml) as XmlNode[];
  } catch {
    throw new UserError(
      `${name} has XML entities or nesting that cannot be read. Save it as plain SVG.`,
    );
  }
}

function convertNode(node: XmlNode): SvgElement {
  const key = Object.keys(node).find((candidate) => candidate !== ATTRIBUTES_KEY) ?? TEXT_KEY;
  const content = node[key];
  return {
    name: key.replace(/^(svg|ns\d+):/, ''),
    attributes: (node[ATTRIBUTES_KEY] ?? {}) as SvgElement['attributes'],
    children: Array.isArray(content) ? content.map(convertNode) : [],
    text: typeof content === 'string' ? content : '',
  };
}

/** `element` and its descendants, in document order. */
export function listElements(element: SvgElement): SvgElement[] {
  return [element, ...element.children.flatMap(listElements)];
}

/** A span with a position of its own starts a new line. */
export function getTextContent({ name, attributes, text, children }: SvgElement): string {
  const startsLine = name === 'tspan' && (attributes.y ?? attributes.dy) !== undefined;
  return (
    (startsLine ? '\n' : '') + text.replace(/\s+/g, ' ') + children.map(getTextContent).join('')
  );
}

/** The target of a `use` or a `textPath`, under any namespace prefix. */
export function getReference({ attributes }: SvgElement): string {
  return Object.entries(attributes).find(([name]) => /(^|:)href$/.test(name))?.[1] ?? '';
}
