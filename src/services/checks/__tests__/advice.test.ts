import type { StyleTree } from '@app-types/style';
import { loadExampleStyle } from '@services/styleFile/example';
import { buildStyleTree } from '@test/builders';
import { runTaskSync } from '@utils/task';

import { doubleUnderarmRules, flipCapTopRule } from '../../../../dev/seeds/checkSeeds';
import { listAdvice } from '../advice';

function getAdvice(tree: StyleTree) {
  return runTaskSync(listAdvice(tree, 'mm'));
}

describe('listAdvice', () => {
  it('has none for the example', () => {
    expect(getAdvice(loadExampleStyle())).toEqual([]);
  });

  it('has none for an empty style', () => {
    expect(getAdvice(buildStyleTree())).toEqual([]);
  });

  it('flags only the armhole seam, with its sizes, when the cap top rule is flipped', () => {
    expect(getAdvice(flipCapTopRule(loadExampleStyle()))).toEqual([
      {
        code: 'seamDifference',
        title: 'Armhole to sleeve cap',
        message:
          'Out of tolerance in XS, S, L, XL, 2XL and 3XL. The ease is −11.6 mm in 3XL, and should be 22 mm ± 3.',
        target: { screen: 'seams' },
      },
    ]);
  });

  it('flags the bust, with its sizes, when dx is doubled on both underarm points', () => {
    const advice = getAdvice(doubleUnderarmRules(loadExampleStyle()));

    // Each of the 4 quarters gains 2 x 12.5 + 2 x 15 = 55 mm in 3XL.
    expect(advice.filter(({ code }) => code === 'easeDrift')).toEqual([
      {
        code: 'easeDrift',
        title: 'Finished bust',
        message:
          'The ease drifts by more than 5 mm in XS, S, L, XL, 2XL and 3XL. It is +80.0 mm in M and +300.0 mm in 3XL.',
        target: { screen: 'measurements' },
      },
    ]);
  });

  it('gives lengths in the chosen unit', () => {
    const [{ message }] = runTaskSync(listAdvice(flipCapTopRule(loadExampleStyle()), 'cm'));

    expect(message).toContain('The ease is −1.16 cm in 3XL, and should be 2.2 cm ± 0.3.');
  });
});
