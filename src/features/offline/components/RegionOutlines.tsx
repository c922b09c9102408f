import type { Feature, FeatureCollection } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { colors } from '../../../shared/constants/theme';
import type { MapLayer } from '../../../shared/services/mapView';
import type { BoundingBox } from '../../../shared/utils/geo';
import { isOnPhone, useRegionStore } from '../../../store/regionStore';
import { MapShape } from '../../map/components/MapShape';

const OUTLINE_LAYERS: MapLayer[] = [
  { type: 'fill', color: colors.success, opacity: 0.14 },
  { type: 'line', color: colors.background, widths: [4, 4], opacity: 0.6 },
  { type: 'line', color: colors.success, widths: [2, 2] },
];

/** Draws the regions that this phone already has. */
export function RegionOutlines(): ReactElement {
  const boxes = useRegionStore(
    useShallow(({ regions }) => regions.filter(isOnPhone).map(({ bbox }) => bbox)),
  );
  const outlines = useMemo<FeatureCollection>(
    () => ({ type: 'FeatureCollection', features: boxes.map(createOutline) }),
    [boxes],
  );
  return <MapShape id="regions" slot="ground" data={outlines} layers={OUTLINE_LAYERS} />;
}

function createOutline([west, south, east, north]: BoundingBox): Feature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } };
}
