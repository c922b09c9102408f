import { randomBytes } from 'node:crypto';
import { PACK_FORMAT_VERSION } from '../../src/features/offline/pack/RegionPack';
import type { AccountRegion, PackBuild, PackManifest } from '../../src/shared/api/generated';
import { zRegionFields } from '../../src/shared/api/generated/zod.gen';
import {
  createErrorReply,
  type InMemoryServer,
  type RecordedRequest,
  type Reply,
} from './InMemoryServer';
import { computeSha256Hex } from './testServices';

const CHUNK_SIZE_BYTES = 100;
export const CHUNK_OFFSETS = [0, 100, 200, 300];
export const CHUNK_DURATION_MS = 1_000;
export const REGION_SIZE = { packBytes: CHUNK_OFFSETS.length * CHUNK_SIZE_BYTES, tileBytes: 40e6 };

/** The server's region endpoints. Every region has the same pack, and each chunk takes a second. */
export class FakeRegionApi {
  readonly regions = new Map<string, AccountRegion>();
  readonly requestedOffsets: number[] = [];
  dataVersion = 'v1';
  formatVersion = PACK_FORMAT_VERSION;
  content = new Uint8Array(randomBytes(REGION_SIZE.packBytes));
  buildStatus: PackBuild['status'] = 'ready';
  /** How many of the next chunks arrive with wrong bytes. */
  corruptChunkCount = 0;

  constructor(private readonly server: InMemoryServer) {
    server.setReply('POST /regions/estimate', {
      body: { ...REGION_SIZE, suggestedName: 'Bristol' },
    });
    server.setHandler('GET /regions', () => ({
      body: { dataVersion: this.dataVersion, regions: [...this.regions.values()] },
    }));
    server.setHandler('PUT /regions/*', request => this.saveRegion(request));
    server.setHandler('DELETE /regions/*', request => {
      this.regions.delete(getRegionId(request));
      return { status: 204 };
    });
  }

  importMap(dataVersion: string): void {
    this.dataVersion = dataVersion;
    this.content = new Uint8Array(randomBytes(REGION_SIZE.packBytes));
    this.server.publishEvent({ type: 'mapVersionChanged', dataVersion });
  }

  private saveRegion(request: RecordedRequest): Reply {
    const id = getRegionId(request);
    const region = { ...zRegionFields.parse(request.body), ...REGION_SIZE, id };
    this.regions.set(id, region);
    this.server.setHandler(`POST /regions/${id}/pack`, () => this.getBuild());
    this.server.setHandler(`GET /regions/${id}/pack`, () => this.getBuild());
    this.server.setHandler(`GET /regions/${id}/pack/file`, range => this.getChunk(range));
    this.server.setReplyDelay(`GET /regions/${id}/pack/file`, CHUNK_DURATION_MS);
    return { body: region };
  }

  private getBuild(): Reply {
    const manifest = this.buildStatus === 'ready' ? this.createManifest() : null;
    return { body: { status: this.buildStatus, progress: 0, manifest } satisfies PackBuild };
  }

  private createManifest(): PackManifest {
    return {
      dataVersion: this.dataVersion,
      formatVersion: this.formatVersion,
      sizeBytes: this.content.length,
      sha256: computeSha256Hex(this.content),
      chunkSizeBytes: CHUNK_SIZE_BYTES,
      chunkHashes: CHUNK_OFFSETS.map(offset =>
        computeSha256Hex(this.content.subarray(offset, offset + CHUNK_SIZE_BYTES)),
      ),
    };
  }

  private getChunk({ headers }: RecordedRequest): Reply {
    if (headers['If-Match'] !== `"${computeSha256Hex(this.content)}"`) {
      return createErrorReply(412, 'pack_changed');
    }
    const [firstOffset = 0, lastOffset = 0] =
      String(headers.Range).match(/\d+/g)?.map(Number) ?? [];
    this.requestedOffsets.push(firstOffset);
    const chunk = this.content.slice(firstOffset, lastOffset + 1);
    if (this.corruptChunkCount > 0) {
      this.corruptChunkCount -= 1;
      chunk.fill(0);
    }
    return { status: 206, body: chunk.buffer };
  }
}

function getRegionId({ endpoint }: RecordedRequest): string {
  return endpoint.slice(endpoint.lastIndexOf('/') + 1);
}
