import { screen } from '@testing-library/react-native';

import type { StyleTree } from '@app-types/style';
import { createRevision } from '@services/editing/copies';
import { formatStyleTitle } from '@services/records/labels';

import { updateNamedPoints } from '../../dev/seeds/checkSeeds';
import {
  buildRule,
  buildStyle,
  buildStyleTree,
  buildTriangleStyle,
  createTestId,
} from '../builders';
import { CANVAS_SIZE, locateOnCanvas, measureCanvas } from '../ui/canvasActions';
import { renderApp, renderWorkspace } from '../ui/renderApp';
import { fillFields, pickOption, pressButton } from '../ui/userActions';

const CANVAS_LABEL = 'Front in both styles';

const parent = buildTriangleStyle();
const uneditedRevision = createRevision(parent, [], createTestId, parent.style.createdAt);
/** C moves down by 12, and dx of B changes from 5 to 8. */
const editedRevision = updateNamedPoints(
  updateNamedPoints(uneditedRevision, 'C', (point) => ({ ...point, yMm: 312 })),
  'B',
  (point) => ({ ...point, rule: buildRule(8, 0) }),
);
const blankStyle = buildStyleTree({ style: buildStyle({ name: 'Sketch' }) });

async function renderComparison(tree: StyleTree, ...otherTrees: StyleTree[]) {
  const environment = await renderApp({ styles: [...otherTrees, tree] });
  await pressButton(`Menu for ${formatStyleTitle(tree.style)}`);
  await pressButton('Compare');
  return environment;
}

describe('Compare', () => {
  it('lists the changes from the parent, largest movement first', async () => {
    await renderComparison(editedRevision, parent);

    const rows = await screen.findAllByRole('button', { name: /changed/ });

    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(
      /Point changed.*12\.0 mm.*Front · C.*y: 312 mm \(was 300 mm\)/,
    );
    expect(rows[1]).toHaveTextContent(/Rule changed.*up to 3\.0 mm.*Front · B/);
  });

  it('says when there are no differences', async () => {
    await renderComparison(uneditedRevision, parent);

    expect(await screen.findByText('No differences')).toBeOnTheScreen();
  });

  it('overlays both outlines in the chosen size', async () => {
    await renderComparison(editedRevision, parent);
    await measureCanvas(CANVAS_LABEL);

    await pickOption('Size', 'Size S');

    expect(screen.getAllByTestId('compared-outline').map((path) => path.props.d)).toEqual([
      'M0 0 L192 0 L200 312 Z',
      'M0 0 L195 0 L200 300 Z',
    ]);
  });

  it('centers a tapped rule change in the size that it moves most', async () => {
    await renderComparison(editedRevision, parent);
    await measureCanvas(CANVAS_LABEL);

    await pressButton(/Front · B/);

    expect(locateOnCanvas(CANVAS_LABEL, (205 + 208) / 2, 0).x).toBeCloseTo(CANVAS_SIZE.width / 2);
  });

  it('switches from the parent to any other style', async () => {
    await renderComparison(editedRevision, parent, blankStyle);

    await pressButton('With Bodice Rev 1. Change');
    await pressButton('Sketch Rev 1');

    expect(await screen.findByText('Piece added')).toBeOnTheScreen();
  });

  it('asks for a style when there is no parent', async () => {
    await renderComparison(blankStyle, parent);

    await pressButton('Choose a style');
    await pressButton('Bodice Rev 1');

    expect(await screen.findByText('Piece removed')).toBeOnTheScreen();
  });

  it('explains what to do when there is no other style', async () => {
    await renderComparison(parent);

    expect(await screen.findByText('No other style yet')).toBeOnTheScreen();
  });

  it('names the open style as it is after an undone rename', async () => {
    await renderWorkspace(parent);
    await pressButton('Style menu');
    await pressButton('Rename');
    await fillFields({ 'Style name': 'Blouse' });
    await pressButton('Save');
    await pressButton('Undo');

    await pressButton('Style menu');
    await pressButton('Compare');

    expect(screen.getByText('Bodice Rev 1')).toBeOnTheScreen();
  });

  it('recovers from a failed read with Retry', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { repositories } = await renderApp({ styles: [parent, editedRevision] });
    await pressButton('Menu for Bodice Rev 2');
    jest.spyOn(repositories.styles, 'loadStyleTree').mockImplementationOnce(() => {
      throw new Error('Injected read failure');
    });
    await pressButton('Compare');

    await pressButton('Retry');

    expect(await screen.findByText('2 changes')).toBeOnTheScreen();
  });
});
