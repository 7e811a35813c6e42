/** Lengths are shown to 0.1 mm, so a smaller excess would flag a figure that reads as in tolerance. */
const MIN_FLAGGED_EXCESS_MM = 0.05;

export function exceedsTolerance(deviationMm: number, toleranceMm: number): boolean {
  return Math.abs(deviationMm) - toleranceMm >= MIN_FLAGGED_EXCESS_MM;
}
