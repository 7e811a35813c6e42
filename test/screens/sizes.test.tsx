import { screen } from '@testing-library/react-native';

import { buildSize, buildStyle, buildTriangleStyle } from '../builders';
import { renderWorkspace } from '../ui/renderApp';
import { chooseOption, fillFields, pickOption, pressButton } from '../ui/userActions';

async function renderSizes(overrides = {}, styles = []) {
  const { loadStoredTree } = await renderWorkspace(buildTriangleStyle(overrides), {
    tab: 'Sizes',
    styles,
  });
  return {
    loadStoredTree,
    listStoredSizes: () => loadStoredTree().sizes.map(({ name, step }) => `${name}:${step}`),
  };
}

describe('the size form', () => {
  it('proposes the next free step', async () => {
    await renderSizes();

    await pressButton('Add size');

    expect(screen.getByLabelText('Step')).toHaveDisplayValue('2');
  });

  it('warns about a step that is in use', async () => {
    await renderSizes();
    await pressButton('Size S');

    await fillFields({ Step: 1 });

    expect(screen.getByText(/^L is already at this step/)).toBeOnTheScreen();
  });

  it.each([
    [{ 'Size name': 'm' }, 'This name is already in use'],
    [{ 'Size name': 'x'.repeat(21) }, 'Use at most 20 characters'],
    [{ Step: 16 }, 'Enter a whole number from −15 to 15'],
    [{ Step: '1.5' }, 'Enter a whole number from −15 to 15'],
  ])('rejects %j inline', async (textsByLabel, message) => {
    await renderSizes();
    await pressButton('Size S');
    await fillFields(textsByLabel);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('promotes no other size when the base size is deleted', async () => {
    const { listStoredSizes } = await renderSizes();

    for (const name of ['Size M', 'Delete size', 'Delete']) await pressButton(name);

    expect(listStoredSizes()).toEqual(['S:-1', 'L:1']);
  });

  it('makes another size the base', async () => {
    const { listStoredSizes } = await renderSizes();

    for (const name of ['Size L', 'Make base', 'Make base']) await pressButton(name);

    expect(await screen.findByLabelText('Front, L: 865.6 (base)')).toBeOnTheScreen();
    expect(listStoredSizes()).toEqual(['S:-2', 'M:-1', 'L:0']);
  });
});

describe('the size chart', () => {
  it('adds a run from base measurements and increments', async () => {
    const { loadStoredTree } = await renderSizes({ sizes: [] });
    await pressButton('Add a size run');
    await chooseOption('UK');
    await pickOption('From', '10');
    await pickOption('To', '14');
    await fillFields({ 'Bust of the base size': 880, 'Bust per step': 40 });

    await pressButton('Add 3 sizes');

    expect(loadStoredTree().sizes).toMatchObject([
      { name: '10', step: -1, bustMm: 840, waistMm: null },
      { name: '12', step: 0, bustMm: 880, waistMm: null },
      { name: '14', step: 1, bustMm: 920, waistMm: null },
    ]);
  });

  it("copies another style's chart after asking", async () => {
    const block = buildTriangleStyle({
      style: buildStyle({ name: 'Block' }),
      sizes: [buildSize('38', 0), buildSize('40', 1)],
    });
    const { listStoredSizes } = await renderSizes({}, [block]);

    for (const name of ['Copy a chart', 'Block Rev 1', 'Replace']) await pressButton(name);

    expect(listStoredSizes()).toEqual(['38:0', '40:1']);
  });

  it('keeps the drawn size at step 0 when a copied chart has another base', async () => {
    const block = buildTriangleStyle({
      style: buildStyle({ name: 'Block' }),
      sizes: [buildSize('S', 0), buildSize('M', 1)],
    });
    const { listStoredSizes } = await renderSizes({}, [block]);

    for (const name of ['Copy a chart', 'Block Rev 1', 'Replace']) await pressButton(name);

    expect(listStoredSizes()).toEqual(['S:-1', 'M:0']);
  });

  it('proposes a run on the current base size', async () => {
    const { listStoredSizes } = await renderSizes({ sizes: [buildSize('XL', 0)] });

    for (const name of ['Add a size run', 'Add 7 sizes', 'Replace']) await pressButton(name);

    expect(listStoredSizes()).toContain('XL:0');
  });

  it('says so when a run would rename the drawn size', async () => {
    await renderSizes();
    await pressButton('Add a size run');
    await chooseOption('UK');

    await pressButton('Add 10 sizes');

    expect(
      screen.getByText(/The outlines that you drew as M will be called 12\.$/),
    ).toBeOnTheScreen();
  });

  it('names the limit at 30 sizes', async () => {
    await renderSizes({
      sizes: Array.from({ length: 30 }, (_, index) => buildSize(String(index), index - 15)),
    });

    expect(screen.getByText('A style can have at most 30 sizes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add size' })).toBeDisabled();
  });
});
