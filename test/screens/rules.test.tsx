import { screen } from '@testing-library/react-native';

import * as directions from '@components/rule/directions';

import { buildPiece, buildRule, buildStyle, buildTriangleStyle } from '../builders';
import { listDrawnLines, locateOnCanvas, measureCanvas, tapCanvas } from '../ui/canvasActions';
import { renderWorkspace } from '../ui/renderApp';
import { chooseOption, fillFields, pickOption, pressButton, pressControl } from '../ui/userActions';

const NO_RULE = { rule: null };

/** "Front" is the graded triangle. In "Back", B and C have no rule. */
async function renderRules(otherStyles = []) {
  const triangle = buildTriangleStyle();
  const back = buildPiece(
    [
      [0, 0],
      [100, 0, NO_RULE],
      [200, 0, NO_RULE],
      [300, 0, { rule: buildRule(10, 0) }],
      [0, 300],
    ],
    { name: 'Back' },
  );
  const environment = await renderWorkspace(
    { ...triangle, pieces: [...triangle.pieces, back] },
    { tab: 'Rules', styles: otherStyles },
  );
  return {
    loadRules: (pieceIndex: number) =>
      environment.loadStoredTree().pieces[pieceIndex].points.map((point) => point.rule),
  };
}

function listRowLabels() {
  return screen.getAllByLabelText(/^(Front|Back) · /).map((row) => row.props.accessibilityLabel);
}

describe('the rule list', () => {
  it('filters by piece', async () => {
    await renderRules();

    await pickOption('Piece', 'Front');

    expect(listRowLabels()).toEqual(['Front · A', 'Front · B', 'Front · C']);
  });

  it('filters by missing rule', async () => {
    await renderRules();

    await pressControl('checkbox', 'Missing (2)');

    expect(listRowLabels()).toEqual(['Back · B', 'Back · C']);
  });

  it('renders only the edited row again', async () => {
    await renderRules();
    await pressButton('Front · B');
    await fillFields({ 'dx (mm per step)': 7 });
    const describeIncrement = jest.spyOn(directions, 'describeIncrement');

    await pressButton('Save');

    expect(describeIncrement.mock.calls).toMatchObject([[{ dxPerStepMm: 7 }, 'mm']]);
  });
});

describe('the rule form', () => {
  it('redraws its preview before anything is saved', async () => {
    await renderRules();
    await pressButton('Front · B');
    await measureCanvas('B in every size');

    await fillFields({ 'dx (mm per step)': 10 });

    expect(listDrawnLines('sew').map((line) => line.pathData)).toContain('M0 0 L210 0 L200 300 Z');
  });

  it('sets the sign with a direction button', async () => {
    const { loadRules } = await renderRules();
    await pressButton('Front · B');

    await chooseOption('Left');
    await pressButton('Save');

    expect(loadRules(0)[1].dxPerStepMm).toBe(-5);
  });

  it('rejects a movement above 100 mm per step', async () => {
    await renderRules();
    await pressButton('Front · B');
    await fillFields({ 'dy (mm per step)': 101 });

    await pressButton('Save');

    expect(screen.getByText('Enter −100 to 100 mm')).toBeOnTheScreen();
  });

  it('goes from "Next missing" to a blank form for the next point without a rule', async () => {
    await renderRules();
    await pressButton('Next missing');
    await pressButton('Does not move');

    await pressButton('Save and next');

    expect(screen.getByText('Back · point 3 of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rule name')).toHaveDisplayValue('');
  });

  it('stores the unrounded movement of "Between neighbors"', async () => {
    const { loadRules } = await renderRules();
    await pressButton('Back · B');

    await pressButton('Between neighbors');
    await pressButton('Save');

    expect(loadRules(1)[1].dxPerStepMm).toBeCloseTo(10 / 3, 8);
  });

  it('flips a size break together with the rule', async () => {
    const { loadRules } = await renderRules();
    await pressButton('Front · B');
    await pressButton('Add size break');
    await pickOption('Applies', 'Below M');
    await fillFields({ 'dx (mm per step)': 3 });
    await pressButton('Add break');

    await pressButton('Flip X');
    await pressButton('Save');

    expect(loadRules(0)[1]).toMatchObject({
      dxPerStepMm: -5,
      breaks: [{ fromStep: -1, dxPerStepMm: -3, dyPerStepMm: 0 }],
    });
  });

  it('warns when a size break moves against the rule', async () => {
    await renderRules();
    for (const name of ['Front · B', 'Add size break', 'Add break']) await pressButton(name);

    await chooseOption('Left');

    expect(screen.getByText(/^Above M, the point moves the opposite way/)).toBeOnTheScreen();
  });

  it('takes a rule from another style, with its rationale', async () => {
    const rule = buildRule(12.5, 1, { name: 'Quarter bust', rationale: 'A quarter of 50 mm' });
    const block = buildTriangleStyle({
      style: buildStyle({ name: 'Block' }),
      pieces: [buildPiece([[0, 0, { rule }]])],
    });
    const { loadRules } = await renderRules([block]);
    await pressButton('Back · B');
    await pressButton('Library');
    await pickOption('Rules from', 'Block Rev 1');

    await pressButton('Quarter bust');
    await pressButton('Save');

    expect(loadRules(1)[1]).toEqual({ ...rule, id: expect.not.stringMatching(`^${rule.id}$`) });
  });
});

describe('"Apply rule to points"', () => {
  it('copies the movement to points chosen on the drawing and in the list', async () => {
    const { loadRules } = await renderRules();
    await pressButton('Front · B');
    await pressButton('Apply rule to points');
    await measureCanvas('Points of Front');
    await tapCanvas(locateOnCanvas('Points of Front', 200, 300));
    await pickOption('Piece', 'Back');
    await pressControl('checkbox', 'B');

    await pressButton('Change 2 rules');

    expect(loadRules(0).map((rule) => rule.dxPerStepMm)).toEqual([0, 5, 5]);
    expect(loadRules(1).map((rule) => rule?.dxPerStepMm)).toEqual([0, 5, undefined, 10, 0]);
  });
});
