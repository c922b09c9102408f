import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';
import { colors } from '../../../shared/constants/theme';
import {
  getLayerId,
  useMapElements,
  type MapLayer,
  type ShapeProps,
} from '../../../shared/services/mapView';
import { FIRST_LABEL_LAYER_ID } from '../utils/mapStyle';

/** From bottom to top. */
const SLOTS = ['ground', 'alternativeRoute', 'route', 'congestion', 'exemptions'] as const;

const NO_FEATURES: FeatureCollection = { type: 'FeatureCollection', features: [] };
const SLOT_LAYERS: MapLayer[] = [{ type: 'fill', color: colors.transparent }];

interface MapShapeProps extends Omit<ShapeProps, 'belowLayerId'> {
  slot: (typeof SLOTS)[number];
}

/** GeoJSON on the map. Its `slot` fixes the drawing order, whenever it is mounted. */
export function MapShape({ slot, ...shapeProps }: MapShapeProps): ReactElement {
  const { Shape } = useMapElements();
  return <Shape {...shapeProps} belowLayerId={getLayerId(`slot-${slot}`, 0)} />;
}

/** Adds the empty layer that marks the top of each slot. */
export function MapSlots(): ReactElement[] {
  const { Shape } = useMapElements();
  return SLOTS.map(slot => (
    <Shape
      key={slot}
      id={`slot-${slot}`}
      data={NO_FEATURES}
      layers={SLOT_LAYERS}
      belowLayerId={FIRST_LABEL_LAYER_ID}
    />
  ));
}
