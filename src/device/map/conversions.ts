import type { CameraStop, CircleLayerStyle, FillLayerStyle, LineLayerStyle } from '@rnmapbox/maps';
import {
  createGroundSizeExpression,
  createLineWidthExpression,
} from '../../features/map/utils/mapStyle';
import {
  ACCURACY_FILL_OPACITY,
  ACCURACY_OUTLINE_OPACITY,
} from '../../features/map/utils/puckAppearance';
import type {
  CameraTarget,
  FillLayer,
  LineLayer,
  MapViewport,
  PuckProps,
} from '../../shared/services/mapView';
import { toLonLat, type LonLat } from '../../shared/utils/geo';

export function toCameraStop(target: CameraTarget): CameraStop {
  const { top, right, bottom, left } = target.padding;
  const transition: CameraStop = {
    padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
    animationDuration: target.durationMs,
    animationMode: target.durationMs === 0 ? 'none' : `${target.easing}To`,
  };
  if ('bounds' in target) {
    const [west, south, east, north] = target.bounds;
    // Without a heading and a pitch, the native camera keeps its current ones.
    return {
      ...transition,
      bounds: { ne: [east, north], sw: [west, south] },
      heading: 0,
      pitch: 0,
    };
  }
  return {
    ...transition,
    centerCoordinate: toLonLat(target.centre),
    zoomLevel: target.zoom,
    heading: target.bearingDeg,
    pitch: target.pitchDeg,
  };
}

interface CameraState {
  /** Android omits the bounds when it cannot compute them, despite the library's type. */
  bounds?: { sw: number[]; ne: number[] };
  zoom: number;
}

export function toViewport({ bounds, zoom }: CameraState): MapViewport | null {
  return bounds && isLonLat(bounds.sw) && isLonLat(bounds.ne)
    ? { bounds: [bounds.sw[0], bounds.sw[1], bounds.ne[0], bounds.ne[1]], zoom }
    : null;
}

export function isLonLat(coordinates: number[]): coordinates is LonLat {
  return coordinates.length >= 2;
}

export function toLineStyle(layer: LineLayer): LineLayerStyle {
  return {
    lineCap: 'round',
    lineJoin: 'round',
    lineColor: layer.color,
    lineWidth: createLineWidthExpression(layer.widths),
    lineOpacity: layer.opacity ?? 1,
    lineBlur: layer.blur ?? 0,
    lineDasharray: layer.dashes,
    lineTrimOffset: layer.trimFraction === undefined ? undefined : [0, layer.trimFraction],
  };
}

export function toFillStyle(layer: FillLayer): FillLayerStyle {
  return { fillColor: layer.color, fillOpacity: layer.opacity ?? 1 };
}

export function toAccuracyStyle({
  position,
  accuracyM,
  accuracyColor,
}: Omit<PuckProps, 'headingDeg' | 'imageName'>): CircleLayerStyle {
  return {
    circleRadius: createGroundSizeExpression(accuracyM, position.lat),
    circlePitchAlignment: 'map',
    circleColor: accuracyColor,
    circleOpacity: ACCURACY_FILL_OPACITY,
    circleStrokeColor: accuracyColor,
    circleStrokeOpacity: ACCURACY_OUTLINE_OPACITY,
    circleStrokeWidth: 1,
  };
}
