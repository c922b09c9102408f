import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import type { Position } from '../../../src/shared/api/generated';

const LONG_PRESS_DURATION_MS = 500;

type PressEvent = MapMouseEvent | MapTouchEvent;

export function addLongPressListener(
  map: MapLibreMap,
  onLongPress: (position: Position) => void,
): void {
  let press: PressEvent | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startPress(event: PressEvent, isPrimary: boolean): void {
    cancelPress();
    if (isPrimary) {
      press = event;
      timer = setTimeout(() => endPress(Infinity), LONG_PRESS_DURATION_MS);
    }
  }

  function endPress(endedAt: number): void {
    if (press && endedAt - press.originalEvent.timeStamp >= LONG_PRESS_DURATION_MS) {
      onLongPress({ lat: press.lngLat.lat, lon: press.lngLat.wrap().lng });
    }
    cancelPress();
  }

  function cancelPress(): void {
    clearTimeout(timer);
    press = undefined;
  }

  map.on('mousedown', event => startPress(event, event.originalEvent.button === 0));
  map.on('touchstart', event => startPress(event, event.points.length === 1));
  // A busy browser delivers the release before an overdue timer.
  map.on('mouseup', event => endPress(event.originalEvent.timeStamp));
  map.on('touchend', event => endPress(event.originalEvent.timeStamp));
  map.on('touchcancel', cancelPress);
  map.on('dragstart', cancelPress);
  map.on('remove', cancelPress);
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
