import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import type { LengthUnit } from '@app-types/settings';
import type { StyleTree } from '@app-types/style';

import { buildStyleTree } from '../builders';
import { addWaistSeam, buildRange, buildSkirtStyle } from '../checkBuilders';
import { locateOnCanvas, measureCanvas, tapCanvas } from '../ui/canvasActions';
import { renderWorkspace } from '../ui/renderApp';
import {
  findTab,
  chooseOption,
  fillFields,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '../ui/userActions';

async function renderSeams(tree: StyleTree, unit?: LengthUnit) {
  const environment = await renderWorkspace(tree, { tab: 'Sizes', unit });
  await chooseOption('Seams');
  return environment;
}

async function openWaistForm() {
  await pressButton('Waist');
  await pressButton('Edit seam');
}

async function tapPiece(pieceName: string, ...positions: [xMm: number, yMm: number][]) {
  await chooseOption(pieceName);
  await measureCanvas(`Drawing of ${pieceName}`);
  for (const position of positions) {
    await tapCanvas(locateOnCanvas(`Drawing of ${pieceName}`, ...position));
  }
}

async function enterWaistSeam() {
  await pressButton('Add seam');
  await tapPiece('Front', [50, 0], [260, 0]);
  await chooseOption('Side B');
  await tapPiece('Back', [150, 0]);
  await fillFields({ 'Seam name': 'Waist' });
}

describe('the list of seams', () => {
  it('leads to the Pieces tab while the style has no piece', async () => {
    await renderSeams(buildStyleTree());

    await pressButton('Go to Pieces');

    expect(await findTab('Pieces')).toBeSelected();
  });

  it('asks for sizes while the style has none', async () => {
    await renderSeams(addWaistSeam(buildSkirtStyle({ sizes: [] })));

    expect(screen.getByText('Add sizes to see the lengths.')).toBeOnTheScreen();
    expect(screen.queryByText('Matches')).toBeNull();
  });

  it('names the sizes that are out of tolerance', async () => {
    await renderSeams(addWaistSeam(buildSkirtStyle()));

    expect(screen.getByText('2 sizes out')).toBeOnTheScreen();
    expect(screen.getByText('Out of tolerance in S and L.')).toBeOnTheScreen();
  });

  it('lists a flagged seam before one that matches', async () => {
    await renderSeams(
      addWaistSeam(addWaistSeam(buildSkirtStyle(), { name: 'Yoke', toleranceMm: 10 })),
    );

    const [firstCard] = screen.getAllByRole('button', { name: /^(Waist|Yoke)$/ });

    expect(firstCard).toHaveAccessibleName('Waist');
  });

  it('shows both lengths and their difference in the chosen unit', async () => {
    await renderSeams(addWaistSeam(buildSkirtStyle()), 'cm');

    await pressButton('Waist');

    expect(screen.getByLabelText(/^L: /)).toHaveTextContent(
      ['L', '30.00', '31.00', '+1.00'].join(''),
    );
  });

  it('deletes a seam after confirmation', async () => {
    const { loadStoredTree } = await renderSeams(addWaistSeam(buildSkirtStyle()));

    await pressButton('Waist');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(loadStoredTree().seamPairs).toEqual([]);
    expect(screen.getByText('No seams yet')).toBeOnTheScreen();
  });
});

describe('the seam form', () => {
  it('stores the edges that were tapped for each side', async () => {
    const tree = buildSkirtStyle();
    const [front, back] = tree.pieces;
    const { loadStoredTree } = await renderSeams(tree);

    await enterWaistSeam();
    await pressButton('Save seam');

    expect(loadStoredTree().seamPairs).toMatchObject([
      {
        name: 'Waist',
        sideA: [buildRange(front, 'A', 'B'), buildRange(front, 'D', 'E')],
        sideB: [buildRange(back, 'A', 'B')],
      },
    ]);
  });

  it.each([
    ['on a dart leg', 124, 32],
    ['far from every edge', 180, 200],
  ])('ignores a tap %s', async (_, xMm, yMm) => {
    await renderSeams(buildSkirtStyle());

    await pressButton('Add seam');
    await tapPiece('Front', [xMm, yMm]);

    expect(screen.getByRole('radio', { name: 'Side A' })).toHaveTextContent(/No edges yet/);
  });

  it('says why a tap on a dart leg adds nothing', async () => {
    await renderSeams(buildSkirtStyle());

    await pressButton('Add seam');
    await tapPiece('Front', [124, 32]);

    expect(screen.getByText('Darts are skipped')).toBeOnTheScreen();
  });

  it('selects no edge while the keyboard is open', async () => {
    await renderSeams(buildSkirtStyle());
    await pressButton('Add seam');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    await tapPiece('Front', [50, 0]);

    expect(screen.getByRole('radio', { name: 'Side A' })).toHaveTextContent(/No edges yet/);
  });

  it('adds an edge from the list', async () => {
    await renderSeams(addWaistSeam(buildSkirtStyle()));
    await openWaistForm();

    await pressButton('Choose edges from a list');
    await pressControl('checkbox', 'E–F');
    await pressButton('Done');

    expect(screen.getByRole('radio', { name: 'Side A' })).toHaveTextContent(/700\.0 mm/);
  });

  it('says which side has no edge', async () => {
    const { loadStoredTree } = await renderSeams(buildSkirtStyle());
    await pressButton('Add seam');
    await tapPiece('Front', [50, 0]);
    await fillFields({ 'Seam name': 'Waist' });

    await pressButton('Save seam');

    expect(screen.getByText('Choose at least one edge for side B')).toBeOnTheScreen();
    expect(loadStoredTree().seamPairs).toEqual([]);
  });

  it('stores an ease in inches as mm, and keeps the untouched fields', async () => {
    const tree = addWaistSeam(buildSkirtStyle());
    const { loadStoredTree } = await renderSeams(tree, 'in');
    await openWaistForm();

    await fillFields({ 'Ease (in)': '-1/2' });
    await pressButton('Save seam');

    expect(loadStoredTree().seamPairs).toEqual([{ ...tree.seamPairs[0], easeMm: -12.7 }]);
  });

  it('stores one seam after a double tap', async () => {
    const { loadStoredTree } = await renderSeams(buildSkirtStyle());
    await enterWaistSeam();

    await pressButtonTwice('Save seam');

    expect(loadStoredTree().seamPairs).toHaveLength(1);
  });

  it('keeps the typed text after a failed save', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { repositories } = await renderSeams(addWaistSeam(buildSkirtStyle()));
    await openWaistForm();
    await fillFields({ 'Seam name': 'Yoke' });

    repositories.failNextWrite();
    await pressButton('Save seam');

    expect(screen.getByLabelText('Seam name')).toHaveDisplayValue('Yoke');
  });

  it('is undone as one edit', async () => {
    const { loadStoredTree } = await renderSeams(buildSkirtStyle());
    await enterWaistSeam();
    await pressButton('Save seam');

    await pressButton('Undo');

    expect(loadStoredTree().seamPairs).toEqual([]);
  });
});

describe('deleting a point at the end of a seam', () => {
  it('names the seam and then deletes it', async () => {
    const { loadStoredTree } = await renderWorkspace(addWaistSeam(buildSkirtStyle()));
    await pressButton('Front');
    await pressButton('Edit E');

    await pressButton('Delete point');
    expect(screen.getByText(/This also deletes the seam “Waist”\./)).toBeOnTheScreen();
    await pressButton('Delete');

    expect(loadStoredTree().seamPairs).toEqual([]);
  });
});
