/** Evaluation of a graph's rule table for one vehicle at one local time. */

import type { ExemptionKind, VehicleSpecification } from '../../../shared/api/generated';
import { roundHalfUp } from './geometry';
import type { Graph } from './Graph';
import { Effect, type Period, type Restriction } from './graphFormat';
import { getLocalTime } from './localTime';

const WIDTH_MARGIN_CM = 20;
const DATE_YEAR_FACTOR = 10_000;
const MINUTES_PER_DAY = 24 * 60;
const MS_PER_DAY = MINUTES_PER_DAY * 60_000;

export interface Exemption {
  effect: number;
  kind: ExemptionKind;
  /** The server's wording, which a route carries as data. */
  label: string;
}

export const EXEMPTIONS: Exemption[] = [
  { effect: Effect.RESTRICTED_TURN, kind: 'restrictedTurn', label: 'Restricted turn' },
  { effect: Effect.BUS_GATE, kind: 'busGate', label: 'Bus gate' },
  { effect: Effect.LTN_FILTER, kind: 'ltnFilter', label: 'Traffic filter' },
  { effect: Effect.BUS_LANE, kind: 'busLane', label: 'Contraflow bus lane' },
  { effect: Effect.NO_ENTRY, kind: 'noEntry', label: 'No entry' },
  { effect: Effect.EMERGENCY_ACCESS, kind: 'ltnFilter', label: 'Emergency access' },
];

export const ALL_EXEMPTIONS = combineEffects(EXEMPTIONS);

function combineEffects(exemptions: Exemption[]): number {
  return exemptions.reduce((effects, { effect }) => effects | effect, 0);
}

/** Returns the `Effect` bits that `profile` may pass by exemption. */
export function getAllowedExemptions(profile: VehicleSpecification): number {
  const kinds = profile.useExemptions ? profile.exemptionKinds : [];
  return combineEffects(EXEMPTIONS.filter(({ kind }) => kinds.includes(kind)));
}

/** Returns the `Effect` bits that each rule of `graph` has on `profile` at `departure`. */
export function getRuleEffects(
  { tables, timeZone }: Graph,
  profile: VehicleSpecification,
  departure: Date,
): Uint8Array {
  const localTime = getLocalTime(departure, timeZone);
  const sizeByDimension = {
    widthCm: roundHalfUp(profile.widthM * 100) + WIDTH_MARGIN_CM,
    heightCm: roundHalfUp(profile.heightM * 100),
    lengthCm: roundHalfUp(profile.lengthM * 100),
    weightKg: roundHalfUp(profile.weightT * 1000),
  };
  const isCurrent = (period: Period) => isWithin(period, localTime);
  const isInForce = (restriction: Restriction) =>
    (!restriction.dimension || sizeByDimension[restriction.dimension] > restriction.limit) &&
    restriction.vehicle_classes.includes(profile.vehicleClass) &&
    (restriction.during.length === 0 || restriction.during.some(isCurrent)) &&
    !restriction.except_during.some(isCurrent);

  const allowedExemptions = getAllowedExemptions(profile);
  const effects = tables.restrictions.map(item =>
    isInForce(item) ? selectEffect(item.effect, allowedExemptions) : 0,
  );
  return Uint8Array.from(tables.rules, restrictions =>
    restrictions.reduce((ruleEffects, restriction) => ruleEffects | effects[restriction]!, 0),
  );
}

/** Chooses between ACCESS_ONLY and the exemption that `effect` may offer in its place. */
function selectEffect(effect: number, allowedExemptions: number): number {
  if (!(effect & Effect.ACCESS_ONLY)) {
    return effect;
  }
  return effect & allowedExemptions || Effect.ACCESS_ONLY;
}

function isWithin(period: Period, localTime: Date): boolean {
  const [, , , startMinute, endMinute] = period;
  const minute = localTime.getUTCHours() * 60 + localTime.getUTCMinutes();
  if (startMinute <= minute && minute < endMinute && startsOn(period, localTime)) {
    return true;
  }
  const runsPastMidnight = minute + MINUTES_PER_DAY < endMinute;
  return runsPastMidnight && startsOn(period, new Date(localTime.getTime() - MS_PER_DAY));
}

function startsOn([firstDate, lastDate, weekdayMask]: Period, day: Date): boolean {
  const daysSinceMonday = (day.getUTCDay() + 6) % 7;
  if (!((weekdayMask >> daysSinceMonday) & 1)) {
    return false;
  }
  let dateNumber = (day.getUTCMonth() + 1) * 100 + day.getUTCDate();
  if (firstDate > DATE_YEAR_FACTOR) {
    dateNumber += day.getUTCFullYear() * DATE_YEAR_FACTOR;
  }
  return firstDate <= lastDate
    ? firstDate <= dateNumber && dateNumber <= lastDate
    : dateNumber >= firstDate || dateNumber <= lastDate;
}
