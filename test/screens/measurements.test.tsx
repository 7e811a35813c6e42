import { screen } from '@testing-library/react-native';

import type { StyleTree } from '@app-types/style';

import { addWidthMeasurement, buildRange, buildSkirtStyle, setHips } from '../checkBuilders';
import { locateOnCanvas, measureCanvas, tapCanvas } from '../ui/canvasActions';
import { renderWorkspace } from '../ui/renderApp';
import {
  chooseOption,
  fillFields,
  pickOption,
  pressButton,
  runAudit,
  waitForSharedFile,
} from '../ui/userActions';

const CANVAS_LABEL = 'Drawing of Back';

async function renderMeasurements(tree: StyleTree) {
  const environment = await renderWorkspace(tree, { tab: 'Sizes' });
  await chooseOption('Measurements');
  return environment;
}

async function renderLinkedWidth(hipsMm: (number | null)[]) {
  return renderMeasurements(
    addWidthMeasurement(setHips(buildSkirtStyle(), hipsMm), { chartColumn: 'hipMm' }),
  );
}

async function renderNewForm(tree = buildSkirtStyle()) {
  const environment = await renderMeasurements(tree);
  await pressButton('Add measurement');
  await chooseOption('Back');
  await measureCanvas(CANVAS_LABEL);
  return environment;
}

async function tapPosition(xMm: number, yMm: number) {
  await tapCanvas(locateOnCanvas(CANVAS_LABEL, xMm, yMm));
}

describe('the list of measurements', () => {
  it('shows the finished length, the body measurement and the ease', async () => {
    await renderLinkedWidth([240, 250, 260]);

    await pressButton('Width');

    expect(screen.getByLabelText(/^L: /)).toHaveTextContent(
      ['L', '310.0', '260', '+50.0'].join(''),
    );
  });

  it('names the size whose ease drifts', async () => {
    await renderLinkedWidth([240, 250, 270]);

    expect(screen.getByText('The ease drifts in L.')).toBeOnTheScreen();
  });

  it.each([
    ['the base size', [240, null, 260]],
    ['L', [240, 250, null]],
    ['S and L', [null, 250, null]],
  ])('does not call the ease steady while the chart lacks %s', async (sizeNames, hipsMm) => {
    await renderLinkedWidth(hipsMm);

    expect(
      screen.getByText(`To check the ease, enter the hip of ${sizeNames} in the size chart.`),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Steady')).toBeNull();
  });

  it('deletes a measurement after confirmation', async () => {
    const { loadStoredTree } = await renderMeasurements(addWidthMeasurement(buildSkirtStyle()));

    await pressButton('Width');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(loadStoredTree().measurements).toEqual([]);
  });
});

describe('the measurement form', () => {
  it('stores a span between two tapped points with its kind, multiplier and link', async () => {
    const tree = buildSkirtStyle();
    const { loadStoredTree } = await renderNewForm(tree);

    await tapPosition(0, 0);
    await tapPosition(300, 400);
    await chooseOption('Horizontal');
    await fillFields({ 'Measurement name': 'Finished hip', Multiplier: 4 });
    await pickOption('Size chart column', 'Hip');
    await pressButton('Save measurement');

    expect(loadStoredTree().measurements).toMatchObject([
      {
        name: 'Finished hip',
        spans: [{ ...buildRange(tree.pieces[1], 'A', 'C'), kind: 'horizontal' }],
        multiplier: 4,
        chartColumn: 'hipMm',
      },
    ]);
  });

  it('deselects a point that is tapped twice', async () => {
    await renderNewForm();

    await tapPosition(0, 0);
    await tapPosition(0, 0);
    await tapPosition(300, 0);

    expect(screen.getByText('From B: tap the other end')).toBeOnTheScreen();
  });

  it('discards the first point when another piece is chosen', async () => {
    await renderNewForm();
    await tapPosition(0, 0);

    await chooseOption('Front');

    expect(screen.getByText('Tap two points to add a span')).toBeOnTheScreen();
  });

  it('adds a span from the list of points', async () => {
    await renderNewForm();

    await pressButton('Choose points from a list');
    await pickOption('To', 'C');
    await pressButton('Add span');

    expect(screen.getByText('500.0 mm · Back')).toBeOnTheScreen();
  });

  it('rejects a span from a point to itself', async () => {
    await renderNewForm();

    await pressButton('Choose points from a list');
    await pickOption('To', 'A');

    expect(screen.getByRole('button', { name: 'Add span' })).toBeDisabled();
  });

  it('measures the other way around the outline on request', async () => {
    await renderNewForm();
    await tapPosition(300, 0);
    await tapPosition(0, 0);
    await chooseOption('Outline');

    await pressButton('Measure A to B the other way around');

    expect(screen.getByText('1100.0 mm · Back')).toBeOnTheScreen();
  });

  it('rejects a measurement whose last span was removed', async () => {
    const tree = addWidthMeasurement(buildSkirtStyle());
    const { loadStoredTree } = await renderMeasurements(tree);
    await pressButton('Width');
    await pressButton('Edit measurement');

    await pressButton('Remove A to C');
    await pressButton('Save measurement');

    expect(screen.getByText('Add at least one span')).toBeOnTheScreen();
    expect(loadStoredTree().measurements).toEqual(tree.measurements);
  });
});

describe('the measurement sheet', () => {
  it('is disabled until the audit passes', async () => {
    await renderWorkspace(addWidthMeasurement(buildSkirtStyle()), { tab: 'Audit & Export' });

    expect(screen.getByRole('button', { name: 'Measurements' })).toBeDisabled();
  });

  it('is shared as a CSV file', async () => {
    const { files } = await renderWorkspace(addWidthMeasurement(buildSkirtStyle()));
    await runAudit();

    await pressButton('Measurements');

    expect(await waitForSharedFile(files)).toMatchObject({
      name: 'Bodice-measurements.csv',
      content: expect.stringContaining('Finished measurements,Width,,290,300,310'),
    });
  });
});
