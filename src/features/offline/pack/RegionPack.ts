import { parseJson } from './blocks';
import { BoundedCache } from './BoundedCache';
import type { Extent, PackHeader, TableName, TableRoot, TableRows } from './packFormat';
import { TableNode, type TableKey } from './TableNode';

export const PACK_FORMAT_VERSION = 1;
/** "CWPK", read as a little-endian integer. */
const MAGIC = 0x4b505743;
const PREAMBLE_FIELD_COUNT = 4;
/** A node is about 2 kB. */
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

/** An open pack. Opening reads only the header, and a lookup only one path of a table's tree. */
export class RegionPack {
  readonly header: PackHeader;
  /** Keyed by the extent that a cached parent node, or the header, holds. */
  private readonly nodes = new BoundedCache(
    CACHED_NODE_COUNT,
    (extent: Extent) => new TableNode(this.readBlock(extent)),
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
    this.header = this.readJson([headerOffset, headerLength]);
  }

  readBlock([offset, length]: Extent): Uint8Array {
    const bytes = this.reader.readBytes(offset, length);
    if (bytes.length !== length) {
      throw new UnsupportedPackError(`The pack ends before offset=${offset} + length=${length}`);
    }
    return bytes;
  }

  readJson<Value>(extent: Extent): Value {
    return parseJson(this.readBlock(extent));
  }

  findValue<Name extends TableName>(
    table: Name,
    key: TableRows[Name][0],
  ): TableRows[Name][1] | undefined {
    const root = this.header.tables[table];
    let node = this.nodes.getValue(root[0]);
    for (let height = root[1]; height > 0; height--) {
      node = this.nodes.getValue(node.getValue(node.findFloorIndex(key)));
    }
    const index = node.findFloorIndex(key);
    return node.keys[index] === key ? node.getValue(index) : undefined;
  }

  /** Yields the rows from `firstKey` onwards, in ascending order. */
  iterateRows<Name extends TableName>(
    table: Name,
    firstKey: TableRows[Name][0],
  ): Iterable<TableRows[Name]> {
    return this.iterateSubtree<TableRows[Name]>(this.header.tables[table], firstKey);
  }

  private *iterateSubtree<Row>([extent, height]: TableRoot, firstKey: TableKey): Generator<Row> {
    const node = this.nodes.getValue(extent);
    for (let index = node.findFloorIndex(firstKey); index < node.keys.length; index++) {
      const key = node.keys[index]!;
      if (height > 0) {
        yield* this.iterateSubtree<Row>([node.getValue(index), height - 1], firstKey);
      } else if (key >= firstKey) {
        yield [key, node.getValue(index)] as Row;
      }
    }
  }
}
