import { render, screen } from '@testing-library/react-native';

import { UserError } from '@services/validation/userError';

import App from '../../App';
import { buildTriangleStyle } from '../builders';
import { createTestEnvironment, renderWorkspace } from '../ui/renderApp';
import { fillFields, pressButton, runAudit } from '../ui/userActions';

async function failSizeSave() {
  const environment = await renderWorkspace(buildTriangleStyle(), { tab: 'Sizes' });
  await pressButton('Add size');
  await fillFields({ 'Size name': 'XL' });
  environment.repositories.failNextWrite();
  await pressButton('Save');
  return environment;
}

async function renderWithOpenFailure(error: Error) {
  const { dependencies } = createTestEnvironment({ styles: [buildTriangleStyle()] });
  jest.spyOn(dependencies, 'openRepositories').mockRejectedValueOnce(error);
  await render(<App dependencies={dependencies} />);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('a failed write', () => {
  it('shows "Could not save" and keeps the typed text', async () => {
    await failSizeSave();

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Size name')).toHaveDisplayValue('XL');
  });

  it('can be repeated', async () => {
    const { loadStoredTree } = await failSizeSave();

    await pressButton('Save');

    expect(loadStoredTree().sizes.map((size) => size.name)).toEqual(['S', 'M', 'L', 'XL']);
  });
});

describe('a failed export', () => {
  it('shows "Export failed, try again"', async () => {
    const { files } = await renderWorkspace(buildTriangleStyle());
    await runAudit();
    files.failNextWrite();

    await pressButton('Export SVG');

    expect(await screen.findByText('Export failed, try again')).toBeOnTheScreen();
  });
});

describe('a database that cannot be opened', () => {
  it('shows the styles after Retry', async () => {
    await renderWithOpenFailure(new Error('disk I/O error'));
    await screen.findByText('Could not open your styles');

    await pressButton('Retry');

    expect(await screen.findByText('Bodice')).toBeOnTheScreen();
  });

  it('shows a cause that is written for the user', async () => {
    await renderWithOpenFailure(new UserError('Update the app.'));

    expect(await screen.findByText('Update the app.')).toBeOnTheScreen();
  });
});

describe('an error during rendering', () => {
  it('is caught by a screen from which Retry recovers', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { dependencies, repositories } = createTestEnvironment({
      styles: [buildTriangleStyle()],
    });
    const loadStyleTree = jest
      .spyOn(repositories.styles, 'loadStyleTree')
      .mockImplementation(() => {
        throw new Error('database disk image is malformed');
      });
    await render(<App dependencies={dependencies} />);
    await screen.findByText('Something went wrong');
    loadStyleTree.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('Bodice')).toBeOnTheScreen();
  });
});
