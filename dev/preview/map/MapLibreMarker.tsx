import { Marker } from 'maplibre-gl';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MarkerProps } from '../../../src/shared/services/mapView';
import { useMapContext } from './mapContext';

export function MapLibreMarker({
  position: { lat, lon },
  anchor = 'center',
  children,
}: MarkerProps): ReactElement {
  const { map } = useMapContext();
  const [marker] = useState(
    () => new Marker({ element: createMarkerElement(), anchor, subpixelPositioning: true }),
  );

  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, marker, lat, lon]);

  return createPortal(children, marker.getElement());
}

/** MapLibre makes an element with no role or label a button named "Map marker". */
export function createMarkerElement(): HTMLElement {
  const element = document.createElement('div');
  element.role = 'group';
  element.ariaLabel = '';
  return element;
}
