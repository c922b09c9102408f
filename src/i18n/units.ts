import type { Units } from '../store/settingsStore';
import { LOCALE, t } from './index';

const METRES_PER_YARD = 0.9144;
const METRES_PER_MILE = 1609.344;
const SECONDS_PER_HOUR = 3600;
/** Below this duration the seconds matter when two routes are compared. */
const MAX_DURATION_WITH_SECONDS_S = 600;

const UNIT_SYSTEMS = {
  mi: {
    shortUnit: 'yd',
    shortUnitM: METRES_PER_YARD,
    maxShortValue: 500,
    longUnit: 'mi',
    longUnitM: METRES_PER_MILE,
    speedUnit: 'mph',
  },
  km: {
    shortUnit: 'm',
    shortUnitM: 1,
    maxShortValue: 990,
    longUnit: 'km',
    longUnitM: 1000,
    speedUnit: 'kph',
  },
} as const;

interface RoundedDistance {
  value: number;
  unit: 'm' | 'km' | 'yd' | 'mi';
}

interface RoundedSpeed {
  value: number;
  unit: 'mph' | 'kph';
}

const clockTimeFormat = new Intl.DateTimeFormat(LOCALE, { hour: '2-digit', minute: '2-digit' });
const dateFormat = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Rounds to 10 m or yd when near, to 0.1 km or mi below 10, and to whole units beyond. */
export function roundDistance(distanceM: number, units: Units): RoundedDistance {
  const system = UNIT_SYSTEMS[units];
  const shortValue = Math.round(distanceM / system.shortUnitM / 10) * 10;
  if (shortValue <= system.maxShortValue) {
    return { value: shortValue, unit: system.shortUnit };
  }
  const longValue = distanceM / system.longUnitM;
  const value = longValue < 10 ? Math.round(longValue * 10) / 10 : Math.round(longValue);
  return { value, unit: system.longUnit };
}

export function roundSpeed(speedMps: number, units: Units): RoundedSpeed {
  const { longUnitM, speedUnit } = UNIT_SYSTEMS[units];
  return { value: Math.round((speedMps * SECONDS_PER_HOUR) / longUnitM), unit: speedUnit };
}

/** Returns e.g. "130 yd" or "1.5 mi". */
export function formatDistance(distanceM: number, units: Units): string {
  const { value, unit } = roundDistance(distanceM, units);
  return t('units.quantity', { value, unit: t(`units.symbols.${unit}`) });
}

/** Returns e.g. "45 s", "2 min 17 s", "25 min" or "1 h 5 min". */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  const seconds = totalSeconds % 60;
  if (totalSeconds < 60) {
    return t('units.seconds', { seconds });
  }
  if (totalSeconds < MAX_DURATION_WITH_SECONDS_S && seconds > 0) {
    return t('units.minutesSeconds', { minutes: Math.floor(totalSeconds / 60), seconds });
  }
  const minutes = Math.round(totalSeconds / 60);
  return minutes < 60
    ? t('units.minutes', { minutes })
    : t('units.hoursMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** Returns e.g. "21:44". `time` is epoch milliseconds or an ISO 8601 string. */
export function formatClockTime(time: number | string): string {
  return clockTimeFormat.format(new Date(time));
}

/** Returns e.g. "6 Jan 2027". */
export function formatDate(time: number | string): string {
  return dateFormat.format(new Date(time));
}
