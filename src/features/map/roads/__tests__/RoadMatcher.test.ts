import { sampleDrive } from '../../../../../dev/simulation/simulatedFixes';
import { createFix } from '../../../../../dev/testing/createFix';
import {
  createEastwardPath,
  createNorthwardPath,
  createRoad,
} from '../../../../../dev/testing/createRoad';
import { createRoute, getTestPosition, type Offset } from '../../../../../dev/testing/routes';
import type { PositionFix } from '../../../../shared/services/positioning';
import { RoadMatcher } from '../RoadMatcher';
import { RoadNetwork, type Road } from '../RoadNetwork';

const HIGH_STREET_PATH = createNorthwardPath(0, [0, 300, 600]);
const HIGH_STREET = createRoad('High Street', HIGH_STREET_PATH);
const MILL_LANE = createRoad('Mill Lane', createEastwardPath(300, [-300, 0, 300]));

function createNetwork(roads: Road[]) {
  return new RoadNetwork(roads, getTestPosition([0, 0]).lat);
}

/** Returns the names in the order that the banner would show them. */
function listShownNames(roads: Road[], fixes: PositionFix[]) {
  const network = createNetwork(roads);
  const matcher = new RoadMatcher();
  const names = fixes.map(fix => matcher.matchFix(fix, network)?.name ?? null);
  return names.filter((name, index) => name !== names[index - 1]);
}

describe.each([1, 2, 3, 4, 5])('with 8 m of noise from seed %i', seed => {
  function drive(path: Offset[]) {
    return sampleDrive(createRoute({ path }), { speedMps: 10, noiseM: 8, seed }).map(
      ({ fix }) => fix,
    );
  }

  test('keeps the name across a junction', () => {
    expect(listShownNames([HIGH_STREET, MILL_LANE], drive(HIGH_STREET_PATH))).toEqual([
      'High Street',
    ]);
  });

  test('changes the name once at a turn', () => {
    const fixes = drive([[0, 0], ...createEastwardPath(300, [0, 300])]);
    expect(listShownNames([HIGH_STREET, MILL_LANE], fixes)).toEqual(['High Street', 'Mill Lane']);
  });

  test('keeps the name under a bridge that crosses at a shallow angle', () => {
    const flyover = createRoad('Flyover', [
      [-60, 0],
      [60, 600],
    ]);
    expect(listShownNames([HIGH_STREET, flyover], drive(HIGH_STREET_PATH))).toEqual([
      'High Street',
    ]);
  });

  test('keeps the name beside a parallel road 12 m away', () => {
    const backLane = createRoad('Back Lane', createNorthwardPath(12, [100, 600]));
    expect(listShownNames([HIGH_STREET, backLane], drive(HIGH_STREET_PATH))).toEqual([
      'High Street',
    ]);
  });

  test('names a one-way street that is driven the wrong way', () => {
    const oneWay = createRoad('Narrow Way', createNorthwardPath(0, [600, 0]), { isOneWay: true });
    const nextStreet = createRoad('Next Street', createNorthwardPath(45, [0, 600]));
    expect(listShownNames([oneWay, nextStreet], drive(HIGH_STREET_PATH))).toEqual(['Narrow Way']);
  });

  test('keeps the name through a U-turn', () => {
    const fixes = drive(createNorthwardPath(0, [0, 350, 0]));
    expect(listShownNames([HIGH_STREET, MILL_LANE], fixes)).toEqual(['High Street']);
  });
});

test('keeps the name while the fixes of a parked vehicle drift onto a side road', () => {
  const approach = [270, 280, 290].map((northM, index) =>
    createFix([0, northM], { at: index * 1000 }),
  );
  const drift = Array.from({ length: 60 }, (_, index) =>
    createFix([20, 300], { speedMps: 0, at: (index + 3) * 1000 }),
  );
  expect(listShownNames([HIGH_STREET, MILL_LANE], [...approach, ...drift])).toEqual([
    'High Street',
  ]);
});

test('the course selects the road for a first fix at a junction', () => {
  const fix = createFix([0, 296], { headingDeg: 90 });
  expect(listShownNames([HIGH_STREET, MILL_LANE], [fix])).toEqual(['Mill Lane']);
});

test('a first fix at the kerb prefers the street to a nearer driveway', () => {
  const driveway = createRoad(null, createEastwardPath(300, [0, 20]));
  const fix = createFix([9, 302], { speedMps: 0 });
  expect(listShownNames([HIGH_STREET, driveway], [fix])).toEqual(['High Street']);
});

test('continuity survives a change of network at a cell boundary', () => {
  const roads = [HIGH_STREET, createRoad('Back Lane', createNorthwardPath(15, [130, 600]))];
  const matcher = new RoadMatcher();
  matcher.matchFix(createFix([0, 100], { speedMps: 35 }), createNetwork(roads));

  const fixNearBackLane = createFix([13, 135], { speedMps: 35, at: 1000 });

  expect(matcher.matchFix(fixNearBackLane, createNetwork(roads))?.name).toBe('High Street');
});

test('names no road 100 m from the nearest', () => {
  expect(listShownNames([HIGH_STREET], [createFix([100, 100])])).toEqual([null]);
});

test('names no road for a fix with 500 m accuracy', () => {
  expect(listShownNames([HIGH_STREET], [createFix([0, 100], { accuracyM: 500 })])).toEqual([null]);
});
