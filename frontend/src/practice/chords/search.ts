/** Returns how many of the ascending items have a key of at most limit, by binary search. */
export function countUpTo<Item>(
  items: readonly Item[],
  limit: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getKey(items[middle]!) <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** values must be ascending. */
export function findNearestIndex(values: readonly number[], target: number): number {
  const nextIndex = countUpTo(values, target, Number);
  const previous = values[nextIndex - 1] ?? -Infinity;
  const next = values[nextIndex] ?? Infinity;
  return target - previous <= next - target ? nextIndex - 1 : nextIndex;
}
