import type { MapTheme } from '../../../src/shared/constants/theme';
import type { EdgePadding } from '../../../src/shared/services/mapView';

/** The conditions under which one picture is taken. */
export interface Display {
  width: number;
  height: number;
  insets: Partial<EdgePadding>;
  mapTheme?: MapTheme;
  hasLargeText?: boolean;
}

const PHONE: Display = { width: 390, height: 844, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE: Display = { width: 360, height: 640, insets: { top: 24 } };
const LANDSCAPE: Display = { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } };
const SMALL_LANDSCAPE: Display = { width: 640, height: 360, insets: { top: 24 } };
const DESKTOP: Display = { width: 1440, height: 900, insets: {} };
const LARGE_TEXT: Display = { ...SMALL_PHONE, hasLargeText: true };

// A page stays on the last display of its list, so each list of the app ends with PHONE at night.
export const PORTRAIT_DISPLAYS = [SMALL_PHONE, PHONE];
export const MAIN_SCREEN_DISPLAYS = [LARGE_TEXT, ...PORTRAIT_DISPLAYS];
export const MAP_DISPLAYS = [
  ...applyMapTheme('day', [PHONE]),
  ...applyMapTheme('night', [LANDSCAPE, ...PORTRAIT_DISPLAYS]),
];
export const MAIN_MAP_DISPLAYS = [
  ...applyMapTheme('day', [LANDSCAPE, ...PORTRAIT_DISPLAYS]),
  ...applyMapTheme('night', [SMALL_LANDSCAPE, LANDSCAPE, ...MAIN_SCREEN_DISPLAYS]),
];
export const CONSOLE_DISPLAYS = [...PORTRAIT_DISPLAYS, DESKTOP];

function applyMapTheme(mapTheme: MapTheme, displays: Display[]): Display[] {
  return displays.map(display => ({ ...display, mapTheme }));
}
