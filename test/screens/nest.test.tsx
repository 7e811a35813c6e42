import { fireEvent, screen } from '@testing-library/react-native';

import { buildPiece, buildSize, buildTriangleStyle } from '../builders';
import {
  dragCanvas,
  listDrawnLines,
  locateOnCanvas,
  measureCanvas,
  pinchCanvas,
  tapCanvas,
} from '../ui/canvasActions';
import { renderWorkspace } from '../ui/renderApp';
import {
  chooseOption,
  pickOption,
  pressButton,
  pressControl,
  runAudit,
  waitForSharedFile,
} from '../ui/userActions';

const CANVAS_LABEL = 'Nest drawing';

async function renderNest(overrides = {}) {
  const environment = await renderWorkspace(buildTriangleStyle(overrides), { tab: 'Nest' });
  await measureCanvas(CANVAS_LABEL);
  return environment;
}

function locatePosition(xMm: number, yMm: number) {
  return locateOnCanvas(CANVAS_LABEL, xMm, yMm);
}

function measurePixelsPerMm() {
  return locatePosition(1, 0).x - locatePosition(0, 0).x;
}

function buildTriangle(name: string, widthMm = 200) {
  return buildPiece(
    [
      [0, 0],
      [widthMm, 0],
      [widthMm, 1.5 * widthMm],
    ],
    { name },
  );
}

function listSewLines() {
  return listDrawnLines('sew').map((line) => line.pathData);
}

describe('the nest', () => {
  it('draws only the picked piece', async () => {
    await renderNest({ pieces: [buildTriangle('Front'), buildTriangle('Back')] });
    expect(listSewLines()).toHaveLength(6);

    await pickOption('Piece', 'Back');
    await measureCanvas(CANVAS_LABEL);

    expect(listSewLines()).toHaveLength(3);
  });

  it.each([
    ['wide', { width: 900, height: 300 }, 1],
    ['tall', { width: 200, height: 900 }, 2],
  ])('arranges the pieces for a %s canvas', async (_, layout, expectedRowCount) => {
    await renderNest({ pieces: [buildTriangle('Front'), buildTriangle('Back')] });

    await fireEvent(screen.getByTestId('nest-area'), 'layout', { nativeEvent: { layout } });

    const yTranslations = screen
      .getAllByTestId('sew-line')
      .map((line) => line.parent.props.matrix[5]);
    expect(new Set(yTranslations).size).toBe(expectedRowCount);
  });

  it('marks the points of a small piece together with those of a large one', async () => {
    await renderNest({ pieces: [buildTriangle('Front', 400), buildTriangle('Tab', 40)] });

    expect(screen.getByTestId('point-dots').props.d.match(/M/g)).toHaveLength(6);
  });

  it('hides a size from the legend', async () => {
    await renderNest();

    await pressControl('checkbox', 'Size S');

    expect(listSewLines()).toEqual(['M0 0 L205 0 L200 300 Z', 'M0 0 L200 0 L200 300 Z']);
  });

  it('still exports a hidden size', async () => {
    const { files } = await renderNest();
    await pressControl('checkbox', 'Size S');
    await runAudit();

    await pressButton('Export SVG');

    expect((await waitForSharedFile(files)).content).toContain('<g id="S"');
  });

  it('says so when every size is hidden', async () => {
    await renderNest();

    for (const name of ['Size S', 'Size M', 'Size L']) await pressControl('checkbox', name);

    expect(screen.getByText(/^Every size is hidden/)).toBeOnTheScreen();
  });

  it('isolates one size', async () => {
    await renderNest();
    await pressButton('View options');

    await chooseOption('Size L');

    expect(listSewLines()).toEqual(['M0 0 L205 0 L200 300 Z']);
  });

  it.each([
    ['Cut lines', 0],
    ['Both', 3],
  ])('draws "%s"', async (optionName, sewLineCount) => {
    await renderNest();
    await pressButton('View options');

    await chooseOption(optionName);
    await measureCanvas(CANVAS_LABEL);

    expect(listDrawnLines('cut')).toHaveLength(3);
    expect(listSewLines()).toHaveLength(sewLineCount);
  });

  it('draws the raw points under a banner when there is no base size', async () => {
    await renderNest({ sizes: [buildSize('L', 1)] });

    expect(screen.getByText('No base size at step 0')).toBeOnTheScreen();
    expect(listSewLines()).toEqual(['M0 0 L200 0 L200 300 Z']);
  });
});

describe('a point of the nest', () => {
  it('shows its position in every size when it is tapped', async () => {
    await renderNest();

    await tapCanvas(locatePosition(200, 0));

    expect(screen.getByLabelText('S: x 195, y 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('L: x 205, y 0')).toBeOnTheScreen();
  });

  it('can be selected with buttons', async () => {
    await renderNest();

    for (const name of ['View options', 'Inspect points', 'Next point']) await pressButton(name);

    expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
  });

  it('aligns all sizes on itself with "Stack here"', async () => {
    await renderNest();
    await tapCanvas(locatePosition(200, 0));

    await pressButton('Stack here');

    const xTranslationsMm = screen.getAllByTestId('sew-line').map(({ props }) => props.matrix[4]);
    expect(xTranslationsMm).toEqual([5, -5, 0]);
  });

  it('has a warning marker that opens its rule form when it has no rule', async () => {
    await renderNest({
      pieces: [
        buildPiece([
          [0, 0],
          [200, 0, { rule: null }],
          [200, 300],
        ]),
      ],
    });
    expect(screen.getByTestId('warning-markers')).toBeOnTheScreen();

    await tapCanvas(locatePosition(200, 0));

    expect(screen.getByText('Front · point 2 of 3')).toBeOnTheScreen();
  });
});

describe('the camera of the nest', () => {
  it('zooms about the focus of a pinch', async () => {
    await renderNest();
    const focus = locatePosition(200, 0);
    const pixelsPerMm = measurePixelsPerMm();

    await pinchCanvas(focus, 2);

    expect(measurePixelsPerMm()).toBeCloseTo(2 * pixelsPerMm);
    expect(locatePosition(200, 0)).toEqual({
      x: expect.closeTo(focus.x),
      y: expect.closeTo(focus.y),
    });
  });

  it('keeps the selected point in place under the zoom button', async () => {
    await renderNest();
    await tapCanvas(locatePosition(200, 0));
    const { x, y } = locatePosition(200, 0);

    await pressButton('Zoom in');

    expect(locatePosition(200, 0)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it('follows a pan', async () => {
    await renderNest();

    await dragCanvas(locatePosition(100, 100), { x: 10, y: 20 });

    expect(locatePosition(100, 100)).toEqual({ x: expect.closeTo(10), y: expect.closeTo(20) });
  });

  it('zooms in with a button', async () => {
    await renderNest();
    const pixelsPerMm = measurePixelsPerMm();

    await pressButton('Zoom in');

    expect(measurePixelsPerMm()).toBeGreaterThan(pixelsPerMm);
  });

  it('fits the nest again with a button', async () => {
    await renderNest();
    const pixelsPerMm = measurePixelsPerMm();
    await pressButton('Zoom in');

    await pressButton('Fit to view');

    expect(measurePixelsPerMm()).toBeCloseTo(pixelsPerMm);
  });
});
