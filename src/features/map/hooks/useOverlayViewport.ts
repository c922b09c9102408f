import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { MapViewport } from '../../../shared/services/mapView';
import type { BoundingBox } from '../../../shared/utils/geo';

const MIN_OVERLAY_ZOOM = 15.5;
const ZOOM_STEP = 0.5;
/** 70 to 110 m in the UK. */
const BOUNDS_STEP_DEG = 0.001;

/** The area of the Map screen that gets overlays, or null above street level. */
export const useOverlayViewport = create<MapViewport | null>(() => null);

/** Rounds `viewport` outwards, so that overlays update once per step and not in every frame. */
export function setOverlayViewport({
  bounds: [west, south, east, north],
  zoom,
}: MapViewport): void {
  if (zoom < MIN_OVERLAY_ZOOM) {
    useOverlayViewport.setState(null, true);
    return;
  }
  const roundedZoom = roundDown(zoom, ZOOM_STEP);
  const bounds: BoundingBox = [
    roundDown(west, BOUNDS_STEP_DEG),
    roundDown(south, BOUNDS_STEP_DEG),
    roundDown(east, BOUNDS_STEP_DEG) + BOUNDS_STEP_DEG,
    roundDown(north, BOUNDS_STEP_DEG) + BOUNDS_STEP_DEG,
  ];
  const current = useOverlayViewport.getState();
  if (current?.zoom !== roundedZoom || !shallow(current.bounds, bounds)) {
    useOverlayViewport.setState({ bounds, zoom: roundedZoom }, true);
  }
}

function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}
