import type { LineString } from 'geojson';
import { memo, useMemo, type ReactElement } from 'react';
import type { ExemptionUse, Position, Route } from '../../../shared/api/generated';
import { colors, signColors } from '../../../shared/constants/theme';
import type { LineWidths, MapLayer } from '../../../shared/services/mapView';
import { toLonLat } from '../../../shared/utils/geo';
import { createRouteLine, getFraction, getPointAt, type RouteLine } from '../../routing/routeLine';
import { EXEMPTION_KIND_ICONS } from '../../vehicle/icons';
import { useMapPalette } from '../hooks/useMapTheme';
import { usePreviousValue } from '../hooks/usePreviousValue';
import {
  createRouteShape,
  createStretchesShape,
  getExemptionStretch,
  listCongestedStretches,
  type Stretch,
} from '../utils/routeShapes';
import { ExemptionDisc } from './ExemptionDisc';
import { MapMarker } from './MapMarker';
import { MapShape } from './MapShape';

const LINE_WIDTHS: LineWidths = [5, 17];
const CASING_WIDTHS: LineWidths = [8, 23];
const GLOW_WIDTHS: LineWidths = [18, 42];

const STRETCH_LAYERS: Record<'congestion' | 'exemptions', MapLayer[]> = {
  congestion: [{ type: 'line', color: signColors.red, widths: [3, 9], dashes: [1.5, 1.6] }],
  exemptions: [{ type: 'line', color: colors.exemption, widths: LINE_WIDTHS }],
};

interface RouteLayerProps {
  route: Route;
  /** Where the dotted walk ends, if the vehicle cannot reach it. */
  destination: Position;
  drivenDistanceM?: number;
}

/** The selected route with its exemptions, its congestion and the final walk. */
export function RouteLayer({
  route,
  destination,
  drivenDistanceM = 0,
}: RouteLayerProps): ReactElement {
  const palette = useMapPalette();
  const line = useMemo(() => createRouteLine(route), [route]);
  const shape = useMemo(() => createRouteShape(line), [line]);
  const congestion = useMemo(() => listCongestedStretches(route.segments), [route]);
  const exemptions = useMemo(() => route.exemptionsUsed.map(getExemptionStretch), [route]);

  // The puck is still on its way from the previous fix, and the line must not end ahead of it.
  const puckDistanceM = Math.min(usePreviousValue(drivenDistanceM), drivenDistanceM);
  const trimDistanceM = drivenDistanceM < route.distanceM ? puckDistanceM : line.lengthM;
  const trimFraction = getFraction(trimDistanceM, 0, line.lengthM);

  const layers: MapLayer[] = [
    { type: 'line', color: palette.drivenRoute, widths: LINE_WIDTHS },
    {
      type: 'line',
      color: colors.accent,
      widths: GLOW_WIDTHS,
      opacity: 0.35,
      blur: 8,
      trimFraction,
    },
    { type: 'line', color: palette.routeCasing, widths: CASING_WIDTHS, trimFraction },
    { type: 'line', color: colors.accent, widths: LINE_WIDTHS, trimFraction },
  ];

  return (
    <>
      <MapShape id="route" slot="route" data={shape} layers={layers} />
      <Stretches
        kind="congestion"
        line={line}
        stretches={congestion}
        drivenDistanceM={trimDistanceM}
      />
      <Stretches
        kind="exemptions"
        line={line}
        stretches={exemptions}
        drivenDistanceM={trimDistanceM}
      />
      {route.walkDistanceM > 0 && <Walk line={line} lat={destination.lat} lon={destination.lon} />}
      {route.exemptionsUsed
        .filter(({ distanceFromStartM }) => distanceFromStartM >= drivenDistanceM)
        .map(exemption => (
          <ExemptionMarker
            key={`${exemption.kind}/${exemption.distanceFromStartM}`}
            exemption={exemption}
          />
        ))}
    </>
  );
}

interface StretchesProps {
  kind: keyof typeof STRETCH_LAYERS;
  line: RouteLine;
  /** In the order of travel. */
  stretches: Stretch[];
  drivenDistanceM: number;
}

function Stretches({
  kind,
  line,
  stretches,
  drivenDistanceM,
}: StretchesProps): ReactElement | null {
  const nextIndex = stretches.findIndex(({ toM }) => toM > drivenDistanceM);
  const shape = useMemo(
    () => (nextIndex === -1 ? null : createStretchesShape(line, stretches.slice(nextIndex))),
    [line, stretches, nextIndex],
  );
  return shape && <MapShape id={kind} slot={kind} data={shape} layers={STRETCH_LAYERS[kind]} />;
}

const Walk = memo(function Walk({ line, lat, lon }: Position & { line: RouteLine }) {
  const palette = useMapPalette();
  const shape: LineString = {
    type: 'LineString',
    coordinates: [toLonLat(getPointAt(line, line.lengthM)), [lon, lat]],
  };
  const layers: MapLayer[] = [
    { type: 'line', color: palette.walk, widths: [4, 7], dashes: [0, 1.8] },
  ];
  return <MapShape id="walk" slot="route" data={shape} layers={layers} />;
});

const ExemptionMarker = memo(function ExemptionMarker({ exemption }: { exemption: ExemptionUse }) {
  return (
    <MapMarker position={exemption} label={exemption.description}>
      <ExemptionDisc icon={EXEMPTION_KIND_ICONS[exemption.kind]} />
    </MapMarker>
  );
});
