import { screen } from '@testing-library/react-native';

import type { StyleTree } from '@app-types/style';
import { buildSize, buildTriangleStyle } from '@test/builders';
import { buildInputFile, joinLines, RULES_HEADER } from '@test/importFiles';
import { chooseFiles, confirmImport, renderImport } from '@test/ui/importActions';
import { renderWorkspace } from '@test/ui/renderApp';
import {
  chooseOption,
  fillFields,
  pickOption,
  pressButton,
  pressControl,
} from '@test/ui/userActions';

const RULES_LINES = [
  RULES_HEADER,
  'Front,A,1,0,0,Rule,1,0,',
  'Front,B,2,200,0,Rule,7,0,',
  'Front,C,3,200,300,Rule,0,0,',
];

function buildCsv(...lines: string[]) {
  return buildInputFile('Table.csv', joinLines(...lines));
}

async function renderOpenStyleImport(tree: StyleTree, ...lines: string[]) {
  const environment = await renderWorkspace(tree);
  await pressButton('Style menu');
  await chooseFiles(environment.files, 'Import rules or sizes', buildCsv(...lines));
  return environment;
}

function listSizes({ sizes }: StyleTree) {
  return sizes.map(({ name, step, bustMm }) => [name, step, bustMm]);
}

test('a rules file updates the rules of the open style', async () => {
  const { repositories } = await renderOpenStyleImport(buildTriangleStyle(), ...RULES_LINES);
  await screen.findByText('dx +7 mm, was +5');
  const { pieces } = await confirmImport(repositories, 'Update 2 rules');
  expect(pieces[0].points.map(({ rule }) => rule?.dxPerStepMm)).toEqual([1, 7, 0]);
});

test('one undo reverts all updated rules', async () => {
  const tree = buildTriangleStyle();
  const { repositories, loadStoredTree } = await renderOpenStyleImport(tree, ...RULES_LINES);
  await confirmImport(repositories, 'Update 2 rules');
  await pressButton('Undo');
  expect(loadStoredTree().pieces).toEqual(tree.pieces);
});

test('a rules file as a new style leaves the open style unchanged', async () => {
  const tree = buildTriangleStyle();
  const { repositories, loadStoredTree } = await renderOpenStyleImport(tree, ...RULES_LINES);
  await chooseOption('New style');
  expect((await confirmImport(repositories, 'Import 1 piece')).style.name).toBe('Table');
  expect(loadStoredTree()).toEqual(tree);
});

test('a typed style name is kept when the destination changes and changes back', async () => {
  const { repositories } = await renderOpenStyleImport(buildTriangleStyle(), ...RULES_LINES);
  await chooseOption('New style');
  await fillFields({ 'Style name': 'Wrap top' });
  await chooseOption('Update this style');
  await chooseOption('New style');
  expect((await confirmImport(repositories, 'Import 1 piece')).style.name).toBe('Wrap top');
});

test('a size chart updates and extends the sizes of the open style', async () => {
  const { repositories } = await renderOpenStyleImport(
    buildTriangleStyle(),
    'Size,L,XL',
    'Bust,96,102',
  );
  expect(listSizes(await confirmImport(repositories, 'Import 2 sizes'))).toEqual([
    ['S', -1, null],
    ['M', 0, null],
    ['L', 1, 960],
    ['XL', 2, 1020],
  ]);
});

test('a size chart replaces the sizes around the chosen base size', async () => {
  const { repositories } = await renderOpenStyleImport(
    buildTriangleStyle(),
    'Size,Bust',
    '10,88',
    '12,92',
  );
  await pressControl('switch', 'Replace the current sizes');
  await pickOption('Base size', '12');
  expect(listSizes(await confirmImport(repositories, 'Import 2 sizes'))).toEqual([
    ['10', -1, 880],
    ['12', 0, 920],
  ]);
});

test('a size chart replaces the one blank size of an ungraded style by default', async () => {
  const tree = buildTriangleStyle({ sizes: [buildSize('Base', 0)] });
  const { repositories } = await renderOpenStyleImport(tree, 'Size,Bust', 'S,88', 'M,92');
  await screen.findByText(/Choose the base size/);
  await pickOption('Base size', 'S');
  expect(listSizes(await confirmImport(repositories, 'Import 2 sizes'))).toEqual([
    ['S', 0, 880],
    ['M', 1, 920],
  ]);
});

test('a chart and a unit are chosen where the file leaves them open', async () => {
  const { repositories } = await renderImport(
    buildCsv('Fit,Size,Chest', 'Slim,S,44', 'Slim,M,46', 'Wide,S,48', 'Wide,M,50'),
  );
  await screen.findByText(/The file holds 2 size charts/);
  await pickOption('Size chart', 'Wide · S–M');
  await pickOption('Units in the file', 'Inches');
  expect(listSizes(await confirmImport(repositories, 'Import 2 sizes'))).toEqual([
    ['S', -1, 1219.2],
    ['M', 0, 1270],
  ]);
});

test('the column chooser maps unknown headings', async () => {
  const { repositories } = await renderImport(buildCsv('Koko;Rinta', 'Pieni;88', 'Suuri;96'));
  await screen.findByText(/Which one holds them/);
  await pickOption('Size name', 'Koko');
  await pickOption('Bust', 'Rinta');
  expect(listSizes(await confirmImport(repositories, 'Import 2 sizes'))).toEqual([
    ['Pieni', 0, 880],
    ['Suuri', 1, 960],
  ]);
});

test('a UTF-16 file is decoded without a native decoder', async () => {
  await renderImport(
    buildInputFile(
      'Table.txt',
      new Uint8Array(Buffer.from('\uFEFFGröße\tBrust\nGroß\t96\n', 'utf16le')),
    ),
  );
  expect(await screen.findByRole('checkbox', { name: 'Size Groß' })).toBeOnTheScreen();
});
