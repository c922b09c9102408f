import { z } from 'zod';
import { zPosition } from '../../../shared/api/generated/zod.gen';
import type { Position } from '../../../shared/api/generated';
import { getDistanceM } from '../../../shared/utils/geo';
import { createPersistedStore } from '../../../store/persistedStore';

const AREA_RADIUS_M = 1000;

/** Roughly where the vehicle last was, which the map shows until it has a fix. */
export const useLastAreaStore = createPersistedStore({
  name: 'lastArea',
  scope: 'user',
  version: 1,
  schema: z.object({ centre: zPosition.nullable() }),
  initialState: { centre: null },
});

/** Writes to storage only when the vehicle has left the stored area. */
export function updateLastArea({ lat, lon }: Position): void {
  const { centre } = useLastAreaStore.getState();
  if (!centre || getDistanceM(centre, { lat, lon }) > AREA_RADIUS_M) {
    useLastAreaStore.setState({ centre: { lat, lon } });
  }
}
