import { createOverlayFeature } from '../../../../../dev/testing/createOverlayFeature';
import { createVehicle } from '../../../../../dev/testing/createVehicle';
import { getTestPosition } from '../../../../../dev/testing/routes';
import type { OverlayFeature } from '../../../../shared/api/generated';
import { toLonLat } from '../../../../shared/utils/geo';
import { createFeatureMarkers, MAX_MARKER_COUNT, selectVisibleMarkers } from '../overlayMarkers';

const VAN = createVehicle({
  vehicleClass: 'van',
  widthM: 2.1,
  heightM: 2.8,
  lengthM: 6,
  weightT: 3.5,
});

describe('relevance', () => {
  test.each([
    [{ maxWidthM: 2.29 }, ['width']],
    [{ maxWidthM: 2.3 }, undefined],
    [{ maxHeightM: 2.79 }, ['height']],
    [{ maxHeightM: 2.8 }, undefined],
    [{ maxLengthM: 5 }, ['length']],
    [{ maxWeightT: 3, maxHeightM: 4 }, ['weight']],
  ])('a van at the limit %p exceeds %p', (limits, expected) => {
    const [marker] = createFeatureMarkers(
      [createOverlayFeature('dimensionLimit', limits)],
      VAN,
      false,
    );
    expect(marker?.limits.map(({ dimension }) => dimension)).toEqual(expected);
  });

  test('humps are shown only in patient mode', () => {
    const features = [createOverlayFeature('hump')];
    expect(createFeatureMarkers(features, VAN, false)).toHaveLength(0);
    expect(createFeatureMarkers(features, VAN, true)).toHaveLength(1);
  });

  test('hydrants are shown only to a fire appliance', () => {
    const features = [createOverlayFeature('hydrant')];
    const fireAppliance = createVehicle({ vehicleClass: 'fireAppliance' });
    expect(createFeatureMarkers(features, VAN, false)).toHaveLength(0);
    expect(createFeatureMarkers(features, fireAppliance, false)).toHaveLength(1);
  });
});

describe('visibility', () => {
  function listVisibleKinds(features: OverlayFeature[]) {
    const southWest = toLonLat(getTestPosition([-500, -500]));
    const northEast = toLonLat(getTestPosition([1500, 1500]));
    const markers = createFeatureMarkers(features, VAN, true);
    return selectVisibleMarkers(markers, { bounds: [...southWest, ...northEast], zoom: 17 }).map(
      ({ kind }) => kind,
    );
  }

  test('a marker outside the viewport is omitted', () => {
    expect(listVisibleKinds([createOverlayFeature('barrier', getTestPosition([0, -600]))])).toEqual(
      [],
    );
  });

  test('a barrier hides a hump that it overlaps', () => {
    const features = [
      createOverlayFeature('hump'),
      createOverlayFeature('barrier', getTestPosition([3, 0])),
    ];
    expect(listVisibleKinds(features)).toEqual(['barrier']);
  });

  test('the number of markers is limited', () => {
    const humps = Array.from({ length: 60 }, (_, id) =>
      createOverlayFeature('hump', { id, ...getTestPosition([0, id * 20]) }),
    );
    expect(listVisibleKinds(humps)).toHaveLength(MAX_MARKER_COUNT);
  });
});
