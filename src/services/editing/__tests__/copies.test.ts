import type { StyleTree } from '@app-types/style';
import { createTestId } from '@test/builders';
import { VERSION_1_STYLES } from '@test/storage/version1Styles';

import { copyImportedStyles, createRevision } from '../copies';

const [revision, parent] = VERSION_1_STYLES;
const ID_PATTERN = /(?<="(?:id|\w+Id)":")[^"]+/g;

function serializeRecords({ style, ...records }: StyleTree): string {
  return JSON.stringify(records);
}

function listIds(tree: StyleTree): string[] {
  return serializeRecords(tree).match(ID_PATTERN) ?? [];
}

/** The records with each id replaced by the index of its first occurrence. */
function normalizeIds(tree: StyleTree): unknown {
  const ids = listIds(tree);
  return JSON.parse(serializeRecords(tree).replace(ID_PATTERN, (id) => String(ids.indexOf(id))));
}

describe.each([
  ['createRevision', createRevision(revision, [], createTestId, '2027-01-09T12:00:00.000Z')],
  ['copyImportedStyles', copyImportedStyles([revision], createTestId)[0]],
])('the copy from %s', (_, copy) => {
  it('has the same records and references', () => {
    expect(normalizeIds(copy)).toEqual(normalizeIds(revision));
  });

  it('shares no id with its source', () => {
    expect(listIds(copy).filter((id) => listIds(revision).includes(id))).toEqual([]);
  });
});

describe('copyImportedStyles', () => {
  it('keeps the links among the imported styles', () => {
    const [revisionCopy, parentCopy] = copyImportedStyles([revision, parent], createTestId);
    expect(revisionCopy.style).toMatchObject({
      parentStyleId: parentCopy.style.id,
      familyId: parentCopy.style.familyId,
    });
  });

  it('cuts the links to a style that is not imported', () => {
    const [{ style }] = copyImportedStyles([revision], createTestId);
    expect(style).toMatchObject({
      parentStyleId: null,
      familyId: expect.not.stringMatching('skirt'),
    });
  });

  it('gives different ids to two styles that have the same ids in the file', () => {
    const [first, second] = copyImportedStyles([revision, revision], createTestId).map((tree) => [
      tree.style.id,
      ...listIds(tree),
    ]);
    expect(first.filter((id) => second.includes(id))).toEqual([]);
  });
});
