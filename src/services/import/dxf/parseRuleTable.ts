import isDeepEqual from 'fast-deep-equal';

import type { Position } from '@app-types/geometry';
import type { TextFile } from '@app-types/patternImport';
import type { LengthUnit } from '@app-types/settings';
import { getNameKey } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import type { Task } from '@utils/task';
import { formatCount } from '@utils/text';

import { parseUnit } from './detectScale';
import { quoteValue } from './entity';
import { splitLines } from './parseDxf';
import { parseKeyValue } from './texts';

export interface RuleTable {
  readonly fileName: string;
  readonly unit: LengthUnit | undefined;
  readonly sizeNames: readonly string[];
  readonly sampleIndex: number;
  /** The offset from the sample size, by size index, in the table's unit and with y pointing up. */
  readonly offsetsByRule: ReadonlyMap<number, readonly Position[]>;
}

interface RuleTableText {
  readonly headers: Map<string, string>;
  readonly rules: { ruleNumber: number; text: string }[];
}

const RULE_PATTERN = /^RULE\s*:\s*DELTA\s*(\d{1,9})(?![\d.])(.*)$/i;
const TAIL_LENGTH = 80;
const END_PATTERN = /^END\b/i;
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?$/i;

/** A size list cannot hold spaces, so writers drop them or replace them with underscores. */
export function getSizeKey(sizeName: string): string {
  return getNameKey(sizeName).replace(/[\s_]/g, '');
}

export function findSizeIndex(sizeNames: readonly string[], sizeName: string): number {
  return sizeNames.map(getSizeKey).indexOf(getSizeKey(sizeName));
}

export function* parseRuleTable(file: TextFile): Task<RuleTable> {
  const { headers, rules } = readLines(file);
  const sizeNames = headers.get('size list')?.match(/\S+/g);
  if (!sizeNames)
    throw new UserError(`${file.name} is not a grade rule table: it has no SIZE LIST.`);

  const declaredCount = headers.get('number of sizes');
  if (declaredCount && Number(declaredCount) !== sizeNames.length) {
    throw createDamageError(
      file,
      `NUMBER OF SIZES is ${quoteValue(declaredCount)}, but SIZE LIST has ${formatCount(sizeNames.length, 'size')}`,
    );
  }
  const sampleIndex = findSizeIndex(sizeNames, headers.get('sample size') ?? '');
  if (sampleIndex === -1)
    throw createDamageError(file, 'it names no SAMPLE SIZE from its SIZE LIST');
  const unitText = headers.get('units');
  const unit = parseUnit(unitText);
  if (unitText && !unit)
    throw createDamageError(file, `UNITS is ${quoteValue(unitText)}, not METRIC or ENGLISH`);

  const offsetsByRule = new Map<number, Position[]>();
  for (const [index, { ruleNumber, text }] of rules.entries()) {
    const offsets = parseOffsets(file, ruleNumber, text, sizeNames.length);
    if (offsets[sampleIndex].xMm !== 0 || offsets[sampleIndex].yMm !== 0) {
      throw createDamageError(
        file,
        `rule ${ruleNumber} moves the sample size ${sizeNames[sampleIndex]}`,
      );
    }
    if (!isDeepEqual(offsetsByRule.get(ruleNumber) ?? offsets, offsets)) {
      throw createDamageError(file, `it has two different rules with the number ${ruleNumber}`);
    }
    offsetsByRule.set(ruleNumber, offsets);
    yield index / rules.length;
  }
  return { fileName: file.name, unit, sizeNames, sampleIndex, offsetsByRule };
}

/** A comma separates values, unless only reading it as a decimal comma gives a pair for each size. */
function parseOffsets(
  file: TextFile,
  ruleNumber: number,
  text: string,
  sizeCount: number,
): Position[] {
  const words = text.match(/[^\s,]+(,[^\s,]+)?/g) ?? [];
  const hasDecimalCommas = words.length === 2 * sizeCount && !text.includes('.');
  const tokens = hasDecimalCommas
    ? words.map((word) => word.replace(',', '.'))
    : words.flatMap((word) => word.split(','));

  const invalidToken = tokens.find((token) => !NUMBER_PATTERN.test(token));
  if (invalidToken)
    throw createDamageError(
      file,
      `${quoteValue(invalidToken)} in rule ${ruleNumber} is not a number`,
    );
  if (tokens.length !== 2 * sizeCount) {
    throw createDamageError(
      file,
      `rule ${ruleNumber} has ${formatCount(tokens.length, 'number')} instead of ${2 * sizeCount}, an X and a Y for each size`,
    );
  }
  return Array.from({ length: sizeCount }, (_, index) => ({
    xMm: Number(tokens[2 * index]),
    yMm: Number(tokens[2 * index + 1]),
  }));
}

function readLines(file: TextFile): RuleTableText {
  const table: RuleTableText = { headers: new Map(), rules: [] };
  const { headers, rules } = table;
  const lines = splitLines(file.text).map((line) => line.trim());
  let previousKey = '';

  for (const line of lines) {
    if (END_PATTERN.test(line)) return table;
    const ruleMatch = RULE_PATTERN.exec(line);
    const header = parseKeyValue(line);
    if (ruleMatch) {
      rules.push({ ruleNumber: Number(ruleMatch[1]), text: ruleMatch[2] });
    } else if (header) {
      headers.set(...header);
      [previousKey] = header;
    } else if (rules.length > 0) {
      rules[rules.length - 1].text += ` ${line}`;
    } else if (previousKey === 'size list') {
      headers.set(previousKey, `${headers.get(previousKey)} ${line}`);
    }
  }
  // Seamly2D writes no END, so a cut shows only as a last number with fewer decimals than usual.
  const [previousCount, lastCount] = file.text
    .slice(-TAIL_LENGTH)
    .split(/[\s,]+/)
    .slice(-2)
    .map(countDecimals);
  if (/[\d.]/.test(file.text.slice(-1)) && rules.length > 0 && lastCount < previousCount)
    throw createDamageError(file, 'it ends inside a number');
  return table;
}

function countDecimals(token: string): number {
  return token.split('.')[1]?.length ?? 0;
}

function createDamageError({ name }: TextFile, cause: string): UserError {
  return new UserError(`${name} is cut off or damaged: ${cause}.`);
}
