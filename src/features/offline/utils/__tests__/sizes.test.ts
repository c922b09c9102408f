import { formatPartialSize, formatSize } from '../sizes';

test.each([
  [420_000, '0.4\u00a0MB'],
  [412_300_000, '412\u00a0MB'],
  [999_800_000, '1\u00a0GB'],
  [1_440_000_000, '1.4\u00a0GB'],
])('%d bytes read as %s', (sizeBytes, expectedText) => {
  expect(formatSize(sizeBytes)).toBe(expectedText);
});

test('a part is given in the unit of its total', () => {
  expect(formatPartialSize(600e6, 1.5e9)).toBe('0.6 of 1.5\u00a0GB');
});
