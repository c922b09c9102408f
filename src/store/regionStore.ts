import { z } from 'zod';
import type { AccountRegion } from '../shared/api/generated';
import type { Unsubscribe } from '../shared/services/subscription';
import { createPersistedStore } from './persistedStore';

const packFileSchema = z.object({
  /** Contains the hash, so the bytes at a path never change. */
  path: z.string(),
  sha256: z.string(),
  sizeBytes: z.number(),
  dataVersion: z.string(),
});

const downloadFailureSchema = z.enum([
  'noConnection',
  'packChanged',
  'corrupt',
  'damaged',
  'storageFull',
  'buildFailed',
  'unsupportedFormat',
  'overLimit',
  'noMapData',
  'unexpected',
]);

const downloadSchema = z.object({
  /** `staged` is verified, and waits for the updates of the regions that touch this one. */
  phase: z.enum(['queued', 'building', 'downloading', 'staged']),
  /** Set while the download is stopped. */
  failure: downloadFailureSchema.nullable(),
  buildFraction: z.number(),
  downloadedBytes: z.number(),
  /** Null until the server has built it. */
  pack: packFileSchema.nullable(),
});

const regionSchema = z.object({
  id: z.string(),
  name: z.string(),
  hasUnsentName: z.boolean(),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** The two sizes are the server's estimates until the real ones are known. */
  packBytes: z.number(),
  tileBytes: z.number(),
  /** The verified pack that routes. A download never touches its file. */
  installedPack: packFileSchema.nullable(),
  /** With no installed pack either, the region is on the account but not on this phone. */
  download: downloadSchema.nullable(),
  tileStatus: z.enum(['none', 'downloading', 'ready', 'failed', 'overLimit']),
  tileFraction: z.number(),
  /** When the installed pack came into use, in epoch milliseconds. */
  updatedAt: z.number(),
});

export type PackFile = z.infer<typeof packFileSchema>;
export type DownloadFailure = z.infer<typeof downloadFailureSchema>;
export type Download = z.infer<typeof downloadSchema>;
export type Region = z.infer<typeof regionSchema>;

export const QUEUED_DOWNLOAD: Download = {
  phase: 'queued',
  failure: null,
  buildFraction: 0,
  downloadedBytes: 0,
  pack: null,
};

export const useRegionStore = createPersistedStore({
  name: 'regions',
  scope: 'user',
  version: 1,
  schema: z.object({
    regions: z.array(regionSchema),
    /** Regions deleted on this phone that the server may still list. */
    deletedIds: z.array(z.string()),
    /** The server's map version, as last seen. */
    dataVersion: z.string().nullable(),
  }),
  initialState: { regions: [], deletedIds: [], dataVersion: null },
});

export function createRegion(fields: AccountRegion): Region {
  return {
    ...fields,
    hasUnsentName: false,
    installedPack: null,
    download: null,
    tileStatus: 'none',
    tileFraction: 0,
    updatedAt: Date.now(),
  };
}

export function isOnPhone({ installedPack, download }: Region): boolean {
  return installedPack !== null || download !== null;
}

export function getRegions(): Region[] {
  return useRegionStore.getState().regions;
}

export function findRegion(regionId: string): Region | undefined {
  return getRegions().find(({ id }) => id === regionId);
}

/** Does nothing if the region has been deleted. */
export function updateRegion(regionId: string, changes: Partial<Region>): void {
  useRegionStore.setState(({ regions }) => ({
    regions: regions.map(region => (region.id === regionId ? { ...region, ...changes } : region)),
  }));
}

export function updateDownload(regionId: string, changes: Partial<Download>): void {
  const download = findRegion(regionId)?.download ?? QUEUED_DOWNLOAD;
  updateRegion(regionId, { download: { ...download, ...changes } });
}

/** Calls `onMatch` each time the number of regions that satisfy `predicate` rises. */
export function watchMatchingRegions(
  predicate: (region: Region) => boolean,
  onMatch: () => void,
): Unsubscribe {
  return useRegionStore.subscribe((state, previousState) => {
    if (state.regions.filter(predicate).length > previousState.regions.filter(predicate).length) {
      onMatch();
    }
  });
}
