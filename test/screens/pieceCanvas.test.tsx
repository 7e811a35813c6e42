import { screen } from '@testing-library/react-native';

import { buildPiece, buildTriangleStyle } from '../builders';
import { dragCanvas, locateOnCanvas, measureCanvas, tapCanvas } from '../ui/canvasActions';
import { renderPieceEditor } from '../ui/renderPieceEditor';
import { chooseOption, fillFields, pressButton } from '../ui/userActions';

async function renderCanvas(tree = buildTriangleStyle()) {
  const environment = await renderPieceEditor(tree);
  await measureCanvas('Piece drawing');
  return environment;
}

function locatePosition(xMm: number, yMm: number) {
  return locateOnCanvas('Piece drawing', xMm, yMm);
}

describe('the piece drawing', () => {
  it('places a point at each tap, snapped to the grid and in line with other points', async () => {
    const { listStoredPoints } = await renderCanvas(
      buildTriangleStyle({ pieces: [buildPiece([])] }),
    );

    for (const [xMm, yMm] of [
      [2, -3],
      [199, 4],
      [204, 301],
    ])
      await tapCanvas(locatePosition(xMm, yMm));

    expect(listStoredPoints()).toEqual(['A(0,0)', 'B(200,0)', 'C(200,300)']);
  });

  it('selects the table row of a tapped point', async () => {
    await renderCanvas();

    await tapCanvas(locatePosition(200, 0));

    expect(screen.getByRole('radio', { name: 'Point 2, B' })).toBeChecked();
  });

  it('moves a dragged point', async () => {
    const { listStoredPoints } = await renderCanvas();

    await dragCanvas(locatePosition(200, 0), locatePosition(240.3, 1));

    expect(listStoredPoints()[1]).toBe('B(240,0)');
  });

  it('undoes a whole drag in one step', async () => {
    const { listStoredPoints } = await renderCanvas();
    await dragCanvas(locatePosition(200, 0), locatePosition(240, 40));

    await pressButton('Undo');

    expect(listStoredPoints()[1]).toBe('B(200,0)');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('curves a dragged edge', async () => {
    const { loadStoredPiece } = await renderCanvas();

    await dragCanvas(locatePosition(100, 0), locatePosition(100, -30));

    expect(loadStoredPiece().points[0].edgeToNext.curvePoints).toEqual([{ xMm: 100, yMm: -30 }]);
  });

  it('pans, and changes nothing, when a drag starts on blank paper', async () => {
    const tree = buildTriangleStyle();
    const { loadStoredTree } = await renderCanvas(tree);
    const start = locatePosition(20, 250);

    await dragCanvas(start, { x: start.x + 30, y: start.y });

    expect(locatePosition(20, 250).x).toBeCloseTo(start.x + 30);
    expect(loadStoredTree()).toEqual(tree);
  });

  it('opens a tapped edge with its length', async () => {
    await renderCanvas();
    await tapCanvas(locatePosition(200, 150));

    expect(screen.getByText('Edge of 300.0 mm')).toBeOnTheScreen();
  });

  it('stores the finish and allowance of a tapped edge', async () => {
    const { loadStoredPiece } = await renderCanvas();
    await tapCanvas(locatePosition(200, 150));

    await chooseOption('Hem');
    await fillFields({ 'Allowance (mm)': 40 });
    await pressButton('Save');

    expect(loadStoredPiece().points[1].edgeToNext).toMatchObject({
      finish: 'hem',
      allowanceMm: 40,
    });
  });

  it('fills the screen in place of the table', async () => {
    await renderCanvas();

    await pressButton('Fill the screen');

    expect(screen.queryByRole('button', { name: 'Edit A' })).toBeNull();
  });
});
