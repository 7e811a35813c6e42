import { type Page, test } from '@playwright/test';

import type { InputFile } from '@app-types/files';
import { exportRulesCsv } from '@services/export/rulesCsv';
import { loadExampleStyle } from '@services/styleFile/example';
import { createStyleFile } from '@services/styleFile/styleFile';
import { buildStyle, buildStyleTree } from '@test/builders';
import {
  buildDxfAndRul,
  buildInputFile,
  buildSvg,
  buildSvgOfTriangles,
  insertLatin1Name,
  joinLines,
} from '@test/importFiles';

import {
  fillFields,
  openSeed,
  openSeededStyle,
  pickOption,
  tapButton,
  tapCheckbox,
  tapOption,
} from '../support/actions';
import { captureScreenshot } from '../support/capture';
import { chooseFileForOpenStyle, chooseFiles } from '../support/chooseFiles';

const example = loadExampleStyle();

async function openPreview(page: Page, file: InputFile, seedName = 'none') {
  await openSeed(page, seedName);
  await chooseFiles(page, 'Import', file);
  await page.getByRole('button', { name: /^(Import .+|Choose another file)$/ }).waitFor();
}

test('DXF and RUL', async ({ page }) => {
  const [dxf, rul] = buildDxfAndRul(example, 'dress-block');
  await openPreview(page, dxf);
  await captureScreenshot(page, 'import-dxf-alone');
  await chooseFiles(page, 'Add the RUL file', rul);
  await page.getByText('dress-block.dxf + dress-block.rul').waitFor();
  await captureScreenshot(page, 'import-dxf-graded');
});

test('undecoded names', async ({ page }) => {
  const [dxf] = buildDxfAndRul(example, 'dress-block');
  await openPreview(page, insertLatin1Name(dxf, 'Sleeve', 'Ärmel'));
  await captureScreenshot(page, 'import-undecoded');
  await tapButton(page, 'Retype');
  await captureScreenshot(page, 'import-retype');
});

test('SVG without a unit', async ({ page }) => {
  await openPreview(page, buildInputFile('apron.svg', buildSvg('')));
  await captureScreenshot(page, 'import-svg-questions');
  await tapButton(page, 'Enter a known length');
  await captureScreenshot(page, 'import-known-length');
  await fillFields(page, { 'True width (mm)': 260 });
  await tapButton(page, 'Set scale');
  await tapOption(page, 'No, sew lines');
  await tapCheckbox(page, 'Pocket');
  await captureScreenshot(page, 'import-svg-answered');
  await tapButton(page, 'Seam allowance to add');
  await captureScreenshot(page, 'import-allowance');
});

test('too many pieces', async ({ page }) => {
  await openPreview(page, buildInputFile('bunting.svg', buildSvgOfTriangles(62)));
  await tapOption(page, 'Yes, cut lines');
  await page.getByText('Leave out 2.').waitFor();
  await captureScreenshot(page, 'import-too-many-pieces');
});

test('style file and backup', async ({ page }) => {
  const styleFile = createStyleFile('Dress', [example]);
  await openPreview(page, buildInputFile(styleFile.name, styleFile.content), 'example');
  await captureScreenshot(page, 'import-style-file');

  const skirt = buildStyleTree({
    style: buildStyle({ name: 'Pencil skirt' }),
    pieces: example.pieces.slice(3),
    sizes: example.sizes,
  });
  const backup = createStyleFile('Sizerun backup', [example, skirt, buildStyleTree()]);
  await openPreview(page, buildInputFile(backup.name, backup.content), 'example');
  await captureScreenshot(page, 'import-backup');
});

test('rules into the open style', async ({ page }) => {
  const text = String(exportRulesCsv(example).content).replaceAll(',12.5,', ',13,');
  await openSeededStyle(page, 'example');
  await chooseFileForOpenStyle(
    page,
    buildInputFile('Dress-rules.csv', `${text}Collar,A,1,0,0,,,,\n`),
  );
  await captureScreenshot(page, 'import-rule-updates');
  await tapOption(page, 'New style');
  await captureScreenshot(page, 'import-rules-new-style');
});

test('size chart into the open style', async ({ page }) => {
  const text = joinLines(
    'Size,2XL,3XL,4XL',
    'Bust (cm),108,114,120',
    'Waist (cm),90,96,102',
    'Hip (cm),114,120,126',
    'Back length (cm),42.5,43,43.5',
  );
  await openSeededStyle(page, 'example');
  await chooseFileForOpenStyle(page, buildInputFile('Plus sizes.csv', text));
  await captureScreenshot(page, 'import-chart-merge');
});

test('size chart questions', async ({ page }) => {
  const charts = joinLines('Range,Size,Chest', 'Women,S,44', 'Women,M,46', 'Men,S,48', 'Men,M,50');
  await openPreview(page, buildInputFile('T-shirts.csv', charts));
  await captureScreenshot(page, 'import-chart-choice');
  await pickOption(page, 'Size chart', 'Men · S–M');
  await captureScreenshot(page, 'import-chart-unit');
  await pickOption(page, 'Units in the file', 'Centimeters');
  await captureScreenshot(page, 'import-chart');

  await openPreview(page, buildInputFile('Mitat.csv', joinLines('Koko;Rinta', 'S;88', 'M;92')));
  await captureScreenshot(page, 'import-chart-columns');
});

test('rejected file', async ({ page }) => {
  await openPreview(page, buildInputFile('Size chart.xlsx', 'PK\0'));
  await captureScreenshot(page, 'import-rejected');
});

test('reading', async ({ page }) => {
  await page.addInitScript(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await openSeed(page, 'none');
  await chooseFiles(page, 'Import', buildInputFile('apron.svg', buildSvg('mm')));
  await page.getByText('Reading the file').waitFor();
  await captureScreenshot(page, 'import-reading');
});
