import type { StyleTree } from '@app-types/style';
import { getRuleFields, type RuleFields } from '@services/editing/rules';
import { getMovement } from '@services/grading/movement';
import { listPiecePoints, type LocatedPoint } from '@services/records/lookup';

/** A rule with the first point that uses it. */
export interface LibraryEntry extends LocatedPoint {
  readonly rule: RuleFields;
}

/** One entry for each distinct combination of name and movement, in point order. */
export function listLibraryEntries(tree: StyleTree): LibraryEntry[] {
  const entriesByKey = new Map<string, LibraryEntry>();
  for (const piece of tree.pieces) {
    for (const point of listPiecePoints(piece)) {
      if (!point.rule) continue;
      const key = point.rule.name + JSON.stringify(getMovement(point.rule));
      if (!entriesByKey.has(key))
        entriesByKey.set(key, { piece, point, rule: getRuleFields(point.rule) });
    }
  }
  return [...entriesByKey.values()];
}
