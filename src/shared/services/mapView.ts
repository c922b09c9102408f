import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { createContext, use, type ComponentType, type ReactElement, type ReactNode } from 'react';
import type { Position } from '../api/generated';
import type { BoundingBox } from '../utils/geo';

/** Distances from the edges of the map view, in dp. */
export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  /** Matches the edges of the view exactly only with no bearing, pitch or padding. */
  bounds: BoundingBox;
  zoom: number;
}

/** A map adapter fills its parent and provides `MapElementsContext` to its children. */
export interface MapViewProps {
  /** Null draws only `backgroundColor` under the children. */
  styleUrl: string | null;
  backgroundColor: string;
  /** The bottom-left corner of the provider's logo and attribution, which must stay uncovered. */
  attributionPosition: Pick<EdgePadding, 'bottom' | 'left'>;
  /** Whether gestures may rotate and tilt the map. */
  isRotationEnabled: boolean;
  onStyleLoad: () => void;
  /** Called when the style or any of its resources fails to load. */
  onLoadError: () => void;
  onLongPress?: (position: Position) => void;
  /** Called repeatedly while a gesture moves the camera. */
  onUserPan?: () => void;
  /** Called for every frame in which the camera moves. */
  onViewportChange?: (viewport: MapViewport) => void;
  children?: ReactNode;
}

interface CameraTransition {
  padding: EdgePadding;
  durationMs: number;
  /** `linear` joins consecutive fixes into one continuous movement. */
  easing: 'linear' | 'ease';
}

export interface CentredCameraTarget extends CameraTransition {
  centre: Position;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

/** Shows `bounds` from above with north at the top. */
export interface BoundsCameraTarget extends CameraTransition {
  bounds: BoundingBox;
}

export type CameraTarget = CentredCameraTarget | BoundsCameraTarget;

export interface CameraProps {
  /**
   * The camera starts at the first target and moves whenever a value in it changes. Null leaves
   * the camera to the user.
   */
  target: CameraTarget | null;
}

/** Widths in dp at zoom levels 12 and 18, between which a line grows exponentially. */
export type LineWidths = readonly [atZoom12: number, atZoom18: number];

export interface LineLayer {
  type: 'line';
  color: string;
  widths: LineWidths;
  opacity?: number;
  blur?: number;
  /** Lengths of dashes and gaps in line widths. Caps are round, so a dash of 0 is a dot. */
  dashes?: [dash: number, gap: number];
  /** Hides this fraction of the line's length, from its start, without resending its geometry. */
  trimFraction?: number;
}

export interface FillLayer {
  type: 'fill';
  color: string;
  opacity?: number;
}

export type MapLayer = LineLayer | FillLayer;

/** A trimmed line needs its source to have line metrics, which would distort a dashed one. */
export function needsLineMetrics(layers: readonly MapLayer[]): boolean {
  return layers.some(layer => layer.type === 'line' && layer.trimFraction !== undefined);
}

export interface ShapeProps {
  /** Unique within the map. */
  id: string;
  /** Compared by identity, so memoise it. */
  data: Geometry | Feature | FeatureCollection;
  /** From bottom to top. Their number and types must not change while the shape is mounted. */
  layers: readonly MapLayer[];
  belowLayerId: string;
}

/** Returns the id that an adapter gives to one of a shape's layers. */
export function getLayerId(shapeId: string, layerIndex: number): string {
  return `${shapeId}-${layerIndex}`;
}

export interface MarkerProps {
  position: Position;
  /** The point of the view that lies on `position`. */
  anchor?: 'center' | 'bottom';
  children: ReactElement;
}

export type PuckImageName =
  'puck-arrow' | 'puck-dot' | 'puck-estimated-arrow' | 'puck-estimated-dot';

export interface PuckProps {
  /** The puck reaches a new position and heading after `PUCK_TRANSITION_MS`. */
  position: Position;
  headingDeg: number;
  imageName: PuckImageName;
  accuracyM: number;
  accuracyColor: string;
}

/** The interval between fixes, and the duration that Mapbox's native puck takes. */
export const PUCK_TRANSITION_MS = 1000;

export interface MapElements {
  Camera: ComponentType<CameraProps>;
  Shape: ComponentType<ShapeProps>;
  Marker: ComponentType<MarkerProps>;
  Puck: ComponentType<PuckProps>;
}

export const MapElementsContext = createContext<MapElements | null>(null);

/** Returns the components that draw on the enclosing map. */
export function useMapElements(): MapElements {
  const elements = use(MapElementsContext);
  if (!elements) {
    throw new Error('useMapElements() was called outside a MapView');
  }
  return elements;
}
