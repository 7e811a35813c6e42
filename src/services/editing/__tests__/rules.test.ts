import { buildRule, buildStyleTree, createTestId } from '@test/builders';
import { buildRectangle } from '@test/shapeBuilders';

import { applyRuleToPoints } from '../rules';

const sourceRule = buildRule(5, 1, {
  name: 'Bust',
  rationale: 'A quarter',
  breaks: [{ fromStep: 3, dxPerStepMm: 8, dyPerStepMm: 1 }],
});
const piece = buildRectangle({
  A: { rule: null },
  B: { rule: null },
  C: { rule: buildRule(1, 1, { name: 'Hem', rationale: 'Level' }) },
});
const tree = buildStyleTree({ pieces: [piece, buildRectangle()] });

function applyToPoints(...pointIndexes: number[]) {
  return applyRuleToPoints(
    tree,
    sourceRule,
    new Set(pointIndexes.map((index) => piece.points[index].id)),
    createTestId,
  ).pieces;
}

describe('applyRuleToPoints', () => {
  it('gives a point without a rule the name and rationale too', () => {
    expect(applyToPoints(0)[0].points[0].rule).toEqual({ ...sourceRule, id: expect.any(String) });
  });

  it('copies only the movement to a point that has a rule', () => {
    expect(applyToPoints(2)[0].points[2].rule).toEqual({
      ...sourceRule,
      id: piece.points[2].rule.id,
      name: 'Hem',
      rationale: 'Level',
    });
  });

  it('gives each point its own record', () => {
    const [first, second] = applyToPoints(0, 1)[0].points;

    expect(new Set([sourceRule.id, first.rule.id, second.rule.id]).size).toBe(3);
  });

  it('shares a piece that has none of the points', () => {
    expect(applyToPoints(0)[1]).toBe(tree.pieces[1]);
  });
});
