import { screen, waitFor } from '@testing-library/react-native';

import type { LengthUnit } from '@app-types/settings';
import type { StyleTree } from '@app-types/style';
import { loadPdfLib } from '@services/export/pdf/file/libraries';

import { createLimitsStyle } from '../../dev/seeds/generatedStyles';
import { buildTriangleStyle } from '../builders';
import { addWaistSeam, buildSkirtStyle } from '../checkBuilders';
import type { FakeFiles } from '../fakes/fakeFiles';
import { buildPanel } from '../pdfBuilders';
import { renderWorkspace } from '../ui/renderApp';
import { chooseOption, pressButton, pressControl, runAudit } from '../ui/userActions';

const EXPORT_TIMEOUT = { timeout: 60_000 };

/** "Front" takes four A4 pages and "Pocket" a fifth. */
function buildTwoPieceStyle(pocketName = 'Pocket'): StyleTree {
  return buildTriangleStyle({
    pieces: [buildPanel(340, 480), buildPanel(150, 200, { name: pocketName })],
  });
}

async function openPdfSheet(tree: StyleTree, unit?: LengthUnit) {
  const environment = await renderWorkspace(tree, { unit });
  await runAudit();
  await pressButton('Export PDF');
  return environment;
}

function findShareButton(name: string | RegExp) {
  return screen.findByRole('button', { name }, EXPORT_TIMEOUT);
}

async function startExport() {
  await findShareButton(/^Share \d+ page/);
  await pressButton(/^Share \d+ page/);
}

async function countSharedPages(files: FakeFiles): Promise<number> {
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1), EXPORT_TIMEOUT);
  const pdf = await loadPdfLib().PDFDocument.load(files.sharedFiles[0].content);
  return pdf.getPageCount();
}

describe('Export PDF', () => {
  it('is disabled until the audit passes', async () => {
    await renderWorkspace(buildTriangleStyle(), { tab: 'Audit & Export' });
    expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  it('shares as many pages as its button states', async () => {
    const { files } = await openPdfSheet(buildTwoPieceStyle());
    await pressButton('Share 5 pages + cover');
    expect(await countSharedPages(files)).toBe(6);
  });

  it('starts on Letter when the unit is inches', async () => {
    await openPdfSheet(buildTwoPieceStyle(), 'in');
    expect(await screen.findByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it('offers one page and no cover for a projector', async () => {
    await openPdfSheet(buildTwoPieceStyle());
    await chooseOption('Projector');
    expect(await findShareButton('Share 1 page')).toBeEnabled();
  });

  it('counts the pages again when a piece is deselected', async () => {
    await openPdfSheet(buildTwoPieceStyle());
    await pressButton('Pieces, 2 of 2');
    await pressControl('checkbox', 'Front');
    await pressButton('Done');
    expect(await findShareButton('Share 1 page + cover')).toBeEnabled();
  });

  it('cannot share while no size is chosen', async () => {
    await openPdfSheet(buildTwoPieceStyle());
    await pressButton('Select none of the sizes');
    expect(await screen.findByText('Choose at least one size.')).toBeOnTheScreen();
    expect(await findShareButton('Share PDF')).toBeDisabled();
  });

  it('refuses more than 500 pages and says what to change', async () => {
    await openPdfSheet(buildTriangleStyle({ pieces: [buildPanel(5000, 5000)] }));
    expect(await screen.findByText(/Choose fewer pieces or larger paper/)).toBeOnTheScreen();
    expect(await findShareButton('Share PDF')).toBeDisabled();
  });

  it('says which labels the font cannot print', async () => {
    await openPdfSheet(buildTwoPieceStyle('口袋'));
    const message = await screen.findByText(/“口袋” prints as “Piece 2”/, {}, EXPORT_TIMEOUT);
    expect(message).toBeOnTheScreen();
  });

  it('lists more than three such labels on request', async () => {
    const pieces = Array.from('前後袖襟', (name) => buildPanel(100, 100, { name }));
    await openPdfSheet(buildTriangleStyle({ pieces }));
    await screen.findByText(/font lacks/, {}, EXPORT_TIMEOUT);
    await pressButton('1 more');
    expect(screen.getByText(/“襟” prints as “Piece 4”/)).toBeOnTheScreen();
  });

  it('offers no measurement sheet for a style without seams or measurements', async () => {
    await openPdfSheet(buildSkirtStyle());
    await screen.findByRole('switch', { name: 'Add seam allowance' });
    expect(screen.queryByRole('switch', { name: 'Add measurement sheet' })).toBeNull();
  });

  it('appends the measurement sheet when its switch is on', async () => {
    const { files } = await openPdfSheet(addWaistSeam(buildSkirtStyle()));
    await chooseOption('A0');
    await pressControl('switch', 'Add measurement sheet');
    await pressButton('Share 1 page + cover');
    expect(await countSharedPages(files)).toBe(3);
  });

  it('reports a file that cannot be written', async () => {
    const { files } = await openPdfSheet(buildTwoPieceStyle());
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    files.failNextWrite();
    await startExport();
    const message = await screen.findByText('Export failed, try again', {}, EXPORT_TIMEOUT);
    expect(message).toBeOnTheScreen();
  });

  it('shares nothing after Cancel', async () => {
    const limitsStyle = createLimitsStyle();
    const { files } = await openPdfSheet({
      ...limitsStyle,
      pieces: limitsStyle.pieces.slice(0, 20),
    });
    await startExport();
    await pressButton('Cancel');
    await waitFor(() => expect(screen.queryByText('Exporting PDF')).toBeNull(), EXPORT_TIMEOUT);
    expect(files.sharedFiles).toEqual([]);
  });
});
