import type { TilePackRequest, TilePackService } from '../../src/shared/services/tilePacks';

const TILE_PACK_BYTES = 25e6;

/** Completes each pack at once, or fails it with `error`. */
export class FakeTilePacks implements TilePackService {
  readonly packs = new Map<string, TilePackRequest>();
  error: Error | null = null;

  downloadPack(request: TilePackRequest): Promise<number> {
    if (this.error) {
      return Promise.reject(this.error);
    }
    this.packs.set(request.name, request);
    request.onProgress(1);
    return Promise.resolve(TILE_PACK_BYTES);
  }

  listPackNames(): Promise<string[]> {
    return Promise.resolve([...this.packs.keys()]);
  }

  deletePack(name: string): Promise<void> {
    this.packs.delete(name);
    return Promise.resolve();
  }
}
