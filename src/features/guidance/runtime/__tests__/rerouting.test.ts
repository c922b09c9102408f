import { randomUUID } from 'node:crypto';
import { createFix } from '../../../../../dev/testing/createFix';
import {
  createOneTurnRoute,
  emitFixes,
  repeatFix,
  startGuidanceTasks,
  startTestTrip,
} from '../../../../../dev/testing/guidance';
import type { Reply } from '../../../../../dev/testing/InMemoryServer';
import {
  createRoute,
  createRouteResponse,
  encodeTestPath,
  getTestPosition,
  type Offset,
} from '../../../../../dev/testing/routes';
import { installTestServices, type TestServices } from '../../../../../dev/testing/testServices';
import type { Route, TrafficCondition } from '../../../../shared/api/generated';
import type { Unsubscribe } from '../../../../shared/services/subscription';
import { useTrafficStore } from '../../../../store/trafficStore';
import {
  endTrip,
  getTrip,
  setAvoidTraffic,
  setPatientMode,
  updateTrip,
} from '../../../../store/tripStore';
import { useGuidanceStore } from '../guidanceStore';
import { REROUTE_INTERVAL_MS } from '../Rerouter';
import { reportRoadBlocked, requestReroute } from '../rerouteTriggers';

const ENDPOINT = 'POST /routes';
const NEW_ROUTE = createRoute({
  id: 'new',
  path: [
    [100, 100],
    [100, 1000],
  ],
});
const OFF_ROUTE_FIXES = repeatFix(5, index => createFix([100, 110 + 10 * index]));

let services: TestServices;
let stopTasks: Unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  services = installTestServices();
  services.server.setReply(ENDPOINT, createReply(NEW_ROUTE));
  stopTasks = await startGuidanceTasks();
  startTestTrip(createOneTurnRoute({ id: 'original' }));
  await emitFixes(services, [createFix([0, 100])]);
});

afterEach(() => stopTasks());

function createReply(route: Route): Reply {
  return { body: { ...createRouteResponse(route), tripToken: null } };
}

/** Returns a function for each request so far, which answers it. */
function deferReplies() {
  const resolvers: ((reply: Reply) => void)[] = [];
  services.server.setHandler(ENDPOINT, () => new Promise(resolve => resolvers.push(resolve)));
  return resolvers;
}

async function flushRequests() {
  await jest.advanceTimersByTimeAsync(0);
  return services.server.getRequests(ENDPOINT);
}

describe('100 m off the route for 5 s', () => {
  test('reroutes and speaks with no screen mounted and no timer running', async () => {
    jest.clearAllTimers();

    await emitFixes(services, OFF_ROUTE_FIXES);

    expect(getTrip()?.route.id).toBe('new');
    expect(services.speech.utterances.slice(-2)).toEqual([
      'Rerouting',
      'Follow High Street for 0.5 miles',
    ]);
  });

  test('sends the trip token, and keeps it for the next reroute', async () => {
    await emitFixes(services, OFF_ROUTE_FIXES);

    expect(await flushRequests()).toMatchObject([{ headers: { 'X-Trip-Token': 'trip-token' } }]);
    expect(getTrip()?.tripToken).toBe('trip-token');
  });

  test('has one request in flight however long the reply takes', async () => {
    deferReplies();

    await emitFixes(services, [...OFF_ROUTE_FIXES, ...OFF_ROUTE_FIXES, ...OFF_ROUTE_FIXES]);

    expect(await flushRequests()).toHaveLength(1);
  });
});

describe('a failed reroute', () => {
  beforeEach(async () => {
    services.server.setTimeoutFailure(ENDPOINT);
    await emitFixes(services, OFF_ROUTE_FIXES);
  });

  test('keeps the old route', () => {
    expect(getTrip()?.route.id).toBe('original');
  });

  test('is announced once however often it is retried', async () => {
    await jest.advanceTimersByTimeAsync(3 * REROUTE_INTERVAL_MS);

    expect(await flushRequests()).toHaveLength(4);
    expect(services.speech.utterances.filter(text => text.startsWith('Could not'))).toHaveLength(1);
  });

  test('succeeds once the server answers', async () => {
    services.server.setReply(ENDPOINT, createReply(NEW_ROUTE));

    await jest.advanceTimersByTimeAsync(REROUTE_INTERVAL_MS);

    expect(getTrip()?.route.id).toBe('new');
  });

  test('is dropped when the vehicle returns to the route', async () => {
    await emitFixes(services, [createFix([0, 170])]);

    expect(useGuidanceStore.getState().reroute).toBeNull();
  });
});

