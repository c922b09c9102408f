import type { LineLayerSpecification } from 'maplibre-gl';
import { createLineWidthExpression } from '../../../src/features/map/utils/mapStyle';
import {
  getLayerId,
  needsLineMetrics,
  type LineLayer,
  type MapLayer,
  type ShapeProps,
} from '../../../src/shared/services/mapView';
import { useGeoJsonLayers, type GeoJsonLayer } from './useGeoJsonLayers';

export function MapLibreShape({ id, data, layers, belowLayerId }: ShapeProps): null {
  useGeoJsonLayers({
    sourceId: id,
    data,
    lineMetrics: needsLineMetrics(layers),
    layers: layers.map((layer, index) => toMapLibreLayer(layer, getLayerId(id, index), id)),
    belowLayerId,
  });
  return null;
}

function toMapLibreLayer(layer: MapLayer, id: string, source: string): GeoJsonLayer {
  if (layer.type === 'fill') {
    const paint = { 'fill-color': layer.color, 'fill-opacity': layer.opacity ?? 1 };
    return { id, source, type: 'fill', paint };
  }
  return {
    id,
    source,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: toLinePaint(layer),
  };
}

function toLinePaint({
  color,
  widths,
  opacity = 1,
  blur = 0,
  dashes,
  trimFraction,
}: LineLayer): LineLayerSpecification['paint'] {
  return {
    'line-color': color,
    'line-width': createLineWidthExpression(widths),
    'line-opacity': opacity,
    'line-blur': blur,
    ...(dashes && { 'line-dasharray': dashes }),
    // MapLibre has no `line-trim-offset`.
    ...(trimFraction !== undefined && {
      'line-gradient': ['step', ['line-progress'], 'transparent', trimFraction, color],
    }),
  };
}
