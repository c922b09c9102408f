import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime, formatDistance, formatDuration } from '../../../i18n/units';
import type { Route } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useIsWindowShort } from '../../../shared/hooks/useIsWindowShort';
import { useSettingsStore } from '../../../store/settingsStore';
import { useClock } from '../../map/hooks/useClock';
import type { RoutePlan } from '../hooks/useRoutePlan';
import { hasTwoRoutes, type RouteChoice } from '../utils/routeChoice';

interface RouteChoicesProps {
  plan: RoutePlan;
  choice: RouteChoice;
  onChoose: (choice: RouteChoice) => void;
}

export function RouteChoices({ plan, choice, onChoose }: RouteChoicesProps): ReactElement {
  const { t } = useTranslation();
  const isComparison = hasTwoRoutes(plan);
  return (
    <View role="radiogroup" aria-label={t('destination.routes.label')} style={styles.cards}>
      <RouteCard
        title={t(isComparison ? 'destination.routes.exempt' : 'destination.routes.only')}
        route={plan.exempt}
        timeSavedS={plan.timeSavedS}
        isSelected={choice === 'exempt' || !isComparison}
        onPress={() => onChoose('exempt')}
      />
      {isComparison && (
        <RouteCard
          title={t('destination.routes.nonExempt')}
          route={plan.nonExempt}
          isSelected={choice === 'nonExempt'}
          onPress={() => onChoose('nonExempt')}
        />
      )}
    </View>
  );
}

interface RouteCardProps {
  title: string;
  route: Route;
  timeSavedS?: number;
  isSelected: boolean;
  onPress: () => void;
}

function RouteCard({
  title,
  route,
  timeSavedS = 0,
  isSelected,
  onPress,
}: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useSettingsStore(state => state.units);
  const isCompact = useIsWindowShort();
  // The arrival time advances while the crew waits, but the clock can be up to a minute behind.
  const arrivalAt = Math.max(
    Date.parse(route.etaAt),
    useClock().getTime() + route.durationS * 1000,
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard, isSelected && styles.selectedCard]}
    >
      <AppText variant="captionStrong" color={isSelected ? 'accent' : 'secondary'}>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'heading' : 'headline'} numberOfLines={1} adjustsFontSizeToFit>
        {formatDuration(route.durationS)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('destination.routes.summary', {
          distance: formatDistance(route.distanceM, units),
          time: formatClockTime(arrivalAt),
        })}
      </AppText>
      {timeSavedS > 0 && (
        <AppText variant="captionStrong" color="success">
          {t('destination.routes.timeSaved', { duration: formatDuration(timeSavedS) })}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    paddingVertical: spacing.sm + 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  compactCard: { paddingVertical: spacing.xs },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
