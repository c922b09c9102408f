import type { Maneuver } from '../../../shared/api/generated';
import { findRouteSegmentAt } from '../../routing/routeSegments';
import { getItemAt } from '../../routing/sortedArrays';
import { getLeadDistanceM, LEADS, type Lead } from './leadDistances';
import {
  getCurrentManeuver,
  getDistanceToManeuverM,
  getManeuverEndM,
  getSpeedMps,
} from './selectors';
import type { GuidanceState, GuidanceUpdate, Prompt, PromptStage } from './types';

const FIX_INTERVAL_S = 1;
/** An early alert is skipped if the final alert would cut it off sooner than this. */
const MIN_ALERT_GAP_S = 2;
const MIN_FOLLOW_ROAD_DISTANCE_M = 800;
/** On a shorter roundabout the final alert is still recent at the exit. */
const MIN_EXIT_PROMPT_ROUNDABOUT_LENGTH_M = 80;
const EXEMPTION_PASSED_MARGIN_M = 15;

/** Returns the prompts that have become due at the progress of `state`. Each plays once. */
export function schedulePrompts(state: GuidanceState): GuidanceUpdate {
  const stage = findDueStage(state);
  const dueExemptions = takeWhile(
    state.route.exemptionsUsed,
    state.warnedExemptionCount,
    exemption =>
      isDue(LEADS.exemptionWarning, exemption.distanceFromStartM - state.distanceM, state),
  );
  const activeExemptions = [...state.activeExemptions, ...dueExemptions].filter(
    ({ distanceFromStartM, lengthM }) =>
      state.distanceM <= distanceFromStartM + lengthM + EXEMPTION_PASSED_MARGIN_M,
  );
  const warnings = dueExemptions
    .filter(exemption => activeExemptions.includes(exemption))
    .map((exemption): Prompt => ({ type: 'exemptionWarning', exemption }));
  return {
    state: {
      ...state,
      promptStage: stage ?? state.promptStage,
      warnedExemptionCount: state.warnedExemptionCount + dueExemptions.length,
      activeExemptions,
    },
    effects: stage ? [createManeuverPrompt(state, stage), ...warnings] : warnings,
  };
}

/** Returns the manoeuvres that come too soon after the current one to be announced alone. */
export function getFollowingManeuvers(state: GuidanceState): Maneuver[] {
  const { route, maneuverIndex } = state;
  const endM = getManeuverEndM(getCurrentManeuver(state));
  const nextManeuver = route.maneuvers[maneuverIndex + 1];
  return takeWhile(route.maneuvers, maneuverIndex + 1, maneuver => {
    const lead = maneuver === nextManeuver ? LEADS.then : LEADS.ownAlert;
    return maneuver.distanceFromStartM - endM <= getLeadDistanceM(lead, getSpeedMps(state));
  });
}

function findDueStage(state: GuidanceState): Exclude<PromptStage, 'none'> | null {
  const { promptStage } = state;
  if (promptStage === 'roundaboutExit') {
    return null;
  }
  if (promptStage === 'final') {
    return isRoundaboutExitDue(state) ? 'roundaboutExit' : null;
  }
  const distanceM = getCurrentManeuver(state).distanceFromStartM - state.distanceM;
  if (promptStage === 'early') {
    return isDue(LEADS.finalAlert, distanceM, state) ? 'final' : null;
  }
  if (isDue(LEADS.finalAlert, distanceM - getSpeedMps(state) * MIN_ALERT_GAP_S, state)) {
    return 'final';
  }
  if (isDue(LEADS.earlyAlert, distanceM, state)) {
    return 'early';
  }
  return promptStage === 'none' && distanceM >= MIN_FOLLOW_ROAD_DISTANCE_M ? 'followRoad' : null;
}

function isRoundaboutExitDue(state: GuidanceState): boolean {
  const maneuver = getCurrentManeuver(state);
  const exitM = getManeuverEndM(maneuver);
  return (
    exitM - maneuver.distanceFromStartM >= MIN_EXIT_PROMPT_ROUNDABOUT_LENGTH_M &&
    state.distanceM >= maneuver.distanceFromStartM &&
    isDue(LEADS.roundaboutExit, exitM - state.distanceM, state)
  );
}

/** True from the fix nearest to the lead distance, which is at most half a fix interval early. */
function isDue(lead: Lead, distanceM: number, state: GuidanceState): boolean {
  const speedMps = getSpeedMps(state);
  return distanceM <= getLeadDistanceM(lead, speedMps) + (speedMps * FIX_INTERVAL_S) / 2;
}

function createManeuverPrompt(state: GuidanceState, stage: Exclude<PromptStage, 'none'>): Prompt {
  const maneuver = getCurrentManeuver(state);
  const distanceM = Math.max(0, maneuver.distanceFromStartM - state.distanceM);
  switch (stage) {
    case 'followRoad':
      return { type: stage, road: findRouteSegmentAt(state.route, state.distanceM), distanceM };
    case 'roundaboutExit':
      return { type: stage, maneuver, distanceM: getDistanceToManeuverM(state) };
    case 'early':
    case 'final': {
      const followingManeuvers = getFollowingManeuvers(state);
      return { type: 'maneuverAlert', stage, maneuver, distanceM, followingManeuvers };
    }
  }
}

/** Returns the run of `items` from `startIndex` that pass `predicate`, without reading the rest. */
function takeWhile<Item>(
  items: Item[],
  startIndex: number,
  predicate: (item: Item) => boolean,
): Item[] {
  let endIndex = startIndex;
  while (endIndex < items.length && predicate(getItemAt(items, endIndex))) {
    endIndex += 1;
  }
  return items.slice(startIndex, endIndex);
}
