import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listOverlayFeatures, type OverlayFeature } from '../../../shared/api/generated';
import { watchLiveEvents } from '../../../shared/api/liveUpdates';
import type { BoundingBox } from '../../../shared/utils/geo';
import { useNetworkStore } from '../../../store/networkStore';
import { getCellBox, listCells, type GridCell } from '../utils/gridCells';

const QUERY_NAME = 'overlayFeatures';

/** Returns the features of every cell that `bounds` touches. Cached cells remain while offline. */
export function useOverlayFeatures(bounds: BoundingBox): OverlayFeature[] {
  const queryClient = useQueryClient();
  const isOnline = useNetworkStore(state => state.isOnline);

  useEffect(
    () =>
      watchLiveEvents(event => {
        if (event.type === 'mapVersionChanged') {
          void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
        }
      }),
    [queryClient],
  );

  return useQueries({
    queries: listCells(bounds).map(cell => ({
      queryKey: [QUERY_NAME, cell],
      queryFn: () => fetchCellFeatures(cell),
      enabled: isOnline,
      retry: true,
      staleTime: Infinity,
    })),
    combine: joinFeatures,
  });
}

async function fetchCellFeatures(cell: GridCell): Promise<OverlayFeature[]> {
  const { data } = await listOverlayFeatures({ body: getCellBox(cell) });
  return data.features;
}

function joinFeatures(results: UseQueryResult<OverlayFeature[]>[]): OverlayFeature[] {
  return results.flatMap(({ data }) => data ?? []);
}
