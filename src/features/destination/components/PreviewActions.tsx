import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing } from '../../../shared/constants/theme';
import { removeSavedPlace, savePlace, useIsPlaceSaved } from '../../../store/placesStore';
import { showToast } from '../../../store/toastStore';
import { shareMessage } from '../../share/shareActions';
import { createDestinationMessage } from '../../share/shareMessages';
import type { PlaceDetails } from '../hooks/usePlaceDetails';
import type { RoutePlanState } from '../hooks/useRoutePlan';
import type { RouteChoice } from '../utils/routeChoice';
import { RouteProblemButton } from './RouteStatus';
import { DisabledStartButton, StartButton } from './StartButton';

interface PreviewActionsProps extends PlaceDetails {
  planState: RoutePlanState;
  choice: RouteChoice;
}

export function PreviewActions({
  place,
  words,
  planState,
  choice,
}: PreviewActionsProps): ReactElement {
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
        <MainButton place={place} planState={planState} choice={choice} />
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

function MainButton({
  place,
  planState,
  choice,
}: Omit<PreviewActionsProps, 'words'>): ReactElement {
  switch (planState.status) {
    case 'ready':
      return (
        <StartButton place={place} choice={choice} getCurrentPlan={planState.getCurrentPlan} />
      );
    case 'failed':
      return <RouteProblemButton problem={planState.problem} onRetry={planState.retry} />;
    default:
      return <DisabledStartButton />;
  }
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
