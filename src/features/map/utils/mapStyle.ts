import type { MapTheme } from '../../../shared/constants/theme';
import type { LineWidths } from '../../../shared/services/mapView';
import { getServices } from '../../../shared/services/services';
import { toRadians } from '../../../shared/utils/math';

/** The lowest label layer of the server's styles. Shapes lie below it, so names stay readable. */
export const FIRST_LABEL_LAYER_ID = 'water-name';

export const MAX_ZOOM = 20;

const LINE_WIDTH_GROWTH_BASE = 1.4;
const EQUATOR_LENGTH_M = 40_075_017;
export const TILE_SIZE_DP = 512;

type ZoomExpression = [
  'interpolate',
  ['exponential', number],
  ['zoom'],
  number,
  number,
  number,
  number,
];

interface PlainStyle {
  version: 8;
  sources: Record<string, never>;
  layers: { id: string; type: 'background'; paint: { 'background-color': string } }[];
}

/** The map and its offline tile packs must use the same URL. */
export function getMapStyleUrl(theme: MapTheme): string {
  return `${getServices().config.apiUrl}/map-styles/${theme}`;
}

/** Returns a style that needs no network and has the layer that shapes are inserted below. */
export function createPlainStyle(backgroundColor: string): PlainStyle {
  return {
    version: 8,
    sources: {},
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': backgroundColor } },
      {
        id: FIRST_LABEL_LAYER_ID,
        type: 'background',
        paint: { 'background-color': 'transparent' },
      },
    ],
  };
}

export function getMetresPerDp(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(lat))) / (TILE_SIZE_DP * 2 ** zoom);
}

export function createLineWidthExpression([atZoom12, atZoom18]: LineWidths): ZoomExpression {
  return [
    'interpolate',
    ['exponential', LINE_WIDTH_GROWTH_BASE],
    ['zoom'],
    12,
    atZoom12,
    18,
    atZoom18,
  ];
}

/** Returns a size that covers `lengthM` on the ground at every zoom. */
export function createGroundSizeExpression(lengthM: number, lat: number): ZoomExpression {
  const getSize = (zoom: number): number => lengthM / getMetresPerDp(lat, zoom);
  return ['interpolate', ['exponential', 2], ['zoom'], 0, getSize(0), MAX_ZOOM, getSize(MAX_ZOOM)];
}
