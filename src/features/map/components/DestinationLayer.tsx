import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { findBuilding, type Position } from '../../../shared/api/generated';
import { colors } from '../../../shared/constants/theme';
import type { MapLayer } from '../../../shared/services/mapView';
import { useNetworkStore } from '../../../store/networkStore';
import { MapMarker } from './MapMarker';
import { MapShape } from './MapShape';

const BUILDING_LAYERS: MapLayer[] = [
  { type: 'fill', color: colors.danger, opacity: 0.3 },
  { type: 'line', color: colors.danger, widths: [1, 2] },
];

/** The destination's pin and, where one is mapped, its highlighted building. */
export const DestinationLayer = memo(function DestinationLayer({
  destination,
}: {
  destination: Position;
}) {
  const { t } = useTranslation();
  const { lat, lon } = destination;
  const isOnline = useNetworkStore(state => state.isOnline);
  const { data: outline } = useQuery({
    queryKey: ['building', lat, lon],
    queryFn: async ({ signal }) =>
      (await findBuilding({ body: { lat, lon }, signal })).data.outline,
    enabled: isOnline,
    staleTime: Infinity,
  });
  return (
    <>
      {outline && (
        <MapShape id="destination-building" slot="ground" data={outline} layers={BUILDING_LAYERS} />
      )}
      <MapMarker position={destination} anchor="bottom" label={t('map.markers.destination')}>
        {/* The space below the tip leaves the house number uncovered. */}
        <Svg width={30} height={46} viewBox="0 0 30 46">
          <Path
            d="M15 1.5C7.8 1.5 2 7.2 2 14.3 2 23.5 15 38 15 38s13-14.5 13-23.7C28 7.2 22.2 1.5 15 1.5Z"
            fill={colors.danger}
            stroke={colors.background}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Circle cx={15} cy={14.5} r={4.5} fill={colors.background} />
        </Svg>
      </MapMarker>
    </>
  );
});
