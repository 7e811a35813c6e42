import { type Entity, getString, GROUP_CODE } from './entity';
import type { Label } from '../types';

export interface DxfText extends Label {
  readonly layer: string;
  readonly lineNumber: number;
}

const TEXT_CONTINUATION_CODE = 3;
const KEY_VALUE_PATTERN = /^([a-z][a-z\d /_]*):(.*)$/i;
const RULE_REFERENCE_PATTERN = /^#\s*(\d{1,9})\s*(,.*)?$/;
const SYMBOLS: Record<string, string> = { c: 'Ø', d: '°', p: '±', '%': '%' };

/** The content of a TEXT, MTEXT or ATTRIB, without escapes and formatting codes. */
export function decodeText(entity: Entity): string {
  const text =
    entity.type === 'MTEXT' ? readMultilineText(entity) : getString(entity, GROUP_CODE.text);
  return text
    .replace(/\\U\+([\da-f]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\\M\+[\da-f]{5}/gi, '\uFFFD')
    .replace(/%%([cdp%])/gi, (_, code: string) => SYMBOLS[code.toLowerCase()])
    .trim();
}

function readMultilineText({ codes, values }: Entity): string {
  return values
    .filter(
      (_, index) => codes[index] === TEXT_CONTINUATION_CODE || codes[index] === GROUP_CODE.text,
    )
    .join('')
    .replace(/\\[ACFHQTWcfp][^;\\]*;|\\[KkLlOo]|[{}\r]/g, '')
    .replace(/\\[P~]/g, ' ');
}

/** Splits "Key: value" into the key in lower case and the value, or returns null for other text. */
export function parseKeyValue(text: string): [string, string] | null {
  const match = KEY_VALUE_PATTERN.exec(text.trim());
  return match && [match[1].trim().toLowerCase().replace(/[ _]+/g, ' '), match[2].trim()];
}

/** The non-empty values of `labels`, by key in lower case. */
export function readKeyValues(labels: readonly Label[]): Map<string, string> {
  return new Map(
    labels.flatMap(({ text }) => {
      const entry = parseKeyValue(text);
      return entry?.[1] ? [entry] : [];
    }),
  );
}

/** The rule number of a reference such as "# 12". */
export function parseRuleReference(text: string): number | undefined {
  const match = RULE_REFERENCE_PATTERN.exec(text);
  return match ? Number(match[1]) : undefined;
}
