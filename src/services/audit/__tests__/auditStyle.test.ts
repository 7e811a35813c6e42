import type { Piece, StyleTree } from '@app-types/style';
import { loadExampleStyle } from '@services/styleFile/example';
import { buildRule, buildSize, buildTriangleStyle } from '@test/builders';
import { buildMarking, buildRectangle, buildShape } from '@test/shapeBuilders';
import { runTaskSync } from '@utils/task';

import { auditStyle } from '../auditStyle';

/** The messages of each failed check, by its code. */
function listFailures(overrides: Partial<StyleTree>) {
  const { checks } = runTaskSync(auditStyle(buildTriangleStyle(overrides)));
  return Object.fromEntries(
    checks
      .filter((check) => !check.passed)
      .map(({ code, items }) => [code, items.map((item) => item.message)]),
  );
}

describe('auditStyle', () => {
  it('passes the example on all five checks', () => {
    const codes = ['baseSize', 'gradeRules', 'closedOutlines', 'uniqueSteps', 'seamAllowances'];
    expect(runTaskSync(auditStyle(loadExampleStyle()))).toEqual({
      status: 'pass',
      checks: codes.map((code) => ({ code, passed: true, items: [] })),
    });
  });

  it('has the status issues when one check fails', () => {
    expect(runTaskSync(auditStyle(buildTriangleStyle({ sizes: [] }))).status).toBe('issues');
  });

  it('counts a (0, 0) rule as present', () => {
    expect(listFailures({ pieces: [buildRectangle()] })).toEqual({});
  });

  it('links a missing rule to its point', () => {
    const piece = buildRectangle({ C: { rule: null } });
    const { checks } = runTaskSync(auditStyle(buildTriangleStyle({ pieces: [piece] })));
    expect(checks[1].items).toEqual([
      { entity: 'point', id: piece.points[2].id, message: 'Front · C' },
    ]);
  });

  it('requires a rule on a marking point', () => {
    const markings = [buildMarking('drillHole', [[50, 50, { rule: null }]])];
    expect(listFailures({ pieces: [buildRectangle({}, { markings })] })).toEqual({
      gradeRules: ['Front · drillHole A'],
    });
  });

  it('requires a size at step 0', () => {
    expect(listFailures({ sizes: [buildSize('L', 1)] })).toEqual({
      baseSize: ['No base size at step 0'],
    });
  });

  it('lists both sizes that share a step', () => {
    expect(
      listFailures({ sizes: [buildSize('M', 0), buildSize('S', 1), buildSize('L', 1)] }),
    ).toEqual({ uniqueSteps: ['S shares step +1 with L', 'L shares step +1 with S'] });
  });

  it('fails the base check and the steps check for two sizes at step 0', () => {
    expect(Object.keys(listFailures({ sizes: [buildSize('M', 0), buildSize('L', 0)] }))).toEqual([
      'baseSize',
      'uniqueSteps',
    ]);
  });

  it('requires a piece', () => {
    expect(listFailures({ pieces: [] })).toEqual({ closedOutlines: ['Add at least one piece'] });
  });

  it('reports a problem of the base outline once', () => {
    expect(listFailures({ pieces: [buildShape('0,0 100,100 100,0 0,100')] })).toEqual({
      closedOutlines: ['Front: Edges A–B and C–D cross.'],
    });
  });

  it('names the sizes in which a graded outline fails', () => {
    const pieces = [buildShape('0,0 100,0 50,20', { C: { rule: buildRule(0, 10) } })];
    const sizes = [buildSize('4', -4), buildSize('6', -3), buildSize('8', -2), buildSize('12', 0)];
    expect(listFailures({ pieces, sizes })).toEqual({
      closedOutlines: [
        'Front in 4 and 6: The outline turns inside out.',
        'Front in 8: The points are all on one line.',
      ],
    });
  });

  it('requires a seam allowance', () => {
    expect(listFailures({ pieces: [buildRectangle({}, { seamAllowanceMm: null })] })).toEqual({
      seamAllowances: ['Front'],
    });
  });

  it.each<Partial<Piece>>([
    { seamAllowanceMm: 0 },
    { seamAllowanceMm: null, isAllowanceIncluded: true },
  ])('counts %j as a recorded allowance', (fields) => {
    expect(listFailures({ pieces: [buildRectangle({}, fields)] })).toEqual({});
  });

  it('yields after each piece', () => {
    expect([...auditStyle(loadExampleStyle())]).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });
});
