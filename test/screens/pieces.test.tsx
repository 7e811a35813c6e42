import { screen } from '@testing-library/react-native';

import { buildPiece, buildStyleTree, buildTriangleStyle } from '../builders';
import { renderWorkspace } from '../ui/renderApp';
import { renderPieceEditor } from '../ui/renderPieceEditor';
import {
  chooseOption,
  fillFields,
  pickOption,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '../ui/userActions';

async function renderDetails() {
  const environment = await renderPieceEditor();
  await chooseOption('Details');
  return environment;
}

async function renderNewPieceForm() {
  const environment = await renderWorkspace(buildStyleTree());
  await pressButton('Add piece');
  await fillFields({ 'Piece name': 'Sleeve' });
  return environment;
}

describe('adding a piece', () => {
  it('stores every field', async () => {
    const { loadStoredTree } = await renderNewPieceForm();
    await fillFields({ 'Seam allowance (mm)': '12,5', 'Cut quantity': 2, Notes: 'Ease the cap' });
    await pressControl('switch', 'Mirrored');

    await pressButton('Create piece');

    expect(loadStoredTree().pieces).toMatchObject([
      {
        name: 'Sleeve',
        seamAllowanceMm: 12.5,
        cutQuantity: 2,
        mirrored: true,
        notes: 'Ease the cap',
      },
    ]);
  });

  it('closes the editor when it is undone', async () => {
    await renderNewPieceForm();
    await pressButton('Create piece');

    await pressButton('Undo');

    expect(await screen.findByText('No pieces yet')).toBeOnTheScreen();
  });

  it('is replaced by a sentence at the limit of 60 pieces', async () => {
    const pieces = Array.from({ length: 60 }, (_, index) =>
      buildPiece([], { name: `Panel ${index}` }),
    );
    await renderWorkspace(buildStyleTree({ pieces }));

    expect(screen.getByText('A style can have at most 60 pieces.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add piece' })).toBeNull();
  });
});

describe('the piece editor', () => {
  it('starts a piece from a rectangle', async () => {
    const { listStoredPoints } = await renderPieceEditor(
      buildTriangleStyle({ pieces: [buildPiece([])] }),
    );
    await pressButton('Start from a rectangle');
    await fillFields({ 'Width (mm)': 200, 'Height (mm)': 300 });

    await pressButton('Draw rectangle');

    expect(listStoredPoints()).toEqual(['A(0,0)', 'B(200,0)', 'C(200,300)', 'D(0,300)']);
  });

  it('adds a labeled notch to a chosen point', async () => {
    const { loadStoredPiece } = await renderPieceEditor();
    await chooseOption('Notches (0)');
    await pressButton('Add notch');
    await pickOption('Point', 'B');
    await fillFields({ Label: 'Shoulder' });

    await pressButton('Save');

    expect(loadStoredPiece().points.map((point) => point.notch?.label)).toEqual([
      undefined,
      'Shoulder',
      undefined,
    ]);
  });

  it('adds a grainline', async () => {
    const { loadStoredPiece } = await renderDetails();
    await pressButton('Add grainline');

    await pressButton('Save');

    expect(loadStoredPiece().grainline).toEqual({
      start: { xMm: 100, yMm: 75 },
      end: { xMm: 100, yMm: 225 },
    });
  });

  it('gives a new drill hole the rule of the nearest outline point', async () => {
    const { loadStoredPiece } = await renderDetails();
    await pressButton('Add drill hole');
    await fillFields({ 'x (mm)': 180, 'y (mm)': 20 });

    await pressButton('Save');

    expect(loadStoredPiece().markings[0].points).toMatchObject([
      { xMm: 180, yMm: 20, rule: { dxPerStepMm: 5 } },
    ]);
  });

  it('makes one copy for a double tap on "Duplicate piece"', async () => {
    const { loadStoredTree } = await renderDetails();

    await pressButtonTwice('Duplicate piece');

    expect(loadStoredTree().pieces.map((piece) => piece.name)).toEqual(['Front', 'Front 2']);
  });

  it('closes after its piece is deleted', async () => {
    await renderDetails();
    await pressButton('Delete piece');
    expect(screen.getByText('It will be deleted with 3 points and 3 rules.')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(await screen.findByText('No pieces yet')).toBeOnTheScreen();
  });

  it('redoes an undone flip', async () => {
    const { listStoredPoints } = await renderDetails();
    await pressButton('Flip X');
    await pressButton('Undo');

    await pressButton('Redo');

    expect(listStoredPoints()).toEqual(['A(200,0)', 'B(0,0)', 'C(0,300)']);
  });
});
