import { screen } from '@testing-library/react-native';

import type { StyleTree } from '@app-types/style';
import { loadExampleStyle } from '@services/styleFile/example';
import { createStyleFile } from '@services/styleFile/styleFile';
import { buildStyle, buildTriangleStyle } from '@test/builders';
import { buildInputFile } from '@test/importFiles';
import { chooseFiles, confirmImport, renderImport } from '@test/ui/importActions';
import { renderApp } from '@test/ui/renderApp';
import {
  fillFields,
  pressButton,
  pressButtonTwice,
  pressControl,
  findTab,
} from '@test/ui/userActions';

import { loadAllStyles } from '../stores';

function buildStyleFile(...trees: StyleTree[]) {
  const { name, content } = createStyleFile('Shared', trees);
  return buildInputFile(name, content);
}

const BODICE_FILE = buildStyleFile(buildTriangleStyle());
const TRUNCATED_FILE = { ...BODICE_FILE, bytes: BODICE_FILE.bytes.slice(0, 200) };
const BACKUP_FILE = buildStyleFile(
  ...['Coat', 'Skirt', 'Vest'].map((name) => buildTriangleStyle({ style: buildStyle({ name }) })),
);

test('canceling the picker stays on the style list', async () => {
  await renderImport();
  expect(screen.getByRole('heading', { name: 'Styles' })).toBeOnTheScreen();
});

test('the preview shows real dimensions and stores nothing', async () => {
  const { repositories } = await renderImport(BODICE_FILE);
  expect(await screen.findByText('200 × 300 mm')).toBeOnTheScreen();
  expect(loadAllStyles(repositories)).toEqual([]);
});

test('the style is stored under the typed name', async () => {
  const { repositories } = await renderImport(BODICE_FILE);
  await screen.findByLabelText('Style name');
  await fillFields({ 'Style name': ' Class copy ' });
  expect((await confirmImport(repositories, 'Import 1 piece')).style.name).toBe('Class copy');
});

test('going back from an import under a typed name reaches the style list', async () => {
  const { repositories } = await renderImport(BODICE_FILE);
  await screen.findByLabelText('Style name');
  await fillFields({ 'Style name': 'Class copy' });
  await confirmImport(repositories, 'Import 1 piece');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Class copy Rev 1' })).toBeOnTheScreen();
});

test('a blank name disables the import', async () => {
  await renderImport(BODICE_FILE);
  await screen.findByLabelText('Style name');
  await fillFields({ 'Style name': ' ' });
  expect(screen.getByRole('button', { name: 'Import 1 piece' })).toBeDisabled();
});

test('going back with a typed name asks first', async () => {
  await renderImport(BODICE_FILE);
  await screen.findByLabelText('Style name');
  await fillFields({ 'Style name': 'Class copy' });
  await pressButton('Back');
  await pressButton('Discard');
  expect(await screen.findByText('No styles yet')).toBeOnTheScreen();
});

test('a double tap imports once', async () => {
  const { repositories } = await renderImport(BODICE_FILE);
  await pressButtonTwice('Import 1 piece');
  await findTab('Pieces');
  expect(loadAllStyles(repositories)).toHaveLength(1);
});

test('a style that is already stored is added as a copy', async () => {
  const tree = buildTriangleStyle();
  const { files, repositories } = await renderApp({ styles: [tree] });
  await chooseFiles(files, 'Import', buildStyleFile(tree));
  await screen.findByText(/You already have Bodice Rev 1/);
  await confirmImport(repositories, 'Import 1 piece');
  expect(loadAllStyles(repositories)).toHaveLength(2);
  expect(repositories.styles.loadStyleTree(tree.style.id)).toEqual(tree);
});

test('leaving out a piece leaves out its seams', async () => {
  const example = loadExampleStyle();
  const { repositories } = await renderImport(buildStyleFile(example));
  await pressControl('checkbox', 'Sleeve');
  const { seamPairs } = await confirmImport(repositories, 'Import 4 pieces');
  expect(seamPairs.map(({ name }) => name)).toContain('Shoulder');
  expect(seamPairs.map(({ name }) => name)).not.toContain('Armhole to sleeve cap');
});

test('a backup imports the selected styles', async () => {
  const { repositories } = await renderImport(BACKUP_FILE);
  await pressControl('checkbox', 'Skirt Rev 1');
  await pressButton('Import 2 styles');
  await screen.findByRole('heading', { name: 'Styles' });
  expect(
    loadAllStyles(repositories)
      .map(({ style }) => style.name)
      .sort(),
  ).toEqual(['Coat', 'Vest']);
});

test('a failed write stores no style and keeps the preview', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { repositories } = await renderImport(BACKUP_FILE);
  repositories.failNextWrite();
  await pressButton('Import 3 styles');
  await screen.findByText('Could not save');
  expect(loadAllStyles(repositories)).toEqual([]);
  expect(await screen.findByRole('button', { name: 'Import 3 styles' })).toBeEnabled();
});

test('a rejected file names its cause', async () => {
  await renderImport(TRUNCATED_FILE);
  expect(await screen.findByText(/it is cut off/)).toBeOnTheScreen();
});

test('another file can be chosen after a rejected one', async () => {
  const { files } = await renderImport(TRUNCATED_FILE);
  await chooseFiles(files, 'Choose another file', BODICE_FILE);
  expect(await screen.findByRole('button', { name: 'Import 1 piece' })).toBeEnabled();
});

test('progress is shown while the file is read', async () => {
  const { files } = await renderApp();
  files.queuePick([{ name: 'top.dxf', byteCount: 1, readBytes: () => new Promise(() => {}) }]);
  await pressButton('Import');
  expect(await screen.findByText('Reading the file')).toBeOnTheScreen();
});
