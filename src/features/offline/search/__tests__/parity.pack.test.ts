import {
  IMPORTED_MAP_NAMES,
  openPack,
  readFixture,
  readPackBytes,
  searchPack,
} from '../../../../../dev/testing/packFixtures';
import type { NearestAddress, PlaceResult, Position } from '../../../../shared/api/generated';
import { zPlaceResult } from '../../../../shared/api/generated/zod.gen';
import { getNearestAddress } from '../nearby';

const NO_ADDRESS_M = 1_000;

interface SearchCase {
  request: { query: string; biasPosition: Position };
  expected: PlaceResult | null;
}

interface PlaceCases {
  /** By the form of the query: abbreviated, reordered, with a typo and so on. */
  searches: Record<string, SearchCase[]>;
  nearestAddresses: { position: Position; expected: NearestAddress | null }[];
}

/** Omits the position, because SQL and Python may round its seventh decimal differently. */
function summariseAnswer(query: string, place?: PlaceResult | null) {
  return { query, place: place ? zPlaceResult.omit({ lat: true, lon: true }).parse(place) : null };
}

describe.each(IMPORTED_MAP_NAMES)('in %s', mapName => {
  const pack = openPack(readPackBytes(mapName));
  const { searches, nearestAddresses } = readFixture<PlaceCases>(`${mapName}-places`);

  test.each(Object.entries(searches))(
    "%s queries have the server's first result",
    async (_, cases) => {
      const answers = [];
      for (const { request } of cases) {
        const [place] = await searchPack(pack, request.query, request.biasPosition);
        answers.push(summariseAnswer(request.query, place));
      }

      expect(answers).toEqual(
        cases.map(item => summariseAnswer(item.request.query, item.expected)),
      );
    },
  );

  test("the nearest address is within a metre as near as the server's", () => {
    const differencesM = nearestAddresses.map(({ position, expected }) => {
      const address = getNearestAddress([pack], position);
      return Math.abs((address?.distanceM ?? NO_ADDRESS_M) - (expected?.distanceM ?? NO_ADDRESS_M));
    });

    expect(Math.max(...differencesM)).toBeLessThanOrEqual(1);
  });
});
