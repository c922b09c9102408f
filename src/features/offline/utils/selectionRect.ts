/** The geometry of the box on Add Region, in dp. Gestures call these on the UI thread. */
import { clamp } from 'react-native-reanimated';
import { sizes } from '../../../shared/constants/theme';

export interface Point {
  x: number;
  y: number;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const HANDLE_SIZE = sizes.drivingTouchTarget;
/** Keeps the corner handles clear of the move handle. */
export const MIN_SIDE_LENGTH = 2 * HANDLE_SIZE;

const CORNER_EDGES = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;

export type HandleName = 'move' | keyof typeof CORNER_EDGES;

export function getRectCentre({ left, top, right, bottom }: Rect): Point {
  'worklet';
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** The move handle is on the top edge, because the centre starts at the vehicle's position. */
export function getHandlePoint(rect: Rect, handle: HandleName): Point {
  'worklet';
  if (handle === 'move') {
    return { x: getRectCentre(rect).x, y: rect.top };
  }
  const [xEdge, yEdge] = CORNER_EDGES[handle];
  return { x: rect[xEdge], y: rect[yEdge] };
}

/** Moves `rect` into `frame`, and resizes it only if it is too small or cannot fit. */
function fitRect(rect: Rect, frame: Rect): Rect {
  'worklet';
  const width = clamp(rect.right - rect.left, MIN_SIDE_LENGTH, frame.right - frame.left);
  const height = clamp(rect.bottom - rect.top, MIN_SIDE_LENGTH, frame.bottom - frame.top);
  const left = clamp(rect.left, frame.left, frame.right - width);
  const top = clamp(rect.top, frame.top, frame.bottom - height);
  return { left, top, right: left + width, bottom: top + height };
}

export function isRectInside(rect: Rect, frame: Rect): boolean {
  const { left, top, right, bottom } = rect;
  return left >= frame.left && top >= frame.top && right <= frame.right && bottom <= frame.bottom;
}

/** Centres `rect` in `frame` with the same proportions, reduced by `scale` if it is too large. */
export function centreRect(rect: Rect, frame: Rect): { rect: Rect; scale: number } {
  const width = rect.right - rect.left;
  const height = rect.bottom - rect.top;
  const scale = Math.min(
    1,
    (frame.right - frame.left) / width,
    (frame.bottom - frame.top) / height,
  );
  const { x, y } = getRectCentre(frame);
  const halfWidth = (width * scale) / 2;
  const halfHeight = (height * scale) / 2;
  const centred = {
    left: x - halfWidth,
    top: y - halfHeight,
    right: x + halfWidth,
    bottom: y + halfHeight,
  };
  return { rect: fitRect(centred, frame), scale };
}

/** Returns `rect` after one of its handles has been dragged by `translation`. */
export function dragRect(rect: Rect, handle: HandleName, translation: Point, frame: Rect): Rect {
  'worklet';
  const { left, top, right, bottom } = rect;
  const { x, y } = translation;
  if (handle === 'move') {
    return fitRect({ left: left + x, top: top + y, right: right + x, bottom: bottom + y }, frame);
  }
  const draggedEdges = {
    left: clamp(left + x, frame.left, right - MIN_SIDE_LENGTH),
    top: clamp(top + y, frame.top, bottom - MIN_SIDE_LENGTH),
    right: clamp(right + x, left + MIN_SIDE_LENGTH, frame.right),
    bottom: clamp(bottom + y, top + MIN_SIDE_LENGTH, frame.bottom),
  };
  const [xEdge, yEdge] = CORNER_EDGES[handle];
  return { ...rect, [xEdge]: draggedEdges[xEdge], [yEdge]: draggedEdges[yEdge] };
}

/** Returns the rectangle with the opposite corners `start` and `end`. */
export function drawRect(start: Point, end: Point, frame: Rect): Rect {
  'worklet';
  const rect = {
    left: Math.max(Math.min(start.x, end.x), frame.left),
    top: Math.max(Math.min(start.y, end.y), frame.top),
    right: Math.min(Math.max(start.x, end.x), frame.right),
    bottom: Math.min(Math.max(start.y, end.y), frame.bottom),
  };
  return fitRect(rect, frame);
}
