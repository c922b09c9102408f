/** Packs of two versions cannot be joined, so regions that touch are updated and swapped together. */
import {
  findRegion,
  getRegions,
  updateDownload,
  useRegionStore,
  type PackFile,
  type Region,
} from '../../../store/regionStore';
import { doRegionsTouch, listJoinedPacks } from '../pack/coverage';

/** Starts, resumes or updates the region. */
export function queueDownload(region: Region): void {
  updateDownload(region.id, { phase: 'queued', failure: null });
  queueTouchingUpdates(region);
}

export function queueTouchingUpdates({ bbox }: Region): void {
  for (const { id } of getRegions()) {
    // An earlier iteration may have queued it.
    const region = findRegion(id);
    if (region && needsUpdate(region) && doRegionsTouch(region.bbox, bbox)) {
      queueDownload(region);
    }
  }
}

/** One store update swaps every pack that can be swapped, so a kill leaves all old or all new. */
export function installStagedPacks(): void {
  useRegionStore.setState(({ regions }) => ({
    regions: regions.map(region => (canInstall(region, regions) ? installPack(region) : region)),
  }));
}

function getStagedPack({ download }: Region): PackFile | null {
  return download?.phase === 'staged' ? download.pack : null;
}

function needsUpdate(region: Region): boolean {
  const newestPack = region.download ? getStagedPack(region) : region.installedPack;
  return newestPack !== null && newestPack.dataVersion !== useRegionStore.getState().dataVersion;
}

/** True once every region that now routes as one with `region` has staged the same version. */
function canInstall(region: Region, regions: Region[]): boolean {
  const stagedPack = getStagedPack(region);
  if (!stagedPack) {
    return false;
  }
  const packs = regions.flatMap(owner =>
    owner.installedPack ? { ...owner.installedPack, bbox: owner.bbox, owner } : [],
  );
  const ownPack = packs.find(({ owner }) => owner === region);
  const joinedPacks = ownPack ? listJoinedPacks(ownPack, packs) : [];
  return joinedPacks.every(
    ({ owner }) => getStagedPack(owner)?.dataVersion === stagedPack.dataVersion,
  );
}

function installPack(region: Region): Region {
  return {
    ...region,
    installedPack: getStagedPack(region),
    download: null,
    tileStatus: 'downloading',
    tileFraction: 0,
    updatedAt: Date.now(),
  };
}
