import { replayDrive } from '../../../../../dev/simulation/replayDrive';
import { sampleDrive } from '../../../../../dev/simulation/simulatedFixes';
import { createFix } from '../../../../../dev/testing/createFix';
import { applyFixes } from '../../../../../dev/testing/guidance';
import { createRoute, type Offset } from '../../../../../dev/testing/routes';
import { advanceGuidance, createGuidanceState } from '../guidance';

// prettier-ignore
const AMBIGUOUS_PATHS: Record<string, Offset[]> = {
  'passes 20 m from its end with 400 m left': [[0, 0], [0, 400], [110, 400], [110, 300], [20, 300]],
  'crosses itself': [[0, 0], [0, 400], [100, 400], [100, 300], [-300, 300]],
  'returns along the other carriageway': [[0, 0], [0, 500], [12, 500], [12, 100]],
  'ends where it starts': [[0, 0], [0, 200], [200, 200], [200, 0], [5, 0]],
};

describe.each(Object.entries(AMBIGUOUS_PATHS))('a route that %s', (_description, path) => {
  const maneuvers = path.slice(1, -1).map((_, index) => ({ pathIndex: index + 1 }));
  const route = createRoute({ path, maneuvers });
  const drives = Array.from({ length: 20 }, (_, index) =>
    replayDrive(route, sampleDrive(route, { speedMps: 10, noiseM: 8, seed: index + 1 })),
  );

  test('is followed to within 35 m despite 8 m of noise', () => {
    const errorsM = drives
      .flat()
      .filter(({ state }) => !state.hasArrived)
      .map(({ state, trueDistanceM }) => Math.abs(state.distanceM - trueDistanceM));

    expect(Math.max(...errorsM)).toBeLessThan(35);
  });

  test('arrives only at its end', () => {
    const arrivalDistancesM = drives.map(
      steps => steps.find(({ state }) => state.hasArrived)?.trueDistanceM ?? 0,
    );

    expect(Math.min(...arrivalDistancesM)).toBeGreaterThan(route.distanceM - 35);
  });

  test('skips no step', () => {
    const steps = replayDrive(route, sampleDrive(route, { speedMps: 10 }));

    const maneuverIndexes = new Set(steps.map(({ state }) => state.maneuverIndex));

    expect([...maneuverIndexes]).toEqual(route.maneuvers.map(({ index }) => index));
  });
});

test('a route of zero length arrives at once', () => {
  const route = createRoute({
    path: [
      [0, 0],
      [0, 0],
    ],
    segments: [],
  });

  const { effects } = applyFixes(route, [createFix([0, 0], { speedMps: 0 })]);

  expect(effects).toMatchObject([{ type: 'arrival' }]);
});

test('a route 100 times as long takes less than twice the reads per fix', () => {
  function countSegmentReads(lengthM: number) {
    const path = Array.from({ length: lengthM / 10 }, (_, index): Offset => [0, index * 10]);
    const state = createGuidanceState(createRoute({ path }), 1000);
    let readCount = 0;
    const segments = new Proxy(state.line.segments, {
      get: (target, key): unknown => {
        readCount += 1;
        return Reflect.get(target, key);
      },
    });
    advanceGuidance({ ...state, line: { ...state.line, segments } }, createFix([0, 1010]));
    return readCount;
  }

  expect(countSegmentReads(200_000)).toBeLessThan(2 * countSegmentReads(2000));
});
