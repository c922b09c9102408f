import { findRegion, getRegions, useRegionStore, type Region } from '../../../store/regionStore';

/**
 * Runs `task` for each region that satisfies `predicate`, one at a time. A task's signal aborts
 * with `parentSignal`, and when its region is deleted.
 */
export async function runRegionTasks(
  predicate: (region: Region) => boolean,
  task: (region: Region, signal: AbortSignal) => Promise<void>,
  parentSignal: AbortSignal,
): Promise<void> {
  for (const { id } of getRegions()) {
    const region = findRegion(id);
    if (parentSignal.aborted || !region || !predicate(region)) {
      continue;
    }
    const abortController = new AbortController();
    const abortTask = (): void => abortController.abort();
    parentSignal.addEventListener('abort', abortTask);
    const unsubscribe = useRegionStore.subscribe(() => {
      if (!findRegion(id)) {
        abortTask();
      }
    });
    try {
      await task(region, abortController.signal);
    } finally {
      unsubscribe();
      parentSignal.removeEventListener('abort', abortTask);
    }
  }
}
