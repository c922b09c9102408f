import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { createContext, use, useMemo, type ReactElement } from 'react';
import {
  getLayerId,
  needsLineMetrics,
  type MapLayer,
  type ShapeProps,
} from '../../shared/services/mapView';
import { toFillStyle, toLineStyle } from './conversions';

// ShapeSource serialises its whole shape on every render. The layers of a route change with each
// fix, so they reach its children through a context, which leaves the source itself unrendered.
const LayersContext = createContext<readonly MapLayer[]>([]);

export function MapboxShape({ id, data, layers, belowLayerId }: ShapeProps): ReactElement {
  const lineMetrics = needsLineMetrics(layers);
  const source = useMemo(
    () => (
      <ShapeSource id={id} shape={data} lineMetrics={lineMetrics}>
        <ShapeLayers shapeId={id} belowLayerId={belowLayerId} />
      </ShapeSource>
    ),
    [id, data, lineMetrics, belowLayerId],
  );
  return <LayersContext value={layers}>{source}</LayersContext>;
}

interface ShapeLayersProps {
  shapeId: string;
  belowLayerId: string;
}

function ShapeLayers({ shapeId, belowLayerId }: ShapeLayersProps): ReactElement[] {
  return use(LayersContext).map((layer, index) => {
    const props = { id: getLayerId(shapeId, index), sourceID: shapeId, belowLayerID: belowLayerId };
    return layer.type === 'fill' ? (
      <FillLayer key={props.id} {...props} style={toFillStyle(layer)} />
    ) : (
      <LineLayer key={props.id} {...props} style={toLineStyle(layer)} />
    );
  });
}
