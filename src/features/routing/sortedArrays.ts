export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index=${index} is outside an array of length=${items.length}`);
  }
  return item;
}

/**
 * Binary search for the first of the sorted `intervals` that ends after `value`.
 * Returns the last index if none does.
 */
export function findIntervalIndex<Interval>(
  intervals: readonly Interval[],
  value: number,
  getEnd: (interval: Interval) => number,
): number {
  let lowIndex = 0;
  let highIndex = intervals.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getEnd(getItemAt(intervals, middleIndex)) > value) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}
