import { openPack, readPackBytes, searchPack } from '../../../../../dev/testing/packFixtures';
import { PACK_FORMAT_VERSION, RegionPack, UnsupportedPackError } from '../RegionPack';

const FORMAT_VERSION_OFFSET = 4;
const townBytes = readPackBytes('town');

async function countReadBytes(readPack: (pack: RegionPack) => unknown): Promise<number> {
  let byteCount = 0;
  const readBytes = (offset: number, length: number) => {
    byteCount += length;
    return townBytes.subarray(offset, offset + length);
  };
  await readPack(new RegionPack({ readBytes }));
  return byteCount;
}

test('opening reads only the header', async () => {
  expect(await countReadBytes(() => {})).toBeLessThan(1_000);
});

test('a search reads a small part of the pack', async () => {
  const byteCount = await countReadBytes(pack => searchPack(pack, '13 weir road', null));

  expect(byteCount).toBeLessThan(townBytes.length / 10);
});

test('a pack of another format version is refused', () => {
  const bytes = townBytes.slice();
  bytes[FORMAT_VERSION_OFFSET] = PACK_FORMAT_VERSION + 1;

  expect(() => openPack(bytes)).toThrow(UnsupportedPackError);
});

test.each([0, 10, 5_000])('a pack that ends after %i bytes is refused', byteCount => {
  expect(() => openPack(townBytes.slice(0, byteCount))).toThrow(UnsupportedPackError);
});

test('every row of a table is found by its key', () => {
  const pack = openPack(townBytes);
  const rows = [...pack.iterateRows('placesByCellAndKey', '')];

  const foundRows = rows.filter(([key]) => pack.findValue('placesByCellAndKey', key));

  expect(rows.length).toBeGreaterThan(100);
  expect(foundRows).toHaveLength(rows.length);
});
