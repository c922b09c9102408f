import { parseJson } from './blocks';
import { BoundedCache } from './BoundedCache';
import type { Extent, PackHeader, TableName, TableRoot, TableRows } from './packFormat';

export const PACK_FORMAT_VERSION = 1;
/** "CWPK", read as a little-endian integer. */
const MAGIC = 0x4b505743;
const PREAMBLE_FIELD_COUNT = 4;
/** A node is about 2 kB of JSON. */
const CACHED_NODE_COUNT = 512;

/** Random access to a pack's file. */
interface PackReader {
  /** The result is kept, so it must not be a buffer that a later call overwrites. */
  readBytes(offset: number, length: number): Uint8Array;
}

/** The file is not a pack, or is one of another format version. */
export class UnsupportedPackError extends Error {
  override readonly name = 'UnsupportedPackError';
}

type TableKey = string | number;
type TableNode = [key: TableKey, value: unknown][];

/** An open pack. Opening reads only the header, and a lookup only one path of a table's tree. */
export class RegionPack {
  readonly header: PackHeader;
  /** Keyed by the extent that a cached parent node, or the header, holds. */
  private readonly nodes = new BoundedCache(CACHED_NODE_COUNT, (extent: Extent) =>
    parseJson(this.readBlock(extent)),
  );

  constructor(private readonly reader: PackReader) {
    const preamble = this.readBlock([0, PREAMBLE_FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT]);
    const fields = new Uint32Array(preamble.buffer, preamble.byteOffset, PREAMBLE_FIELD_COUNT);
    const [magic, formatVersion, headerOffset = 0, headerLength = 0] = fields;
    if (magic !== MAGIC || formatVersion !== PACK_FORMAT_VERSION) {
      throw new UnsupportedPackError(
        `Expected a pack of format ${PACK_FORMAT_VERSION}; ` +
          `found magic=${magic}, formatVersion=${formatVersion}`,
      );
    }
    this.header = parseJson(this.readBlock([headerOffset, headerLength]));
  }

  readBlock([offset, length]: Extent): Uint8Array {
    const bytes = this.reader.readBytes(offset, length);
    if (bytes.length !== length) {
      throw new UnsupportedPackError(`The pack ends before offset=${offset} + length=${length}`);
    }
    return bytes;
  }

  readJson<Value>(extent: Extent): Value {
    return this.nodes.getValue(extent) as Value;
  }

  findValue<Name extends TableName>(
    table: Name,
    key: TableRows[Name][0],
  ): TableRows[Name][1] | undefined {
    let [extent, height] = this.header.tables[table];
    for (; height > 0; height--) {
      const children = this.readJson<[TableKey, Extent][]>(extent);
      extent = children[findFloorIndex(children, key)]![1];
    }
    const rows = this.readJson<TableRows[Name][]>(extent);
    const row = rows[findFloorIndex(rows, key)];
    return row?.[0] === key ? row[1] : undefined;
  }

  /** Yields the rows from `firstKey` onwards, in ascending order. */
  iterateRows<Name extends TableName>(
    table: Name,
    firstKey: TableRows[Name][0],
  ): Iterable<TableRows[Name]> {
    return this.iterateSubtree<TableRows[Name]>(this.header.tables[table], firstKey);
  }

  private *iterateSubtree<Row extends TableNode[number]>(
    [extent, height]: TableRoot,
    firstKey: TableKey,
  ): Generator<Row> {
    if (height === 0) {
      yield* this.readJson<Row[]>(extent).filter(row => row[0] >= firstKey);
      return;
    }
    const children = this.readJson<[TableKey, Extent][]>(extent);
    for (const [, childExtent] of children.slice(findFloorIndex(children, firstKey))) {
      yield* this.iterateSubtree<Row>([childExtent, height - 1], firstKey);
    }
  }
}

/** Returns the index of the last row whose key is at most `key`, or 0 if there is none. */
function findFloorIndex(node: TableNode, key: TableKey): number {
  let lowIndex = 0;
  let highIndex = node.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (node[middleIndex]![0] <= key) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}
