const LOWEST_STEP = -15;

/** One color per step from -15 to 15. Each has at least 3:1 contrast on white. */
// prettier-ignore
const SIZE_PALETTE = [
  '#BC0E64', '#9D7852', '#093E6F', '#53360A', '#C159F7',
  '#E04E24', '#8D5E76', '#005B44', '#897301', '#948AB9',
  '#155E75', '#65A30D', '#4338CA', '#059669', '#0284C7',
  '#14141F',
  '#E11D48', '#D97706', '#A21CAF', '#92400E', '#EC4899',
  '#384301', '#6B1A34', '#B98279', '#279DA8', '#483962',
  '#337511', '#656EEF', '#969663', '#9D051C', '#626491',
];

/** The color depends on the step alone, so adding a size recolors no other size. */
export function getSizeColor(step: number): string {
  return SIZE_PALETTE[step - LOWEST_STEP];
}
