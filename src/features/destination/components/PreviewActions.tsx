import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';
import {
  recordRecentPlace,
  removeSavedPlace,
  savePlace,
  useIsPlaceSaved,
} from '../../../store/placesStore';
import { showToast } from '../../../store/toastStore';
import { startTrip } from '../../../store/tripStore';
import { shareMessage } from '../../share/shareActions';
import { createDestinationMessage } from '../../share/shareMessages';
import type { PlaceDetails } from '../hooks/usePlaceDetails';
import type { RoutePlan, RoutePlanState } from '../hooks/useRoutePlan';
import { prefetchStreetPhoto } from '../streetPhotos';
import type { RouteChoice } from '../utils/routeChoice';
import { RouteProblemButton } from './RouteStatus';

interface StartButtonProps {
  place: Place;
  planState: RoutePlanState;
  choice: RouteChoice;
}

export function PreviewActions({
  place,
  words,
  planState,
  choice,
}: PlaceDetails & StartButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSaved = useIsPlaceSaved(place);

  async function shareDestination(): Promise<void> {
    if ((await shareMessage(createDestinationMessage(place, words.value))) === 'failed') {
      showToast(t('share.failed'), 'danger');
    }
  }

  return (
    <View style={styles.actions}>
      <View style={styles.mainAction}>
        {planState.status === 'failed' ? (
          <RouteProblemButton problem={planState.problem} onRetry={planState.retry} />
        ) : (
          <StartButton place={place} planState={planState} choice={choice} />
        )}
      </View>
      <IconButton
        variant="tile"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'accent' : 'text'}
        label={t(isSaved ? 'destination.removeSaved' : 'common.save')}
        onPress={() => (isSaved ? removeSavedPlace(place) : savePlace(place))}
      />
      <IconButton
        variant="tile"
        icon="share-variant"
        label={t('destination.share')}
        onPress={() => void shareDestination()}
      />
    </View>
  );
}

function StartButton({ place, planState, choice }: StartButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (getCurrentPlan: () => Promise<RoutePlan>) => getCurrentPlan(),
  });

  function startPlannedTrip(plan: RoutePlan): void {
    recordRecentPlace(place);
    void prefetchStreetPhoto(place);
    startTrip({
      destination: place,
      profile: plan.request.profile,
      route: plan[choice],
      tripToken: plan.tripToken,
      useExemptions: choice === 'exempt',
    });
  }

  function handlePress(): void {
    if (planState.status === 'ready') {
      // A callback given to `mutate` does not run after unmounting, so Back cancels the start.
      mutate(planState.getCurrentPlan, { onSuccess: startPlannedTrip });
    }
  }

  return (
    <Button
      icon="near-me"
      label={t('destination.start')}
      isDisabled={planState.status !== 'ready'}
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
