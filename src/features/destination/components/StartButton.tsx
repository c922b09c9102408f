import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type { Place } from '../../../shared/types/place';
import { recordRecentPlace } from '../../../store/placesStore';
import { startTrip } from '../../../store/tripStore';
import type { RoutePlan } from '../hooks/useRoutePlan';
import { prefetchStreetPhoto } from '../streetPhotos';
import type { RouteChoice } from '../utils/routeChoice';

const START_ICON = 'navigation-variant';

interface StartButtonProps {
  place: Place;
  choice: RouteChoice;
  getCurrentPlan: () => Promise<RoutePlan>;
}

/** Unmounting it, by Back or by a change of vehicle or mode, cancels a start that is waiting. */
export function StartButton({ place, choice, getCurrentPlan }: StartButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: getCurrentPlan });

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

  return (
    <Button
      icon={START_ICON}
      label={t('destination.start')}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onSuccess: startPlannedTrip })}
    />
  );
}

export function DisabledStartButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button icon={START_ICON} label={t('destination.start')} isDisabled onPress={() => undefined} />
  );
}
