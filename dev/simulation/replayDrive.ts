import { advanceGuidance, createGuidanceState } from '../../src/features/guidance/core/guidance';
import type { GuidanceUpdate } from '../../src/features/guidance/core/types';
import type { Route } from '../../src/shared/api/generated';
import type { DriveSample } from './simulatedFixes';

export type ReplayStep = DriveSample & GuidanceUpdate;

/** Returns guidance's state and effects after each of `samples`. */
export function replayDrive(route: Route, samples: DriveSample[]): ReplayStep[] {
  let state = createGuidanceState(route);
  return samples.map(sample => {
    const update = advanceGuidance(state, sample.fix);
    state = update.state;
    return { ...sample, ...update };
  });
}
