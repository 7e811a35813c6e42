import { createSpacer, paginateSections, type Section } from '../blocks';

function buildSection(rowCount: number): Section {
  return {
    header: createSpacer(20),
    rows: Array.from({ length: rowCount }, () => createSpacer(10)),
  };
}

function listPageHeightsMm(sections: Section[]): number[] {
  return paginateSections(sections, 100).map((page) => page.heightMm);
}

describe('paginateSections', () => {
  it('repeats the header above rows that continue on another page', () => {
    expect(listPageHeightsMm([buildSection(10)])).toEqual([100, 40]);
  });

  it('does not leave a header at the bottom of a page without its first rows', () => {
    expect(listPageHeightsMm([buildSection(5), buildSection(4)])).toEqual([70, 60]);
  });
});
