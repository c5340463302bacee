const MIN_AXIS_HKD = 1000;
/** Each of these times a power of ten has a half that is also short to write. */
const AXIS_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round amount that no bar exceeds. */
export function calculateAxisMaxHkd(amountsHkd: number[]): number {
  const largestHkd = Math.max(MIN_AXIS_HKD, ...amountsHkd);
  const magnitude = 10 ** (String(largestHkd).length - 1);
  return Math.min(
    ...AXIS_FACTORS.map((factor) => factor * magnitude).filter((amount) => amount >= largestHkd),
  );
}

export function formatAxisAmount(amountHkd: number): string {
  return amountHkd >= 1000 ? `${amountHkd / 1000}k` : String(amountHkd);
}
