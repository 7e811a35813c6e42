/** A spreadsheet would evaluate a text cell that starts like this, so it gets a leading apostrophe. */
export const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

export const RULES_CSV_COLUMNS = [
  'piece',
  'point',
  'order',
  'x_mm',
  'y_mm',
  'rule_name',
  'dx_per_step_mm',
  'dy_per_step_mm',
  'rationale',
] as const;

export function formatBreakHeading(axis: string, step: number): string {
  return `${axis}_from_step_${step}_mm`;
}
