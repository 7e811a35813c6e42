import type { Position } from '@app-types/geometry';
import type { TextFile } from '@app-types/patternImport';
import type { LengthUnit } from '@app-types/settings';
import { getNameKey } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import type { Task } from '@utils/task';
import { formatCount } from '@utils/text';

import { parseUnit } from './detectScale';
import { quoteValue, splitLines } from './parseDxf';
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
  readonly rules: { ruleNumber: number; values: number[] }[];
}

const RULE_PATTERN = /^RULE\s*:\s*DELTA\s*(\d{1,9})(?![\d.])(.*)$/i;
const END_PATTERN = /^END\b/i;
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?$/i;
const LINES_PER_YIELD = 500;

/** A size list cannot hold spaces, so writers drop them or put underscores in their stead. */
export function getSizeKey(sizeName: string): string {
  return getNameKey(sizeName).replace(/[\s_]/g, '');
}

export function findSizeIndex(sizeNames: readonly string[], sizeName: string): number {
  return sizeNames.map(getSizeKey).indexOf(getSizeKey(sizeName));
}

export function* parseRuleTable(file: TextFile): Task<RuleTable> {
  const { headers, rules } = yield* readLines(file);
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

  const valuesByRule = new Map<number, number[]>();
  for (const { ruleNumber, values } of rules) {
    if (values.length !== 2 * sizeNames.length) {
      throw createDamageError(
        file,
        `rule ${ruleNumber} has ${formatCount(values.length, 'number')} instead of ${2 * sizeNames.length}, an X and a Y for each size`,
      );
    }
    if (valuesByRule.get(ruleNumber)?.some((value, index) => value !== values[index])) {
      throw createDamageError(file, `it has two different rules with the number ${ruleNumber}`);
    }
    valuesByRule.set(ruleNumber, values);
  }

  const offsetsByRule = new Map<number, Position[]>();
  for (const [ruleNumber, values] of valuesByRule) {
    const offsets = sizeNames.map((_, index) => ({
      xMm: values[2 * index],
      yMm: values[2 * index + 1],
    }));
    if (offsets[sampleIndex].xMm !== 0 || offsets[sampleIndex].yMm !== 0) {
      throw createDamageError(
        file,
        `rule ${ruleNumber} moves the sample size ${sizeNames[sampleIndex]}`,
      );
    }
    offsetsByRule.set(ruleNumber, offsets);
  }
  return { fileName: file.name, unit, sizeNames, sampleIndex, offsetsByRule };
}

function* readLines(file: TextFile): Task<RuleTableText> {
  const table: RuleTableText = { headers: new Map(), rules: [] };
  const { headers, rules } = table;
  const lines = splitLines(file.text.replace('\x1A', ''));
  let previousKey = '';

  function appendValues(text: string, lineIndex: number): void {
    for (const token of text.match(/[^\s,]+/g) ?? []) {
      if (END_PATTERN.test(token)) return;
      if (!NUMBER_PATTERN.test(token))
        throw createDamageError(
          file,
          `${quoteValue(token)} in line ${lineIndex + 1} is not a number`,
        );
      rules[rules.length - 1].values.push(Number(token));
    }
  }

  for (const [lineIndex, untrimmedLine] of lines.entries()) {
    const line = untrimmedLine.trim();
    if (END_PATTERN.test(line)) break;
    const ruleMatch = RULE_PATTERN.exec(line);
    const header = parseKeyValue(line);
    if (ruleMatch) {
      rules.push({ ruleNumber: Number(ruleMatch[1]), values: [] });
      appendValues(ruleMatch[2], lineIndex);
    } else if (header) {
      headers.set(...header);
      [previousKey] = header;
    } else if (rules.length > 0) {
      appendValues(line, lineIndex);
    } else if (previousKey === 'size list') {
      headers.set(previousKey, `${headers.get(previousKey)} ${line}`);
    }
    if (lineIndex % LINES_PER_YIELD === 0) yield lineIndex / lines.length;
  }
  return table;
}

function createDamageError({ name }: TextFile, cause: string): UserError {
  return new UserError(`${name} is cut off or damaged: ${cause}.`);
}
