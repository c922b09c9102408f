/** A distance that grows with speed: `timeS` of driving, and at least `minDistanceM`. */
export interface Lead {
  minDistanceM: number;
  timeS: number;
}

export const LEADS = {
  earlyAlert: { minDistanceM: 200, timeS: 12 },
  finalAlert: { minDistanceM: 60, timeS: 4 },
  /** Between the two alerts, so that a restricted turn's three prompts do not overlap. */
  exemptionWarning: { minDistanceM: 140, timeS: 8 },
  roundaboutExit: { minDistanceM: 35, timeS: 3 },
  /** The next manoeuvre is added with "then" if it follows within this. */
  then: { minDistanceM: 120, timeS: 7 },
  /** A manoeuvre that follows within this would be reached before its own alert. */
  ownAlert: { minDistanceM: 40, timeS: 2.5 },
  /** At least half the gap between fixes, so that a fast vehicle cannot step over the end. */
  arrival: { minDistanceM: 15, timeS: 0.7 },
} satisfies Record<string, Lead>;

export function getLeadDistanceM({ minDistanceM, timeS }: Lead, speedMps: number): number {
  return Math.max(minDistanceM, speedMps * timeS);
}
