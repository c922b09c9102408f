import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

interface MapContextValue {
  map: MapLibreMap;
  /** Null while a style loads. A new style has none of the sources and layers of the old one. */
  loadedStyle: MapLibreMap['style'] | null;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const value = use(MapContext);
  if (!value) {
    throw new Error('useMapContext() was called outside a MapLibreView');
  }
  return value;
}
