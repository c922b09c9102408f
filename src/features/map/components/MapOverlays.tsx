import type { MultiLineString } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import type { TrafficCondition } from '../../../shared/api/generated';
import { signColors } from '../../../shared/constants/theme';
import type { MapLayer, MapViewport } from '../../../shared/services/mapView';
import { useTrafficStore } from '../../../store/trafficStore';
import { useTripStore } from '../../../store/tripStore';
import { useActiveVehicle } from '../../../store/vehicleStore';
import { decodePolyline } from '../../routing/routeLine';
import { useClock } from '../hooks/useClock';
import { useOverlayFeatures } from '../hooks/useOverlayFeatures';
import { useOverlayViewport } from '../hooks/useOverlayViewport';
import {
  createClosureMarkers,
  createFeatureMarkers,
  selectVisibleMarkers,
} from '../utils/overlayMarkers';
import { MapShape } from './MapShape';
import { OverlaySign } from './OverlaySign';

const CLOSURE_LAYERS: MapLayer[] = [
  { type: 'line', color: signColors.red, widths: [4, 13] },
  { type: 'line', color: signColors.white, widths: [2, 5], dashes: [0, 2.4] },
];

/** Closed roads and, at street level, the restrictions that matter to the active vehicle. */
export function MapOverlays(): ReactElement {
  const viewport = useOverlayViewport();
  const closures = useCurrentClosures();
  const closureShape = useMemo(() => createClosureShape(closures), [closures]);
  return (
    <>
      {closures.length > 0 && (
        <MapShape id="closures" slot="ground" data={closureShape} layers={CLOSURE_LAYERS} />
      )}
      {viewport && <OverlaySigns viewport={viewport} closures={closures} />}
    </>
  );
}

interface OverlaySignsProps {
  viewport: MapViewport;
  closures: TrafficCondition[];
}

function OverlaySigns({ viewport, closures }: OverlaySignsProps): ReactElement[] {
  const features = useOverlayFeatures(viewport.bounds);
  const vehicle = useActiveVehicle();
  const patientMode = useTripStore(state => state.patientMode);
  const markers = useMemo(
    () => [
      ...createClosureMarkers(closures),
      ...(vehicle ? createFeatureMarkers(features, vehicle, patientMode) : []),
    ],
    [closures, features, vehicle, patientMode],
  );
  return selectVisibleMarkers(markers, viewport).map(marker => (
    <OverlaySign key={marker.id} marker={marker} />
  ));
}

function useCurrentClosures(): TrafficCondition[] {
  const conditions = useTrafficStore(state => state.conditions);
  const now = useClock();
  return useMemo(
    () => conditions.filter(({ kind, endsAt }) => kind === 'closure' && new Date(endsAt) > now),
    [conditions, now],
  );
}

function createClosureShape(closures: TrafficCondition[]): MultiLineString {
  const stretches = closures.flatMap(closure => closure.stretches);
  return {
    type: 'MultiLineString',
    coordinates: stretches.map(({ polyline }) => decodePolyline(polyline)),
  };
}
