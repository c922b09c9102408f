import {
  findNearestHospitals,
  type HospitalResult,
  type NearestHospitalsRequest,
} from '../../shared/api/generated';
import { createHospitalLookup } from '../offline/lookups/places';
import { preferServer } from '../offline/lookups/preferServer';

interface NearestHospitals {
  hospitals: HospitalResult[];
  /** If set, a nearer hospital may lie outside the downloaded regions. */
  isOffline?: boolean;
}

export function loadHospitals(
  body: NearestHospitalsRequest,
  signal: AbortSignal,
): Promise<NearestHospitals> {
  const { origin, profile } = body;
  const lookUpHospitals = profile ? createHospitalLookup({ origin, profile }) : null;
  return preferServer<NearestHospitals>({
    server: async signal => (await findNearestHospitals({ body, signal })).data,
    device:
      lookUpHospitals &&
      (async signal => ({ hospitals: await lookUpHospitals(signal), isOffline: true })),
    signal,
  });
}
