import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Position } from '../../../shared/api/generated';
import { IconButton } from '../../../shared/components/IconButton';
import { sizes, spacing } from '../../../shared/constants/theme';
import { createPositionPlace } from '../../../shared/utils/places';
import { useNetworkStore } from '../../../store/networkStore';
import { usePositionStore } from '../../../store/positionStore';
import { ShareLocationSheet } from '../../share/components/ShareLocationSheet';
import { AppMap } from '../components/AppMap';
import { FollowCamera } from '../components/FollowCamera';
import { HudChip } from '../components/HudChip';
import { MapOverlays } from '../components/MapOverlays';
import { PositionPuck } from '../components/MapPuck';
import { ModeChip } from '../components/ModeChip';
import { PermissionPanel } from '../components/PermissionPanel';
import { RoadBanner } from '../components/RoadBanner';
import { VehicleSwitcher } from '../components/VehicleSwitcher';
import { useCameraFollowing } from '../hooks/useCameraFollowing';
import { useMapLayout } from '../hooks/useMapLayout';
import { useMeasuredHeight } from '../hooks/useMeasuredHeight';
import { setOverlayViewport } from '../hooks/useOverlayViewport';
import { requestLocationPermission } from '../position/locationPermission';

const MARGIN = spacing.md;
const CHIP_ROW_HEIGHT = sizes.drivingTouchTarget + MARGIN;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useNetworkStore(state => state.isOnline);
  const isRefused = usePositionStore(state => state.permission === 'refused');
  const hasFix = usePositionStore(state => state.fix !== null);
  const { isFollowing, stopFollowing, resumeFollowing } = useCameraFollowing();
  const { isDocked, insets, panelFrame, getCoveredEdges, getModalCoveredEdges } = useMapLayout();
  const [bannerHeight, measureBanner] = useMeasuredHeight();
  const [shareSheetHeight, measureShareSheet] = useMeasuredHeight();
  const [isSharing, setIsSharing] = useState(false);
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;

  // The map ends at the tab bar, above the bottom inset and the foot of the share sheet.
  const bottom = isDocked ? 0 : CHIP_ROW_HEIGHT;
  const covered = isSharing
    ? getModalCoveredEdges(Math.max(0, shareSheetHeight - tabBarHeight))
    : { ...getCoveredEdges({ top: bannerHeight, bottom }), bottom };

  useEffect(() => {
    void requestLocationPermission();
  }, []);

  function previewDestination(position: Position): void {
    const place = createPositionPlace(position, { source: 'mapPress', label: t('map.droppedPin') });
    navigation.navigate('DestinationPreview', { place });
  }

  function openShareSheet(): void {
    resumeFollowing();
    setIsSharing(true);
  }

  return (
    <View style={styles.screen}>
      <AppMap
        attributionPosition={{ left: covered.left + MARGIN, bottom: covered.bottom + spacing.sm }}
        onLongPress={previewDestination}
        onUserPan={stopFollowing}
        onViewportChange={setOverlayViewport}
      >
        {/* A hidden map that kept moving would go on drawing and loading tiles. */}
        <FollowCamera isFollowing={isFollowing && isFocused} padding={covered} />
        <MapOverlays />
        {isFocused && <PositionPuck />}
      </AppMap>

      <View style={[styles.panels, panelFrame, isSharing && styles.hidden]}>
        <View
          onLayout={measureBanner}
          style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
        >
          {isRefused ? <PermissionPanel /> : <RoadBanner />}
          {!isOnline && (
            <HudChip icon="cloud-off-outline" iconColor="exemption" text={t('map.offline')} />
          )}
        </View>
        <View style={styles.chips}>
          <VehicleSwitcher />
          <ModeChip />
        </View>
      </View>

      {hasFix && !isSharing && (
        <View style={[styles.buttons, { right: insets.right + MARGIN, bottom: bottom + MARGIN }]}>
          <IconButton
            variant="hud"
            icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
            color={isFollowing ? 'text' : 'accent'}
            label={t('map.recentre')}
            onPress={resumeFollowing}
          />
          <IconButton
            variant="accent"
            icon="share-variant"
            label={t('map.shareLocation')}
            onPress={openShareSheet}
          />
        </View>
      )}
      {isSharing && (
        <ShareLocationSheet onLayout={measureShareSheet} onClose={() => setIsSharing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panels: {
    position: 'absolute',
    top: 0,
    bottom: MARGIN,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: MARGIN,
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
  banner: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  chips: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  buttons: { position: 'absolute', gap: MARGIN, pointerEvents: 'box-none' },
});
