import { format } from 'date-fns/format';

import { selectPoints } from '@services/polyline/selectPoints';

import type { AsciiNames } from './asciiNames';
import type { ExportedLine } from './gradeLines';
import { formatLength, LINE_BREAK } from './records';

export type DxfStandard = 'astm' | 'aama';

export const ASTM_VERSION_TEXT = 'ASTM/D13Proposal 1 Version: D 6673-04';
export const DATE_FORMAT = 'dd-MM-yyyy';
export const TIME_FORMAT = 'HH:mm';

const VERSION_TEXTS: Record<DxfStandard, string> = {
  astm: ASTM_VERSION_TEXT,
  aama: 'ANSI/AAMA VERSION: 1.0.0',
};
/** A curve point gets a rule where following its graded neighbors would miss a size by more. */
const UNGRADED_POINT_TOLERANCE_MM = 0.15;
const PAIRS_PER_LINE = 4;

/** The rule numbers of a style, by the text of their offsets. Equal movements share a rule. */
export type RuleNumbers = Map<string, number>;

/** Gives a rule to every corner and notch of `line`, and to the curve points that need one. */
export function assignRules(
  line: ExportedLine,
  baseIndex: number,
  ruleNumbers: RuleNumbers,
): ExportedLine {
  const vertices = [...line.vertices];
  const requiredIndexes = [...vertices.keys()].filter(
    (index) => vertices[index].isShapeCorner || vertices[index].hasNotch,
  );
  const { indexes } = selectPoints(
    { ...line, toleranceMm: UNGRADED_POINT_TOLERANCE_MM },
    requiredIndexes,
    Infinity,
  );
  for (const index of indexes) {
    const offsetsText = formatOffsets(line, index, baseIndex);
    const ruleNumber = ruleNumbers.get(offsetsText) ?? ruleNumbers.size + 1;
    ruleNumbers.set(offsetsText, ruleNumber);
    vertices[index] = { ...vertices[index], ruleNumber };
  }
  return { ...line, vertices };
}

function formatOffsets(
  { positionsBySize }: ExportedLine,
  vertexIndex: number,
  baseIndex: number,
): string {
  const base = positionsBySize[baseIndex][vertexIndex];
  return positionsBySize
    .map((positions, sizeIndex) => {
      const { xMm, yMm } = positions[vertexIndex];
      const separator = sizeIndex % PAIRS_PER_LINE === 0 ? LINE_BREAK : '';
      return `${separator}  ${formatLength(xMm - base.xMm)}, ${formatLength(base.yMm - yMm)}`;
    })
    .join('');
}

/** The text of a RUL file, in chunks. */
export function formatRuleTable(
  { styleName, sizeNames }: AsciiNames,
  baseIndex: number,
  ruleNumbers: RuleNumbers,
  standard: DxfStandard,
  createdAt: Date,
): string[] {
  return [
    VERSION_TEXTS[standard],
    'AUTHOR: Sizerun',
    `CREATION DATE: ${format(createdAt, DATE_FORMAT)}`,
    `CREATION TIME: ${format(createdAt, TIME_FORMAT)}`,
    'UNITS: METRIC',
    `GRADE RULE TABLE: ${styleName}`,
    `NUMBER OF SIZES: ${sizeNames.length}`,
    `SIZE LIST: ${sizeNames.join(' ')}`,
    `SAMPLE SIZE: ${sizeNames[baseIndex]}`,
    ...[...ruleNumbers].map(
      ([offsetsText, ruleNumber]) => `RULE: DELTA ${ruleNumber}${offsetsText}`,
    ),
    'END',
  ].map((line) => line + LINE_BREAK);
}
