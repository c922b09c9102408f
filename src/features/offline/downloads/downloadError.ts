import { isAxiosError } from 'axios';
import { getErrorCode } from '../../../shared/api/errors';
import { captureError, getServices } from '../../../shared/services/services';
import type { DownloadFailure } from '../../../store/regionStore';

/** Stays free, so that the phone can still save a trip. */
export const RESERVED_STORAGE_BYTES = 100e6;

const FAILURES_BY_ERROR_CODE: Partial<Record<string, DownloadFailure>> = {
  region_too_large: 'overLimit',
  total_too_large: 'overLimit',
  too_many_regions: 'overLimit',
  no_map_data: 'noMapData',
};

export class DownloadError extends Error {
  constructor(readonly failure: DownloadFailure) {
    super(`The pack download stopped with failure=${failure}`);
  }
}

export async function hasSpaceFor(sizeBytes: number): Promise<boolean> {
  return (await getServices().files.getFreeBytes()) >= sizeBytes + RESERVED_STORAGE_BYTES;
}

export async function getDownloadFailure(error: unknown): Promise<DownloadFailure> {
  // The native libraries have no error code for a full disk.
  if (!(await hasSpaceFor(0))) {
    return 'storageFull';
  }
  if (error instanceof DownloadError) {
    return error.failure;
  }
  if (isAxiosError(error)) {
    return FAILURES_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? 'noConnection';
  }
  captureError(error);
  return 'unexpected';
}
