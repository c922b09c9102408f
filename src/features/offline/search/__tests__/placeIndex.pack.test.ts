import { openPack, readFixture, readPackBytes } from '../../../../../dev/testing/packFixtures';
import type { Position } from '../../../../shared/api/generated';
import { findNamedPlaces } from '../placeIndex';

interface NamesakeCase {
  centre: Position;
  /** The names of the 16 nearest of the 900 cafes. */
  expected: string[];
}

const cases = readFixture<NamesakeCase[]>('cafes');
const pack = openPack(readPackBytes('cafes'));

async function findCafeNames(centre: Position): Promise<string[]> {
  const search = { pack, bias: centre, yieldControl: () => Promise.resolve() };
  const places = await findNamedPlaces(search, ['cafe'], [], centre);
  return places.map(place => place.label);
}

test.each(cases)('a common key finds the places nearest to $centre', async testCase => {
  const names = await findCafeNames(testCase.centre);

  expect(new Set(names)).toEqual(new Set(testCase.expected));
});

test('the row of a common key holds only a sample of its places', () => {
  const [entryCount, sample] = pack.findValue('placesByKey', 'cafe')!;

  expect([entryCount, sample.length]).toEqual([900, 128]);
});
