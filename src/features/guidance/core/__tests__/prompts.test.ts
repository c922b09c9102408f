import { replayDrive } from '../../../../../dev/simulation/replayDrive';
import { sampleDrive, type DriveOptions } from '../../../../../dev/simulation/simulatedFixes';
import { createOneTurnRoute } from '../../../../../dev/testing/guidance';
import { createRoute } from '../../../../../dev/testing/routes';
import type { Route } from '../../../../shared/api/generated';

function listEffects(route: Route, options: DriveOptions) {
  return replayDrive(route, sampleDrive(route, options)).flatMap(({ effects, trueDistanceM }) =>
    effects.map(effect => ({ ...effect, trueDistanceM })),
  );
}

function listAlerts(route: Route, options: DriveOptions, maneuverIndex = 0) {
  return listEffects(route, options)
    .filter(effect => effect.type === 'maneuverAlert')
    .filter(alert => alert.maneuver.index === maneuverIndex);
}

function createStaircaseRoute(gapM: number) {
  return createRoute({
    path: [
      [0, 0],
      [0, 1000],
      [gapM, 1000],
      [gapM, 1000 + gapM],
      [1000, 1000 + gapM],
    ],
    maneuvers: [{ pathIndex: 1 }, { pathIndex: 2, type: 'turnLeft' }, { pathIndex: 3 }],
  });
}

test.each([0, 4, 9, 14, 19, 24, 29])(
  'at 30 m/s from %i m along the route, the first alert plays 360 ± 20 m before the turn',
  startDistanceM => {
    const [firstAlert] = listAlerts(createOneTurnRoute(), { speedMps: 30, startDistanceM });

    expect(firstAlert?.trueDistanceM).toBeGreaterThanOrEqual(1000 - 380);
    expect(firstAlert?.trueDistanceM).toBeLessThanOrEqual(1000 - 340);
  },
);

test.each([
  { speedMps: 10, expectedDistancesM: [200, 60] },
  { speedMps: 20, expectedDistancesM: [240, 80] },
  { speedMps: 25, expectedDistancesM: [300, 100] },
])(
  'at $speedMps m/s the alerts play at $expectedDistancesM m',
  ({ speedMps, expectedDistancesM }) => {
    const alerts = listAlerts(createOneTurnRoute(), { speedMps });

    expect(alerts.map(alert => 1000 - alert.trueDistanceM)).toEqual(expectedDistancesM);
  },
);

test.each([3, 15, 35])('each alert plays once at %i m/s with 8 m of noise', speedMps => {
  const alerts = listAlerts(createOneTurnRoute(), { speedMps, noiseM: 8 });

  expect(alerts.map(alert => alert.stage)).toEqual(['early', 'final']);
});

test('a turn that is already close gets only the final alert', () => {
  const alerts = listAlerts(createOneTurnRoute(), { speedMps: 10, startDistanceM: 930 });

  expect(alerts.map(alert => alert.stage)).toEqual(['final']);
});

test.each([
  { gapM: 400, speedMps: 10, expectedIndexes: [] },
  { gapM: 80, speedMps: 10, expectedIndexes: [1] },
  { gapM: 25, speedMps: 30, expectedIndexes: [1, 2] },
])(
  'turns $gapM m apart at $speedMps m/s add manoeuvres $expectedIndexes with "then"',
  ({ gapM, speedMps, expectedIndexes }) => {
    const [alert] = listAlerts(createStaircaseRoute(gapM), { speedMps });

    expect(alert?.followingManeuvers.map(maneuver => maneuver.index)).toEqual(expectedIndexes);
  },
);

test('a long stretch starts with its road and length', () => {
  const [firstEffect] = listEffects(createOneTurnRoute(), { speedMps: 10 });

  expect(firstEffect).toMatchObject({
    type: 'followRoad',
    road: { roadName: 'High Street' },
    distanceM: 1000,
  });
});

test.each([
  { lengthM: 30, expectedCount: 0 },
  { lengthM: 150, expectedCount: 1 },
])('a roundabout of $lengthM m gets $expectedCount exit prompts', ({ lengthM, expectedCount }) => {
  const route = createOneTurnRoute({
    maneuvers: [
      { pathIndex: 1, type: 'roundabout', exitNumber: 3, exitDistanceFromStartM: 1000 + lengthM },
    ],
  });

  const effects = listEffects(route, { speedMps: 10 });

  expect(effects.filter(({ type }) => type === 'roundaboutExit')).toHaveLength(expectedCount);
});

describe('a bus gate from 1,000 m to 1,100 m', () => {
  const route = createOneTurnRoute({ exemptionsUsed: [{ pathIndex: 1, lengthM: 100 }] });

  function listWarnings(options: DriveOptions) {
    return listEffects(route, options).filter(({ type }) => type === 'exemptionWarning');
  }

  test('is announced once, 8 s ahead', () => {
    expect(listWarnings({ speedMps: 20 })).toMatchObject([{ trueDistanceM: 840 }]);
  });

  test('stays active from its warning until the vehicle has left it', () => {
    const activeDistancesM = replayDrive(route, sampleDrive(route, { speedMps: 20 }))
      .filter(({ state }) => state.activeExemptions.length > 0)
      .map(step => step.trueDistanceM);

    expect([activeDistancesM.at(0), activeDistancesM.at(-1)]).toEqual([840, 1100]);
  });

  test('is not announced to a vehicle that joins the route beyond it', () => {
    expect(listWarnings({ speedMps: 20, startDistanceM: 1300 })).toEqual([]);
  });
});
