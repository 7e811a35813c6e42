import { screen } from '@testing-library/react-native';

import type { Piece } from '@app-types/style';
import { buildTriangleStyle } from '@test/builders';
import { renderWorkspace } from '@test/ui/renderApp';
import {
  chooseOption,
  pressButton,
  pressButtonTwice,
  runAudit,
  waitForSharedFile,
} from '@test/ui/userActions';

async function openDxfSheet(pieceFields: Partial<Piece> = {}) {
  const tree = buildTriangleStyle();
  const environment = await renderWorkspace({
    ...tree,
    pieces: [{ ...tree.pieces[0], ...pieceFields }],
  });
  await runAudit();
  await pressButton('Export DXF');
  return environment;
}

describe('Export DXF', () => {
  it('is disabled until the audit passes', async () => {
    await renderWorkspace(buildTriangleStyle(), { tab: 'Audit & Export' });
    expect(screen.getByRole('button', { name: 'Export DXF' })).toBeDisabled();
  });

  it('shares an ASTM sample size with its rule table by default', async () => {
    const { files } = await openDxfSheet();
    await pressButton('Share DXF + RUL');
    expect(await waitForSharedFile(files)).toMatchObject({
      name: 'Bodice-astm.zip',
      mimeType: 'application/zip',
    });
  });

  it('shares an AAMA nest with a block for each size', async () => {
    const { files } = await openDxfSheet();
    await chooseOption('Graded nest');
    await chooseOption('AAMA');
    await pressButton('Share DXF');
    const { name, content } = await waitForSharedFile(files);
    expect([name, String(content).match(/^Size: \w+/gm)]).toEqual([
      'Bodice-aama-nest.dxf',
      ['Size: S', 'Size: M', 'Size: L'],
    ]);
  });

  it('shares one file after a double tap', async () => {
    const { files } = await openDxfSheet();
    await pressButtonTwice('Share DXF + RUL');
    await waitForSharedFile(files);
    expect(files.sharedFiles).toHaveLength(1);
  });

  it('says which names will change', async () => {
    await openDxfSheet({ name: 'Ärmel' });
    expect(screen.getByText(/Ärmel becomes Armel/)).toBeOnTheScreen();
  });

  it('names the pieces without a grainline', async () => {
    await openDxfSheet();
    expect(screen.getByText('No grainline for the cutter to follow: Front.')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { files } = await openDxfSheet();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    files.failNextWrite();
    await pressButton('Share DXF + RUL');
    expect(await screen.findByText('Export failed, try again')).toBeOnTheScreen();
  });
});
