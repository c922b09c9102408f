import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { HttpStatusCode } from 'axios';
import { zPackBuild, zRegionList } from '../../src/shared/api/generated/zod.gen';
import { API_URL } from './environment';

const NEW_DATA_VERSION = '29990101-000000-000000';
const CHUNK = Buffer.alloc(100_000);

function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/**
 * Shows `page` a newer map whose pack download loses its connection halfway. A real import would
 * change the map under the other tests.
 */
export async function stubInterruptedUpdate(page: Page): Promise<void> {
  await page.route(`${API_URL}/regions`, async route => {
    const response = await route.fetch();
    const list = zRegionList.parse(await response.json());
    await route.fulfill({ response, json: { ...list, dataVersion: NEW_DATA_VERSION } });
  });
  await page.route(`${API_URL}/regions/*/pack`, async route => {
    const response = await route.fetch();
    const build = zPackBuild.parse(await response.json());
    const manifest = {
      ...build.manifest,
      dataVersion: NEW_DATA_VERSION,
      sha256: computeSha256(Buffer.concat([CHUNK, CHUNK])),
      sizeBytes: 2 * CHUNK.length,
      chunkSizeBytes: CHUNK.length,
      chunkHashes: [CHUNK, CHUNK].map(computeSha256),
    };
    await route.fulfill({ response, json: { ...build, manifest } });
  });
  await page.route(`${API_URL}/regions/*/pack/file`, route =>
    route.request().headers().range?.startsWith('bytes=0-')
      ? route.fulfill({ status: HttpStatusCode.PartialContent, body: CHUNK })
      : route.abort(),
  );
}
