import { MercatorCoordinate, type EaseToOptions, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { UK_BOUNDS } from '../../../src/features/map/utils/bounds';
import { TILE_SIZE_DP } from '../../../src/features/map/utils/mapStyle';
import type {
  BoundsCameraTarget,
  CameraProps,
  CameraTarget,
} from '../../../src/shared/services/mapView';
import { toLonLat } from '../../../src/shared/utils/geo';
import { useMapContext } from './mapContext';

const MIN_FITTED_SIZE_PX = 32;
const TOWN_ZOOM = 13;

export function MapLibreCamera({ target }: CameraProps): null {
  const { map, loadedStyle } = useMapContext();
  const isPositionedRef = useRef(false);

  const moveCamera = useEffectEvent((isAnimated: boolean) => {
    if (target) {
      map.easeTo({
        ...getCameraOptions(map, target),
        ...(target.easing === 'linear' && { easing: progress => progress }),
        padding: target.padding,
        duration: isAnimated && loadedStyle ? target.durationMs : 0,
      });
      isPositionedRef.current = true;
    }
  });

  const targetJson = JSON.stringify(target);
  useEffect(() => moveCamera(isPositionedRef.current), [targetJson]);

  useEffect(() => {
    const subscription = map.on('resize', () => moveCamera(false));
    return () => subscription.unsubscribe();
  }, [map]);

  return null;
}

function getCameraOptions(map: MapLibreMap, target: CameraTarget): EaseToOptions {
  if ('bounds' in target) {
    // The development tiles hold one town, so the view of the whole country would be blank.
    const { pose } = window.simulator.getState();
    return target.bounds === UK_BOUNDS && pose
      ? { center: toLonLat(pose), zoom: TOWN_ZOOM }
      : fitBounds(map, target);
  }
  const { centre, zoom, bearingDeg, pitchDeg } = target;
  return { center: toLonLat(centre), zoom, bearing: bearingDeg, pitch: pitchDeg };
}

/** MapLibre's own `fitBounds` adds the padding to the camera's current one, where Mapbox replaces it. */
function fitBounds(map: MapLibreMap, { bounds, padding }: BoundsCameraTarget): EaseToOptions {
  const [west, south, east, north] = bounds;
  const topLeft = MercatorCoordinate.fromLngLat([west, north]);
  const bottomRight = MercatorCoordinate.fromLngLat([east, south]);
  const { clientWidth, clientHeight } = map.getContainer();
  const widthPx = Math.max(clientWidth - padding.left - padding.right, MIN_FITTED_SIZE_PX);
  const heightPx = Math.max(clientHeight - padding.top - padding.bottom, MIN_FITTED_SIZE_PX);
  const worldSizePx = Math.min(
    widthPx / (bottomRight.x - topLeft.x),
    heightPx / (bottomRight.y - topLeft.y),
  );
  const centre = new MercatorCoordinate(
    (topLeft.x + bottomRight.x) / 2,
    (topLeft.y + bottomRight.y) / 2,
  );
  const zoom = Math.min(Math.log2(worldSizePx / TILE_SIZE_DP), map.getMaxZoom());
  return { center: centre.toLngLat(), zoom, bearing: 0, pitch: 0 };
}
