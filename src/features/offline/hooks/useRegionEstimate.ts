import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { getErrorCode } from '../../../shared/api/errors';
import { estimateRegion, type RegionEstimate } from '../../../shared/api/generated';
import type { BoundingBox } from '../../../shared/utils/geo';
import { useNetworkStore } from '../../../store/networkStore';
import { getRegions, isOnPhone } from '../../../store/regionStore';
import { hasSpaceFor } from '../downloads/downloadError';
import { getDownloadedBytes, getSizeBytes } from '../utils/sizes';

const SERVER_REFUSALS = [
  'region_too_large',
  'total_too_large',
  'too_many_regions',
  'no_map_data',
] as const;

export type EstimateProblem =
  (typeof SERVER_REFUSALS)[number] | 'storageFull' | 'noConnection' | 'failed';

export type EstimateState =
  | { status: 'loading' }
  | { status: 'refused'; problem: EstimateProblem }
  | { status: 'accepted'; estimate: RegionEstimate; bbox: BoundingBox };

interface EstimateQuery {
  state: EstimateState;
  /** Remains that of the previous box while loading. */
  suggestedName: string | null;
  retryEstimate: () => void;
}

export function useRegionEstimate(bbox: BoundingBox | null): EstimateQuery {
  const isOnline = useNetworkStore(state => state.isOnline);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['regionEstimate', bbox],
    queryFn: bbox && isOnline ? ({ signal }) => fetchEstimate(bbox, signal) : skipToken,
    placeholderData: keepPreviousData,
    // The verdict depends on the other regions and on free space, so none is reused.
    gcTime: 0,
  });

  function getState(): EstimateState {
    if (!isOnline) {
      return { status: 'refused', problem: 'noConnection' };
    }
    if (error && !isFetching) {
      const refusal = SERVER_REFUSALS.find(code => code === getErrorCode(error));
      return { status: 'refused', problem: refusal ?? 'failed' };
    }
    if (!bbox || !data || isFetching) {
      return { status: 'loading' };
    }
    return data.hasSpace
      ? { status: 'accepted', estimate: data.estimate, bbox }
      : { status: 'refused', problem: 'storageFull' };
  }

  return {
    state: getState(),
    suggestedName: data?.estimate.suggestedName ?? null,
    retryEstimate: () => void refetch(),
  };
}

async function fetchEstimate(
  bbox: BoundingBox,
  signal: AbortSignal,
): Promise<{ estimate: RegionEstimate; hasSpace: boolean }> {
  const { data: estimate } = await estimateRegion({ body: { bbox }, signal });
  const outstandingBytes = getRegions()
    .filter(isOnPhone)
    .reduce((sum, region) => sum + getSizeBytes(region) - getDownloadedBytes(region), 0);
  return { estimate, hasSpace: await hasSpaceFor(getSizeBytes(estimate) + outstandingBytes) };
}
