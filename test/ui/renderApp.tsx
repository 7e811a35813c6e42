import { render, screen } from '@testing-library/react-native';

import type { AppDependencies } from '@app-types/dependencies';
import type { LengthUnit } from '@app-types/settings';
import type { StyleTree } from '@app-types/style';
import { formatStyleTitle } from '@services/records/labels';

import App from '../../App';
import { createTestId } from '../builders';
import { findTab, openTab, pressButton } from './userActions';
import { loadFontFile } from '../../dev/scripts/fontFiles';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createInMemoryRepositories } from '../fakes/inMemoryRepositories';
import { insertStyles } from '../stores';

const CURRENT_DATE = new Date('2027-01-09T12:00:00.000Z');

interface AppOptions {
  styles?: readonly StyleTree[];
  unit?: LengthUnit;
}

export function createTestEnvironment({ styles = [], unit }: AppOptions = {}) {
  const repositories = createInMemoryRepositories();
  insertStyles(repositories, styles);
  if (unit) repositories.settings.saveSettings({ unit });
  const files = createFakeFiles();
  const haptics = { playLightImpact: jest.fn() };
  const dependencies: AppDependencies = {
    openRepositories: async () => repositories,
    files,
    haptics,
    loadFontBytes: loadFontFile,
    createId: createTestId,
    getCurrentDate: () => CURRENT_DATE,
  };
  return { dependencies, repositories, files, haptics };
}

/** Renders the whole app on fakes and waits for the style list. */
export async function renderApp(options?: AppOptions) {
  const environment = createTestEnvironment(options);
  await render(<App dependencies={environment.dependencies} />);
  await screen.findByRole('heading', { name: 'Styles' });
  return environment;
}

/** Renders the app with `tree` stored, and opens its workspace. */
export async function renderWorkspace(
  tree: StyleTree,
  { tab, unit, styles = [] }: AppOptions & { tab?: string } = {},
) {
  const environment = await renderApp({ styles: [tree, ...styles], unit });
  await pressButton(formatStyleTitle(tree.style));
  await findTab('Pieces');
  if (tab) await openTab(tab);
  return {
    ...environment,
    loadStoredTree: () => environment.repositories.styles.loadStyleTree(tree.style.id),
  };
}
