import { Map as MapLibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { createPlainStyle, MAX_ZOOM } from '../../../src/features/map/utils/mapStyle';
import {
  MapElementsContext,
  type MapElements,
  type MapViewport,
  type MapViewProps,
} from '../../../src/shared/services/mapView';
import { watchReconnection } from '../../../src/store/networkStore';
import './map.css';
import { MapContext } from './mapContext';
import { addLongPressListener, setRotationEnabled } from './mapGestures';
import { MapLibreCamera } from './MapLibreCamera';
import { MapLibreMarker } from './MapLibreMarker';
import { MapLibrePuck } from './MapLibrePuck';
import { MapLibreShape } from './MapLibreShape';
import { transformRequest } from './mapResources';
import { isMotionReduced } from './reducedMotion';

const MAX_PITCH_DEG = 70;

const MAPLIBRE_ELEMENTS: MapElements = {
  Camera: MapLibreCamera,
  Shape: MapLibreShape,
  Marker: MapLibreMarker,
  Puck: MapLibrePuck,
};

export function MapLibreView(props: MapViewProps): ReactElement {
  const { styleUrl, backgroundColor, attributionPosition, isRotationEnabled, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [loadedStyle, setLoadedStyle] = useState<MapLibreMap['style'] | null>(null);
  const context = useMemo(() => map && { map, loadedStyle }, [map, loadedStyle]);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (containerRef.current) {
      const newMap = createMap(containerRef.current, () => getProps());
      newMap.on('style.load', () => setLoadedStyle(newMap.style));
      setMap(newMap);
      return () => newMap.remove();
    }
  }, []);

  useEffect(() => {
    setLoadedStyle(null);
    map?.setStyle(styleUrl ?? createPlainStyle(backgroundColor), { diff: false });
  }, [map, styleUrl, backgroundColor]);

  useEffect(() => map && setRotationEnabled(map, isRotationEnabled), [map, isRotationEnabled]);

  useEffect(() => {
    if (map && loadedStyle) {
      return watchReconnection(() => reloadTiles(map));
    }
  }, [map, loadedStyle]);

  return (
    <div className="map-view">
      <div ref={containerRef} className="map-canvas" data-testid="map" />
      <span className="map-attribution" style={attributionPosition}>
        © OpenStreetMap
      </span>
      {context && (
        <MapContext value={context}>
          <MapElementsContext value={MAPLIBRE_ELEMENTS}>{children}</MapElementsContext>
        </MapContext>
      )}
    </div>
  );
}

function createMap(container: HTMLElement, getProps: () => MapViewProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    transformRequest,
    attributionControl: false,
    maxZoom: MAX_ZOOM,
    maxPitch: MAX_PITCH_DEG,
    ...(isMotionReduced() && { fadeDuration: 0 }),
  });
  map.on('style.load', () => getProps().onStyleLoad());
  map.on('error', () => getProps().onLoadError());
  map.on('move', ({ originalEvent }) => {
    if (originalEvent) {
      getProps().onUserPan?.();
    }
    getProps().onViewportChange?.(getViewport(map));
  });
  // A single step of the mouse wheel moves the camera without an `originalEvent`.
  map.on('wheel', () => getProps().onUserPan?.());
  addLongPressListener(map, position => getProps().onLongPress?.(position));
  reportBusyState(map);
  return map;
}

/** Keeps `aria-busy` true until every tile and label is drawn. Screenshots wait for it. */
function reportBusyState(map: MapLibreMap): void {
  const setBusy = (isBusy: boolean) => map.getContainer().setAttribute('aria-busy', String(isBusy));
  setBusy(true);
  map.on('dataloading', () => setBusy(true));
  map.on('render', () => setBusy(true));
  map.on('idle', () => setBusy(false));
  // `idle` follows only a render, and a tile that fails to load causes none.
  map.on('error', () => map.triggerRepaint());
}

function getViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  return {
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    zoom: map.getZoom(),
  };
}

/** Mapbox's SDK retries failed tiles by itself, but MapLibre does not. */
function reloadTiles(map: MapLibreMap): void {
  Object.entries(map.getStyle().sources)
    .filter(([, source]) => source.type === 'vector')
    .forEach(([sourceId]) => map.refreshTiles(sourceId));
}
