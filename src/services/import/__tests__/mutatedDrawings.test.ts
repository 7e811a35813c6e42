import * as fc from 'fast-check';

import type { PatternDraft } from '@app-types/patternImport';
import { auditStyle } from '@services/audit/auditStyle';
import { listPointsWithoutRule } from '@services/records/lookup';
import { createStyleFile, parseStyleFile } from '@services/styleFile/styleFile';
import {
  NEST_DXF,
  PLAIN_DXF,
  SAMPLE_DXF,
  SAMPLE_RUL,
  SAMPLE_SVG,
} from '@test/fixtures/patternFiles';
import { attemptImport } from '@test/importFiles';
import { buildDraftTree, importDxfText, importSvgText } from '@test/patternImports';
import { runTaskSync } from '@utils/task';

type ImportText = (text: string) => PatternDraft;

const RUN_COUNT = 400;
const TOKEN_PATTERN = /(-?[\d.]+|[A-Za-z]+)/;
const REPLACEMENTS = [
  '',
  '0',
  '1',
  '2',
  '3',
  '4',
  '6',
  '8',
  '14',
  '-1',
  '0.01',
  '200',
  '300',
  '9999',
  '1e300',
  'NaN',
  'BLOCK',
  'constructor',
  '\n',
  '"',
  '<',
];

const FILES: [string, string, ImportText][] = [
  ['a sample size', SAMPLE_DXF, (text) => importDxfText(text, SAMPLE_RUL)],
  ['a rule table', SAMPLE_RUL, (text) => importDxfText(SAMPLE_DXF, text)],
  ['a nest', NEST_DXF, importDxfText],
  ['a plain DXF', PLAIN_DXF, importDxfText],
  ['an SVG', SAMPLE_SVG, importSvgText],
];

/** `text` with up to four words or numbers replaced, or with a run of them removed. */
function createMutations(text: string): fc.Arbitrary<string> {
  const parts = text.split(TOKEN_PATTERN);
  const mutation = fc.record({
    tokenIndex: fc.noBias(fc.nat((parts.length >> 1) - 1)),
    replacement: fc.constantFrom(...REPLACEMENTS),
    removedCount: fc.constantFrom(0, 0, 0, 4, 16),
  });
  return fc.array(mutation, { minLength: 1, maxLength: 4 }).map((mutations) => {
    const mutatedParts = [...parts];
    for (const { tokenIndex, replacement, removedCount } of mutations) {
      mutatedParts.splice(2 * tokenIndex + 1, 1 + removedCount, replacement);
    }
    return mutatedParts.join('');
  });
}

describe.each(FILES)('%s', (_, text, importText) => {
  describe('that imports after a mutation', () => {
    const trees = fc
      .sample(createMutations(text), { seed: 6, numRuns: RUN_COUNT })
      .flatMap((mutatedText) => attemptImport(() => importText(mutatedText)) ?? [])
      .map(buildDraftTree);

    it('can be saved and reopened', () => {
      expect.hasAssertions();
      for (const tree of trees) {
        const fileText = Buffer.from(createStyleFile('test', [tree]).content).toString();
        expect(runTaskSync(parseStyleFile(fileText))).toEqual([tree]);
      }
    });

    it('has a base size in the audit', () => {
      const checks = trees.flatMap((tree) => runTaskSync(auditStyle(tree)).checks);
      expect(checks.filter(({ code, passed }) => code === 'baseSize' && passed)).toHaveLength(
        trees.length,
      );
    });

    it('has a rule on every point if it is graded', () => {
      const pieces = trees.filter(({ sizes }) => sizes.length > 1).flatMap((tree) => tree.pieces);
      expect(pieces.flatMap((piece) => listPointsWithoutRule(piece))).toEqual([]);
    });
  });

  it('is never imported in part when it is cut off', () => {
    const completeDraft = importText(text);
    for (let length = 0; length < text.length; length += 1) {
      expect([null, completeDraft]).toContainEqual(
        attemptImport(() => importText(text.slice(0, length))),
      );
    }
  });
});
