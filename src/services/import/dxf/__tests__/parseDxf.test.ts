import { writeAamaFile } from '@test/dxfBuilders';
import { NEST_DXF, SAMPLE_DXF } from '@test/fixtures/patternFiles';
import { importDxfText } from '@test/patternImports';

import { importDxf } from '../importDxf';

it.each<[string, (text: string) => string]>([
  ['CRLF', (text) => text.replace(/\n/g, '\r\n')],
  ['CR', (text) => text.replace(/\n/g, '\r')],
  ['padded lines', (text) => text.replace(/\n/g, '  \n  ')],
  ['a leading comment', (text) => `999\nexported today\n${text}`],
  ['leading blank lines', (text) => `\n \n${text}`],
  ['bytes after EOF', (text) => `${text}\x1A\nmore\n`],
  ['a DOS end-of-file mark on the last line', (text) => `${text.trimEnd()}\x1A`],
  ['no EOF record', (text) => text.replace('0\nEOF\n', '')],
  ['decimal commas', (text) => text.replace(/(\d)\.(\d)/g, '$1,$2')],
])('gives the same draft with %s', (_, changeText) => {
  expect(importDxfText(changeText(NEST_DXF))).toEqual(importDxfText(NEST_DXF));
});

it.each([
  ['an empty file', '', 'test.dxf is not a DXF text file.'],
  ['other text', 'Dear factory,\nhere is the pattern.', 'test.dxf is not a DXF text file.'],
  ['a truncated file', SAMPLE_DXF.slice(0, 600), 'test.dxf is cut off before its end.'],
  ['a file that ends after its blocks', SAMPLE_DXF.split('0\nSECTION\n2\nENTITIES')[0], 'cut off'],
  [
    'a coordinate that is no number',
    SAMPLE_DXF.replace('\n220\n', '\n2x0\n'),
    /line \d+: “2x0” is not a number/,
  ],
  [
    'a coordinate that cannot be stored',
    SAMPLE_DXF.replace('\n220\n', '\n1e30\n'),
    'over 200 m across',
  ],
  ['a file without pieces', writeAamaFile([]), 'test.dxf has no closed outline'],
])('rejects %s', (_, text, expectedMessage) => {
  expect(() => importDxfText(text)).toThrow(expectedMessage);
});

it('yields ascending progress up to 1', () => {
  const fractions = [...importDxf({ name: 'test.dxf', text: NEST_DXF }, null, null)];
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
