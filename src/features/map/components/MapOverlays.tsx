import { useMemo, type ReactElement } from 'react';
import type { MapViewport } from '../../../shared/services/mapView';
import { useTripStore } from '../../../store/tripStore';
import { useActiveVehicle } from '../../../store/vehicleStore';
import { useCurrentClosures } from '../hooks/useCurrentClosures';
import { useOverlayFeatures } from '../hooks/useOverlayFeatures';
import { useOverlayViewport } from '../hooks/useOverlayViewport';
import {
  createClosureMarkers,
  createFeatureMarkers,
  selectVisibleMarkers,
} from '../utils/overlayMarkers';
import { ClosureLayer } from './ClosureLayer';
import { OverlaySign } from './OverlaySign';

/** Closed roads and, at street level, the restrictions that matter to the active vehicle. */
export function MapOverlays(): ReactElement {
  const viewport = useOverlayViewport();
  return (
    <>
      <ClosureLayer />
      {viewport && <OverlaySigns viewport={viewport} />}
    </>
  );
}

function OverlaySigns({ viewport }: { viewport: MapViewport }): ReactElement[] {
  const features = useOverlayFeatures(viewport.bounds);
  const closures = useCurrentClosures();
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
