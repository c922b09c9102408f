import { formatDistance, formatDuration, roundSpeed } from '../units';

test.each([
  [119, 'mi', '130 yd'],
  [480, 'mi', '0.3 mi'],
  [2414, 'mi', '1.5 mi'],
  [40_000, 'mi', '25 mi'],
  [356, 'km', '360 m'],
  [996, 'km', '1 km'],
] as const)('formatDistance(%d, %s) is %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [137, '2 min 17 s'],
  [1510, '25 min'],
  [3900, '1 h 5 min'],
])('formatDuration(%d) is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('roundSpeed converts metres per second to miles per hour', () => {
  expect(roundSpeed(13.41, 'mi')).toEqual({ value: 30, unit: 'mph' });
});
