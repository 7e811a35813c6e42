import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { loadExampleStyle } from '@services/styleFile/example';
import { buildDxfAndRul, buildInputFile, buildSvg, buildZip, joinLines } from '@test/importFiles';

import {
  downloadSharedFile,
  fillFields,
  openSeed,
  openSeededStyle,
  tapButton,
  tapOption,
} from './support/actions';
import { chooseFileForOpenStyle, chooseFiles } from './support/chooseFiles';

test('a shared style imports into an empty app', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await tapButton(page, 'Style menu');
  const { name, path } = await downloadSharedFile(page, 'Share style');

  await openSeed(page, 'none');
  await chooseFiles(page, 'Import', buildInputFile(name, await readFile(path)));
  await expect(page.getByText('261 × 456 mm')).toBeVisible();
  await tapButton(page, 'Import 5 pieces');
  await expect(page.getByText('Rev 1 · 5 pieces · XS–3XL')).toBeVisible();
});

test('a zip with a DXF and its RUL imports every size', async ({ page }) => {
  const [dxf, rul] = buildDxfAndRul(loadExampleStyle(), 'dress');
  const zip = buildZip({ [dxf.name]: dxf.bytes, [rul.name]: rul.bytes });
  await openSeed(page, 'none');
  await chooseFiles(page, 'Import', buildInputFile('dress.zip', zip));
  await tapButton(page, 'Import 5 pieces');
  await expect(page.getByText('Rev 1 · 5 pieces · XS–3XL')).toBeVisible();
});

test('an SVG without a unit imports at the size of a known length', async ({ page }) => {
  await openSeed(page, 'none');
  await chooseFiles(page, 'Import', buildInputFile('apron.svg', buildSvg('')));
  await tapButton(page, 'Enter a known length');
  await fillFields(page, { 'True width (mm)': 260 });
  await tapButton(page, 'Set scale');
  await tapOption(page, 'No, sew lines');
  await expect(page.getByText('260 × 390 mm')).toBeVisible();
  await tapButton(page, 'Import 2 pieces');
  await expect(page.getByRole('heading', { name: 'apron' })).toBeVisible();
});

test('a size chart extends the open style and undo reverts it', async ({ page }) => {
  await openSeededStyle(page, 'example');
  const chart = joinLines('Size;3XL;4XL', 'Bust (cm);114;120,5');
  await chooseFileForOpenStyle(page, buildInputFile('sizes.csv', chart));
  await tapButton(page, 'Import 2 sizes');
  await expect(page.getByText('Rev 1 · 5 pieces · XS–4XL')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(page.getByText('Rev 1 · 5 pieces · XS–3XL')).toBeVisible();
});
