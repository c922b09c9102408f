/** The two encodings of a pack's blocks, as server/clearway/region_packs/writer.py writes them. */

const ALIGNMENT_BYTES = 4;
const ARRAY_HEADER_SIZE_BYTES = 8;
const MAX_ARGUMENT_COUNT = 8192;

export type IntegerArray = Uint8Array | Uint16Array | Int32Array;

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
  let headerOffset = byteOffset;

  function readNextArray(): IntegerArray {
    const itemSize = view.getUint32(headerOffset, true);
    const length = view.getUint32(headerOffset + Uint32Array.BYTES_PER_ELEMENT, true);
    const offset = headerOffset + ARRAY_HEADER_SIZE_BYTES;
    headerOffset = offset + Math.ceil((itemSize * length) / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
    switch (itemSize) {
      case Uint8Array.BYTES_PER_ELEMENT:
        return new Uint8Array(buffer, offset, length);
      case Uint16Array.BYTES_PER_ELEMENT:
        return new Uint16Array(buffer, offset, length);
      default:
        return new Int32Array(buffer, offset, length);
    }
  }

  const entries = names.map(name => [name, readNextArray()]);
  return Object.fromEntries(entries) as Record<Name, IntegerArray>;
}
