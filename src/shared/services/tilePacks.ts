import type { BoundingBox } from '../utils/geo';

export interface TilePackRequest {
  name: string;
  styleUrl: string;
  bounds: BoundingBox;
  maxZoom: number;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** The map provider's limit on the tiles of all packs together would be exceeded. */
export class TilePackLimitError extends Error {}

/** The map provider's offline copies of a style and its tiles, which the map view uses by itself. */
export interface TilePackService {
  /** Creates or resumes the pack, and resolves with its size in bytes once it is complete. */
  downloadPack(request: TilePackRequest): Promise<number>;
  listPackNames(): Promise<string[]>;
  deletePack(name: string): Promise<void>;
}
