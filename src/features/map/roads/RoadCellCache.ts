import { captureUnexpectedError } from '../../../shared/api/errors';
import type { Position } from '../../../shared/api/generated';
import { getCell, getCellBox } from '../utils/gridCells';
import { RoadNetwork, type RoadLoader } from './RoadNetwork';

/** About 130 m: one cell's network holds every road that a fix in the cell can match. */
const CELL_MARGIN_FRACTION = 0.12;
const MAX_CELL_COUNT = 9;
export const CELL_RETRY_DELAY_MS = 15_000;

type CellState =
  | { status: 'loading' }
  | { status: 'loaded'; network: RoadNetwork }
  | { status: 'unavailable'; retryAt: number };

/** Holds the road networks of the cells that were requested most recently. */
export class RoadCellCache {
  private readonly cells = new Map<string, CellState>();
  private readonly abortController = new AbortController();

  constructor(
    private readonly loadRoads: RoadLoader,
    private readonly onCellSettled: () => void,
  ) {}

  /** Returns the state of the cell at `position`, and starts loading it if it is missing. */
  requestCell(position: Position): CellState {
    const key = JSON.stringify(getCell(position));
    let state = this.cells.get(key);
    if (!state || (state.status === 'unavailable' && state.retryAt <= Date.now())) {
      // A cell stays unavailable during a retry, so that the banner does not alternate.
      state = state ? { status: 'unavailable', retryAt: Infinity } : { status: 'loading' };
      void this.loadCell(key, position);
    }
    this.storeCell(key, state);
    return state;
  }

  removeFailedCells(): void {
    this.cells.forEach((state, key) => state.status === 'unavailable' && this.cells.delete(key));
  }

  stop(): void {
    this.abortController.abort();
  }

  private async loadCell(key: string, position: Position): Promise<void> {
    const { signal } = this.abortController;
    try {
      const roads = await this.loadRoads(
        getCellBox(getCell(position), CELL_MARGIN_FRACTION),
        signal,
      );
      this.storeCell(key, { status: 'loaded', network: new RoadNetwork(roads, position.lat) });
    } catch (error) {
      captureUnexpectedError(error);
      this.storeCell(key, { status: 'unavailable', retryAt: Date.now() + CELL_RETRY_DELAY_MS });
    }
    if (!signal.aborted) {
      this.onCellSettled();
    }
  }

  /** A Map iterates in insertion order, so its first key is the least recently used. */
  private storeCell(key: string, state: CellState): void {
    this.cells.delete(key);
    this.cells.set(key, state);
    const [oldestKey] = this.cells.keys();
    if (oldestKey && this.cells.size > MAX_CELL_COUNT) {
      this.cells.delete(oldestKey);
    }
  }
}
