import type { MultiLineString } from 'geojson';
import { memo } from 'react';
import { signColors } from '../../../shared/constants/theme';
import type { MapLayer } from '../../../shared/services/mapView';
import { decodePolyline } from '../../routing/routeLine';
import { useCurrentClosures } from '../hooks/useCurrentClosures';
import { MapShape } from './MapShape';

const CLOSURE_LAYERS: MapLayer[] = [
  { type: 'line', color: signColors.red, widths: [4, 13] },
  { type: 'line', color: signColors.white, widths: [2, 5], dashes: [0, 2.4] },
];

/** The roads that are closed now. */
export const ClosureLayer = memo(function ClosureLayer() {
  const stretches = useCurrentClosures().flatMap(closure => closure.stretches);
  if (stretches.length === 0) {
    return null;
  }
  const shape: MultiLineString = {
    type: 'MultiLineString',
    coordinates: stretches.map(({ polyline }) => decodePolyline(polyline)),
  };
  return <MapShape id="closures" slot="ground" data={shape} layers={CLOSURE_LAYERS} />;
});
