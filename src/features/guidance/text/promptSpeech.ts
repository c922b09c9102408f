import { t } from '../../../i18n';
import { roundDistance } from '../../../i18n/units';
import type { Maneuver } from '../../../shared/api/generated';
import type { Place } from '../../../shared/types/place';
import type { Units } from '../../../store/settingsStore';
import type { ManeuverAlert, Prompt } from '../core/types';
import {
  capitaliseSentence,
  formatAction,
  formatDestinationSide,
  formatSignpost,
} from './instructions';
import { spellOutRoadNumbers } from './roadNumberSpeech';

/** A nearer manoeuvre would be reached while its distance was being spoken. */
const MIN_SPOKEN_DISTANCE_M = 15;

type Road = Pick<Maneuver, 'roadName' | 'roadNumber'>;

export function formatPromptSpeech(prompt: Prompt, destination: Place, units: Units): string {
  return spellOutRoadNumbers(capitaliseSentence(formatPrompt(prompt, destination, units)));
}

function formatPrompt(prompt: Prompt, destination: Place, units: Units): string {
  switch (prompt.type) {
    case 'maneuverAlert':
      return formatAlert(prompt, units);
    case 'followRoad': {
      const road = prompt.road && formatRoad(prompt.road);
      const distance = formatSpokenDistance(prompt.distanceM, units);
      return road
        ? t('guidance.speech.followRoad', { road, distance })
        : t('guidance.speech.continue', { distance });
    }
    case 'roundaboutExit': {
      const instruction = addRoad(t('guidance.speech.takeExit'), prompt.maneuver);
      return addDistance(instruction, prompt.distanceM, units);
    }
    case 'exemptionWarning':
      return t('guidance.speech.exemption', {
        kind: t(`guidance.exemptionKinds.${prompt.exemption.kind}`),
      });
    case 'arrival':
      return prompt.walkDistanceM > 0
        ? t('guidance.speech.arrivedWithWalk', {
            distance: formatSpokenDistance(prompt.walkDistanceM, units),
          })
        : t('guidance.speech.arrived', {
            destination: formatDestinationSide(destination, prompt.maneuver.side),
          });
  }
}

/** Both alerts give the distance, since another junction may lie just before the right one. */
function formatAlert(alert: ManeuverAlert, units: Units): string {
  const { stage, maneuver, distanceM, followingManeuvers } = alert;
  const action = formatAction(maneuver);
  const namesRoad = stage === 'early' && maneuver.type !== 'arrive';
  return [
    addDistance(namesRoad ? addRoad(action, maneuver) : action, distanceM, units),
    ...followingManeuvers.map(formatAction),
  ].join(t('guidance.speech.thenSeparator'));
}

function addDistance(instruction: string, distanceM: number, units: Units): string {
  if (distanceM < MIN_SPOKEN_DISTANCE_M) {
    return instruction;
  }
  const distance = formatSpokenDistance(distanceM, units);
  return t('guidance.speech.inDistance', { distance, instruction });
}

function addRoad(action: string, maneuver: Maneuver): string {
  const road = formatRoad(maneuver);
  const places = formatSignpost(maneuver);
  const instruction = road ? t('guidance.speech.ontoRoad', { action, road }) : action;
  return places ? t('guidance.speech.towards', { instruction, places }) : instruction;
}

function formatRoad({ roadName, roadNumber }: Road): string {
  const numberedRoad = roadNumber && t('guidance.speech.numberedRoad', { roadNumber });
  return [numberedRoad, roadName].filter(Boolean).join(', ');
}

function formatSpokenDistance(distanceM: number, units: Units): string {
  const { value, unit } = roundDistance(distanceM, units);
  return t(`guidance.speech.units.${unit}`, { count: value });
}
