import { screen, waitFor } from '@testing-library/react-native';

import type { InputFile } from '@app-types/files';
import type { Repositories } from '@app-types/repositories';

import { renderApp } from './renderApp';
import { findTab, pressButton } from './userActions';
import { buildPickedFile, type FakeFiles } from '../fakes/fakeFiles';
import { loadAllStyles } from '../stores';

/** Presses a button that opens the file picker, and picks `inputFiles`. */
export async function chooseFiles(
  files: FakeFiles,
  buttonName: string,
  ...inputFiles: InputFile[]
) {
  files.queuePick(inputFiles.map(({ name, bytes }) => buildPickedFile(name, bytes)));
  await pressButton(buttonName);
}

/** Renders the empty app and picks `inputFiles` from the style list. */
export async function renderImport(...inputFiles: InputFile[]) {
  const environment = await renderApp();
  await chooseFiles(environment.files, 'Import', ...inputFiles);
  return environment;
}

/** Confirms an import of one style, and returns that style once its workspace is shown. */
export async function confirmImport(repositories: Repositories, buttonName: string) {
  await waitFor(() => expect(screen.getByRole('button', { name: buttonName })).toBeEnabled());
  await pressButton(buttonName);
  await findTab('Pieces');
  return loadAllStyles(repositories)[0];
}
