import { formatCount, formatList, joinCaption, truncateText } from '../text';

it.each([
  [0, '0 pieces'],
  [1, '1 piece'],
  [12000, '12,000 pieces'],
])('formatCount writes %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'piece')).toBe(expectedText);
});

it.each([
  [['S'], 'S'],
  [['S', 'M'], 'S and M'],
  [['S', 'M', 'L'], 'S, M and L'],
])('formatList writes %j as "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

it('joinCaption skips the empty parts', () => {
  expect(joinCaption('Front', '', null, false, 'Cut 2')).toBe('Front · Cut 2');
});

it('truncateText does not split a surrogate pair', () => {
  expect(truncateText('🧵🧵🧵', 2)).toBe('🧵🧵');
});
