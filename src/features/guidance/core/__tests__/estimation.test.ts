import { createFix } from '../../../../../dev/testing/createFix';
import { applyFixes, repeatFix } from '../../../../../dev/testing/guidance';
import { createRoute } from '../../../../../dev/testing/routes';
import type { Route } from '../../../../shared/api/generated';
import { advanceGuidance, estimateGuidance } from '../guidance';

function createLongRoute(isTunnel: boolean) {
  return createRoute({
    path: [
      [0, 0],
      [0, 2000],
      [500, 2000],
    ],
    maneuvers: [{ pathIndex: 1 }],
    segments: [{ pathIndex: 1, isTunnel }, { pathIndex: 2 }],
  });
}

function loseSignalAtStart(route: Route, speedMps: number, durationS: number) {
  let { state } = applyFixes(route, [createFix([0, 0], { speedMps })]);
  for (let elapsedS = 1; elapsedS <= durationS; elapsedS += 1) {
    state = estimateGuidance(state, elapsedS * 1000).state;
  }
  return state;
}

test('progress continues at the last speed for the whole of a tunnel', () => {
  expect(loseSignalAtStart(createLongRoute(true), 20, 90)).toMatchObject({
    distanceM: 1800,
    isEstimated: true,
  });
});

test('outside a tunnel the estimate stops after 30 s', () => {
  expect(loseSignalAtStart(createLongRoute(false), 20, 90).distanceM).toBe(600);
});

test('one missing fix does not start an estimate', () => {
  expect(loseSignalAtStart(createLongRoute(true), 20, 2).isEstimated).toBe(false);
});

test('a stationary vehicle is not moved', () => {
  expect(loseSignalAtStart(createLongRoute(true), 1, 20).distanceM).toBe(0);
});

test('an estimate never arrives', () => {
  expect(loseSignalAtStart(createLongRoute(true), 20, 200)).toMatchObject({
    distanceM: 2500,
    hasArrived: false,
  });
});

test('inaccurate fixes advance the estimate instead of the position', () => {
  const inaccurateFixes = repeatFix(5, () => createFix([300, 0], { accuracyM: 400 }));

  const { state } = applyFixes(createLongRoute(true), [createFix([0, 0]), ...inaccurateFixes]);

  expect(state).toMatchObject({ distanceM: 50, isEstimated: true });
});

test('a turn that only the estimate had passed is announced again', () => {
  const state = loseSignalAtStart(createLongRoute(true), 20, 110);

  const { effects } = advanceGuidance(state, createFix([0, 1850], { at: 111_000 }));

  expect(effects).toMatchObject([{ type: 'maneuverAlert', maneuver: { index: 0 } }]);
});
