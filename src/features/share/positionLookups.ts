import { getTripTokenHeaders } from '../../shared/api/authorisation';
import { captureUnexpectedError, getErrorCode, isConnectionError } from '../../shared/api/errors';
import { findNearestAddress, getThreeWords, type Position } from '../../shared/api/generated';
import { getTrip } from '../../store/tripStore';
import { createAddressLookup } from '../offline/lookups/places';
import { preferServer } from '../offline/lookups/preferServer';

/** Weak signal counts as offline, so these lookups wait less than other requests. */
const LOOKUP_TIMEOUT_MS = 3_000;

/** Something that describes a position, or the reason why it is missing. */
export type Lookup<Value> =
  | { status: 'found'; value: Value }
  | { status: 'pending' | 'absent' | 'offline' | 'failed'; value?: undefined };

export const PENDING_LOOKUP = { status: 'pending' } as const;

export interface NearbyAddress {
  address: string;
  distanceM: number;
}

export function createLookup<Value>(value: Value | null): Lookup<Value> {
  return value === null ? { status: 'absent' } : { status: 'found', value };
}

export function lookUpNearestAddress(
  position: Position,
  signal: AbortSignal,
): Promise<Lookup<NearbyAddress>> {
  return settleLookup(loadNearestAddress(position, signal));
}

export function lookUpClearwayWords(
  position: Position,
  signal: AbortSignal,
): Promise<Lookup<string>> {
  const request = getThreeWords(createRequestOptions(position, signal));
  return settleLookup(request.then(({ data }) => data.words));
}

/** The only function that decides where nearest addresses come from. */
function loadNearestAddress(
  position: Position,
  signal: AbortSignal,
): Promise<NearbyAddress | null> {
  return preferServer({
    server: async signal =>
      (await findNearestAddress(createRequestOptions(position, signal))).data.place,
    device: createAddressLookup(position),
    signal,
  });
}

function createRequestOptions({ lat, lon }: Position, signal?: AbortSignal) {
  const headers = getTripTokenHeaders(getTrip()?.tripToken);
  return { body: { lat, lon }, headers, signal, timeout: LOOKUP_TIMEOUT_MS };
}

async function settleLookup<Value>(request: Promise<Value | null>): Promise<Lookup<Value>> {
  try {
    return createLookup(await request);
  } catch (error) {
    if (getErrorCode(error) === 'three_words_not_found') {
      return { status: 'absent' };
    }
    captureUnexpectedError(error);
    return { status: isConnectionError(error) ? 'offline' : 'failed' };
  }
}
