import type { CreateId, GradeRule, StyleTree } from '@app-types/style';
import { getMovement } from '@services/grading/movement';

import { mapPiecePoints, updatePiece, updatePoint } from './treeUpdates';

export type RuleFields = Omit<GradeRule, 'id'>;

export function getRuleFields(rule: RuleFields): RuleFields {
  return { name: rule.name, rationale: rule.rationale, ...getMovement(rule) };
}

export function saveRule(
  tree: StyleTree,
  pieceId: string,
  pointId: string,
  fields: RuleFields,
  createId: CreateId,
): StyleTree {
  return updatePiece(tree, pieceId, (piece) =>
    updatePoint(piece, pointId, (point) => ({
      ...point,
      rule: { id: point.rule?.id ?? createId(), ...getRuleFields(fields) },
    })),
  );
}

export function removeRule(tree: StyleTree, pieceId: string, pointId: string): StyleTree {
  return updatePiece(tree, pieceId, (piece) =>
    updatePoint(piece, pointId, (point) => ({ ...point, rule: null })),
  );
}

/** Copies the movement. A point that had no rule also takes the name and the rationale. */
export function applyRuleToPoints(
  tree: StyleTree,
  fields: RuleFields,
  pointIds: ReadonlySet<string>,
  createId: CreateId,
): StyleTree {
  const pieces = tree.pieces.map((piece) =>
    mapPiecePoints(piece, (point) => {
      if (!pointIds.has(point.id)) return point;
      const rule = point.rule ?? { id: createId(), ...getRuleFields(fields) };
      return { ...point, rule: { ...rule, ...getMovement(fields) } };
    }),
  );
  return { ...tree, pieces };
}
