import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../shared/types/place';
import { formatCoordinates } from '../../../shared/utils/geo';
import { useNetworkStore } from '../../../store/networkStore';
import {
  lookUpClearwayWords,
  lookUpNearestAddress,
  PENDING_LOOKUP,
  type Lookup,
} from '../../share/positionLookups';

export interface PlaceDetails {
  /** A place that was only a position has its nearest address here. */
  place: Place;
  words: Lookup<string>;
}

export function usePlaceDetails(place: Place): PlaceDetails {
  const { t } = useTranslation();
  const isOnline = useNetworkStore(state => state.isOnline);
  const knownWords = place.category === 'clearway_words' ? place.threeWords : null;
  const { data: words = PENDING_LOOKUP } = useQuery({
    queryKey: ['clearwayWords', place.lat, place.lon, isOnline],
    queryFn: ({ signal }) => lookUpClearwayWords(place, signal),
    enabled: !knownWords,
  });
  const { data: nearest } = useQuery({
    queryKey: ['nearestAddress', place.lat, place.lon, isOnline],
    queryFn: ({ signal }) => lookUpNearestAddress(place, signal),
    enabled: place.address === formatCoordinates(place),
  });
  return {
    place: nearest?.value
      ? { ...place, address: t('destination.nearAddress', { address: nearest.value.address }) }
      : place,
    words: knownWords ? { status: 'found', value: knownWords } : words,
  };
}
