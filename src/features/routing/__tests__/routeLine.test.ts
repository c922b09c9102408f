import { createOneTurnRoute } from '../../../../dev/testing/guidance';
import { getTestPosition } from '../../../../dev/testing/routes';
import { getDistanceM, toPosition } from '../../../shared/utils/geo';
import { createRouteLine, getPointAt, sliceRouteLine } from '../routeLine';
import { getRemainingDurationS } from '../routeSegments';

const CORNER = getTestPosition([0, 1000]);

test("distances follow the router's length where it differs from the polyline's", () => {
  const line = createRouteLine(createOneTurnRoute({ distanceM: 2020 }));

  expect(getDistanceM(getPointAt(line, 1010), CORNER)).toBeLessThan(1);
});

test('a slice keeps the corners between its ends', () => {
  const points = sliceRouteLine(createRouteLine(createOneTurnRoute()), 900, 1050);

  expect(points.map(point => Math.round(getDistanceM(toPosition(point), CORNER)))).toEqual([
    100, 0, 50,
  ]);
});

test.each([
  [0, 250],
  [500, 225],
  [1500, 100],
  [2000, 0],
])('after %i m of a fast and then a slow road, %i s remain', (distanceM, expected) => {
  const route = createOneTurnRoute({
    durationS: 250,
    segments: [
      { pathIndex: 1, endDurationS: 50 },
      { pathIndex: 2, endDurationS: 250 },
    ],
  });

  expect(getRemainingDurationS(route, distanceM)).toBe(expected);
});
