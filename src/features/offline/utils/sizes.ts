import { t } from '../../../i18n';
import type { Region } from '../../../store/regionStore';

/** The server's limit. */
export const MAX_TOTAL_BYTES = 10e9;

const UNIT_BYTES = { mb: 1e6, gb: 1e9 } as const;

type SizeUnit = keyof typeof UNIT_BYTES;

export function getSizeBytes(region: Pick<Region, 'packBytes' | 'tileBytes'>): number {
  return region.packBytes + region.tileBytes;
}

/** The tiles follow the pack. */
export function getDownloadedBytes(region: Region): number {
  const { download, packBytes, tileBytes, tileFraction } = region;
  return download ? download.downloadedBytes : packBytes + tileBytes * tileFraction;
}

/** Returns e.g. "0.4 MB", "412 MB" or "1.4 GB". */
export function formatSize(sizeBytes: number): string {
  const unit = getUnit(sizeBytes);
  return t(`offline.sizes.${unit}`, { value: roundSize(sizeBytes, unit) });
}

/** Returns e.g. "188 of 305 MB". */
export function formatPartialSize(partBytes: number, totalBytes: number): string {
  const part = roundSize(partBytes, getUnit(totalBytes));
  return t('offline.sizes.part', { part, total: formatSize(totalBytes) });
}

function getUnit(sizeBytes: number): SizeUnit {
  return roundSize(sizeBytes, 'mb') < 1000 ? 'mb' : 'gb';
}

function roundSize(sizeBytes: number, unit: SizeUnit): number {
  const value = sizeBytes / UNIT_BYTES[unit];
  return Number(value.toFixed(value < 10 ? 1 : 0));
}
