import type {
  OverlayFeature,
  OverlayKind,
  Position,
  TrafficCondition,
} from '../../../shared/api/generated';
import type { MapViewport } from '../../../shared/services/mapView';
import { createRuler, getDistanceM, toPosition } from '../../../shared/utils/geo';
import type { Vehicle } from '../../../store/vehicleStore';
import { decodePolyline } from '../../routing/routeLine';
import { getBounds, getBoundsCentre, isInBounds } from './bounds';
import { getMetresPerDp } from './mapStyle';

/** Each marker is a native view, which the map repositions in every frame. */
export const MAX_MARKER_COUNT = 40;
const MIN_MARKER_SPACING_DP = 34;
/** The router's clearance for a width limit. */
const WIDTH_MARGIN_M = 0.2;

/** Where markers collide, the earlier kind is shown. */
const KINDS_BY_PRIORITY: OverlayMarker['kind'][] = [
  'closure',
  'dimensionLimit',
  'barrier',
  'busGate',
  'ltnFilter',
  'hydrant',
  'hump',
];

export interface Limit {
  dimension: 'width' | 'height' | 'length' | 'weight';
  /** Metres, or tonnes for a weight. */
  value: number;
}

export interface OverlayMarker extends Position {
  id: string;
  kind: OverlayKind | 'closure';
  /** The limits that the vehicle exceeds. */
  limits: Limit[];
}

/** Returns a marker for each feature that matters to this vehicle in this mode. */
export function createFeatureMarkers(
  features: OverlayFeature[],
  vehicle: Vehicle,
  patientMode: boolean,
): OverlayMarker[] {
  return features.flatMap(feature => {
    const { id, kind, lat, lon } = feature;
    const limits = listExceededLimits(feature, vehicle);
    const isRelevant: Record<OverlayKind, boolean> = {
      barrier: true,
      busGate: true,
      ltnFilter: true,
      dimensionLimit: limits.length > 0,
      hump: patientMode,
      hydrant: vehicle.vehicleClass === 'fireAppliance',
    };
    return isRelevant[kind] ? [{ id: String(id), kind, lat, lon, limits }] : [];
  });
}

/** Returns a marker in the middle of each closed stretch. */
export function createClosureMarkers(closures: TrafficCondition[]): OverlayMarker[] {
  return closures.flatMap(({ id, stretches }) =>
    stretches.map(({ polyline }, index) => {
      const points = decodePolyline(polyline);
      const ruler = createRuler(getBoundsCentre(getBounds(points)).lat);
      const middle = toPosition(ruler.along(points, ruler.lineDistance(points) / 2));
      return { ...middle, id: `${id}/${index}`, kind: 'closure', limits: [] };
    }),
  );
}

/** Returns the most important markers in the viewport that do not overlap. */
export function selectVisibleMarkers(
  markers: OverlayMarker[],
  { bounds, zoom }: MapViewport,
): OverlayMarker[] {
  const centre = getBoundsCentre(bounds);
  const minSpacingM = MIN_MARKER_SPACING_DP * getMetresPerDp(centre.lat, zoom);
  const candidates = markers.filter(marker => isInBounds(marker, bounds)).sort(comparePriority);

  const spacedMarkers: OverlayMarker[] = [];
  for (const marker of candidates) {
    if (spacedMarkers.every(other => getDistanceM(marker, other) >= minSpacingM)) {
      spacedMarkers.push(marker);
    }
  }
  return spacedMarkers
    .sort(
      (first, second) =>
        comparePriority(first, second) ||
        getDistanceM(first, centre) - getDistanceM(second, centre),
    )
    .slice(0, MAX_MARKER_COUNT);
}

function comparePriority(first: OverlayMarker, second: OverlayMarker): number {
  return KINDS_BY_PRIORITY.indexOf(first.kind) - KINDS_BY_PRIORITY.indexOf(second.kind);
}

function listExceededLimits(feature: OverlayFeature, vehicle: Vehicle): Limit[] {
  const checks = [
    { dimension: 'width', value: feature.maxWidthM, required: vehicle.widthM + WIDTH_MARGIN_M },
    { dimension: 'height', value: feature.maxHeightM, required: vehicle.heightM },
    { dimension: 'length', value: feature.maxLengthM, required: vehicle.lengthM },
    { dimension: 'weight', value: feature.maxWeightT, required: vehicle.weightT },
  ] as const;
  // Compared in hundredths, because 2.1 + 0.2 exceeds 2.3 in floating point.
  return checks.flatMap(({ dimension, value, required }) =>
    value !== null && Math.round(value * 100) < Math.round(required * 100)
      ? [{ dimension, value }]
      : [],
  );
}
