import type { PositionFix } from '../../../shared/services/positioning';
import { getHeadingDeltaDeg, normaliseHeadingDeg } from '../../../shared/utils/geo';
import { getCourseDeg } from './fixRules';

/** A compass at rest jitters by less than this, many times a second. */
const MIN_COMPASS_CHANGE_DEG = 3;

/** Selects the course while moving, otherwise the compass, otherwise the last course. */
export class HeadingSelector {
  private courseDeg: number | null = null;
  private lastCourseDeg: number | null = null;
  private compassDeg: number | null = null;

  addFix(fix: PositionFix): void {
    this.courseDeg = getCourseDeg(fix);
    this.lastCourseDeg = this.courseDeg ?? this.lastCourseDeg;
  }

  addCompassReading(compassDeg: number): void {
    if (
      this.compassDeg === null ||
      Math.abs(getHeadingDeltaDeg(this.compassDeg, compassDeg)) >= MIN_COMPASS_CHANGE_DEG
    ) {
      this.compassDeg = compassDeg;
    }
  }

  getHeadingDeg(): number | null {
    const headingDeg = this.courseDeg ?? this.compassDeg ?? this.lastCourseDeg;
    return headingDeg === null ? null : normaliseHeadingDeg(Math.round(headingDeg));
  }
}
