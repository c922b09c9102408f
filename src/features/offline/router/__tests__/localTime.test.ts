import { getLocalTime, parseLocalTime } from '../localTime';

test('the local time follows summer time across midnight', () => {
  const localTime = getLocalTime(new Date('2027-06-30T23:30Z'), 'Europe/London');

  expect(localTime).toEqual(new Date('2027-07-01T00:30Z'));
});

test.each([
  ['08/01/2027, 17:05', '2027-01-08T17:05Z'],
  ['08/01/2027, 5:05\u202fpm', '2027-01-08T17:05Z'],
  ['08/01/2027, 12:05 AM', '2027-01-08T00:05Z'],
  ['08/01/2027, 12:05 pm', '2027-01-08T12:05Z'],
])('parses "%s"', (text, expected) => {
  expect(parseLocalTime(text)).toEqual(new Date(expected));
});

test('an unknown format throws instead of disabling every timed restriction', () => {
  expect(() => parseLocalTime('8 January 2027 at 17:05')).toThrow(RangeError);
});
