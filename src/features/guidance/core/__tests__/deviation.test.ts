import { createRandomSource, sampleNormal } from '../../../../../dev/simulation/random';
import { createFix } from '../../../../../dev/testing/createFix';
import { applyFixes, createOneTurnRoute, repeatFix } from '../../../../../dev/testing/guidance';
import type { PositionFix } from '../../../../shared/services/positioning';

const ON_ROUTE_FIX = createFix([0, 500]);

function listEffectTypes(fixes: PositionFix[]) {
  return applyFixes(createOneTurnRoute(), fixes).effects.map(effect => effect.type);
}

function driveBesideRoute(offsetM: number, durationS: number, fields: Partial<PositionFix> = {}) {
  return repeatFix(durationS + 1, index => createFix([offsetM, 510 + 10 * index], fields));
}

test.each([
  { offsetM: 41, durationS: 3, expected: true },
  { offsetM: 41, durationS: 2, expected: false },
  { offsetM: 39, durationS: 20, expected: false },
])(
  '$offsetM m away for $durationS s is off route: $expected',
  ({ offsetM, durationS, expected }) => {
    const effectTypes = listEffectTypes([ON_ROUTE_FIX, ...driveBesideRoute(offsetM, durationS)]);

    expect(effectTypes.includes('offRoute')).toBe(expected);
  },
);

test('one fix on the route restarts the 3 s', () => {
  const excursion = [ON_ROUTE_FIX, ...driveBesideRoute(50, 2)];

  expect(listEffectTypes([...excursion, ...excursion])).not.toContain('offRoute');
});

test('five fixes 60 m off with an accuracy of 100 m are not off route', () => {
  const fixes = [ON_ROUTE_FIX, ...driveBesideRoute(60, 4, { accuracyM: 100 })];

  expect(listEffectTypes(fixes)).not.toContain('offRoute');
});

test.each([0, 8])(
  'parking 50 m from the road for 60 s with %i m of noise has no effect',
  noiseM => {
    const getRandom = createRandomSource(1);
    const fixes = repeatFix(60, () =>
      createFix([50 + sampleNormal(getRandom, noiseM), 0], { speedMps: 0 }),
    );

    expect(listEffectTypes(fixes)).toEqual([]);
  },
);

test('driving across a car park towards the route is not off route', () => {
  const fixes = repeatFix(20, index =>
    createFix([150 - 5 * index, 0], { speedMps: 5, headingDeg: 270 }),
  );

  expect(listEffectTypes(fixes)).not.toContain('offRoute');
});

test('driving away before joining the route is off route', () => {
  const fixes = repeatFix(8, index => createFix([50 + 10 * index, 0], { headingDeg: 90 }));

  expect(listEffectTypes(fixes)).toContain('offRoute');
});

test.each([
  { headingDeg: 180, speedMps: 10 },
  { headingDeg: null, speedMps: null },
])('driving back along the route is off route within 5 s, with fixes of %j', fields => {
  const returnFixes = repeatFix(5, index => createFix([0, 490 - 10 * index], fields));

  expect(listEffectTypes([ON_ROUTE_FIX, ...returnFixes])).toContain('offRoute');
});

test('returning to the route is reported', () => {
  const fixes = [ON_ROUTE_FIX, ...driveBesideRoute(50, 3), createFix([0, 560])];

  expect(listEffectTypes(fixes).slice(-2)).toEqual(['offRoute', 'backOnRoute']);
});

test('a missed turn does not advance to the next step', () => {
  const fixes = repeatFix(12, index => createFix([0, 900 + 20 * index], { speedMps: 20 }));

  expect(applyFixes(createOneTurnRoute(), fixes).state.maneuverIndex).toBe(0);
});
