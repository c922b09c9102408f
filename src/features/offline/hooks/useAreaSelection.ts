import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { CameraTarget, MapViewport } from '../../../shared/services/mapView';
import type { BoundingBox } from '../../../shared/utils/geo';
import { usePositionStore } from '../../../store/positionStore';
import { useLastAreaStore } from '../../map/position/lastAreaStore';
import { getBoundsCentre, UK_BOUNDS } from '../../map/utils/bounds';
import { getPositionAt, getRectBounds, type ScreenProjection } from '../utils/screenProjection';
import {
  centreRect,
  getRectCentre,
  isRectInside,
  type Point,
  type Rect,
} from '../utils/selectionRect';

export const SETTLE_DELAY_MS = 350;

const MIN_ZOOM = 5;
const TOWN_ZOOM = 11;
const MAX_ZOOM = 16;
const ZOOM_DURATION_MS = 200;
const INITIAL_FRAME_FRACTION = 0.85;

interface AreaSelection {
  /** The box on the screen. The map moves beneath it. */
  rect: SharedValue<Rect>;
  /** The ground under the box. Null while the box or the map is moving. */
  bbox: BoundingBox | null;
  cameraTarget: CameraTarget;
  handleRectChange: () => void;
  handleViewportChange: (viewport: MapViewport) => void;
  /** Zooms about the centre of the box. */
  changeZoom: (zoomDelta: number) => void;
}

/** `frame` is the part of a full-screen map in which the box must stay. Memoise it. */
export function useAreaSelection(frame: Rect): AreaSelection {
  const { width, height } = useWindowDimensions();
  const [targetProjection, setTargetProjection] = useState(() => createInitialProjection(frame));
  const [bbox, setBbox] = useState<BoundingBox | null>(null);
  const rect = useSharedValue(createInitialRect(frame));
  const projectionRef = useRef(targetProjection);
  // Anchored at the centre of the box, as it was when the map last rested.
  const settledProjectionRef = useRef(targetProjection);
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleRectChange = useCallback(() => {
    setBbox(null);
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(() => {
      settledProjectionRef.current = anchorAtCentre(projectionRef.current, rect.get());
      setBbox(getRectBounds(projectionRef.current, rect.get()));
    }, SETTLE_DELAY_MS);
  }, [rect]);

  const handleViewportChange = useCallback(
    ({ bounds: [west, , , north], zoom }: MapViewport) => {
      projectionRef.current = { position: { lat: north, lon: west }, point: { x: 0, y: 0 }, zoom };
      handleRectChange();
    },
    [handleRectChange],
  );

  useEffect(() => {
    // When turning the phone displaces the box, the map follows, so the same area stays selected.
    if (!isRectInside(rect.get(), frame)) {
      const { rect: centredRect, scale } = centreRect(rect.get(), frame);
      const { position, zoom } = settledProjectionRef.current;
      const point = getRectCentre(centredRect);
      settledProjectionRef.current = { position, point, zoom: zoom + Math.log2(scale) };
      rect.set(centredRect);
      setTargetProjection(settledProjectionRef.current);
    }
    handleRectChange();
    return () => clearTimeout(settleTimerRef.current);
  }, [frame, handleRectChange, rect]);

  function changeZoom(zoomDelta: number): void {
    const projection = anchorAtCentre(projectionRef.current, rect.get());
    const zoom = clamp(projection.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
    setTargetProjection({ ...projection, zoom });
  }

  const cameraTarget = useMemo(
    () => createCameraTarget(targetProjection, { x: width / 2, y: height / 2 }),
    [targetProjection, width, height],
  );
  return { rect, bbox, cameraTarget, handleRectChange, handleViewportChange, changeZoom };
}

function anchorAtCentre(projection: ScreenProjection, rect: Rect): ScreenProjection {
  const point = getRectCentre(rect);
  return { ...projection, position: getPositionAt(projection, point), point };
}

function createInitialRect(frame: Rect): Rect {
  const { x, y } = getRectCentre(frame);
  const shorterSide = Math.min(frame.right - frame.left, frame.bottom - frame.top);
  const halfSide = (shorterSide * INITIAL_FRAME_FRACTION) / 2;
  return { left: x - halfSide, top: y - halfSide, right: x + halfSide, bottom: y + halfSide };
}

function createInitialProjection(frame: Rect): ScreenProjection {
  const point = getRectCentre(frame);
  const position = usePositionStore.getState().fix ?? useLastAreaStore.getState().centre;
  return position
    ? { position, point, zoom: TOWN_ZOOM }
    : { position: getBoundsCentre(UK_BOUNDS), point, zoom: MIN_ZOOM };
}

/** The camera has no padding, because the map reports exact bounds only without any. */
function createCameraTarget(projection: ScreenProjection, screenCentre: Point): CameraTarget {
  return {
    centre: getPositionAt(projection, screenCentre),
    zoom: projection.zoom,
    bearingDeg: 0,
    pitchDeg: 0,
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
    durationMs: ZOOM_DURATION_MS,
    easing: 'ease',
  };
}
