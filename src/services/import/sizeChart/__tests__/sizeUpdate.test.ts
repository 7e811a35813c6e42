import type { Size } from '@app-types/style';
import { buildSize, buildTriangleStyle } from '@test/builders';

import { applySizeUpdate, computeSizeUpdate } from '../sizeUpdate';

const MERGING = { isReplacing: false, baseSizeName: 'M' };

function listSteps(sizes: readonly Size[]) {
  return sizes.map(({ name, step }) => `${name} ${step}`);
}

test('a size of the same name keeps its id, step and blank measurements', () => {
  const storedSize = buildSize('M', 0, { bustMm: 900, waistMm: 740 });
  const sizeUpdate = computeSizeUpdate(
    buildTriangleStyle({ sizes: [storedSize] }),
    [buildSize('m', 2, { bustMm: 920 })],
    MERGING,
  );
  expect(sizeUpdate.sizes).toEqual([{ ...storedSize, bustMm: 920 }]);
});

test('a new size keeps its distance from the nearest shared size', () => {
  const sizeUpdate = computeSizeUpdate(
    buildTriangleStyle(),
    [buildSize('L', -1), buildSize('XL', 0)],
    MERGING,
  );
  expect(listSteps(sizeUpdate.sizes)).toEqual(['S -1', 'M 0', 'L 1', 'XL 2']);
});

test('a new size cannot take the step of a stored size', () => {
  const sizeUpdate = computeSizeUpdate(buildTriangleStyle(), [buildSize('12', 0)], {
    ...MERGING,
    baseSizeName: '12',
  });
  expect(sizeUpdate.problem).toContain('12 would share step 0 with M');
});

test('the base size is never guessed for a style that has pieces', () => {
  const sizeUpdate = computeSizeUpdate(buildTriangleStyle(), [buildSize('12', 0)], {
    ...MERGING,
    isReplacing: true,
  });
  expect(sizeUpdate.problem).toContain('Choose the base size');
});

test('replacing reports the sizes that are removed or moved', () => {
  const sizeUpdate = computeSizeUpdate(buildTriangleStyle(), [buildSize('L', 0)], {
    isReplacing: true,
    baseSizeName: 'L',
  });
  expect(sizeUpdate.warnings).toEqual([
    'Sizes removed from the style: S and M.',
    'These sizes move to another step, so their outlines change: L.',
  ]);
});

test('31 sizes exceed the limit', () => {
  const sizes = Array.from({ length: 31 }, (_, index) => buildSize(String(index), index - 15));
  expect(computeSizeUpdate(null, sizes, MERGING).problem).toBe(
    'A style can have at most 30 sizes. Leave out 1.',
  );
});

test('a step beyond 15 exceeds the limit', () => {
  expect(computeSizeUpdate(null, [buildSize('9XL', 16)], MERGING).problem).toContain(
    'more than 15 steps',
  );
});

test('only added sizes get new ids', () => {
  const tree = buildTriangleStyle();
  const sizeUpdate = computeSizeUpdate(tree, [buildSize('L', 1), buildSize('XL', 2)], MERGING);
  const { sizes } = applySizeUpdate(tree, sizeUpdate, () => 'new-id');
  expect(sizes.map(({ id }) => id)).toEqual([...tree.sizes.map(({ id }) => id), 'new-id']);
});
