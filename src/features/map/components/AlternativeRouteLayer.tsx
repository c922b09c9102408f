import { useMemo, type ReactElement } from 'react';
import type { Route } from '../../../shared/api/generated';
import type { MapLayer } from '../../../shared/services/mapView';
import { createRouteLine } from '../../routing/routeLine';
import { useMapPalette } from '../hooks/useMapTheme';
import { createRouteShape } from '../utils/routeShapes';
import { MapShape } from './MapShape';

/** The route that is not selected, in grey beneath the selected one. */
export function AlternativeRouteLayer({ route }: { route: Route }): ReactElement {
  const palette = useMapPalette();
  const shape = useMemo(() => createRouteShape(createRouteLine(route)), [route]);
  const layers: MapLayer[] = [
    { type: 'line', color: palette.alternativeCasing, widths: [7, 19] },
    { type: 'line', color: palette.alternativeRoute, widths: [4, 14] },
  ];
  return <MapShape id="alternative-route" slot="alternativeRoute" data={shape} layers={layers} />;
}
