import { LOCALE, t } from '../../i18n';
import type { PositionFix } from '../../shared/services/positioning';
import { getDistanceM } from '../../shared/utils/geo';
import type { CurrentRoad } from '../../store/positionStore';
import { formatCompassPoint, formatDegrees, formatDirection } from '../map/utils/positionText';
import {
  lookUpClearwayWords,
  lookUpNearestAddress,
  type Lookup,
  type NearbyAddress,
} from './positionLookups';

/** A card stays unchanged for at least this long, so that it can be read out over the radio. */
export const MIN_CARD_AGE_MS = 5_000;
const MAX_CARD_AGE_MS = 60_000;
/** Above the drift of a parked vehicle's fixes. */
const MAX_CARD_OFFSET_M = 20;
const MAX_ADJACENT_ADDRESS_DISTANCE_M = 50;

const timeFormat = new Intl.DateTimeFormat(LOCALE, {
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
});

/** What the phone knows about its position without a request. */
export interface CrewLocation {
  fix: PositionFix;
  headingDeg: number | null;
  road: CurrentRoad | null;
  caution: 'lowAccuracy' | 'estimated' | 'lastKnown' | null;
}

/** Every field describes the same fix. */
export interface LocationCard extends CrewLocation {
  nearestAddress: Lookup<NearbyAddress>;
  words: Lookup<string>;
}

export async function loadLocationCard(
  location: CrewLocation,
  signal: AbortSignal,
): Promise<LocationCard> {
  const [nearestAddress, words] = await Promise.all([
    lookUpNearestAddress(location.fix, signal),
    lookUpClearwayWords(location.fix, signal),
  ]);
  return { ...location, nearestAddress, words };
}

export function isCardOutdated(card: LocationCard, location: CrewLocation): boolean {
  // No later fix comes to age the card once the signal is lost.
  if (location.caution === 'lastKnown') {
    return card.caution !== 'lastKnown';
  }
  const hasChanged =
    getDistanceM(card.fix, location.fix) > MAX_CARD_OFFSET_M ||
    card.road?.name !== location.road?.name ||
    card.caution !== location.caution;
  const isIncomplete = card.nearestAddress.status === 'offline' || card.words.status === 'offline';
  const ageMs = location.fix.at - card.fix.at;
  return ageMs >= (hasChanged || isIncomplete ? MIN_CARD_AGE_MS : MAX_CARD_AGE_MS);
}

/** Returns e.g. "Northbound, N 012°". */
export function formatCardHeading(headingDeg: number): string {
  return t('share.heading', {
    direction: formatDirection(headingDeg),
    compassPoint: formatCompassPoint(headingDeg),
    degrees: formatDegrees(headingDeg),
  });
}

/** Returns e.g. "21:42:07". */
export function formatFixTime({ at }: PositionFix): string {
  return timeFormat.format(at);
}

/** Adds the distance to an address that the vehicle is not beside. */
export function formatNearbyAddress({ address, distanceM }: NearbyAddress): string {
  return distanceM > MAX_ADJACENT_ADDRESS_DISTANCE_M
    ? t('share.distantAddress', { address, distanceM: Math.round(distanceM) })
    : address;
}
