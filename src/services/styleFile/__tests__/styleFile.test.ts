import * as fc from 'fast-check';

import type { StyleTree } from '@app-types/style';
import { UserError } from '@services/validation/userError';
import { styleTrees } from '@test/arbitraries/styleTrees';
import { buildPiece, buildSize, buildStyle, buildStyleTree } from '@test/builders';
import { VERSION_1_STYLES } from '@test/storage/version1Styles';
import { runTaskSync } from '@utils/task';

import { loadExampleStyle } from '../example';
import { createStyleFile, parseStyleFile } from '../styleFile';

function writeText(trees: readonly StyleTree[]): string {
  return Buffer.from(createStyleFile('Skirt', trees).content).toString();
}

function readText(text: string): StyleTree[] {
  return runTaskSync(parseStyleFile(text));
}

const VALID_TEXT = writeText(VERSION_1_STYLES);

describe('createStyleFile', () => {
  it('sets the name, MIME type and UTI', () => {
    expect(createStyleFile('Skirt', VERSION_1_STYLES)).toMatchObject({
      name: 'Skirt.sizerun.json',
      mimeType: 'application/json',
      uti: 'public.json',
    });
  });

  it('refuses to write a file that is too large to import', () => {
    const tree = buildStyleTree({
      pieces: Array(60).fill(buildPiece([], { notes: 'n'.repeat(2000) })),
    });
    expect(() => createStyleFile('Backup', Array(420).fill(tree))).toThrow('over 50 MB');
  });
});

describe('writing and then reading', () => {
  it('keeps styles that use every feature', () => {
    expect(readText(VALID_TEXT)).toEqual(VERSION_1_STYLES);
  });

  it('loses nothing of any style', () => {
    const property = fc.property(styleTrees, (tree) => {
      expect(readText(writeText([tree]))).toEqual([tree]);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('parseStyleFile', () => {
  it('converts dates with an offset to UTC', () => {
    const style = buildStyle({
      createdAt: '2026-12-01T10:00:00+02:00',
      updatedAt: '2026-12-01T22:30:00.123456-05:00',
    });
    expect(readText(writeText([buildStyleTree({ style })]))[0].style).toMatchObject({
      createdAt: '2026-12-01T08:00:00.000Z',
      updatedAt: '2026-12-02T03:30:00.123Z',
    });
  });

  it.each([
    ['an empty file', '', 'cut off or is not valid JSON'],
    ['a truncated file', VALID_TEXT.slice(0, -20), 'cut off or is not valid JSON'],
    ['other JSON', '{"name":"sizerun"}', 'This is not a Sizerun style file.'],
    ['JSON null', 'null', 'This is not a Sizerun style file.'],
    ['a newer version', '{"format":"sizerun","version":2}', 'made by a newer version of Sizerun'],
    ['a file without styles', writeText([]), 'has no styles in it'],
  ])('names the cause for %s', (_, text, expectedMessage) => {
    expect(() => readText(text)).toThrow(UserError);
    expect(() => readText(text)).toThrow(expectedMessage);
  });

  it.each([
    ['"xMm":80', '"xMm":"80"', 'styles[0].pieces[0].points[1].xMm is wrong'],
    ['"xMm":80', '"xMm":1e999', 'styles[0].pieces[0].points[1].xMm is wrong'],
    ['"kind":"dartTip"', '"kind":"pleat"', 'points[2].kind is wrong'],
    ['"cutQuantity":2', '"cutQuantity":0', 'Expected a number from 1 to 99'],
    ['"step":3', '"step":16', 'sizes[2].step is wrong'],
    ['"step":3', '"step":2.5', 'sizes[2].step is wrong'],
    ['"fromStep":3', '"fromStep":-2', 'Expected size breaks in rising order'],
    ['"fromStep":3', '"fromStep":0', 'Expected size breaks in rising order'],
    ['"name":"Jupe"', '"name":" "', 'styles[1].style.name is wrong'],
    ['"Rev 1"', '"First"', 'Expected a label such as "Rev 2"'],
    ['"id":"dart-tip"', '"id":"hip-rule"', 'two records have the id “hip-rule”'],
    ['"name":"Facing"', '"name":"FRONT"', 'two pieces are named “FRONT”'],
    ['"name":"Sew 1"', '"name":"a"', 'two points of Facing are named “a”'],
    ['"name":"00"', '"name":"0"', 'two sizes are named “0”'],
    [
      '"toPointId":"facing-b"',
      '"toPointId":"hip"',
      '“Waist” uses a point that is not in the style',
    ],
  ])('rejects %s changed to %s', (original, replacement, expectedMessage) => {
    expect(() => readText(VALID_TEXT.replace(original, replacement))).toThrow(expectedMessage);
  });

  it('rejects a style over a limit', () => {
    const pieces = [buildPiece(Array.from({ length: 201 }, (_, index) => [index, 0]))];
    expect(() => readText(writeText([buildStyleTree({ pieces })]))).toThrow(
      'A piece can have at most 200 points.',
    );
  });

  it('sorts the sizes by step', () => {
    const [tree] = readText(
      writeText([buildStyleTree({ sizes: [buildSize('L', 1), buildSize('S', -1)] })]),
    );
    expect(tree.sizes.map((size) => size.name)).toEqual(['S', 'L']);
  });

  it('yields after each piece', () => {
    expect([...parseStyleFile(VALID_TEXT)]).toEqual([0.25, 0.5]);
  });

  it('ignores unknown fields', () => {
    expect(readText(VALID_TEXT.replace('"xMm":80', '"xMm":80,"color":"red"'))).toEqual(
      VERSION_1_STYLES,
    );
  });
});

it('the example says in its notes that it has not been test-sewn', () => {
  expect(loadExampleStyle().pieces[0].notes).toMatch(/learning.*not been test-sewn/s);
});
