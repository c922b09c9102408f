import type { AccountRegion } from '../../shared/api/generated';
import { getServices } from '../../shared/services/services';
import { createRegion, updateRegion, useRegionStore } from '../../store/regionStore';
import { installStagedPacks, queueDownload } from './downloads/touchingRegions';

export function addRegion(fields: Omit<AccountRegion, 'id'>): void {
  const region = createRegion({ ...fields, id: getServices().crypto.createUuid() });
  useRegionStore.setState(({ regions }) => ({ regions: [...regions, region] }));
  queueDownload(region);
}

export function renameRegion(regionId: string, name: string): void {
  updateRegion(regionId, { name, hasUnsentName: true });
}

export function removeRegion(regionId: string): void {
  useRegionStore.setState(({ regions, deletedIds }) => ({
    regions: regions.filter(({ id }) => id !== regionId),
    deletedIds: [...deletedIds, regionId],
  }));
  // The regions that it touched may have been waiting for its update.
  installStagedPacks();
}
