import type { Size } from '@app-types/style';
import { buildSize, buildTriangleStyle } from '@test/builders';

import { applySizePlan, planSizes } from '../sizePlan';

const MERGING = { isReplacing: false, baseSizeName: 'M' };

function listSteps(sizes: readonly Size[]) {
  return sizes.map(({ name, step }) => `${name} ${step}`);
}

test('a size of the same name keeps its id, step and blank measurements', () => {
  const storedSize = buildSize('M', 0, { bustMm: 900, waistMm: 740 });
  const plan = planSizes(
    buildTriangleStyle({ sizes: [storedSize] }),
    [buildSize('m', 2, { bustMm: 920 })],
    MERGING,
  );
  expect(plan.sizes).toEqual([{ ...storedSize, bustMm: 920 }]);
});

test('a new size keeps its distance from the nearest shared size', () => {
  const plan = planSizes(buildTriangleStyle(), [buildSize('L', -1), buildSize('XL', 0)], MERGING);
  expect(listSteps(plan.sizes)).toEqual(['S -1', 'M 0', 'L 1', 'XL 2']);
});

test('a new size cannot take the step of a stored size', () => {
  const plan = planSizes(buildTriangleStyle(), [buildSize('12', 0)], {
    ...MERGING,
    baseSizeName: '12',
  });
  expect(plan.problem).toContain('12 would share step 0 with M');
});

test('the base size is never guessed for a style that has pieces', () => {
  const plan = planSizes(buildTriangleStyle(), [buildSize('12', 0)], {
    ...MERGING,
    isReplacing: true,
  });
  expect(plan.problem).toContain('Choose the base size');
});

test('replacing reports the sizes that are removed or moved', () => {
  const plan = planSizes(buildTriangleStyle(), [buildSize('L', 0)], {
    isReplacing: true,
    baseSizeName: 'L',
  });
  expect(plan.warnings).toEqual([
    'Sizes removed from the style: S and M.',
    'These sizes move to another step, so their outlines change: L.',
  ]);
});

test('31 sizes exceed the limit', () => {
  const sizes = Array.from({ length: 31 }, (_, index) => buildSize(String(index), index - 15));
  expect(planSizes(null, sizes, MERGING).problem).toBe(
    'A style can have at most 30 sizes. Leave out 1.',
  );
});

test('a step beyond 15 exceeds the limit', () => {
  expect(planSizes(null, [buildSize('9XL', 16)], MERGING).problem).toContain('more than 15 steps');
});

test('only added sizes get new ids', () => {
  const tree = buildTriangleStyle();
  const plan = planSizes(tree, [buildSize('L', 1), buildSize('XL', 2)], MERGING);
  const { sizes } = applySizePlan(tree, plan, () => 'new-id');
  expect(sizes.map(({ id }) => id)).toEqual([...tree.sizes.map(({ id }) => id), 'new-id']);
});
