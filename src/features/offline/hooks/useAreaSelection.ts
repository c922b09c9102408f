import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { CameraTarget, MapViewport } from '../../../shared/services/mapView';
import type { BoundingBox } from '../../../shared/utils/geo';
import { usePositionStore } from '../../../store/positionStore';
import { useLastAreaStore } from '../../map/position/lastAreaStore';
import { getBoundsCentre, UK_BOUNDS } from '../../map/utils/bounds';
import { getPositionAt, getRectBounds, type ScreenProjection } from '../utils/screenProjection';
import { fitRect, getRectCentre, type Point, type Rect } from '../utils/selectionRect';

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
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleRectChange = useCallback(() => {
    setBbox(null);
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(
      () => setBbox(getRectBounds(projectionRef.current, rect.get())),
      SETTLE_DELAY_MS,
    );
  }, [rect]);

  const handleViewportChange = useCallback(
    ({ bounds: [west, , , north], zoom }: MapViewport) => {
      projectionRef.current = { position: { lat: north, lon: west }, point: { x: 0, y: 0 }, zoom };
      handleRectChange();
    },
    [handleRectChange],
  );

  useEffect(() => {
    rect.set(fitRect(rect.get(), frame));
    handleRectChange();
    return () => clearTimeout(settleTimerRef.current);
  }, [frame, handleRectChange, rect]);

  function changeZoom(zoomDelta: number): void {
    const projection = projectionRef.current;
    const point = getRectCentre(rect.get());
    const zoom = clamp(projection.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
    setTargetProjection({ position: getPositionAt(projection, point), point, zoom });
  }

  const cameraTarget = useMemo(
    () => createCameraTarget(targetProjection, { x: width / 2, y: height / 2 }),
    [targetProjection, width, height],
  );
  return { rect, bbox, cameraTarget, handleRectChange, handleViewportChange, changeZoom };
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
