import { formatCompassPoint, formatHeading, formatRoadName } from '../positionText';

test.each([
  [0, 'N'],
  [22, 'N'],
  [23, 'NE'],
  [90, 'E'],
  [135, 'SE'],
  [171, 'S'],
  [238, 'SW'],
  [270, 'W'],
  [337, 'NW'],
  [338, 'N'],
])('%i degrees is the compass point %s', (headingDeg, expected) => {
  expect(formatCompassPoint(headingDeg)).toBe(expected);
});

test.each([
  [12, 'Northbound, 012°'],
  [359.6, 'Northbound, 000°'],
  [null, 'Heading unknown'],
])('the heading %p reads "%s"', (headingDeg, expected) => {
  expect(formatHeading(headingDeg)).toBe(expected);
});

test.each([
  { name: 'Stapleton Road', roadNumber: 'A432', expected: 'Stapleton Road' },
  { name: null, roadNumber: 'M32', expected: 'M32' },
  { name: '', roadNumber: '', expected: 'Unnamed road' },
])('name=$name with roadNumber=$roadNumber reads "$expected"', ({ expected, ...road }) => {
  expect(formatRoadName(road)).toBe(expected);
});
