import type { RuleRecord, RulesTable } from '@app-types/csvImport';
import type { Position } from '@app-types/geometry';
import type { PatternDraft, ScaleOverride } from '@app-types/patternImport';
import type { Piece, Point } from '@app-types/style';
import { MIN_OUTLINE_POINT_COUNT } from '@services/audit/outlineCheck';
import { transformMovement } from '@services/grading/movement';
import { createPiece, createPoint } from '@services/records/factories';
import { LIMIT_MESSAGES, MAX_COUNT, MAX_STORED_LENGTH_MM } from '@services/validation/limits';
import { getNameKey } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { groupBy } from '@utils/arrays';
import { removeRoundingError } from '@utils/numbers';
import { mapAsTask, type Task } from '@utils/task';
import { describeItems, formatCount } from '@utils/text';

import { buildSizes, DEFAULT_SIZE_NAME } from '../piece/assembleDraft';
import { proposeStyleName } from '../styleName';
import { formatRecordName } from './rulesTable';

const FORMAT_WARNING =
  'A rules file holds only points and rules, so every edge is straight. Add curves, notches, seam allowances and sizes after importing.';

/** The rules CSV as a new style. */
export function* createRulesDraft(
  { fileName, records, warnings }: RulesTable,
  scaleOverride: ScaleOverride,
): Task<PatternDraft> {
  const mmPerFileUnit = scaleOverride ?? 1;
  const recordGroups = [...groupBy(records, (record) => getNameKey(record.pieceName)).values()];
  const openPieceNames = recordGroups
    .filter((group) => group.length < MIN_OUTLINE_POINT_COUNT)
    .map(([{ pieceName }]) => pieceName);
  const recordsWithoutRule = records.filter((record) => !record.movement);
  return {
    styleName: proposeStyleName(fileName),
    pieces: yield* mapAsTask(recordGroups, (group) => buildPiece(group, mmPerFileUnit)),
    sizes: buildSizes([DEFAULT_SIZE_NAME], 0),
    unselectedPieceIds: [],
    warnings: [
      FORMAT_WARNING,
      ...warnings,
      ...describeItems(
        'Too few points for an outline. Check the spelling of these piece names',
        openPieceNames,
      ),
      ...describeItems('Points without a rule', recordsWithoutRule.map(formatRecordName)),
    ],
    mmPerFileUnit,
    fileUnit: 'mm',
    isAllowanceUnknown: false,
    isRuleTableMissing: false,
  };
}

function buildPiece(records: readonly RuleRecord[], mmPerFileUnit: number): Piece {
  const [{ pieceName, rowIndex }] = records;
  if (records.length > MAX_COUNT.pointsPerPiece) {
    throw new UserError(
      `${pieceName} has ${formatCount(records.length, 'point')}. ${LIMIT_MESSAGES.pointsPerPiece}`,
    );
  }
  const points = [...records]
    .sort((first, second) => first.order - second.order)
    .map((record) => buildPoint(record, mmPerFileUnit));
  return createPiece({ id: `piece-${rowIndex}`, name: pieceName, points });
}

function buildPoint(record: RuleRecord, mmPerFileUnit: number): Point {
  const { rowIndex, pointName, movement, ruleName, rationale } = record;
  function convertToMm({ xMm, yMm }: Position): Position {
    if (Math.max(Math.abs(xMm), Math.abs(yMm)) * mmPerFileUnit > MAX_STORED_LENGTH_MM) {
      throw new UserError(`At this scale the values of ${formatRecordName(record)} are too large.`);
    }
    return {
      xMm: removeRoundingError(xMm * mmPerFileUnit),
      yMm: removeRoundingError(yMm * mmPerFileUnit),
    };
  }
  return createPoint({
    id: `point-${rowIndex}`,
    name: pointName,
    ...convertToMm(record),
    rule: movement && {
      id: `rule-${rowIndex}`,
      name: ruleName || pointName,
      rationale: rationale ?? '',
      ...transformMovement(movement, convertToMm),
    },
  });
}
