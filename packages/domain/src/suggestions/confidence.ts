/** Returns `confidence` (0 to 1) as a whole percentage, with halves rounded up. */
export function getConfidencePercentage(confidence: number): number {
  // 0.285 * 100 is 28.499999999999996 in binary floating point; 15 digits restore the decimal value.
  return Math.round(Number((confidence * 100).toPrecision(15)));
}
