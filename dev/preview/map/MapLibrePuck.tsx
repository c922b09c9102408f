import { Marker } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Image, StyleSheet } from 'react-native';
import { getMetresPerDp } from '../../../src/features/map/utils/mapStyle';
import {
  ACCURACY_FILL_OPACITY,
  ACCURACY_OUTLINE_OPACITY,
  PUCK_IMAGES,
} from '../../../src/features/map/utils/puckAppearance';
import { PUCK_TRANSITION_MS, type PuckProps } from '../../../src/shared/services/mapView';
import type { Unsubscribe } from '../../../src/shared/services/subscription';
import { getHeadingDeltaDeg, type LonLat } from '../../../src/shared/utils/geo';
import { useMapContext } from './mapContext';
import { createMarkerElement } from './MapLibreMarker';
import { isMotionReduced } from './reducedMotion';

const IMAGE_SIZE_PX = 56;

export function MapLibrePuck({
  position: { lat, lon },
  headingDeg,
  imageName,
  accuracyM,
  accuracyColor,
}: PuckProps): ReactElement {
  const { map } = useMapContext();
  const [marker] = useState(() =>
    new Marker({
      element: createMarkerElement(),
      rotation: headingDeg,
      rotationAlignment: 'map',
      subpixelPositioning: true,
    }).setLngLat([lon, lat]),
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => animateMarker(marker, [lon, lat], headingDeg), [marker, lat, lon, headingDeg]);

  useEffect(() => {
    function updateRadius(): void {
      const radiusPx = accuracyM / getMetresPerDp(lat, map.getZoom());
      marker.getElement().style.setProperty('--accuracy-radius', `${radiusPx}px`);
    }
    updateRadius();
    const subscription = map.on('zoom', updateRadius);
    return () => subscription.unsubscribe();
  }, [map, marker, accuracyM, lat]);

  return createPortal(
    <>
      <svg className="map-accuracy" aria-hidden>
        <circle
          fill={accuracyColor}
          fillOpacity={ACCURACY_FILL_OPACITY}
          stroke={accuracyColor}
          strokeOpacity={ACCURACY_OUTLINE_OPACITY}
        />
      </svg>
      <Image testID={imageName} source={PUCK_IMAGES[imageName]} style={styles.image} />
    </>,
    marker.getElement(),
  );
}

function animateMarker(marker: Marker, [lon, lat]: LonLat, headingDeg: number): Unsubscribe {
  const start = marker.getLngLat();
  const startHeadingDeg = marker.getRotation();
  const turnDeg = getHeadingDeltaDeg(startHeadingDeg, headingDeg);
  const startedAt = performance.now();

  let frameId = requestAnimationFrame(function drawFrame() {
    const elapsedMs = performance.now() - startedAt;
    const progress = isMotionReduced() ? 1 : Math.min(elapsedMs / PUCK_TRANSITION_MS, 1);
    marker.setLngLat([
      start.lng + (lon - start.lng) * progress,
      start.lat + (lat - start.lat) * progress,
    ]);
    marker.setRotation(startHeadingDeg + turnDeg * progress);
    if (progress < 1) {
      frameId = requestAnimationFrame(drawFrame);
    }
  });
  return () => cancelAnimationFrame(frameId);
}

const styles = StyleSheet.create({
  image: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
});
