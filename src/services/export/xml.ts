export type XmlAttributes = Record<string, string | number | undefined>;

/** Characters that XML 1.0 does not allow, even as character references. */
const FORBIDDEN_CHARACTER_PATTERN = /[\x00-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF\p{Cs}]/gu;
const MARKUP_CHARACTER_PATTERN = /[&<>"\t\n\r]/g;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER_PATTERN, '\uFFFD')
    .replace(
      MARKUP_CHARACTER_PATTERN,
      (character) => ENTITIES[character] ?? `&#${character.charCodeAt(0)};`,
    );
}

/** Escapes `attributes` and omits the undefined ones. `content` must already be XML. */
export function formatElement(
  tagName: string,
  attributes: XmlAttributes,
  content?: string,
): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${escapeXml(String(value))}"`)
    .join('');
  return content === undefined
    ? `<${tagName}${attributeText}/>`
    : `<${tagName}${attributeText}>${content}</${tagName}>`;
}

/** An element with each child on its own line. */
export function formatContainer(
  tagName: string,
  attributes: XmlAttributes,
  children: readonly string[],
): string {
  return formatElement(tagName, attributes, `\n${children.join('\n')}\n`);
}
