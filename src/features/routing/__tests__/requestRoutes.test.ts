import { createPlace } from '../../../../dev/testing/createPlace';
import { createVehicle } from '../../../../dev/testing/createVehicle';
import { createFix } from '../../../../dev/testing/createFix';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import { createRoute, createRouteResponse } from '../../../../dev/testing/routes';
import { installTestServices } from '../../../../dev/testing/testServices';
import { requestRoutes } from '../requestRoutes';
import { createRouteRequest } from '../routeRequest';

function createRequest(speedMps = 10) {
  return createRouteRequest({
    fix: createFix([0, 0], { speedMps, headingDeg: 171 }),
    destination: createPlace(),
    profile: createVehicle(),
    patientMode: false,
    avoidTraffic: false,
  });
}

test.each([
  [2, null],
  [2.1, 171],
])('at %d m/s the request has the heading %s', (speedMps, expected) => {
  expect(createRequest(speedMps).origin.headingDeg).toBe(expected);
});

test("the request omits the vehicle's name", () => {
  expect(createRequest().profile).not.toHaveProperty('name');
});

test.each([
  [422, 'no_route', 'noRoute'],
  [422, 'outside_coverage', 'outsideCoverage'],
  [402, 'subscription_required', 'accessRefused'],
  [503, 'database_unavailable', 'noConnection'],
  [429, 'rate_limited', 'unexpected'],
])('status %i with code %s fails with reason %s', async (status, code, reason) => {
  installTestServices().server.setReply('POST /routes', createErrorReply(status, code));

  await expect(requestRoutes(createRequest())).rejects.toMatchObject({ reason });
});

test.each([
  ['route.computedOnline', { body: createRouteResponse(createRoute()) }],
  ['route.failed', createErrorReply(422, 'no_route')],
])('a request leaves the breadcrumb %s', async (expected, reply) => {
  const { server, crashReporter } = installTestServices();
  server.setReply('POST /routes', reply);

  await Promise.allSettled([requestRoutes(createRequest())]);

  expect(crashReporter.breadcrumbs).toEqual(['route.requested', expected]);
});
