import type { PositionFix } from '../../../shared/services/positioning';
import { createRuler, toLonLat, toPosition } from '../../../shared/utils/geo';
import type { PositionState } from '../../../store/positionStore';
import { getCourseDeg } from '../position/fixRules';
import { RoadCellCache } from './RoadCellCache';
import { RoadMatcher } from './RoadMatcher';
import type { RoadLoader } from './RoadNetwork';

/** Points relative to the course whose cells are loaded early: ahead, and beyond either turn. */
const PREFETCH_OFFSETS = [
  { angleDeg: 0, distanceM: 200 },
  { angleDeg: 0, distanceM: 600 },
  { angleDeg: -70, distanceM: 200 },
  { angleDeg: 70, distanceM: 200 },
];

export type RoadState = Pick<PositionState, 'road' | 'roadDataStatus'>;

/** Names the road under the vehicle from cached geometry, with no request per fix. */
export class RoadTracker {
  private readonly cache: RoadCellCache;
  private readonly matcher = new RoadMatcher();
  /** The latest fix, if its cell was not loaded when it arrived. */
  private pendingFix: PositionFix | undefined;

  /** `onChange` reports a result that becomes known between two fixes. */
  constructor(
    loadRoads: RoadLoader,
    private readonly onChange: (state: RoadState) => void,
  ) {
    this.cache = new RoadCellCache(loadRoads, () => this.retrackPendingFix());
  }

  trackFix(fix: PositionFix): RoadState {
    const cell = this.cache.requestCell(fix);
    this.prefetchCells(fix);
    this.pendingFix = cell.status === 'loaded' ? undefined : fix;
    return {
      road: cell.status === 'loaded' ? this.matcher.matchFix(fix, cell.network) : null,
      roadDataStatus: cell.status,
    };
  }

  retryFailedCells(): void {
    this.cache.removeFailedCells();
    this.retrackPendingFix();
  }

  stop(): void {
    this.cache.stop();
  }

  private retrackPendingFix(): void {
    if (this.pendingFix) {
      this.onChange(this.trackFix(this.pendingFix));
    }
  }

  private prefetchCells(fix: PositionFix): void {
    const courseDeg = getCourseDeg(fix);
    if (courseDeg === null) {
      return;
    }
    const ruler = createRuler(fix.lat);
    for (const { angleDeg, distanceM } of PREFETCH_OFFSETS) {
      const point = ruler.destination(toLonLat(fix), distanceM, courseDeg + angleDeg);
      this.cache.requestCell(toPosition(point));
    }
  }
}
