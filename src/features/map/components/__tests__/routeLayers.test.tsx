import { render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createNorthwardPath } from '../../../../../dev/testing/createRoad';
import { FAKE_MAP_ELEMENTS, queryShapeProps } from '../../../../../dev/testing/FakeMapView';
import { renderWithProviders } from '../../../../../dev/testing/renderWithProviders';
import { createRoute, getTestPosition, type Offset } from '../../../../../dev/testing/routes';
import { installTestServices } from '../../../../../dev/testing/testServices';
import type { Route } from '../../../../shared/api/generated';
import { MapElementsContext } from '../../../../shared/services/mapView';
import { DestinationLayer } from '../DestinationLayer';
import { RouteLayer } from '../RouteLayer';

const PATH = createNorthwardPath(0, [0, 400, 600, 1000]);
const DESTINATION = getTestPosition([50, 1000]);

function FakeMap({ children }: { children: ReactNode }) {
  return <MapElementsContext value={FAKE_MAP_ELEMENTS}>{children}</MapElementsContext>;
}

function renderRoute(route: Route) {
  render(<RouteLayer route={route} destination={DESTINATION} />, { wrapper: FakeMap });
}

function driveTo(route: Route, ...distancesM: number[]) {
  for (const distanceM of distancesM) {
    screen.rerender(
      <RouteLayer route={route} destination={DESTINATION} drivenDistanceM={distanceM} />,
    );
  }
}

function matchPath(path: Offset[]) {
  return path
    .map(getTestPosition)
    .map(({ lat, lon }): unknown => [expect.closeTo(lon, 5), expect.closeTo(lat, 5)]);
}

describe('RouteLayer', () => {
  test('trims the line to the previous fix, which the puck is leaving', () => {
    const route = createRoute({ path: PATH });
    renderRoute(route);
    driveTo(route, 200, 230);
    expect(queryShapeProps('route')?.layers?.at(-1)).toMatchObject({ trimFraction: 0.2 });
  });

  test('progress does not rebuild the geometry', () => {
    const route = createRoute({ path: PATH });
    renderRoute(route);
    const initialData = queryShapeProps('route')?.data;
    driveTo(route, 200, 230);
    expect(screen.getByTestId('map-shape-route').props.data).toBe(initialData);
  });

  test('draws a bus gate as a stretch 30 m to either side', () => {
    renderRoute(createRoute({ path: PATH, exemptionsUsed: [{ pathIndex: 1 }] }));
    expect(queryShapeProps('exemptions')?.data).toMatchObject({
      coordinates: [matchPath(createNorthwardPath(0, [370, 400, 430]))],
    });
  });

  test('marks an exemption until it is passed', () => {
    const route = createRoute({ path: PATH, exemptionsUsed: [{ pathIndex: 1 }] });
    renderRoute(route);
    expect(screen.getByLabelText('Bus gate on High Street')).toBeOnTheScreen();
    driveTo(route, 410);
    expect(screen.queryByLabelText('Bus gate on High Street')).toBeNull();
  });

  test('draws congestion only on the congested segment', () => {
    renderRoute(
      createRoute({
        path: PATH,
        segments: [{ pathIndex: 2 }, { pathIndex: 3, isCongested: true }],
      }),
    );
    expect(queryShapeProps('congestion')?.data).toHaveProperty(
      'coordinates.0.0',
      matchPath([[0, 600]])[0],
    );
  });

  test('draws a walk from the end of the route to the destination', () => {
    renderRoute(createRoute({ path: PATH, walkDistanceM: 50 }));
    expect(queryShapeProps('walk')?.data).toMatchObject({
      coordinates: matchPath([
        [0, 1000],
        [50, 1000],
      ]),
    });
  });

  test('draws no walk when the vehicle reaches the destination', () => {
    renderRoute(createRoute({ path: PATH }));
    expect(queryShapeProps('walk')).toBeUndefined();
  });
});

describe('DestinationLayer', () => {
  const destinationMap = (
    <FakeMap>
      <DestinationLayer destination={DESTINATION} />
    </FakeMap>
  );

  test('highlights the building at the destination', async () => {
    const outline = { type: 'MultiPolygon', coordinates: [] };
    installTestServices().server.setReply('POST /map-features/building', { body: { outline } });
    renderWithProviders(destinationMap);
    await waitFor(() => expect(queryShapeProps('destination-building')?.data).toEqual(outline));
  });

  test('shows the pin without waiting for the building', () => {
    installTestServices().server.setTimeoutFailure('POST /map-features/building');
    renderWithProviders(destinationMap);
    expect(screen.getByLabelText('Destination')).toBeOnTheScreen();
  });
});
