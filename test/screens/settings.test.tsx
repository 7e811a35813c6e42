import { fireEvent, screen } from '@testing-library/react-native';

import { buildPiece, buildRule, buildStyle, buildTriangleStyle } from '../builders';
import { renderApp, renderWorkspace } from '../ui/renderApp';
import { chooseOption, fillFields, pressButton, waitForSharedFile } from '../ui/userActions';

function buildUnroundedStyle() {
  const piece = buildPiece(
    [
      [0, 0],
      [200.123456, 0, { rule: buildRule(123.456789, 0.001) }],
      [200, 300],
    ],
    { seamAllowanceMm: 9.87654 },
  );
  return buildTriangleStyle({ pieces: [piece] });
}

describe('the unit setting', () => {
  it('changes no stored value when it is switched back and forth', async () => {
    const tree = buildUnroundedStyle();
    const { repositories } = await renderApp({ styles: [tree] });
    await pressButton('Settings');

    for (const unit of ['inches', 'cm', 'mm']) await chooseOption(unit);

    expect(repositories.styles.loadStyleTree(tree.style.id)).toEqual(tree);
  });

  it('is stored', async () => {
    const { repositories } = await renderApp();
    await pressButton('Settings');

    await chooseOption('inches');

    expect(repositories.settings.loadSettings()).toEqual({ unit: 'in' });
  });

  it.each([
    ['point', 'Pieces', ['Front', 'Edit B']],
    ['rule', 'Rules', ['Front · B']],
    ['size', 'Sizes', ['Size M']],
  ])(
    'leaves the style as it was when an untouched %s form is saved in inches',
    async (_, tab, buttonNames) => {
      const tree = buildUnroundedStyle();
      const { loadStoredTree } = await renderWorkspace(tree, { tab, unit: 'in' });
      for (const name of buttonNames) await pressButton(name);

      await pressButton('Save');

      expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
      expect(loadStoredTree()).toEqual(tree);
    },
  );

  it('offers fraction keys for inches, and stores millimeters', async () => {
    const { loadStoredTree } = await renderWorkspace(buildTriangleStyle(), {
      tab: 'Rules',
      unit: 'in',
    });
    await pressButton('Front · B');
    await fireEvent(screen.getByLabelText('dx (in per step)'), 'focus');
    await fillFields({ 'dx (in per step)': '-1' });

    await pressButton('1/2');
    await pressButton('Save');

    expect(loadStoredTree().pieces[0].points[1].rule.dxPerStepMm).toBe(-38.1);
  });
});

describe('"Back up all styles"', () => {
  it('shares one file with every style', async () => {
    const { files } = await renderApp({
      styles: [buildTriangleStyle(), buildTriangleStyle({ style: buildStyle({ name: 'Skirt' }) })],
    });
    await pressButton('Settings');

    await pressButton('Back up all styles');

    const { content } = await waitForSharedFile(files);
    const { styles } = JSON.parse(Buffer.from(content).toString());
    expect(styles.map(({ style }) => style.name)).toEqual(['Bodice', 'Skirt']);
  });
});
