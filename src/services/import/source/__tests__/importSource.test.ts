import type { InputFile } from '@app-types/files';
import { buildInputFile, buildZip } from '@test/importFiles';
import { runTaskSync } from '@utils/task';

import { attachRuleTable, openImportSource } from '../importSource';
import { readPickedFiles } from '../pickedFiles';

const MEGABYTE = 1024 * 1024;
const DXF = '  0\nSECTION\n  2\nBLOCKS\n  0\nENDSEC\n  0\nEOF\n';
const RUL = 'UNITS: METRIC\nGRADE RULE TABLE: Top\nRULE: DELTA 1\n0, 0\n';
const SVG = '<?xml version="1.0"?>\n<!-- Note -->\n<svg xmlns="http://www.w3.org/2000/svg"/>';

function openSource(...files: InputFile[]) {
  return runTaskSync(openImportSource(files));
}

describe('size limit', () => {
  function buildLargeFile(name: string, byteCount: number) {
    return { name, byteCount, readBytes: jest.fn(async () => new Uint8Array()) };
  }

  test('rejects a file over 50 MB without reading it', async () => {
    const file = buildLargeFile('big.dxf', 50 * MEGABYTE + 1);
    await expect(readPickedFiles([file])).rejects.toThrow('big.dxf is over 50 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('reads a file of exactly 50 MB', async () => {
    await expect(readPickedFiles([buildLargeFile('big.dxf', 50 * MEGABYTE)])).resolves.toHaveLength(
      1,
    );
  });

  test('rejects files that exceed 50 MB together', async () => {
    const files = ['a.dxf', 'a.rul'].map((name) => buildLargeFile(name, 30 * MEGABYTE));
    await expect(readPickedFiles(files)).rejects.toThrow('Together these files are over 50 MB');
  });
});

describe('format', () => {
  test.each([
    ['TOP.DXF', DXF, 'dxf'],
    ['download', DXF, 'dxf'],
    ['top.dxf.txt', `999\r\nComment\r\n${DXF}`, 'dxf'],
    ['top.dxf', SVG, 'svg'],
    ['top.bin', '\uFEFF {"format":"sizerun"}', 'styleFile'],
    ['sizes.TSV', 'Size\tBust\n', 'csv'],
  ])('of %s is recognized', (name, text, expectedFormat) => {
    expect(openSource(buildInputFile(name, text)).format).toBe(expectedFormat);
  });

  test('UTF-16 with a byte order mark is decoded', () => {
    const bytes = Buffer.from('\uFEFFGröße\tBrust\n', 'utf16le');
    expect(openSource(buildInputFile('sizes.txt', bytes)).file.text).toBe('Größe\tBrust\n');
  });

  test.each([
    ['top.dxf', '', 'top.dxf is empty'],
    ['sizes.csv', '\uFEFF \r\n', 'sizes.csv is empty'],
    ['top.dxf', 'AutoCAD Binary DXF\r\n\x1a\0', 'is a binary DXF file'],
    ['top.svg', '\x89PNG\0\0', 'holds binary data'],
    ['sizes.xlsx', 'PK\x03\x04\0', 'Save the sheet as CSV'],
    ['top.pdf', '%PDF-1.7', 'Save it as plain SVG or DXF'],
    ['photo.jpg', 'JFIF\0', 'is not a DXF, RUL, SVG, CSV, zip or Sizerun style file'],
    ['top.rul', RUL, 'Choose it together with its DXF file'],
  ])('%s with %j is rejected with its cause', (name, text, expectedMessage) => {
    expect(() => openSource(buildInputFile(name, text))).toThrow(expectedMessage);
  });
});

describe('pairing', () => {
  const dxf = buildInputFile('top.dxf', DXF);

  test('a single RUL file is paired whatever its name', () => {
    expect(openSource(buildInputFile('rules.rul', RUL), dxf).ruleTable?.name).toBe('rules.rul');
  });

  test('the name decides among several RUL files', () => {
    const source = openSource(
      dxf,
      buildInputFile('skirt.rul', RUL),
      buildInputFile('TOP.RUL', RUL),
    );
    expect(source).toMatchObject({
      ruleTable: { name: 'TOP.RUL' },
      warnings: ['Files left out: skirt.rul.'],
    });
  });

  test('several RUL files of other names are rejected', () => {
    const ruleTables = ['a.rul', 'b.rul'].map((name) => buildInputFile(name, RUL));
    expect(() => openSource(dxf, ...ruleTables)).toThrow('Choose only the one for top.dxf');
  });

  test('two DXF files are rejected', () => {
    expect(() => openSource(dxf, buildInputFile('skirt.dxf', DXF))).toThrow(
      'top.dxf and skirt.dxf are separate imports',
    );
  });

  test('a file of another format cannot be attached as the RUL file', () => {
    const task = attachRuleTable(openSource(dxf), [buildInputFile('top.svg', SVG)]);
    expect(() => runTaskSync(task)).toThrow('top.svg is not a RUL file');
  });
});

describe('zip', () => {
  function openZip(bytes: Uint8Array) {
    return openSource(buildInputFile('top.zip', bytes));
  }

  test('gives a DXF with its RUL and ignores system entries', () => {
    const zip = buildZip({
      'top/': '',
      'top/top.dxf': DXF,
      'top/top.rul': RUL,
      'top/.DS_Store': '\0',
      'top/Thumbs.db': '\0',
      '__MACOSX/top/._top.dxf': '\0',
    });
    expect(openZip(zip)).toMatchObject({
      file: { name: 'top.dxf', text: DXF },
      ruleTable: { name: 'top.rul', text: RUL },
      warnings: [],
    });
  });

  test('lists its other files as left out', () => {
    const zip = buildZip({ 'top.dxf': DXF, 'readme.txt': 'Hello', 'photo.jpg': '\0' });
    expect(openZip(zip).warnings).toEqual(['Files left out: readme.txt and photo.jpg.']);
  });

  test('is rejected when it expands past 50 MB', () => {
    const zip = buildZip({ 'top.dxf': new Uint8Array(50 * MEGABYTE + 1) });
    expect(() => openZip(zip)).toThrow('top.zip expands to over 50 MB');
  });

  test('is rejected when it is truncated', () => {
    expect(() => openZip(buildZip({ 'top.dxf': DXF }).slice(0, -30))).toThrow('cut off');
  });

  test('is rejected when it has no supported file', () => {
    expect(() => openZip(buildZip({ 'photo.jpg': '\0' }))).toThrow('top.zip has no DXF');
  });
});
