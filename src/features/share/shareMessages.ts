import { t } from '../../i18n';
import { formatDate } from '../../i18n/units';
import type { Place } from '../../shared/types/place';
import { formatCoordinates } from '../../shared/utils/geo';
import { formatGridReference } from '../../shared/utils/osGrid';
import type { CurrentRoad } from '../../store/positionStore';
import { formatAccuracy, formatRoadName } from '../map/utils/positionText';
import {
  formatCardHeading,
  formatFixTime,
  formatNearbyAddress,
  type LocationCard,
} from './locationCard';
import type { ShareMessage } from './shareActions';

type Field = [label: string, value: string | null | undefined];

// Each message starts with the coordinates, because every service can resolve them.

export function createLocationMessage(card: LocationCard): ShareMessage {
  const { fix, headingDeg, road, caution, nearestAddress, words } = card;
  const address = nearestAddress.value && formatNearbyAddress(nearestAddress.value);
  const accuracy = formatAccuracy(fix.accuracyM);
  return {
    text: formatFields([
      [t('share.fields.coordinates'), formatCoordinates(fix)],
      [t('share.fields.road'), road && formatRoadWithNumber(road)],
      [t('share.fields.heading'), headingDeg === null ? null : formatCardHeading(headingDeg)],
      [t('share.fields.nearestAddress'), address],
      [t('share.fields.gridReference'), formatGridReference(fix)],
      [t('share.text.wordsLabel'), words.value],
      [t('share.fields.accuracy'), accuracy],
      [t('share.fields.caution'), caution && t(`share.cautions.${caution}`)],
      [t('share.fields.time'), `${formatFixTime(fix)}, ${formatDate(fix.at)}`],
    ]),
    position: {
      lat: fix.lat,
      lon: fix.lon,
      roadName: road && formatRoadName(road),
      heading: headingDeg,
      threeWords: words.value,
    },
  };
}

export function createDestinationMessage(place: Place, words: string | undefined): ShareMessage {
  const coordinates = formatCoordinates(place);
  return {
    text: formatFields([
      [t('share.fields.coordinates'), coordinates],
      [t('share.fields.destination'), place.address === coordinates ? null : place.address],
      [t('share.fields.gridReference'), formatGridReference(place)],
      [t('share.text.wordsLabel'), words],
    ]),
    position: { lat: place.lat, lon: place.lon, roadName: place.street, threeWords: words },
  };
}

/** Returns a line for each field that has a value. */
function formatFields(fields: Field[]): string {
  return fields
    .flatMap(([label, value]) => (value ? [t('share.text.line', { label, value })] : []))
    .join('\n');
}

function formatRoadWithNumber(road: CurrentRoad): string {
  const { name, roadNumber } = road;
  return name && roadNumber
    ? t('share.roadWithNumber', { name, roadNumber })
    : formatRoadName(road);
}
