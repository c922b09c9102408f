import type { Position } from '../../../../shared/api/generated';
import { getDistanceM } from '../../../../shared/utils/geo';
import { formatGridReference } from '../../../../shared/utils/osGrid';
import { parseSearchInput } from '../searchInput';

const DOWNING_STREET = { lat: 51.50354, lon: -0.1277 };

function parsePosition(text: string): Position {
  const input = parseSearchInput(text);
  if (input.kind !== 'position') {
    throw new Error(`text="${text}" was parsed as kind=${input.kind}`);
  }
  return input.place;
}

test.each([
  '51.50354, -0.12770',
  '51.50354 −0.12770',
  '(51.50354,-0.1277)',
  '51,50354 -0,12770',
  '-0.12770, 51.50354',
  '51.50354N 0.12770W',
  '51.50354° N, 0.12770° W',
  `51°30'12.7"N 0°07'39.7"W`,
  '51° 30′ 12.7″ N, 0° 7′ 39.7″ W',
  `51°30'12.7", -0°07'39.7"`,
  '51 30 12.7 n 0 7 39.7 w',
  `N51°30.212' W000°07.662'`,
  'Lat: 51.50354 Long: -0.12770',
  'latitude 51.50354 N, longitude 0.12770 W',
  'TQ 30047 79951',
  'tq3004779951',
  '530047 179951',
  '530047,179951',
  'geo:51.50354,-0.12770',
  'RTC at 51.50354, -0.12770, two vehicles',
  `Cat 1 at 51°30'12.7"N 0°07'39.7"W now`,
  'INC NO 123456\nfall at TQ 30047 79951, caller 07700 900123',
  'Inc 482913 grid ref 530047 179951',
  'Easting: 530047 Northing: 179951',
  'Easting/Northing 530047/179951',
  'fire at 530047E 179951N',
  'Attend geo:51.50354,-0.12770.',
  'https://maps.example/@51.50354,-0.1277,17z',
])('reads the position in %j', text => {
  expect(getDistanceM(parsePosition(text), DOWNING_STREET)).toBeLessThan(5);
});

test('a six-digit grid reference gives the centre of its square', () => {
  const centre = parsePosition('530050 179950');

  expect(getDistanceM(parsePosition('TQ 300 799'), centre)).toBeLessThan(0.1);
});

test('a grid reference survives conversion in both directions', () => {
  expect(formatGridReference(parsePosition('st6045474160'))).toBe('ST 60454 74160');
});

test('a position outside the National Grid has no grid reference', () => {
  expect(formatGridReference({ lat: 40, lon: -70 })).toBeNull();
});

test.each([
  '204 stapleton rd',
  'st.johns road',
  'a.b',
  "50%_'",
  '🚑',
  '12 14',
  '07700 900123',
  'incident 530047 179951 mill lane',
  'incident no 123456 mill lane',
  '5 High St 482913',
  '51 N 3 Westbury Road',
  'called 14.32, 14.35 on scene',
  'TQ 30047 7995',
  '95.5, -0.1',
  'see www.example.com today',
  'one.two.three.four',
])('treats %j as text', text => {
  expect(parseSearchInput(text)).toEqual({ kind: 'text', query: text });
});

test.each(['filled.count.soap', '///Filled.Count.Soap ', 'caller is at ///filled.count.soap.'])(
  'reads three words in %j',
  text => {
    expect(parseSearchInput(text)).toEqual({ kind: 'threeWords', words: 'filled.count.soap' });
  },
);

test('one character is not searched for', () => {
  expect(parseSearchInput(' a ')).toEqual({ kind: 'empty' });
});

test("long text is cut to the server's limit", () => {
  expect(parseSearchInput('a'.repeat(900))).toEqual({ kind: 'text', query: 'a'.repeat(500) });
});
