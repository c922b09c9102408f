/** The two encodings of a pack's blocks, as server/clearway/region_packs/writer.py writes them. */

const ALIGNMENT_BYTES = 4;
const ARRAY_HEADER_SIZE_BYTES = 8;
const MAX_ARGUMENT_COUNT = 8192;

export type IntegerArray = Uint8Array | Uint16Array | Int32Array;

type ArrayType = new (buffer: ArrayBufferLike, offset: number, length: number) => IntegerArray;

const ARRAY_TYPES_BY_ITEM_SIZE: Record<number, ArrayType> = {
  1: Uint8Array,
  2: Uint16Array,
  4: Int32Array,
};

/** Pack JSON is ASCII. This avoids TextDecoder, which Expo implements in JavaScript. */
export function parseJson<Value>(bytes: IntegerArray): Value {
  let text = '';
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    const codes = bytes.subarray(start, start + MAX_ARGUMENT_COUNT);
    text += Reflect.apply(String.fromCharCode, null, codes);
  }
  return JSON.parse(text) as Value;
}

/** Returns the block's arrays as views of `bytes`, which it holds in the order of `names`. */
export function readArrays<Name extends string>(
  { buffer, byteOffset }: Uint8Array,
  names: readonly Name[],
): Record<Name, IntegerArray> {
  const view = new DataView(buffer);
  const arrays: Record<string, IntegerArray> = {};
  let headerOffset = byteOffset;
  for (const name of names) {
    const itemSize = view.getUint32(headerOffset, true);
    const length = view.getUint32(headerOffset + Uint32Array.BYTES_PER_ELEMENT, true);
    const offset = headerOffset + ARRAY_HEADER_SIZE_BYTES;
    arrays[name] = new ARRAY_TYPES_BY_ITEM_SIZE[itemSize]!(buffer, offset, length);
    headerOffset = offset + Math.ceil((itemSize * length) / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  }
  return arrays;
}
