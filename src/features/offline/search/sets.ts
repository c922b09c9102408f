/** Operations on sets of indexes into a query's words. Hermes lacks the standard set methods. */

export type IndexSet = ReadonlySet<number>;

export function getUnion(first: Iterable<number>, second: Iterable<number>): IndexSet {
  return new Set([...first, ...second]);
}

export function getDifference(indexes: IndexSet, ...excluded: IndexSet[]): IndexSet {
  return new Set([...indexes].filter(index => !excluded.some(set => set.has(index))));
}

export function isSubset(indexes: Iterable<number>, superset: IndexSet): boolean {
  return [...indexes].every(index => superset.has(index));
}

/** Returns the integers from `start` to the exclusive `end`. */
export function listRange(start: number, end: number, step = 1): number[] {
  const values = [];
  for (let value = start; value < end; value += step) {
    values.push(value);
  }
  return values;
}
