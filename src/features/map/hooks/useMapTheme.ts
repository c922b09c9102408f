import { createContext, use } from 'react';
import { getPosition } from 'suncalc';
import type { Position } from '../../../shared/api/generated';
import { mapPalettes, type MapTheme } from '../../../shared/constants/theme';
import { usePositionStore } from '../../../store/positionStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { getBoundsCentre, UK_BOUNDS } from '../utils/bounds';
import { useClock } from './useClock';

/** The sun has set when its upper edge, one radius above its centre, is below the horizon. */
const SUNSET_ALTITUDE_DEG = -0.27;
const UK_CENTRE = getBoundsCentre(UK_BOUNDS);

export const MapThemeContext = createContext<MapTheme>('night');

/** Returns the user's choice, or else day from sunrise to sunset where the vehicle is. */
export function useMapTheme(): MapTheme {
  const setting = useSettingsStore(state => state.mapTheme);
  const now = useClock();
  const isDay = usePositionStore(({ fix }) => isSunUp(now, fix ?? UK_CENTRE));
  const automaticTheme = isDay ? 'day' : 'night';
  return setting === 'auto' ? automaticTheme : setting;
}

/** Returns the colours for the theme of the enclosing `AppMap`. */
export function useMapPalette(): (typeof mapPalettes)[MapTheme] {
  return mapPalettes[use(MapThemeContext)];
}

function isSunUp(time: Date, { lat, lon }: Position): boolean {
  return getPosition(time, lat, lon).altitude > SUNSET_ALTITUDE_DEG;
}
