import { formatEditDate } from '../dates';

it.each([
  ['Today', new Date(2027, 0, 9, 0, 1)],
  ['Yesterday', new Date(2027, 0, 8, 23, 59)],
  ['7 Jan 2027', new Date(2027, 0, 7, 23, 59)],
])('formatEditDate gives "%s" by local calendar days', (expectedText, editDate) => {
  expect(formatEditDate(editDate.toISOString(), new Date(2027, 0, 9, 0, 5))).toBe(expectedText);
});
