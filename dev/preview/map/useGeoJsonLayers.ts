import type { GeoJSON } from 'geojson';
import type { FillLayerSpecification, GeoJSONSource, LineLayerSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';
import { useMapContext } from './mapContext';

export type GeoJsonLayer = FillLayerSpecification | LineLayerSpecification;

interface GeoJsonLayersOptions {
  sourceId: string;
  data: GeoJSON;
  lineMetrics: boolean;
  layers: GeoJsonLayer[];
  belowLayerId: string;
}

/** Keeps a source and its layers on the map, through updates and changes of style. */
export function useGeoJsonLayers({
  sourceId,
  data,
  lineMetrics,
  layers,
  belowLayerId,
}: GeoJsonLayersOptions): void {
  const { map, loadedStyle } = useMapContext();

  const addLayers = useEffectEvent(() => {
    map.addSource(sourceId, { type: 'geojson', data, lineMetrics });
    layers.forEach(layer => map.addLayer(layer, belowLayerId));
    return layers;
  });

  useEffect(() => {
    if (map.style !== loadedStyle) {
      return;
    }
    const addedLayers = addLayers();
    return () => {
      if (map.style === loadedStyle) {
        addedLayers.forEach(layer => map.removeLayer(layer.id));
        map.removeSource(sourceId);
      }
    };
  }, [map, loadedStyle, sourceId]);

  useEffect(() => {
    if (map.style === loadedStyle) {
      map.getSource<GeoJSONSource>(sourceId)?.setData(data);
    }
  }, [map, loadedStyle, sourceId, data]);

  const updatePaint = useEffectEvent(() => {
    for (const { id, paint = {} } of layers) {
      Object.entries(paint).forEach(([name, value]) => map.setPaintProperty(id, name, value));
    }
  });

  // Compared by value, because MapLibre redraws the whole map even for an unchanged property.
  const layersJson = JSON.stringify(layers);
  useEffect(() => {
    if (map.style === loadedStyle) {
      updatePaint();
    }
  }, [map, loadedStyle, layersJson]);
}
