import { t } from '../../../i18n';
import type { Maneuver, Side } from '../../../shared/api/generated';
import type { Place } from '../../../shared/types/place';

const MAX_SIGNPOSTED_PLACE_COUNT = 2;

export function capitaliseSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns what to do, in lower case and without the road, e.g. "turn sharp left". */
export function formatAction(maneuver: Maneuver): string {
  switch (maneuver.type) {
    case 'turnLeft':
    case 'turnRight':
      return t(`guidance.actions.${maneuver.type}.${maneuver.sharpness}`);
    case 'keep':
    case 'arrive':
      return t(`guidance.actions.${maneuver.type}.${maneuver.side ?? 'ahead'}`);
    case 'uTurn':
      return t('guidance.actions.uTurn');
    case 'roundabout':
      return maneuver.exitNumber === null
        ? t('guidance.actions.roundabout.enter')
        : t('guidance.actions.roundabout.takeExit', { exit: formatExit(maneuver.exitNumber) });
  }
}

/** Returns the first places on the direction sign, or an empty string. */
export function formatSignpost({ signpostedDestination }: Maneuver): string {
  return signpostedDestination.split(/\s*,\s*/, MAX_SIGNPOSTED_PLACE_COUNT).join(', ');
}

/** Returns e.g. "Number 5": on its own street, the number is what the crew seeks. */
export function formatDestinationName({ label, street }: Place): string {
  const [, houseNumber, remainder] = /^(\d\S*) (.+)$/.exec(label) ?? [];
  return houseNumber && remainder === street ? t('guidance.houseNumber', { houseNumber }) : label;
}

/** Returns e.g. "Number 5, on the left". */
export function formatDestinationSide(destination: Place, side: Side | null): string {
  const name = formatDestinationName(destination);
  return t(`guidance.destinationSide.${side ?? 'ahead'}`, { name });
}

/** Returns e.g. "second exit". */
export function formatExit(exitNumber: number): string {
  // i18next's ordinal plurals need Intl.PluralRules, which Hermes lacks.
  const exitOrdinal =
    t('guidance.ordinals', { returnObjects: true })[exitNumber - 1] ??
    t('guidance.highOrdinal', { exitNumber });
  return t('guidance.exit', { exitOrdinal });
}
