import type { AxiosInstance } from 'axios';
import { MemoryFiles } from '../standIns/MemoryFiles';

const CACHE_NAME = 'files';

/**
 * Synchronous reads need the files in memory. To survive a reload, each write is also kept in Cache
 * Storage, which lists its entries in the order of writing.
 */
export class BrowserFiles extends MemoryFiles {
  constructor(httpClient: AxiosInstance) {
    super(httpClient, computeSha256Hex);
  }

  async replayWrites(): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const { pathname, searchParams } = new URL(request.url);
      const response = await cache.match(request);
      if (response) {
        const bytes = new Uint8Array(await response.arrayBuffer());
        await super.writeBytes(pathname.slice(1), Number(searchParams.get('offset')), bytes);
      }
    }
  }

  override async writeBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    await super.writeBytes(path, offset, bytes);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${path}?offset=${offset}`, new Response(bytes.slice()));
  }

  override async deleteFile(path: string): Promise<void> {
    await super.deleteFile(path);
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${path}`, { ignoreSearch: true });
  }
}

async function computeSha256Hex(bytes: Uint8Array): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
}
