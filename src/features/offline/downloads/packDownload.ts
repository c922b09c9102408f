import type { PackManifest } from '../../../shared/api/generated';
import { getServices } from '../../../shared/services/services';
import {
  updateDownload,
  updateRegion,
  useRegionStore,
  type PackFile,
  type Region,
} from '../../../store/regionStore';
import { PACK_FORMAT_VERSION } from '../pack/RegionPack';
import { DownloadError, hasSpaceFor } from './downloadError';
import { fetchPackManifest } from './packBuild';
import { downloadChunk, getChunkEndOffset, type PackTransfer } from './packChunks';

/** Downloads, or resumes, the region's pack of the active map, and stages it once verified. */
export async function downloadPack(
  userId: string,
  region: Region,
  signal: AbortSignal,
): Promise<void> {
  const manifest = await fetchPackManifest(region, signal);
  if (manifest.formatVersion !== PACK_FORMAT_VERSION) {
    throw new DownloadError('unsupportedFormat');
  }
  useRegionStore.setState({ dataVersion: manifest.dataVersion });
  updateRegion(region.id, { packBytes: manifest.sizeBytes });

  const pack = createPackFile(userId, region.id, manifest);
  if (pack.path !== region.installedPack?.path) {
    const downloadedBytes = await getResumeOffset(userId, region, pack.path);
    updateDownload(region.id, { phase: 'downloading', failure: null, pack, downloadedBytes });
    await transferFile({ regionId: region.id, manifest, path: pack.path, signal }, downloadedBytes);
  }
  updateDownload(region.id, { phase: 'staged', failure: null, pack });
}

function createPackFile(userId: string, regionId: string, manifest: PackManifest): PackFile {
  const { sha256, sizeBytes, dataVersion } = manifest;
  return { path: `${userId}/${regionId}-${sha256}.pack`, sha256, sizeBytes, dataVersion };
}

/** After a kill, either the stored progress or the file can be ahead of the other. */
async function getResumeOffset(
  userId: string,
  { download }: Region,
  path: string,
): Promise<number> {
  if (download?.pack?.path !== path) {
    return 0;
  }
  const entries = await getServices().files.listFiles(userId);
  const fileSizeBytes = entries.find(entry => entry.path === path)?.sizeBytes ?? 0;
  return Math.min(download.downloadedBytes, fileSizeBytes);
}

async function transferFile(transfer: PackTransfer, startOffset: number): Promise<void> {
  const { files } = getServices();
  const { regionId, manifest, path } = transfer;
  if (!(await hasSpaceFor(manifest.sizeBytes - startOffset))) {
    throw new DownloadError('storageFull');
  }
  const firstIndex = Math.floor(startOffset / manifest.chunkSizeBytes);
  for (let chunkIndex = firstIndex; chunkIndex < manifest.chunkHashes.length; chunkIndex += 1) {
    await downloadChunk(transfer, chunkIndex);
    updateDownload(regionId, { downloadedBytes: getChunkEndOffset(manifest, chunkIndex) });
  }
  if ((await files.computeSha256(path)) !== manifest.sha256) {
    await files.deleteFile(path);
    updateDownload(regionId, { downloadedBytes: 0 });
    throw new DownloadError('corrupt');
  }
}
