/**
 * Loads values on demand and evicts the oldest. It does not track use, so that a hit costs a
 * search's inner loop only one lookup.
 */
export class BoundedCache<Key, Value> {
  private readonly values = new Map<Key, Value>();

  constructor(
    private readonly capacity: number,
    private readonly loadValue: (key: Key) => Value,
  ) {}

  getValue(key: Key): Value {
    let value = this.values.get(key);
    if (value === undefined) {
      value = this.loadValue(key);
      this.values.set(key, value);
      if (this.values.size > this.capacity) {
        this.values.delete(this.values.keys().next().value!);
      }
    }
    return value;
  }
}
