import isEqual from 'fast-deep-equal';

import type { RuleRecord, RulesTable } from '@app-types/csvImport';
import type { CreateId, GradeRule, Increment, Movement, Piece, StyleTree } from '@app-types/style';
import { mapPiecePoints } from '@services/editing/treeUpdates';
import { findSizeBreak } from '@services/grading/movement';
import { listPiecePoints, type LocatedPoint } from '@services/records/lookup';
import { getNameKey } from '@services/validation/names';
import { memoizeByIdentity } from '@utils/memoize';
import type { Task } from '@utils/task';
import { describeItems } from '@utils/text';

import { isUndecoded } from '../undecodedNames';
import { formatRecordName } from './rulesTable';

export interface RuleUpdate extends LocatedPoint {
  readonly rule: Omit<GradeRule, 'id'>;
}

export interface RuleDiff {
  /** Only the rules that differ from the style's. */
  readonly updates: readonly RuleUpdate[];
  readonly matchedCount: number;
  readonly warnings: readonly string[];
}

interface RecordMatch extends LocatedPoint {
  readonly record: RuleRecord;
}

/** The export rounds to four decimals, so a smaller difference is not an edit. */
const ROUNDING_TOLERANCE_MM = 0.00006;

const indexPointsByName = memoizeByIdentity(
  (piece: Piece) => new Map(listPiecePoints(piece).map((point) => [getNameKey(point.name), point])),
);

/** Matches the records to the points of `tree` by piece name and point name, ignoring case. */
export function* diffRules(tree: StyleTree, table: RulesTable): Task<RuleDiff> {
  const piecesByKey = new Map(tree.pieces.map((piece) => [getNameKey(piece.name), piece]));
  const matches: RecordMatch[] = [];
  const updates: RuleUpdate[] = [];
  const unmatchedNames: string[] = [];
  for (const [index, record] of table.records.entries()) {
    yield index / table.records.length;
    const piece = piecesByKey.get(getNameKey(record.pieceName));
    const point = piece && indexPointsByName(piece).get(getNameKey(record.pointName));
    if (!point) {
      unmatchedNames.push(formatRecordName(record));
      continue;
    }
    const match = { piece, point, record };
    const update = findUpdate(match);
    matches.push(match);
    if (update) updates.push(update);
  }
  return {
    updates,
    matchedCount: matches.length,
    warnings: [
      ...table.warnings,
      ...describeItems('Left out, because this style has no such point', unmatchedNames),
      ...describeMatches(matches),
    ],
  };
}

export function applyRuleUpdates(
  tree: StyleTree,
  updates: readonly RuleUpdate[],
  createId: CreateId,
): StyleTree {
  const rulesByPointId = new Map(updates.map(({ point, rule }) => [point.id, rule]));
  const pieces = tree.pieces.map((piece) =>
    mapPiecePoints(piece, (point) => {
      const rule = rulesByPointId.get(point.id);
      return rule ? { ...point, rule: { ...rule, id: point.rule?.id ?? createId() } } : point;
    }),
  );
  return { ...tree, pieces };
}

function findUpdate({ piece, point, record }: RecordMatch): RuleUpdate | null {
  if (!record.movement) return null;
  const storedRule = point.rule;
  const rule = {
    name: mergeText(record.ruleName || null, storedRule?.name ?? point.name),
    rationale: mergeText(record.rationale, storedRule?.rationale ?? ''),
    ...(storedRule ? mergeMovement(record.movement, storedRule) : record.movement),
  };
  return isEqual({ ...rule, id: storedRule?.id }, storedRule) ? null : { piece, point, rule };
}

/** Text that is absent, did not decode or differs only in white space keeps `storedText`. */
function mergeText(fileText: string | null, storedText: string): string {
  if (fileText === null || isUndecoded(fileText)) return storedText;
  const [fileWords, storedWords] = [fileText, storedText].map((text) =>
    text.trim().normalize('NFC').split(/\s+/),
  );
  return isEqual(fileWords, storedWords) ? storedText : fileText;
}

/** `fileMovement`, with the exact stored value wherever the file has that value rounded. */
function mergeMovement(fileMovement: Movement, storedMovement: Movement): Movement {
  return {
    ...mergeIncrement(fileMovement, storedMovement),
    breaks: fileMovement.breaks.map((fileBreak) => {
      const storedBreak = findSizeBreak(storedMovement, fileBreak.fromStep);
      return { ...fileBreak, ...mergeIncrement(fileBreak, storedBreak ?? fileBreak) };
    }),
  };
}

function mergeIncrement(fileIncrement: Increment, storedIncrement: Increment): Increment {
  function selectValue(key: keyof Increment): number {
    return isSameLength(fileIncrement[key], storedIncrement[key])
      ? storedIncrement[key]
      : fileIncrement[key];
  }
  return { dxPerStepMm: selectValue('dxPerStepMm'), dyPerStepMm: selectValue('dyPerStepMm') };
}

function isSameLength(firstMm: number, secondMm: number): boolean {
  return Math.abs(firstMm - secondMm) < ROUNDING_TOLERANCE_MM;
}

function describeMatches(matches: readonly RecordMatch[]): string[] {
  function describeWhere(subject: string, predicate: (match: RecordMatch) => boolean): string[] {
    return describeItems(
      subject,
      matches.filter(predicate).map(({ record }) => formatRecordName(record)),
    );
  }
  return [
    ...describeWhere(
      'Only rules are updated. These points have another position in the file and do not move',
      ({ point, record }) =>
        !isSameLength(point.xMm, record.xMm) || !isSameLength(point.yMm, record.yMm),
    ),
    ...describeWhere(
      'These points have no rule in the file and keep their own',
      ({ point, record }) => point.rule !== null && record.movement === null,
    ),
    ...describeWhere(
      'These rules lose a size break that is not in the file',
      ({ point, record }) =>
        (record.movement?.breaks.length ?? Infinity) < (point.rule?.breaks.length ?? 0),
    ),
  ];
}
