import { parseJson, readArrays, type IntegerArray } from './blocks';

export type TableKey = string | number;

const ARRAY_NAMES = ['keyBytes', 'valueBounds', 'valueBytes'] as const;

/** A node of a table's tree. A lookup needs one of its values, so each is parsed on demand. */
export class TableNode {
  /** In ascending order. */
  readonly keys: TableKey[];
  private readonly arrays: Record<(typeof ARRAY_NAMES)[number], IntegerArray>;
  private readonly parsedValues: unknown[] = [];

  constructor(bytes: Uint8Array) {
    this.arrays = readArrays(bytes, ARRAY_NAMES);
    this.keys = parseJson(this.arrays.keyBytes);
  }

  getValue<Value>(index: number): Value {
    return (this.parsedValues[index] ??= this.parseValue(index)) as Value;
  }

  /** Returns the index of the last key that is at most `key`, or 0 if there is none. */
  findFloorIndex(key: TableKey): number {
    const { keys } = this;
    let lowIndex = 0;
    let highIndex = keys.length - 1;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex + 1) >> 1;
      if (keys[middleIndex]! <= key) {
        lowIndex = middleIndex;
      } else {
        highIndex = middleIndex - 1;
      }
    }
    return lowIndex;
  }

  private parseValue(index: number): unknown {
    const { valueBounds, valueBytes } = this.arrays;
    return parseJson(valueBytes.subarray(valueBounds[index], valueBounds[index + 1]));
  }
}
