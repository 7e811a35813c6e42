import { screen } from '@testing-library/react-native';

import { buildTriangleStyle } from '@test/builders';
import {
  buildDxfAndRul,
  buildInputFile,
  buildSvg,
  buildSvgOfTriangles,
  insertLatin1Name,
} from '@test/importFiles';
import { chooseFiles, confirmImport, renderImport } from '@test/ui/importActions';
import {
  chooseOption,
  fillFields,
  pickOption,
  pressButton,
  pressControl,
} from '@test/ui/userActions';

const [DXF, RUL] = buildDxfAndRul(buildTriangleStyle(), 'bodice');
const SVG = buildInputFile('apron.svg', buildSvg('mm'));

test('a RUL file added from the preview brings the sizes', async () => {
  const { files, repositories } = await renderImport(DXF);
  await chooseFiles(files, 'Add the RUL file', RUL);
  await screen.findByText('bodice.dxf + bodice.rul');
  const { sizes } = await confirmImport(repositories, 'Import 1 piece');
  expect(sizes.map(({ name }) => name)).toEqual(['S', 'M', 'L']);
});

test('a file that is no RUL file is refused and the preview stays', async () => {
  const { files } = await renderImport(DXF);
  await chooseFiles(files, 'Add the RUL file', SVG);
  await screen.findByText('apron.svg is not a RUL file.');
  expect(await screen.findByRole('button', { name: 'Add the RUL file' })).toBeOnTheScreen();
});

test('a name that did not decode can be retyped', async () => {
  const { repositories } = await renderImport(insertLatin1Name(DXF, 'Front', 'Rücken'), RUL);
  await pressButton('Retype');
  await fillFields({ 'Piece 1': 'Rücken' });
  await pressButton('Use these names');
  expect((await confirmImport(repositories, 'Import 1 piece')).pieces[0].name).toBe('Rücken');
});

test('a unit override rescales the pieces', async () => {
  await renderImport(SVG);
  await screen.findByText('100 × 120 mm');
  await pickOption('Units in the file', 'Centimeters');
  expect(await screen.findByText('1000 × 1200 mm')).toBeOnTheScreen();
});

test('a drawing without a unit needs one known length', async () => {
  await renderImport(buildInputFile('apron.svg', buildSvg('')));
  await screen.findByText(/The file does not give its scale/);
  await pressButton('Enter a known length');
  await chooseOption('Height');
  await fillFields({ 'True height (mm)': 450 });
  await pressButton('Set scale');
  expect(await screen.findByText('150 × 180 mm')).toBeOnTheScreen();
});

test('the allowance question has no default answer', async () => {
  await renderImport(SVG);
  expect(await screen.findByRole('button', { name: 'Import 2 pieces' })).toBeDisabled();
});

test('cut lines are stored with their allowance included', async () => {
  const { repositories } = await renderImport(SVG);
  await chooseOption('Yes, cut lines');
  const { pieces } = await confirmImport(repositories, 'Import 2 pieces');
  expect(pieces.map((piece) => piece.isAllowanceIncluded)).toEqual([true, true]);
});

test('sew lines are stored with the typed allowance', async () => {
  const { repositories } = await renderImport(SVG);
  await chooseOption('No, sew lines');
  await pressButton('Seam allowance to add');
  await fillFields({ 'Seam allowance (mm)': 15 });
  await pressButton('Set allowance');
  const { pieces } = await confirmImport(repositories, 'Import 2 pieces');
  expect(pieces[1]).toMatchObject({ isAllowanceIncluded: false, seamAllowanceMm: 15 });
});

test('a piece stays unselected when the file is read again', async () => {
  const { repositories } = await renderImport(SVG);
  await pressControl('checkbox', 'Pocket');
  await pickOption('Units in the file', 'Centimeters');
  await screen.findByText('1000 × 1200 mm');
  await chooseOption('Yes, cut lines');
  const { pieces } = await confirmImport(repositories, 'Import 1 piece');
  expect(pieces.map(({ name }) => name)).toEqual(['Front']);
});

test('a draft of 61 pieces imports once one is left out', async () => {
  const { repositories } = await renderImport(
    buildInputFile('bunting.svg', buildSvgOfTriangles(61)),
  );
  await chooseOption('Yes, cut lines');
  await screen.findByText('A style can have at most 60 pieces. Leave out 1.');
  await pressControl('checkbox', 'Piece 1');
  expect((await confirmImport(repositories, 'Import 60 pieces')).pieces).toHaveLength(60);
});
