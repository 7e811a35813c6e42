import { setTextFraction, setTextSign } from '../numberText';

it.each([
  ['', true, '-'],
  ['1,50', true, '-1,50'],
  ['+2', true, '-2'],
  ['−2', false, '2'],
  ['-1 1/2', false, '1 1/2'],
])('setTextSign turns "%s" with isNegative %s into "%s"', (text, isNegative, expectedText) => {
  expect(setTextSign(text, isNegative)).toBe(expectedText);
});

it.each([
  ['', '3/8'],
  ['0', '3/8'],
  ['-', '-3/8'],
  ['12', '12 3/8'],
  ['1 1/4', '1 3/8'],
  ['11/16', '3/8'],
  ['-2.5', '-2 3/8'],
  ['1½', '1 3/8'],
])('setTextFraction turns "%s" into "%s"', (text, expectedText) => {
  expect(setTextFraction(text, '3/8')).toBe(expectedText);
});
