import { isCancel } from 'axios';
import type { RandomAccessFile } from '../../../shared/services/files';
import { captureError, getServices } from '../../../shared/services/services';
import { RouteError } from '../../routing/routeError';
import { reportDamagedPack, verifyInstalledPacks, type InstalledPack } from '../installedPacks';
import { RegionPack, UnsupportedPackError } from '../pack/RegionPack';

/**
 * Runs `task` with the packs open. An open file stays readable after it is deleted, so an update
 * may replace a pack meanwhile. Nothing stays in memory afterwards.
 */
export async function readPacks<Result>(
  installedPacks: InstalledPack[],
  task: (packs: RegionPack[]) => Result | Promise<Result>,
): Promise<Result> {
  const openFiles: RandomAccessFile[] = [];
  try {
    const packs = installedPacks.map(({ path }) => {
      const file = getServices().files.openFile(path);
      openFiles.push(file);
      return openPack(file, path);
    });
    return await task(packs);
  } catch (error) {
    if (!isCancel(error) && !(error instanceof RouteError)) {
      captureError(error);
      void verifyInstalledPacks();
    }
    throw error;
  } finally {
    openFiles.forEach(file => file.close());
  }
}

function openPack(file: RandomAccessFile, path: string): RegionPack {
  try {
    return new RegionPack(file);
  } catch (error) {
    if (error instanceof UnsupportedPackError) {
      reportDamagedPack(path);
    }
    throw error;
  }
}
