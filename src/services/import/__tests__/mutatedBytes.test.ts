import * as fc from 'fast-check';

import type { InputFile } from '@app-types/files';
import { auditStyle } from '@services/audit/auditStyle';
import { exportRulesCsv } from '@services/export/rulesCsv';
import { exportSizeChartCsv } from '@services/export/sizeChartCsv';
import { findIntegrityProblem } from '@services/styleFile/integrity';
import { createStyleFile } from '@services/styleFile/styleFile';
import { styleTreeSchema } from '@services/styleFile/styleSchema';
import { buildTriangleStyle } from '@test/builders';
import { attemptImport, buildInputFile, buildZip, joinLines } from '@test/importFiles';
import { runTaskSync } from '@utils/task';

import { importWithDefaults } from '../../../../dev/scripts/importWithDefaults';

const RUN_OPTIONS = { seed: 20270109, numRuns: 1000 };
const TOKENS = [
  '',
  ',',
  ';',
  '"',
  '\n',
  '\r',
  '\0',
  '-',
  '.',
  '0',
  '9999999999',
  '1e99',
  'null',
  '}',
  '[',
  'cm',
  'Size',
  'é',
];

const tree = buildTriangleStyle();
const rulesCsv = exportRulesCsv(tree).content;
const FILES = [
  buildInputFile('rules.csv', rulesCsv),
  buildInputFile('columns.csv', runTaskSync(exportSizeChartCsv(tree)).content),
  buildInputFile(
    'rows.csv',
    joinLines('Chart', 'Size;Bust;Waist', 'S;88,5;70', 'M;92;74', 'L;96;78'),
  ),
  buildInputFile('style.sizerun.json', createStyleFile('style', [tree]).content),
  buildInputFile('rules.zip', buildZip({ 'rules.csv': rulesCsv })),
];

function mutateFile({ name, bytes }: InputFile): fc.Arbitrary<InputFile> {
  const splice = fc.record({
    start: fc.nat(bytes.length),
    deleteCount: fc.oneof({ arbitrary: fc.nat(3), weight: 5 }, fc.nat(bytes.length)),
    insertedBytes: fc.oneof(
      fc.constantFrom(...TOKENS).map((token) => new TextEncoder().encode(token)),
      fc.uint8Array({ maxLength: 3 }),
    ),
  });
  return fc.noBias(fc.array(splice, { minLength: 1, maxLength: 3 })).map((splices) => {
    const mutatedBytes = [...bytes];
    for (const { start, deleteCount, insertedBytes } of splices) {
      mutatedBytes.splice(start, deleteCount, ...insertedBytes);
    }
    return { name, bytes: Uint8Array.from(mutatedBytes) };
  });
}

test.each(FILES)('a mutation of $name ends in a valid style or a message', (file) => {
  const property = fc.property(mutateFile(file), (mutatedFile) => {
    const importedTree = attemptImport(() => importWithDefaults([mutatedFile]).tree);
    if (!importedTree) return;
    expect(styleTreeSchema.safeParse(importedTree).error).toBeUndefined();
    expect(findIntegrityProblem(importedTree)).toBeNull();
    expect(runTaskSync(auditStyle(importedTree)).checks).toHaveLength(5);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a mutation of a zip never changes the imported pieces', () => {
  const zip = buildInputFile('rules.zip', buildZip({ 'rules.csv': rulesCsv }));
  const expectedPieces = importWithDefaults([zip]).tree.pieces;
  const property = fc.property(mutateFile(zip), (mutatedZip) => {
    const pieces = attemptImport(() => importWithDefaults([mutatedZip]).tree.pieces);
    expect(pieces ?? expectedPieces).toEqual(expectedPieces);
  });
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 5000 });
});
