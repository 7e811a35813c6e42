/** Rounds half away from zero, and never returns negative zero. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return (Math.sign(value) * Math.round(Math.abs(value) * factor)) / factor + 0;
}

/** Removes the binary rounding error of arithmetic on decimals: 0.30000000000000004 becomes 0.3. */
export function removeRoundingError(value: number): number {
  return roundToDecimals(value, 9);
}
