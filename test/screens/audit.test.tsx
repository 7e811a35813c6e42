import { screen } from '@testing-library/react-native';

import { buildPiece, buildRule, buildSize, buildStyle, buildTriangleStyle } from '../builders';
import { renderWorkspace } from '../ui/renderApp';
import {
  findTab,
  fillFields,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  runAudit,
  waitForSharedFile,
} from '../ui/userActions';

const TRIANGLE = [
  [0, 0],
  [200, 0],
  [200, 300],
];

async function renderAudit(tree = buildTriangleStyle()) {
  const environment = await renderWorkspace(tree);
  await runAudit();
  return environment;
}

describe('the audit', () => {
  it('gives haptic feedback when it finishes', async () => {
    const { haptics } = await renderAudit();

    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  it('stores its status without changing updatedAt', async () => {
    const tree = buildTriangleStyle();
    const { loadStoredTree } = await renderAudit(tree);

    expect(loadStoredTree().style).toEqual({ ...tree.style, lastAuditStatus: 'pass' });
  });

  it('keeps the stored style as it is through an export', async () => {
    const tree = buildTriangleStyle();
    const { files, loadStoredTree } = await renderAudit(tree);

    await pressButton('Export CSV');
    await waitForSharedFile(files);

    expect(loadStoredTree().style).toEqual({ ...tree.style, lastAuditStatus: 'pass' });
  });

  it('clears its result and disables export after an edit', async () => {
    await renderAudit();
    await openTab('Sizes');
    await pressButton('Size L');
    await fillFields({ 'Bust (mm)': 970 });
    await pressButton('Save');

    await openTab('Audit & Export');

    expect(screen.getByLabelText('Size steps are unique: Not run')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export SVG' })).toBeDisabled();
  });

  it('recomputes a stored status instead of trusting it', async () => {
    const tree = buildTriangleStyle({ style: buildStyle({ lastAuditStatus: 'pass' }), sizes: [] });

    await renderWorkspace(tree, { tab: 'Audit & Export' });

    expect(await screen.findByLabelText('A base size exists at step 0: Fail')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export SVG' })).toBeDisabled();
  });
});

describe('an offending item', () => {
  it.each([
    ['No base size at step 0', { sizes: [] }, 'Size name'],
    ['Add at least one piece', { pieces: [] }, 'Piece name'],
    ['Front', { pieces: [buildPiece(TRIANGLE, { seamAllowanceMm: null })] }, 'Seam allowance (mm)'],
    ['Front · D', { pieces: [buildPiece([...TRIANGLE, [0, 300, { rule: null }]])] }, 'Rule name'],
    [
      'L shares step +1 with XL',
      { sizes: [buildSize('M', 0), buildSize('L', 1), buildSize('XL', 1)] },
      'Step',
    ],
  ])('"%s" opens the form that fixes it', async (itemName, overrides, fieldLabel) => {
    await renderAudit(buildTriangleStyle(overrides));

    await pressButton(itemName);

    expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen();
  });

  it('opens the editor of an open outline', async () => {
    await renderAudit(buildTriangleStyle({ pieces: [buildPiece(TRIANGLE.slice(1))] }));
    await pressButton('Front: An outline needs at least 3 points.');
    expect(screen.getByRole('button', { name: 'Add point' })).toBeOnTheScreen();
  });

  it('is still listed after Back from the editor', async () => {
    await renderAudit(buildTriangleStyle({ pieces: [buildPiece(TRIANGLE.slice(1))] }));
    await pressButton('Front: An outline needs at least 3 points.');

    await pressButton('Back');

    expect(screen.getByText('1 thing to fix')).toBeOnTheScreen();
  });

  it('opens the rules of a piece whose outline fails only in a graded size', async () => {
    const piece = buildPiece([
      [0, 0],
      [100, 0],
      [50, 10, { rule: buildRule(0, 10) }],
    ]);
    await renderAudit(buildTriangleStyle({ pieces: [piece] }));

    await pressButton('Front in S: The points are all on one line.');

    expect(await findTab('Rules')).toBeSelected();
  });
});

describe('exporting', () => {
  it('ignores a second tap', async () => {
    const { files } = await renderAudit();

    await pressButtonTwice('Export SVG');

    await waitForSharedFile(files);
    await screen.findByRole('button', { name: 'Export SVG' });
    expect(files.sharedFiles).toHaveLength(1);
  });

  it('adds cut lines to the SVG on request', async () => {
    const { files } = await renderAudit();
    await pressControl('switch', 'Include cut lines');

    await pressButton('Export SVG');

    expect((await waitForSharedFile(files)).content.match(/data-role="cut-line"/g)).toHaveLength(3);
  });
});
