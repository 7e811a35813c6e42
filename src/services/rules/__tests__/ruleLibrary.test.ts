import { buildRule, buildStyleTree } from '@test/builders';
import { buildRectangle } from '@test/shapeBuilders';

import { listLibraryEntries } from '../ruleLibrary';

describe('listLibraryEntries', () => {
  it('merges rules only when both name and movement are equal', () => {
    const piece = buildRectangle({
      C: { rule: buildRule(5, 0) },
      D: { rule: buildRule(0, 0, { name: 'Hem' }) },
    });

    const entries = listLibraryEntries(buildStyleTree({ pieces: [piece] }));

    expect(entries.map(({ point }) => point.name)).toEqual(['A', 'C', 'D']);
  });
});
