import OsGridRef, { LatLon } from 'geodesy/osgridref';
import type { Position } from '../api/generated';

const GRID_SQUARE_SIZE_M = 100_000;

/** geodesy throws for a value that lies outside the National Grid. */
function convertOrNull<Result>(convert: () => Result): Result | null {
  try {
    return convert();
  } catch {
    return null;
  }
}

/** Returns e.g. "ST 60454 74160", or null outside the National Grid. */
export function formatGridReference({ lat, lon }: Position): string | null {
  return convertOrNull(() => new LatLon(lat, lon).toOsGrid().toString());
}

/** Converts OSGB36 metres to WGS 84, with the datum shift. */
export function convertEastingNorthing(eastingM: number, northingM: number): Position | null {
  const point = convertOrNull(() => new OsGridRef(eastingM, northingM).toLatLon());
  return point && { lat: point.lat, lon: point.lon };
}

/** Returns the centre of the square that e.g. ("TQ", "300799") names: 100 m wide for 6 digits. */
export function convertGridReference(letters: string, digits: string): Position | null {
  const corner = convertOrNull(() => OsGridRef.parse(letters + digits));
  const offsetM = GRID_SQUARE_SIZE_M / 10 ** (digits.length / 2) / 2;
  return corner && convertEastingNorthing(corner.easting + offsetM, corner.northing + offsetM);
}
