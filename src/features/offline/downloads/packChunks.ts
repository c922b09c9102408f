import { HttpStatusCode } from 'axios';
import { getAuthorisationHeaders } from '../../../shared/api/authorisation';
import type { PackManifest } from '../../../shared/api/generated';
import { getServices } from '../../../shared/services/services';
import { DownloadError } from './downloadError';

export const MAX_CHUNK_ATTEMPT_COUNT = 3;

const PACK_CHANGED_STATUSES = [HttpStatusCode.NotFound, HttpStatusCode.PreconditionFailed];

export interface PackTransfer {
  regionId: string;
  manifest: PackManifest;
  path: string;
  signal: AbortSignal;
}

export function getChunkEndOffset(manifest: PackManifest, chunkIndex: number): number {
  return Math.min((chunkIndex + 1) * manifest.chunkSizeBytes, manifest.sizeBytes);
}

/**
 * Adds one verified chunk to the file at `path`. The chunk passes through a file of its own,
 * because a native download can only replace a whole file.
 */
export async function downloadChunk(transfer: PackTransfer, chunkIndex: number): Promise<void> {
  const { files } = getServices();
  const { manifest, path } = transfer;
  const chunkPath = `${path}.chunk`;
  for (let attemptCount = 0; attemptCount < MAX_CHUNK_ATTEMPT_COUNT; attemptCount += 1) {
    await fetchChunk(transfer, chunkIndex, chunkPath);
    if ((await files.computeSha256(chunkPath)) === manifest.chunkHashes[chunkIndex]) {
      await files.writeBytes(path, chunkIndex * manifest.chunkSizeBytes, readFile(chunkPath));
      await files.deleteFile(chunkPath);
      return;
    }
  }
  throw new DownloadError('corrupt');
}

async function fetchChunk(
  { regionId, manifest, signal }: PackTransfer,
  chunkIndex: number,
  chunkPath: string,
): Promise<void> {
  const { config, files } = getServices();
  const startOffset = chunkIndex * manifest.chunkSizeBytes;
  const url = `${config.apiUrl}/regions/${regionId}/pack/file`;
  const headers = {
    ...getAuthorisationHeaders(),
    'If-Match': `"${manifest.sha256}"`,
    Range: `bytes=${startOffset}-${getChunkEndOffset(manifest, chunkIndex) - 1}`,
  };
  const status: HttpStatusCode = await files
    .downloadFile({ url, headers, path: chunkPath, signal })
    .catch(() => Promise.reject(new DownloadError('noConnection')));
  if (PACK_CHANGED_STATUSES.includes(status)) {
    throw new DownloadError('packChanged');
  }
  // The retry starts with API requests, which handle a revoked session or an ended entitlement.
  if (status !== HttpStatusCode.PartialContent) {
    throw new DownloadError('noConnection');
  }
}

function readFile(path: string): Uint8Array {
  const file = getServices().files.openFile(path);
  try {
    return file.readBytes(0, file.sizeBytes);
  } finally {
    file.close();
  }
}
