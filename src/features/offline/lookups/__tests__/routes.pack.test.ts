import { createErrorReply } from '../../../../../dev/testing/InMemoryServer';
import { installPacks, readFixture, type RouteCase } from '../../../../../dev/testing/packFixtures';
import { installTestServices, type TestServices } from '../../../../../dev/testing/testServices';
import { createPlace } from '../../../../../dev/testing/createPlace';
import { createRoute, createRouteResponse } from '../../../../../dev/testing/routes';
import type { Position } from '../../../../shared/api/generated';
import { createRuler, toLonLat, toPosition } from '../../../../shared/utils/geo';
import { useNetworkStore } from '../../../../store/networkStore';
import { useTrafficStore } from '../../../../store/trafficStore';
import { endTrip, startTrip } from '../../../../store/tripStore';
import { requestRoutes } from '../../../routing/requestRoutes';
import { listInstalledPacks } from '../../installedPacks';

// The corridor is a grid 20 km long, in versions 1 and 2. Its regions `west` and `east` overlap at
// 10 km, and `far-east` starts 2 km beyond the end of `west`. The trip runs from end to end.
const version1 = readFixture<Record<'open' | 'closed', RouteCase>>('corridor-1');
const version2 = readFixture<Record<'open' | 'closed', RouteCase>>('corridor-2');
const { request } = version1.open;
const NOT_DOWNLOADED = { reason: 'noConnection' };

let services: TestServices;

beforeEach(() => {
  services = installTestServices();
  services.network.setOnline(false);
  useTrafficStore.setState({ dataVersion: null, conditions: [] });
  useNetworkStore.setState({ isOnline: true });
  endTrip();
});

function getServerPolyline({ expected }: RouteCase) {
  return expected.routes?.exempt.polyline;
}

function offsetOrigin(eastM: number, northM = 0): Position {
  const { origin } = request;
  return toPosition(createRuler(origin.lat).offset(toLonLat(origin), eastM, northM));
}

function storeClosure(dataVersion: string, { stretches }: RouteCase): void {
  const endsAt = '2100-01-01T00:00:00Z';
  useTrafficStore.setState({
    dataVersion,
    conditions: [{ id: 'closure', kind: 'closure', roadName: '', note: '', endsAt, stretches }],
  });
}

describe('coverage', () => {
  test('two overlapping regions give the online route', async () => {
    await installPacks('west-1', 'east-1');

    const { exempt } = await requestRoutes(request);

    expect(exempt).toMatchObject({
      polyline: getServerPolyline(version1.open),
      computedOffline: true,
    });
  });

  test('two regions with a 2 km gap give no route', async () => {
    await installPacks('west-1', 'far-east-1');

    await expect(requestRoutes(request)).rejects.toMatchObject(NOT_DOWNLOADED);
  });

  test('packs of two versions are never joined', async () => {
    await installPacks('west-2', 'east-1');

    await expect(requestRoutes(request)).rejects.toMatchObject(NOT_DOWNLOADED);
  });

  test('a trip across two regions keeps their old version while only one is updated', async () => {
    await installPacks('west-1', 'east-1', 'east-2');

    const { exempt } = await requestRoutes(request);

    expect(exempt.polyline).toBe(getServerPolyline(version1.open));
  });

  test('a destination whose only approach is outside the pack gives no route', async () => {
    await installPacks('west-1');
    const farBank = offsetOrigin(0, -510);

    const routes = requestRoutes({ ...request, destination: farBank });

    await expect(routes).rejects.toMatchObject(NOT_DOWNLOADED);
  });

  describe('from 1 km outside the region', () => {
    const inboundRequest = {
      ...request,
      origin: offsetOrigin(11_100),
      destination: offsetOrigin(9_000),
    };

    beforeEach(() => installPacks('west-1'));

    test('a new trip has no route', async () => {
      await expect(requestRoutes(inboundRequest)).rejects.toMatchObject(NOT_DOWNLOADED);
    });

    test('a running trip is rerouted', async () => {
      const { profile } = request;
      startTrip({
        destination: createPlace(),
        profile,
        route: createRoute(),
        tripToken: null,
        useExemptions: true,
      });

      const { exempt } = await requestRoutes(inboundRequest);

      expect(exempt.distanceM).toBeCloseTo(2_100, -2);
    });
  });
});

describe('closures', () => {
  beforeEach(() => installPacks('west-1', 'east-1'));

  test('the last known closure is avoided', async () => {
    storeClosure('1', version1.closed);

    const { exempt } = await requestRoutes(request);

    expect(exempt.polyline).toBe(getServerPolyline(version1.closed));
  });

  test('an outdated pack avoids a closure that refers to the edges of a newer map', async () => {
    storeClosure('2', version2.closed);

    const { exempt } = await requestRoutes(request);

    expect(exempt.polyline).toBe(getServerPolyline(version1.closed));
  });
});

describe('with a connection', () => {
  beforeEach(async () => {
    services.network.setOnline(true);
    await installPacks('west-1', 'east-1');
    jest.useFakeTimers();
  });

  afterEach(() => jest.useRealTimers());

  /** Returns the routes or the error if either arrives within `durationMs`. */
  async function requestWithin(durationMs: number, body = request): Promise<unknown> {
    let outcome: unknown;
    const recordOutcome = (value: unknown) => (outcome = value);
    requestRoutes(body).then(recordOutcome, recordOutcome);
    await jest.advanceTimersByTimeAsync(durationMs);
    return outcome;
  }

  function delayServer(delayMs: number): void {
    services.server.setReply('POST /routes', { body: createRouteResponse(createRoute()) });
    services.server.setReplyDelay('POST /routes', delayMs);
  }

  test('a server that never answers gives an on-device route within 2 s', async () => {
    services.server.setHandler('POST /routes', () => new Promise(() => {}));

    expect(await requestWithin(2_000)).toMatchObject({ exempt: { computedOffline: true } });
  });

  test('a server that answers within 1.5 s is preferred', async () => {
    delayServer(1_400);

    expect(await requestWithin(1_400)).toMatchObject({ exempt: { computedOffline: false } });
  });

  test('a slow server is awaited when the pack gives no route', async () => {
    await installPacks('west-1');
    delayServer(5_000);

    const outcome = await requestWithin(5_000, { ...request, destination: offsetOrigin(0, -510) });

    expect(outcome).toMatchObject({ exempt: { computedOffline: false } });
  });

  test.each([403, 429, 503])('status %i gives an on-device route at once', async status => {
    services.server.setReply('POST /routes', createErrorReply(status, 'refused'));

    expect(await requestWithin(100)).toMatchObject({ exempt: { computedOffline: true } });
  });

  test("the server's finding that no route exists stands", async () => {
    services.server.setReply('POST /routes', createErrorReply(422, 'no_route'));

    expect(await requestWithin(100)).toMatchObject({ reason: 'noRoute' });
  });
});

describe('pack files', () => {
  beforeEach(() => installPacks('west-1', 'east-1'));

  test('a route is finished although its pack is deleted meanwhile', async () => {
    useNetworkStore.setState({ isOnline: false });
    const routes = requestRoutes(request);

    await services.files.deleteFile('packs/east-1');

    expect((await routes).exempt.polyline).toBe(getServerPolyline(version1.open));
  });

  test('a file that is not a pack is taken out of use', async () => {
    await services.files.writeBytes('packs/east-1', 0, new Uint8Array(4));

    await Promise.allSettled([requestRoutes(request)]);

    expect(listInstalledPacks().map(pack => pack.path)).toEqual(['packs/west-1']);
  });
});