describe('a late reply', () => {
  test('does not replace a newer route', async () => {
    const resolvers = deferReplies();
    requestReroute();
    await flushRequests();
    setPatientMode(true);
    await flushRequests();

    resolvers[1]?.(createReply({ ...NEW_ROUTE, id: 'newer' }));
    await flushRequests();
    resolvers[0]?.(createReply({ ...NEW_ROUTE, id: 'late' }));
    await flushRequests();

    expect(getTrip()?.route.id).toBe('newer');
  });

  test('does not reach the next trip', async () => {
    const resolvers = deferReplies();
    requestReroute();
    await flushRequests();
    endTrip();
    startTestTrip(createOneTurnRoute({ id: 'next-trip' }));

    resolvers[0]?.(createReply(NEW_ROUTE));
    await flushRequests();

    expect(getTrip()?.route.id).toBe('next-trip');
  });
});

test.each([
  ['patient mode', () => setPatientMode(true), { patientMode: true }],
  ['Avoid traffic', () => setAvoidTraffic(true), { avoidTraffic: true }],
  ['exemptions', () => updateTrip({ useExemptions: false }), { profile: { useExemptions: false } }],
])('switching %s requests a new route', async (_option, switchOption, expectedBody) => {
  switchOption();

  expect(await flushRequests()).toMatchObject([{ body: expectedBody }]);
});

test('a blocked road is excluded from every later reroute', async () => {
  const blockedPositions = [{ lat: expect.closeTo(getTestPosition([0, 140]).lat, 5) }];

  reportRoadBlocked();
  await flushRequests();
  requestReroute();

  expect(await flushRequests()).toMatchObject([
    { body: { blockedPositions } },
    { body: { blockedPositions } },
  ]);
});

test('a reroute in a tunnel starts from the estimated position', async () => {
  await jest.advanceTimersByTimeAsync(10_000);

  requestReroute();

  const origin = { lat: expect.closeTo(getTestPosition([0, 200]).lat, 5) };
  expect(await flushRequests()).toMatchObject([{ body: { origin } }]);
});

describe('traffic', () => {
  const MILL_LANE: Offset[] = [
    [0, 1000],
    [1000, 1000],
  ];

  function storeCondition(path: Offset[], fields: Partial<TrafficCondition> = {}) {
    const condition: TrafficCondition = {
      id: randomUUID(),
      kind: 'closure',
      roadName: null,
      note: null,
      endsAt: new Date(Date.now() + 60_000).toISOString(),
      stretches: [
        { edgeIndex: 0, startDm: 0, endDm: 10_000, delayDs: -1, polyline: encodeTestPath(path) },
      ],
      ...fields,
    };
    useTrafficStore.setState({ conditions: [condition] });
  }

  test('a closure ahead is announced and reroutes the trip', async () => {
    storeCondition(MILL_LANE);
    await flushRequests();

    expect(services.speech.utterances).toContain('Road closed ahead. Rerouting');
    expect(getTrip()?.route.id).toBe('new');
  });

  test('a closure that the new route cannot avoid reroutes only once', async () => {
    services.server.setReply(ENDPOINT, createReply(createOneTurnRoute()));

    storeCondition(MILL_LANE);

    expect(await flushRequests()).toHaveLength(1);
  });

  test.each<[string, Offset[], Partial<TrafficCondition>]>([
    ['a closure of the opposite direction', MILL_LANE.toReversed(), {}],
    ['an expired closure', MILL_LANE, { endsAt: '2020-01-01T00:00:00Z' }],
    ['congestion with Avoid traffic off', MILL_LANE, { kind: 'congestion' }],
  ])('%s does not reroute', async (_description, path, fields) => {
    storeCondition(path, fields);

    expect(await flushRequests()).toEqual([]);
  });

  test('new congestion reroutes with Avoid traffic on', async () => {
    services.server.setReply(ENDPOINT, createReply(createOneTurnRoute({ avoidTraffic: true })));
    setAvoidTraffic(true);
    await flushRequests();

    storeCondition(MILL_LANE, { kind: 'congestion' });

    expect(await flushRequests()).toHaveLength(2);
  });
});
