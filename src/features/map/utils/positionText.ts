import { t } from '../../../i18n';
import { normaliseHeadingDeg } from '../../../shared/utils/geo';
import type { CurrentRoad, PositionState } from '../../../store/positionStore';
import { isLowAccuracy } from '../position/fixRules';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
const COMPASS_SECTOR_DEG = 360 / COMPASS_POINTS.length;

function getCompassPoint(headingDeg: number): (typeof COMPASS_POINTS)[number] {
  // The sector beyond the last one, from 337.5°, is north again.
  return COMPASS_POINTS[Math.round(normaliseHeadingDeg(headingDeg) / COMPASS_SECTOR_DEG)] ?? 'N';
}

/** Returns e.g. "N". */
export function formatCompassPoint(headingDeg: number): string {
  return t(`map.compassPoints.${getCompassPoint(headingDeg)}`);
}

/** Returns e.g. "Northbound". */
export function formatDirection(headingDeg: number): string {
  return t(`map.directions.${getCompassPoint(headingDeg)}`);
}

/** Returns e.g. "012°". */
export function formatDegrees(headingDeg: number): string {
  return `${String(normaliseHeadingDeg(Math.round(headingDeg))).padStart(3, '0')}°`;
}

/** Returns e.g. "Northbound, 012°". */
export function formatHeading(headingDeg: number | null): string {
  return headingDeg === null
    ? t('map.headingUnknown')
    : t('map.heading', {
        direction: formatDirection(headingDeg),
        degrees: formatDegrees(headingDeg),
      });
}

/** Returns the road's name, or its number where it has no name, or "Unnamed road". */
export function formatRoadName({
  name,
  roadNumber,
}: Pick<CurrentRoad, 'name' | 'roadNumber'>): string {
  return name || roadNumber || t('map.unnamedRoad');
}

/** Returns the current road's name, or the reason why there is none. */
export function formatCurrentRoad({ road, roadDataStatus, fix }: PositionState): string {
  if (road) {
    return formatRoadName(road);
  }
  return fix && isLowAccuracy(fix)
    ? t('map.banner.roadUncertain')
    : t(`map.banner.roadData.${roadDataStatus}`);
}

/** Returns e.g. "± 8 m". */
export function formatAccuracy(accuracyM: number): string {
  return t('map.banner.accuracy', { accuracyM: Math.ceil(accuracyM) });
}
