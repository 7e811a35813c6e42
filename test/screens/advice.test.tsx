import { screen } from '@testing-library/react-native';

import type { StyleTree } from '@app-types/style';
import { loadExampleStyle } from '@services/styleFile/example';

import { buildSize } from '../builders';
import {
  addWaistSeam,
  addWidthMeasurement,
  buildDartedPiece,
  buildSkirtStyle,
  setHips,
} from '../checkBuilders';
import { renderWorkspace } from '../ui/renderApp';
import { findTab, pressButton, runAudit } from '../ui/userActions';

async function renderAdvice(tree: StyleTree) {
  const environment = await renderWorkspace(tree);
  await runAudit();
  return environment;
}

/** Has 7 items of advice: the ungraded front, and 6 gaps between the even steps from 0 to 12. */
function buildStyleWithGaps() {
  return buildSkirtStyle({
    sizes: [0, 2, 4, 6, 8, 10, 12].map((step) => buildSize(String(step), step)),
  });
}

describe('Worth checking', () => {
  it('says what was checked when there is no advice', async () => {
    await renderAdvice(loadExampleStyle());

    expect(await screen.findByText('9 seams and 3 measurements checked')).toBeOnTheScreen();
  });

  it('neither changes the audit status nor blocks export', async () => {
    const { loadStoredTree } = await renderAdvice(addWaistSeam(buildSkirtStyle()));
    await screen.findByText(/^Out of tolerance in S and L\./);

    expect(loadStoredTree().style.lastAuditStatus).toBe('pass');
    expect(screen.getByRole('button', { name: 'Export SVG' })).toBeEnabled();
  });

  it('links a seam to the list of seams', async () => {
    await renderAdvice(addWaistSeam(buildSkirtStyle()));

    await pressButton(/^Waist\./);

    expect(await screen.findByRole('radio', { name: 'Seams' })).toBeChecked();
  });

  it('links a drifting ease to the list of measurements', async () => {
    await renderAdvice(
      addWidthMeasurement(setHips(buildSkirtStyle(), [200, 250, 300]), { chartColumn: 'hipMm' }),
    );

    await pressButton(/^Width\./);

    expect(await screen.findByRole('radio', { name: 'Measurements' })).toBeChecked();
  });

  it('links uneven dart legs to the piece editor', async () => {
    await renderAdvice(buildSkirtStyle({ pieces: [buildDartedPiece({ xMm: 135 })] }));

    await pressButton(/The dart legs differ/);

    expect(await screen.findByRole('heading', { name: 'Front' })).toBeOnTheScreen();
  });

  it('links an ungraded piece to the rules', async () => {
    await renderAdvice(buildSkirtStyle());

    await pressButton(/^Front\. All of its rules are zero/);

    expect(await findTab('Rules')).toBeSelected();
  });

  it('links a falling chart value to the form of its size', async () => {
    await renderAdvice(setHips(buildSkirtStyle(), [930, 980, 103]));

    await pressButton(/^Hip falls at L/);

    expect(screen.getByDisplayValue('103')).toBeOnTheScreen();
  });

  it('shows only the first five items', async () => {
    await renderAdvice(buildStyleWithGaps());

    expect(await screen.findByText('Gap between 6 and 8')).toBeOnTheScreen();
    expect(screen.queryByText('Gap between 8 and 10')).toBeNull();
  });

  it('opens a later item from the full list', async () => {
    await renderAdvice(buildStyleWithGaps());

    await pressButton('Show all 7');
    await pressButton(/^Gap between 10 and 12/);

    expect(await screen.findByRole('radio', { name: 'Chart' })).toBeChecked();
  });
});
