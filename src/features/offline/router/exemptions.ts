/** The exemptions that a path uses, one for each unbroken run. */

import type { ExemptionKind, ExemptionUse } from '../../../shared/api/generated';
import { fromMicrodegrees, toMetres } from './geometry';
import { Effect } from './graphFormat';
import type { Step } from './steps';
import { ALL_EXEMPTIONS, EXEMPTIONS, type Exemption } from './vehicleRules';

interface Run {
  exemption: Exemption;
  firstStep: Step;
  endDistanceDm: number;
}

export function usesExemption(steps: Step[]): boolean {
  return steps.some(({ turn, road }) => (turn.effects | road.effects) & ALL_EXEMPTIONS);
}

/** Returns a run for each exemption of `step`. One that only its turn needs has no length. */
function listExtents(step: Step): Run[] {
  const { turn, start, road, end } = step;
  return EXEMPTIONS.filter(({ effect }) => (turn.effects | road.effects) & effect).map(
    exemption => ({
      exemption,
      firstStep: step,
      endDistanceDm: road.effects & exemption.effect ? end.distanceDm : start.distanceDm,
    }),
  );
}

export function listExemptions(steps: Step[]): ExemptionUse[] {
  const runs: Run[] = [];
  const latestRunByKind = new Map<ExemptionKind, Run>();
  for (const extent of steps.flatMap(listExtents)) {
    const run = latestRunByKind.get(extent.exemption.kind);
    if (run && run.endDistanceDm >= extent.firstStep.start.distanceDm) {
      run.endDistanceDm = Math.max(run.endDistanceDm, extent.endDistanceDm);
    } else {
      runs.push(extent);
      latestRunByKind.set(extent.exemption.kind, extent);
    }
  }
  return runs.map(describeRun);
}

function describeRun({ exemption, firstStep: { start, road }, endDistanceDm }: Run): ExemptionUse {
  const roadName = road.name || road.number;
  const preposition = exemption.effect === Effect.RESTRICTED_TURN ? 'onto' : 'on';
  const startM = toMetres(start.distanceDm);
  return {
    kind: exemption.kind,
    lat: fromMicrodegrees(start.point.lat),
    lon: fromMicrodegrees(start.point.lon),
    description: roadName ? `${exemption.label} ${preposition} ${roadName}` : exemption.label,
    distanceFromStartM: startM,
    lengthM: toMetres(endDistanceDm) - startM,
  };
}
