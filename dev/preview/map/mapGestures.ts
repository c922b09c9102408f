import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import type { Position } from '../../../src/shared/api/generated';

const LONG_PRESS_DURATION_MS = 500;
const LONG_PRESS_CANCEL_EVENTS = [
  'mouseup',
  'touchend',
  'touchcancel',
  'dragstart',
  'remove',
] as const;

export function addLongPressListener(
  map: MapLibreMap,
  onLongPress: (position: Position) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer({ lngLat }: MapMouseEvent | MapTouchEvent, isPrimaryPress: boolean): void {
    clearTimeout(timer);
    if (isPrimaryPress) {
      const position = { lat: lngLat.lat, lon: lngLat.wrap().lng };
      timer = setTimeout(() => onLongPress(position), LONG_PRESS_DURATION_MS);
    }
  }

  map.on('mousedown', event => restartTimer(event, event.originalEvent.button === 0));
  map.on('touchstart', event => restartTimer(event, event.points.length === 1));
  LONG_PRESS_CANCEL_EVENTS.forEach(type => map.on(type, () => clearTimeout(timer)));
}

export function setRotationEnabled(map: MapLibreMap, isEnabled: boolean): void {
  const rotationHandlers = [map.dragRotate, map.touchPitch];
  const mixedHandlers = [map.touchZoomRotate, map.keyboard];
  if (isEnabled) {
    rotationHandlers.forEach(handler => handler.enable());
    mixedHandlers.forEach(handler => handler.enableRotation());
  } else {
    rotationHandlers.forEach(handler => handler.disable());
    mixedHandlers.forEach(handler => handler.disableRotation());
  }
}
