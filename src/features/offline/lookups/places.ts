import { isCancel } from 'axios';
import type {
  HospitalResult,
  NearestAddress,
  PlaceResult,
  Position,
  RouteRequest,
} from '../../../shared/api/generated';
import { RouteError } from '../../routing/routeError';
import { getItemAt } from '../../routing/sortedArrays';
import { listInstalledPacks } from '../installedPacks';
import { findTripPacks, listCoveringPacks } from '../pack/coverage';
import { getNearestAddress, listEmergencyHospitals } from '../search/nearby';
import type { Match } from '../search/Ranker';
import { findMatches, selectResults } from '../search/search';
import type { Lookup } from './preferServer';
import { readPacks } from './readPacks';
import { createRouteLookup } from './routes';
import { createYieldControl } from './scheduling';

type HospitalQuery = Pick<RouteRequest, 'origin' | 'profile'>;

/** Searches every installed pack. One that cannot be read is reported, and adds no result. */
export async function searchPacks(
  text: string,
  bias: Position | null,
  signal: AbortSignal,
): Promise<PlaceResult[]> {
  const yieldControl = createYieldControl(signal);
  const matches: Match[] = [];
  for (const installedPack of listInstalledPacks()) {
    const packMatches = await readPacks([installedPack], packs =>
      findMatches({ pack: getItemAt(packs, 0), bias, yieldControl }, text),
    ).catch(ignoreReadError);
    matches.push(...packMatches);
  }
  return selectResults(matches);
}

/** Returns null outside every region, where the nearest address may be one that no pack holds. */
export function createAddressLookup(position: Position): Lookup<NearestAddress | null> | null {
  const [coveringPack] = listCoveringPacks(listInstalledPacks(), position, 0);
  return coveringPack
    ? () => readPacks([coveringPack], packs => getNearestAddress(packs, position))
    : null;
}

/** Lists the hospitals of the regions joined to the crew's own, quickest to reach first. */
export function createHospitalLookup(query: HospitalQuery): Lookup<HospitalResult[]> | null {
  const { origin } = query;
  const joinedPacks = findTripPacks(listInstalledPacks(), { origin, destination: origin });
  if (!joinedPacks) {
    return null;
  }
  return async signal => {
    const yieldControl = createYieldControl(signal);
    const places = await readPacks(joinedPacks, packs => listEmergencyHospitals(packs, origin));
    const hospitals = [];
    for (const place of places) {
      await yieldControl();
      const lookUpRoutes = createRouteLookup({ ...query, destination: place });
      const routes = await lookUpRoutes?.(signal).catch(ignoreRouteError);
      if (routes) {
        const { durationS, distanceM } = routes.exempt;
        hospitals.push({ ...place, durationS, distanceM });
      }
    }
    if (hospitals.length === 0) {
      throw new RouteError('noConnection');
    }
    return hospitals.sort((first, second) => first.durationS - second.durationS);
  };
}

function ignoreReadError(error: unknown): Match[] {
  if (isCancel(error)) {
    throw error;
  }
  return [];
}

function ignoreRouteError(error: unknown): undefined {
  if (!(error instanceof RouteError)) {
    throw error;
  }
}
