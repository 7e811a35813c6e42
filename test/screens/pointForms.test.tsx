import { fireEvent, screen } from '@testing-library/react-native';

import { buildPiece, buildTriangleStyle } from '../builders';
import { buildHemEdge, buildRectangle } from '../shapeBuilders';
import { renderPieceEditor } from '../ui/renderPieceEditor';
import {
  chooseOption,
  fillFields,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '../ui/userActions';

async function typePoint(x: number | string, y: number | string) {
  await fillFields({ 'x (mm)': x, 'y (mm)': y });
}

describe('adding a point', () => {
  it('stores it at once, under a proposed name', async () => {
    const { listStoredPoints } = await renderPieceEditor();
    await pressButton('Add point');
    await typePoint('0,5', 300);

    await pressButton('Save');

    expect(listStoredPoints()[3]).toBe('D(0.5,300)');
  });

  it('inserts it after the selected point', async () => {
    const { listStoredPoints } = await renderPieceEditor();
    await chooseOption('Point 1, A');
    await pressButton('Insert after 1');
    await typePoint(100, -20);

    await pressButton('Save');

    expect(listStoredPoints()).toEqual(['A(0,0)', 'D(100,-20)', 'B(200,0)', 'C(200,300)']);
  });

  it('measures from the previous point on request', async () => {
    const { listStoredPoints } = await renderPieceEditor();
    await pressButton('Add point');
    await pressButton('More options');
    await pressControl('switch', 'Measure from the previous point');
    await typePoint(150, 10);

    await pressButton('Change sign of x (mm)');
    await pressButton('Save');

    expect(listStoredPoints()[3]).toBe('D(50,310)');
  });

  it.each(['Save', 'Save and add next'])(
    'adds one point for a double tap on "%s"',
    async (buttonName) => {
      const { listStoredPoints } = await renderPieceEditor();
      await pressButton('Add point');
      await typePoint(0, 300);

      await pressButtonTwice(buttonName);

      expect(listStoredPoints()).toHaveLength(4);
    },
  );

  it.each([
    [{ 'Point name': 'b' }, 'This name is already in use'],
    [{ 'x (mm)': '12abc' }, 'Enter a number'],
    [{ 'x (mm)': '5001' }, 'Enter −5000 to 5000 mm'],
    [{ 'x (mm)': '' }, 'Required'],
  ])('rejects %j inline', async (textsByLabel, message) => {
    const { listStoredPoints } = await renderPieceEditor();
    await pressButton('Add point');
    await typePoint(0, 300);
    await fillFields(textsByLabel);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listStoredPoints()).toHaveLength(3);
  });

  it('is replaced by a sentence at the limit of 200 points', async () => {
    const tuples = Array.from({ length: 200 }, (_, index) => [index, index * index]);
    await renderPieceEditor(buildTriangleStyle({ pieces: [buildPiece(tuples)] }));

    expect(screen.getByText('A piece can have at most 200 points.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add point' })).toBeNull();
  });
});

describe('editing a point', () => {
  it('shows why the outline is no longer closed', async () => {
    await renderPieceEditor();
    await pressButton('Edit C');
    await typePoint(300, 0);

    await pressButton('Save');

    expect(screen.getByText('The points are all on one line.')).toBeOnTheScreen();
  });

  it('asks before it closes with unsaved text', async () => {
    await renderPieceEditor();
    await pressButton('Edit C');
    await typePoint(123, 300);

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('x (mm)')).toHaveDisplayValue('123');
  });

  it('deletes it after a dialog that counts what goes with it', async () => {
    const { listStoredPoints } = await renderPieceEditor();
    await pressButton('Edit B');
    await pressButton('Delete point');
    expect(screen.getByText('It will be deleted with 1 rule.')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(listStoredPoints()).toEqual(['A(0,0)', 'C(200,300)']);
  });

  it('curves its edge through a typed curve point', async () => {
    const { loadStoredPiece } = await renderPieceEditor();
    for (const name of ['Edit A', 'More options', 'Edge to B', 'Add curve point'])
      await pressButton(name);
    await typePoint(100, -30);

    await pressButton('Apply');
    await pressButton('Save');

    expect(loadStoredPiece().points[0].edgeToNext.curvePoints).toEqual([{ xMm: 100, yMm: -30 }]);
  });
});

describe('reordering a point', () => {
  it('works without a gesture', async () => {
    const { listStoredPoints } = await renderPieceEditor();
    await pressButton('Edit B');

    await pressButton('Move up');

    expect(listStoredPoints()).toEqual(['B(200,0)', 'A(0,0)', 'C(200,300)']);
  });

  it('asks before it resets a hem', async () => {
    const { listStoredPoints } = await renderPieceEditor(
      buildTriangleStyle({ pieces: [buildRectangle({ C: buildHemEdge(40) })] }),
    );
    await pressButton('Edit C');

    await pressButton('Move up');

    expect(screen.getByText(/^1 edge will join other points/)).toBeOnTheScreen();
    expect(listStoredPoints()[2]).toBe('C(200,300)');
  });

  it('stores a dropped row, with haptic feedback', async () => {
    const { listStoredPoints, haptics } = await renderPieceEditor();

    await fireEvent(screen.getByTestId('point-table'), 'reorder', { from: 0, to: 2 });

    expect(listStoredPoints()).toEqual(['B(200,0)', 'C(200,300)', 'A(0,0)']);
    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });
});
