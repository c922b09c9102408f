import { createFix } from '../../../../../dev/testing/createFix';
import type { PositionFix } from '../../../../shared/services/positioning';
import { FixFilter } from '../FixFilter';

function filterFixes(fixes: PositionFix[]) {
  const filter = new FixFilter();
  return fixes.map(fix => filter.acceptFix(fix));
}

function createFixPerSecond(northingsM: number[]) {
  return northingsM.map((northM, index) => createFix([0, northM], { at: index * 1000 }));
}

test('accepts fixes at pursuit speed', () => {
  expect(filterFixes(createFixPerSecond([0, 70, 140]))).toEqual([true, true, true]);
});

test('drops one fix 5,000 km away and continues from the last good one', () => {
  expect(filterFixes(createFixPerSecond([0, -5_000_000, 20]))).toEqual([true, false, true]);
});

test('accepts the third consistent fix at a new location', () => {
  const fixes = createFixPerSecond([0, 50_000, 50_010, 50_020, 50_030]);
  expect(filterFixes(fixes)).toEqual([true, false, false, true, true]);
});

test('does not relocate for outliers that disagree with each other', () => {
  const fixes = createFixPerSecond([0, 50_000, -80_000, 20_000]);
  expect(filterFixes(fixes)).toEqual([true, false, false, false]);
});

test('accepts a distant fix after a gap long enough to drive there', () => {
  expect(filterFixes([createFix(), createFix([0, 3000], { at: 120_000 })])).toEqual([true, true]);
});

test('accepts a jump that the inaccuracy of the previous fix explains', () => {
  const fixes = [createFix([0, 0], { accuracyM: 1500 }), createFix([0, 1200], { at: 1000 })];
  expect(filterFixes(fixes)).toEqual([true, true]);
});

test('recovers after the clock is set back', () => {
  const fixes = [3_600_000, 1000, 2000, 3000].map(at => createFix([0, 0], { at }));
  expect(filterFixes(fixes)).toEqual([true, false, false, true]);
});

test.each([{ lat: NaN }, { lon: 181 }, { accuracyM: -1 }])('drops a fix with %p', overrides => {
  expect(filterFixes([createFix([0, 0], overrides)])).toEqual([false]);
});
