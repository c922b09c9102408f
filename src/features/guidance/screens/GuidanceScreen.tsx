import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { spacing } from '../../../shared/constants/theme';
import { useIsWindowShort } from '../../../shared/hooks/useIsWindowShort';
import { endTrip, useTripStore, type Trip } from '../../../store/tripStore';
import { StreetPhoto } from '../../destination/components/StreetPhoto';
import { AppMap } from '../../map/components/AppMap';
import { useCameraFollowing } from '../../map/hooks/useCameraFollowing';
import { ShareLocationSheet } from '../../share/components/ShareLocationSheet';
import { DrivingControls } from '../components/DrivingControls';
import { GuidanceLayers } from '../components/GuidanceLayers';
import { ManeuverCard } from '../components/ManeuverCard';
import { StatusChips } from '../components/StatusChips';
import { TripOptions } from '../components/TripOptions';
import { TripSheet } from '../components/TripSheet';
import { TripSummary } from '../components/TripSummary';
import { getRemainingDistanceM } from '../core/selectors';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useGuidance } from '../hooks/useGuidance';
import { useGuidanceLayout, type OpenSheet } from '../hooks/useGuidanceLayout';

const STREET_PHOTO_DISTANCE_M = 300;

export function GuidanceScreen(): ReactElement | null {
  const trip = useTripStore(state => state.trip);
  return trip && <TripGuidance key={trip.id} trip={trip} />;
}

/** Lays out the screen. It subscribes to no fix: each child selects the values that it shows. */
function TripGuidance({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { destination, route } = trip;
  const hasArrived = useGuidance(guidance => guidance.hasArrived) ?? false;
  const isDestinationNear = useGuidance(
    guidance => getRemainingDistanceM(guidance) <= STREET_PHOTO_DISTANCE_M,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [dialog, setDialog] = useState<'end' | 'share' | null>(null);
  const { isFollowing, stopFollowing, resumeFollowing } = useCameraFollowing();
  const areOptionsOpen = isSheetOpen && !hasArrived;
  const openSheet = getOpenSheet(dialog === 'share', areOptionsOpen);
  const layout = useGuidanceLayout(openSheet);
  const { isDocked, mapArea, isMapAreaNarrow } = layout;
  const isWindowShort = useIsWindowShort();
  const hasRoomForChips = !openSheet || (openSheet === 'options' && !isDocked);
  const photo = !openSheet && isDestinationNear && (
    <StreetPhoto destination={destination} variant="hud" />
  );

  const closeSheet = () => setIsSheetOpen(false);
  const closeDialog = () => setDialog(null);
  const requestEnd = () => (hasArrived ? endTrip() : setDialog('end'));
  useAndroidBackButton(areOptionsOpen ? closeSheet : requestEnd);

  return (
    <View style={styles.screen}>
      <AppMap
        isRotationEnabled
        attributionPosition={{ left: mapArea.left + spacing.md, bottom: mapArea.bottom + 2 }}
        onUserPan={stopFollowing}
      >
        <GuidanceLayers
          destination={destination}
          frame={layout.cameraFrame}
          isFollowing={isFollowing}
        />
      </AppMap>
      <View onLayout={layout.handleCardLayout} style={[styles.card, layout.cardFrame]}>
        <ManeuverCard destination={destination} includesHints={!isDocked && !openSheet} />
      </View>
      <View style={[styles.mapArea, mapArea]}>
        <View onLayout={layout.handleChipsLayout} style={styles.chips}>
          {hasRoomForChips && (
            <StatusChips
              route={route}
              includesHints={isDocked}
              isCompact={isWindowShort || areOptionsOpen}
            />
          )}
          {isMapAreaNarrow && photo && <View style={styles.topPhoto}>{photo}</View>}
        </View>
        {!openSheet && (
          <DrivingControls
            isNarrow={isMapAreaNarrow}
            isFollowing={isFollowing}
            onRecentre={resumeFollowing}
            photo={!isMapAreaNarrow && photo}
          />
        )}
      </View>
      <TripSheet
        summary={
          <TripSummary
            destination={destination}
            hasArrived={hasArrived}
            onShare={() => setDialog('share')}
            onEnd={requestEnd}
          />
        }
        details={hasArrived ? null : <TripOptions trip={trip} onClose={closeSheet} />}
        detailsHeight={layout.sheetDetailsHeight}
        isOpen={isSheetOpen}
        onOpenChange={setIsSheetOpen}
        onSummaryLayout={layout.handleSummaryLayout}
      />
      {dialog === 'share' && (
        <ShareLocationSheet onLayout={layout.handleShareSheetLayout} onClose={closeDialog} />
      )}
      {dialog === 'end' && (
        <ConfirmDialog
          title={t('guidance.end.title')}
          message={t('guidance.end.message', { destination: destination.label })}
          confirmLabel={t('guidance.end.confirm')}
          cancelLabel={t('guidance.end.cancel')}
          revealsMap
          onConfirm={endTrip}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

function getOpenSheet(isSharing: boolean, areOptionsOpen: boolean): OpenSheet {
  if (isSharing) {
    return 'share';
  }
  return areOptionsOpen ? 'options' : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  card: { position: 'absolute', paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  topPhoto: { alignSelf: 'flex-end', marginTop: spacing.xs },
  mapArea: { position: 'absolute', pointerEvents: 'box-none' },
  chips: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
