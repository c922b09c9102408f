import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Route } from '../../../shared/api/generated';
import { IconButton } from '../../../shared/components/IconButton';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useIsWindowShort } from '../../../shared/hooks/useIsWindowShort';
import type { CameraTarget } from '../../../shared/services/mapView';
import type { Place } from '../../../shared/types/place';
import { AlternativeRouteLayer } from '../../map/components/AlternativeRouteLayer';
import { AppMap } from '../../map/components/AppMap';
import { ClosureLayer } from '../../map/components/ClosureLayer';
import { DestinationLayer } from '../../map/components/DestinationLayer';
import { MapCamera } from '../../map/components/MapCamera';
import { PositionPuck } from '../../map/components/MapPuck';
import { RouteLayer } from '../../map/components/RouteLayer';
import { useCameraFollowing } from '../../map/hooks/useCameraFollowing';
import { addMargin, useMapLayout } from '../../map/hooks/useMapLayout';
import { getOverviewBounds } from '../../map/utils/bounds';
import { PreviewToolbar } from './PreviewToolbar';

const CAMERA_DURATION_MS = 500;
const ROUTE_MARGIN = spacing.xl;
/** The toolbar, and the part of the destination's pin that `ROUTE_MARGIN` leaves no room for. */
const TOP_CLEARANCE = spacing.sm + sizes.drivingTouchTarget + spacing.lg;

interface PreviewMapProps {
  destination: Place;
  /** The chosen route and then the other one, as far as they exist. */
  routes: Route[];
  panelHeight: number;
}

/** The overview of the routes, with the controls that lie over it. */
export function PreviewMap({ destination, routes, panelHeight }: PreviewMapProps): ReactElement {
  const { t } = useTranslation();
  const { isFollowing, stopFollowing, resumeFollowing } = useCameraFollowing();
  const { isDocked, getCoveredEdges } = useMapLayout();
  const { width } = useWindowDimensions();
  const isWindowShort = useIsWindowShort();
  const covered = getCoveredEdges({ top: 0, bottom: panelHeight });
  const [chosenRoute, otherRoute] = routes;
  const overview: CameraTarget = {
    // Above the panel of a small phone, both routes together would be too small to read.
    bounds: getOverviewBounds(
      destination,
      isWindowShort && !isDocked ? routes.slice(0, 1) : routes,
    ),
    padding: addMargin({ ...covered, top: covered.top + TOP_CLEARANCE }, ROUTE_MARGIN),
    durationMs: CAMERA_DURATION_MS,
    easing: 'ease',
  };
  return (
    <>
      <AppMap
        attributionPosition={{ left: covered.left + spacing.md, bottom: covered.bottom + 2 }}
        onUserPan={stopFollowing}
      >
        <MapCamera target={isFollowing ? overview : null} />
        <ClosureLayer />
        {otherRoute && <AlternativeRouteLayer route={otherRoute} />}
        {chosenRoute && <RouteLayer route={chosenRoute} destination={destination} />}
        <DestinationLayer destination={destination} />
        <PositionPuck isCompact />
      </AppMap>
      <View style={[styles.controls, covered]}>
        <PreviewToolbar width={width - covered.left - covered.right} />
        {!isFollowing && (
          <IconButton
            variant="hud"
            icon="fit-to-screen-outline"
            label={t('destination.overview')}
            onPress={resumeFollowing}
            style={styles.overviewButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  overviewButton: { alignSelf: 'flex-end' },
});
