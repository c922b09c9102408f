import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';

// The town is drawn in plan, on a grid of blocks, and then tilted by this matrix.
const TILT = { a: 0.92, b: -0.26, c: 0.42, d: 0.62 };
/** Always wholly visible. The town extends beyond it to fill the rest of the view. */
const ROUTE_VIEW_BOX = '-170 -180 330 310';
const BLOCK_SIZE = 72;
const BLOCK_INDEXES = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];
const PARK_COLOR = '#10302F';
const WATER_COLOR = '#0A2A52';

const STREETS_PATH = BLOCK_INDEXES.map(index => index * BLOCK_SIZE)
  .map(offset => `M${offset} -500V500M-500 ${offset}H500`)
  .join('');
/** Two rows a block. A dashed stroke turns each row into houses. */
const TERRACES_PATH = BLOCK_INDEXES.flatMap(column =>
  BLOCK_INDEXES.map(row => {
    const corner = `M${column * BLOCK_SIZE} ${row * BLOCK_SIZE}`;
    return corner + ((column + 2 * row) % 3 === 0 ? 'm21 12v48m30 -48v48' : 'm12 21h48m-48 30h48');
  }),
).join('');
const PARKS_PATH = 'M-132 -132h120v48h-120ZM12 12h120v48h-120Z';
const RIVER_PATH = 'M-500 60C-330 40 -330 190 -180 180S40 260 180 250S400 190 500 230';
const ROUTE_PATH = 'M-144 72V14q0 -14 14 -14H58q14 0 14 -14V-58q0 -14 14 -14H150';
const DETOUR_PATH = 'M-144 72H-86q14 0 14 14V130q0 14 14 14H130q14 0 14 -14V-72';
const BUS_PATH = 'M-7 -5q0 -4 7 -4t7 4V8h-3V6h-8V8h-3ZM-5 -5V0H5V-5ZM-5 2v2h2V2ZM3 2v2h2V2Z';
const PIN_PATH = 'M0 0C-5 -9 -15 -17 -15 -27a15 15 0 0 1 30 0C15 -17 5 -9 0 0Z';

/** Returns the transform that stands an upright marker on the plan's point (x, y). */
function getMarkerTransform(x: number, y: number): string {
  return `translate(${TILT.a * x + TILT.c * y} ${TILT.b * x + TILT.d * y})`;
}

/** A route through a bus gate beside the longer way round. Fills its parent. */
export function WelcomeIllustration(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={ROUTE_VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      <G
        transform={`matrix(${TILT.a} ${TILT.b} ${TILT.c} ${TILT.d} 0 0)`}
        fill="none"
        strokeLinejoin="round"
      >
        <Path d={TERRACES_PATH} stroke={colors.surface} strokeWidth={18} strokeDasharray="10.5 2" />
        <Path d={STREETS_PATH} stroke={colors.border} strokeWidth={8} />
        <Path d={PARKS_PATH} fill={PARK_COLOR} stroke={PARK_COLOR} strokeWidth={16} />
        <Path d={RIVER_PATH} stroke={WATER_COLOR} strokeWidth={44} />
        <G strokeLinecap="round">
          <Path d={DETOUR_PATH} stroke={colors.muted} strokeWidth={5} strokeDasharray="1 10" />
          <Path d={ROUTE_PATH} stroke={colors.accent} strokeWidth={26} strokeOpacity={0.16} />
          <Path d={ROUTE_PATH} stroke={colors.accent} strokeWidth={11} />
          <Path d="M-44 0H28" stroke={colors.exemption} strokeWidth={11} />
        </G>
      </G>
      <G transform={getMarkerTransform(-144, 72)}>
        <Ellipse rx={42} ry={32} fill={colors.accent} fillOpacity={0.18} />
        <Ellipse rx={21} ry={17} fill={colors.text} />
        <Path d="M-7 -10L13 3L3 4L-3 11Z" fill={colors.accent} />
      </G>
      <G transform={getMarkerTransform(-8, 0)}>
        <Circle r={18} fill={colors.exemption} stroke={colors.background} strokeWidth={3} />
        <Path d={BUS_PATH} fill={colors.onExemption} fillRule="evenodd" />
      </G>
      <G transform={getMarkerTransform(150, -72)}>
        <Path d={PIN_PATH} fill={colors.danger} />
        <Circle cy={-27} r={6} fill={colors.background} />
      </G>
    </Svg>
  );
}

/** Blends the top and bottom of the illustration into the screen. Fills its parent. */
export function EdgeFade(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="edgeFade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={0.9} />
          <Stop offset={0.2} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.8} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.99} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#edgeFade)" />
    </Svg>
  );
}
