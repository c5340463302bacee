export function findMaxIndex(values: ArrayLike<number>): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index]! > values[maxIndex]!) maxIndex = index;
  }
  return maxIndex;
}

export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}

export function calculateMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? NaN;
}

export function calculateDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]!);
}

/** Returns the largest of the values within `radius` of `index`. */
export function findLocalMax(values: Float32Array, index: number, radius: number): number {
  return Math.max(...values.subarray(Math.max(0, index - radius), index + radius + 1));
}

/** Returns the log odds of `probability`, bounded by mixing in `uncertainty` on both sides. */
export function calculateLogOdds(probability: number, uncertainty: number): number {
  return Math.log((probability + uncertainty) / (1 - probability + uncertainty));
}
