import { zPosition } from '../../../shared/api/generated/zod.gen';
import type { Place } from '../../../shared/types/place';
import { createPositionPlace } from '../../../shared/utils/places';
import type { LinkTarget } from '../../../store/pendingLinkStore';

const MAX_LABEL_LENGTH = 100;
/** A label in brackets may contain spaces. */
const LINK_PATTERN = /\b(?:geo:|clearway:\/\/)([^\s?]*)(?:\?((?:\([^)]*\)|\S)*))?/i;
const POSITION_PATTERN = /^([-+]?[\d.]*\d) ?, ?([-+]?[\d.]*\d)(?: ?\((.*)\)|[,;.].*)?$/;

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text.replace(/\+|%[01][\da-f]/gi, ' ')).trim();
  } catch {
    // A sender that does not encode its text can leave a bare "%".
    return text;
  }
}

function getParameter(queryString: string, name: string): string {
  return decodeComponent(new RegExp(`(?:^|&)${name}=([^&]*)`).exec(queryString)?.[1] ?? '');
}

function parsePosition(text: string, fallbackLabel: string): Place | null {
  const [, lat, lon, label = fallbackLabel] = POSITION_PATTERN.exec(text) ?? [];
  const { data: position } = zPosition.safeParse({ lat: Number(lat), lon: Number(lon) });
  // "geo:0,0" is the convention for a link that has only a query.
  if (!position || (position.lat === 0 && position.lon === 0)) {
    return null;
  }
  const shortLabel = [...label].slice(0, MAX_LABEL_LENGTH).join('');
  return createPositionPlace(position, shortLabel ? { label: shortLabel } : {});
}

/** Finds a `geo:` or `clearway://` link in `text`. docs/search.md lists the forms. */
export function findLinkTarget(text: string): LinkTarget | null {
  const [, path = '', queryString = ''] = LINK_PATTERN.exec(text) ?? [];
  const query = getParameter(queryString, 'q');
  const label = getParameter(queryString, 'label');
  const latLon = `${getParameter(queryString, 'lat')},${getParameter(queryString, 'lon')}`;
  const place =
    parsePosition(query, label) ??
    parsePosition(latLon, label) ??
    parsePosition(decodeComponent(path), query);
  if (place) {
    return { place };
  }
  return query ? { query } : null;
}
