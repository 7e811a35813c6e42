import { screen } from '@testing-library/react-native';

import { buildStyle, buildTriangleStyle } from '../builders';
import { renderApp } from '../ui/renderApp';
import { fillFields, pressButton, pressButtonTwice, waitForSharedFile } from '../ui/userActions';

async function renderStyleMenu() {
  const environment = await renderApp({ styles: [buildTriangleStyle()] });
  await pressButton('Menu for Bodice Rev 1');
  return environment;
}

describe('the style list', () => {
  it('shows the piece count, the last-edited date and the audit status', async () => {
    await renderApp({
      styles: [buildTriangleStyle({ style: buildStyle({ lastAuditStatus: 'issues' }) })],
    });

    expect(screen.getByHintText('1 piece · 1 Dec 2026 · Issues')).toHaveAccessibleName(
      'Bodice Rev 1',
    );
  });

  it('filters by name, ignoring case', async () => {
    await renderApp({
      styles: [buildTriangleStyle(), buildTriangleStyle({ style: buildStyle({ name: 'Skirt' }) })],
    });

    await fillFields({ 'Search styles': 'SKI' });

    expect(screen.getByText('Skirt')).toBeOnTheScreen();
    expect(screen.queryByText('Bodice')).toBeNull();
  });

  it.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(81), 'Use at most 80 characters'],
  ])('rejects the name "%s" inline', async (name, message) => {
    await renderApp();
    await pressButton('New style');
    await fillFields({ 'Style name': name });

    await pressButton('Create style');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('renames a style', async () => {
    await renderStyleMenu();
    await pressButton('Rename');
    await fillFields({ 'Style name': ' Blouse ' });

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Blouse Rev 1' })).toBeOnTheScreen();
  });

  it('keeps a style whose deletion is canceled', async () => {
    const { repositories } = await renderStyleMenu();
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(repositories.styles.listSummaries()).toHaveLength(1);
  });

  it('shares a style file without an audit', async () => {
    const { files } = await renderStyleMenu();

    await pressButton('Share style');

    expect((await waitForSharedFile(files)).name).toBe('Bodice.sizerun.json');
  });

  it('opens the example from the empty state', async () => {
    await renderApp();

    await pressButton('Open an example');

    expect(await screen.findByText('Rev 1 · 5 pieces · XS–3XL')).toBeOnTheScreen();
  });
});

describe('a double tap on the style list', () => {
  it('creates one style', async () => {
    const { repositories } = await renderApp();
    await pressButton('New style');
    await fillFields({ 'Style name': 'Bodice' });

    await pressButtonTwice('Create style');

    expect(repositories.styles.listSummaries()).toHaveLength(1);
  });

  it('creates one revision', async () => {
    const { repositories } = await renderStyleMenu();

    await pressButtonTwice('Duplicate as revision');

    await screen.findByRole('button', { name: 'Bodice Rev 2' });
    expect(repositories.styles.listSummaries()).toHaveLength(2);
  });

  it('deletes once', async () => {
    const { repositories } = await renderStyleMenu();
    const applyChanges = jest.spyOn(repositories.styles, 'applyChanges');
    await pressButton('Delete');

    await pressButtonTwice('Delete');

    await screen.findByText('No styles yet');
    expect(applyChanges).toHaveBeenCalledTimes(1);
  });
});
