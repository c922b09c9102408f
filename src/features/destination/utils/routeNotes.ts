import { t } from '../../../i18n';
import { formatDistance } from '../../../i18n/units';
import type { ExemptionUse, Route } from '../../../shared/api/generated';
import { zExemptionKind } from '../../../shared/api/generated/zod.gen';
import type { IconName } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/constants/theme';
import { getDistanceM, toPosition } from '../../../shared/utils/geo';
import type { Units } from '../../../store/settingsStore';
import { decodePolyline } from '../../routing/routeLine';
import { getItemAt } from '../../routing/sortedArrays';
import { EXEMPTIONS_ICON } from '../../vehicle/icons';
import type { RoutePlan } from '../hooks/useRoutePlan';

const MIN_NOTED_START_GAP_M = 50;

interface RouteNote {
  text: string;
  icon: IconName;
  color: ColorName;
}

/** Returns what the crew should know before driving `route`, which is one of `plan`'s two. */
export function listRouteNotes(plan: RoutePlan, route: Route, units: Units): RouteNote[] {
  const notes = [getExemptionNote(plan, route)];
  if (route.patientMode) {
    notes.push(
      route.humpCount > 0
        ? { text: t('guidance.chips.humps'), icon: 'alert-outline', color: 'exemption' }
        : { text: t('destination.notes.noHumps'), icon: 'bed', color: 'secondary' },
    );
  }
  const startGapM = getStartGapM(route);
  if (startGapM >= MIN_NOTED_START_GAP_M) {
    const text = t('destination.notes.startGap', { distance: formatDistance(startGapM, units) });
    notes.push({ text, icon: 'alert-outline', color: 'exemption' });
  }
  if (route.walkDistanceM > 0) {
    const distance = formatDistance(route.walkDistanceM, units);
    const text = t('guidance.chips.finalWalk', { distance });
    notes.push({ text, icon: 'walk', color: 'exemption' });
  }
  if (route.computedOffline) {
    const text = t('destination.notes.offline');
    notes.push({ text, icon: 'cloud-off-outline', color: 'secondary' });
  }
  return notes;
}

/** A route starts away from a vehicle that has no mapped way out of where it stands. */
function getStartGapM({ polyline, originLat, originLon }: Route): number {
  const start = toPosition(getItemAt(decodePolyline(polyline), 0));
  return getDistanceM({ lat: originLat, lon: originLon }, start);
}

function getExemptionNote(plan: RoutePlan, { exemptionsUsed }: Route): RouteNote {
  if (exemptionsUsed.length === 0) {
    return { text: explainNoExemptions(plan), icon: 'alarm-light-off-outline', color: 'secondary' };
  }
  const counts = formatExemptionCounts(exemptionsUsed);
  const text = t('destination.notes.exemptionsUsed', { counts });
  return { text, icon: EXEMPTIONS_ICON, color: 'exemption' };
}

function explainNoExemptions({ request: { profile }, exempt }: RoutePlan): string {
  if (!profile.useExemptions || profile.exemptionKinds.length === 0) {
    return t('destination.notes.exemptionsOff');
  }
  return exempt.exemptionsUsed.length === 0
    ? t('destination.notes.noGain')
    : t('destination.notes.noExemptionsUsed');
}

/** Returns e.g. "2 restricted turns, 1 bus gate". */
function formatExemptionCounts(uses: ExemptionUse[]): string {
  return zExemptionKind.options
    .map(kind => ({ kind, count: uses.filter(use => use.kind === kind).length }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => t(`destination.exemptionCounts.${kind}`, { count }))
    .join(', ');
}
