import { getTextContent, type SvgElement } from './parseSvg';

/** Attributes and CSS declarations, by property name. */
export type Properties = SvgElement['attributes'];

/** The properties of the last element of `elementPath`, which lists its ancestors before it. */
type ResolveProperties = (elementPath: readonly SvgElement[]) => Properties;

interface StyleRule {
  /** Each compound selector as its parts, such as ["path", ".cut"], outermost first. */
  readonly compounds: readonly (readonly string[])[];
  readonly specificity: number;
  readonly declarations: Properties;
}

const SUPPORTED_SELECTOR_PATTERN = /^[\w\s.#*>-]+$/;
const SPECIFICITY_BY_PREFIX: Partial<Record<string, number>> = { '#': 10_000, '.': 100, '*': 0 };

/** Applies the style sheets among `elements`. Type, class, id and descendant selectors are read. */
export function createPropertyResolver(elements: readonly SvgElement[]): ResolveProperties {
  const rules = elements
    .filter(({ name }) => name === 'style')
    .flatMap((element) => parseStyleSheet(getTextContent(element)))
    .sort((first, second) => first.specificity - second.specificity);

  return (elementPath) => {
    const { attributes } = elementPath[elementPath.length - 1];
    const properties = { ...attributes };
    const selectorParts = rules.length > 0 ? elementPath.map(listSelectorParts) : [];
    for (const rule of rules) {
      if (matchesRule(selectorParts, rule)) Object.assign(properties, rule.declarations);
    }
    return Object.assign(properties, parseDeclarations(attributes.style ?? ''));
  };
}

function parseStyleSheet(css: string): StyleRule[] {
  return css
    .replace(/\/\*.*?\*\//g, '')
    .split('}')
    .flatMap((ruleText) => {
      const [selectors, body] = ruleText.split('{');
      if (body === undefined) return [];
      const declarations = parseDeclarations(body);
      return selectors
        .split(',')
        .map((selector) => selector.trim())
        .filter((selector) => SUPPORTED_SELECTOR_PATTERN.test(selector))
        .map((selector) => createRule(selector, declarations));
    });
}

function createRule(selector: string, declarations: Properties): StyleRule {
  const compounds = selector.split(/[\s>]+/).map((compound) => compound.split(/(?=[.#])/));
  const specificity = compounds
    .flat()
    .reduce((sum, part) => sum + (SPECIFICITY_BY_PREFIX[part[0]] ?? 1), 0);
  return { compounds, specificity, declarations };
}

function parseDeclarations(text: string): Properties {
  return Object.fromEntries(
    text
      .split(';')
      .map((declaration) =>
        declaration
          .replace('!important', '')
          .split(':')
          .map((part) => part.trim()),
      )
      .filter((parts) => parts.length === 2),
  );
}

/** Every simple selector that matches `element`. */
function listSelectorParts({ name, attributes }: SvgElement): string[] {
  const classNames = attributes.class?.split(/\s+/) ?? [];
  return ['*', name, `#${attributes.id ?? ''}`, ...classNames.map((className) => `.${className}`)];
}

function matchesRule(partsByElement: readonly string[][], { compounds }: StyleRule): boolean {
  let compoundIndex = compounds.length - 1;
  for (let index = partsByElement.length - 1; index >= 0 && compoundIndex >= 0; index -= 1) {
    if (compounds[compoundIndex].every((part) => partsByElement[index].includes(part)))
      compoundIndex -= 1;
    else if (index === partsByElement.length - 1) return false;
  }
  return compoundIndex < 0;
}
