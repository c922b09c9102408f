import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/units';
import { isOnPhone, type Download, type Region } from '../../../store/regionStore';
import { formatPartialSize, formatSize, getDownloadedBytes, getSizeBytes } from './sizes';

/** A region that is on the account but not on this phone is `remote`. */
export type RegionStatus = 'queued' | 'downloading' | 'ready' | 'outdated' | 'failed' | 'remote';
export type RegionAction = 'download' | 'update' | 'resume' | 'retry' | 'retryTiles';

export interface RegionDescription {
  status: RegionStatus;
  summary: string;
  /** Why the region has this status, and what still works. */
  note?: string;
  /** The part of the size that is downloaded, or of the build that is done. */
  fraction?: number;
  action?: RegionAction;
}

/** `dataVersion` is the server's map version. */
export function describeRegion(region: Region, dataVersion: string | null): RegionDescription {
  const size = formatSize(getSizeBytes(region));
  if (!isOnPhone(region)) {
    return { status: 'remote', summary: t('offline.card.remote', { size }), action: 'download' };
  }
  if (region.download) {
    const description = describeDownload(region, region.download);
    const notes = [description.note, region.installedPack && t('offline.notes.updating')];
    return { ...description, note: notes.filter(Boolean).join(' ') };
  }
  if (region.installedPack?.dataVersion !== dataVersion) {
    return { status: 'outdated', summary: t('offline.card.outdated', { size }), action: 'update' };
  }
  return describeTiles(region);
}

function describeDownload(region: Region, download: Download): RegionDescription {
  const size = formatSize(getSizeBytes(region));
  const progress = describeProgress(region);
  if (download.failure) {
    const note = t(`offline.failures.${download.failure}`);
    if (download.downloadedBytes === 0) {
      const summary = t('offline.card.notStarted', { size });
      return { status: 'failed', summary, note, action: 'retry' };
    }
    const summary = t('offline.card.stopped', { progress: progress.summary });
    return { status: 'failed', summary, note, fraction: progress.fraction, action: 'resume' };
  }
  switch (download.phase) {
    case 'queued':
    case 'staged':
      return { status: 'queued', summary: t(`offline.card.${download.phase}`, { size }) };
    case 'building': {
      const fraction = download.buildFraction;
      const summary = t('offline.card.building', { percentage: getPercentage(fraction) });
      return { status: 'queued', summary, fraction };
    }
    case 'downloading':
      return { status: 'downloading', ...progress };
  }
}

function describeTiles(region: Region): RegionDescription {
  const { tileStatus, updatedAt } = region;
  if (tileStatus === 'downloading') {
    const note = t('offline.tiles.downloading');
    return { status: 'downloading', ...describeProgress(region), note };
  }
  const size = formatSize(getSizeBytes(region));
  const summary = t('offline.card.ready', { size, date: formatDate(updatedAt) });
  return tileStatus === 'failed' || tileStatus === 'overLimit'
    ? { status: 'ready', summary, note: t(`offline.tiles.${tileStatus}`), action: 'retryTiles' }
    : { status: 'ready', summary };
}

function describeProgress(region: Region): { summary: string; fraction: number } {
  const downloadedBytes = getDownloadedBytes(region);
  const sizeBytes = getSizeBytes(region);
  return {
    summary: formatPartialSize(downloadedBytes, sizeBytes),
    fraction: downloadedBytes / sizeBytes,
  };
}

/** Unfinished work never reads 100%. */
export function getPercentage(fraction: number): number {
  return Math.min(Math.round(fraction * 100), 99);
}
