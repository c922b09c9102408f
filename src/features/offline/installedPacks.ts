import { t } from '../../i18n';
import { getServices } from '../../shared/services/services';
import type { BoundingBox } from '../../shared/utils/geo';
import { getRegions, QUEUED_DOWNLOAD, updateRegion } from '../../store/regionStore';
import { showToast } from '../../store/toastStore';

export interface InstalledPack {
  path: string;
  bbox: BoundingBox;
  dataVersion: string;
}

/** Returns every verified pack, including outdated ones and those whose update is under way. */
export function listInstalledPacks(): InstalledPack[] {
  return getRegions().flatMap(({ bbox, installedPack }) =>
    installedPack ? { path: installedPack.path, bbox, dataVersion: installedPack.dataVersion } : [],
  );
}

/** Takes the pack at `path` out of use until it has been downloaded again. */
export function reportDamagedPack(path: string): void {
  const region = getRegions().find(({ installedPack }) => installedPack?.path === path);
  if (region) {
    updateRegion(region.id, {
      installedPack: null,
      download: region.download ?? { ...QUEUED_DOWNLOAD, failure: 'damaged' },
    });
    showToast(t('offline.damagedToast', { name: region.name }), 'caution');
  }
}

/** Reports each installed pack whose file is missing or no longer has its hash. */
export async function verifyInstalledPacks(): Promise<void> {
  const { files } = getServices();
  for (const pack of getRegions().flatMap(region => region.installedPack ?? [])) {
    const sha256 = await files.computeSha256(pack.path).catch(() => null);
    if (sha256 !== pack.sha256) {
      reportDamagedPack(pack.path);
    }
  }
}
