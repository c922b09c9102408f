import {
  Camera,
  Images,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  type MapState,
} from '@rnmapbox/maps';
import { useCallback, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { createPlainStyle, MAX_ZOOM } from '../../features/map/utils/mapStyle';
import { PUCK_IMAGES } from '../../features/map/utils/puckAppearance';
import {
  MapElementsContext,
  type CameraProps,
  type MapElements,
  type MapViewProps,
  type MarkerProps,
} from '../../shared/services/mapView';
import { toLonLat, toPosition } from '../../shared/utils/geo';
import { isLonLat, toCameraStop, toViewport } from './conversions';
import { MapboxPuck } from './MapboxPuck';
import { MapboxShape } from './MapboxShape';

/** The attribution button, which holds the mandatory telemetry opt-out, follows the logo. */
const LOGO_WIDTH = 92;
const MARKER_ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

const MAPBOX_ELEMENTS: MapElements = {
  Camera: MapboxCamera,
  Shape: MapboxShape,
  Marker: MapboxMarker,
  Puck: MapboxPuck,
};

/** Configures Mapbox and returns its map view. A native map created before the token crashes. */
export function createMapboxView(accessToken: string): ComponentType<MapViewProps> {
  const useIsConfigured = create(() => false);
  void setAccessToken(accessToken).then(() => {
    // This creates a native map on Android, so it too needs the token.
    setTelemetryEnabled(false);
    useIsConfigured.setState(true);
  });
  return function ConfiguredMapboxView(props) {
    return useIsConfigured() && <MapboxView {...props} />;
  };
}

function MapboxView({
  styleUrl,
  backgroundColor,
  attributionPosition: { bottom, left },
  isRotationEnabled,
  onStyleLoad,
  onLoadError,
  onLongPress,
  onUserPan,
  onViewportChange,
  children,
}: MapViewProps): ReactElement {
  // Each new identity of this callback makes the library register its native events again.
  const handleCameraChange = useCallback(
    ({ gestures, properties }: MapState) => {
      if (gestures.isGestureActive) {
        onUserPan?.();
      }
      const viewport = toViewport(properties);
      if (viewport) {
        onViewportChange?.(viewport);
      }
    },
    [onUserPan, onViewportChange],
  );

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl ?? undefined}
      styleJSON={styleUrl ? undefined : JSON.stringify(createPlainStyle(backgroundColor))}
      projection="mercator"
      scaleBarEnabled={false}
      rotateEnabled={isRotationEnabled}
      pitchEnabled={isRotationEnabled}
      logoPosition={{ bottom, left }}
      attributionPosition={{ bottom, left: left + LOGO_WIDTH }}
      onDidFinishLoadingStyle={onStyleLoad}
      onMapLoadingError={onLoadError}
      onCameraChanged={handleCameraChange}
      onLongPress={({ geometry: { coordinates } }) =>
        isLonLat(coordinates) && onLongPress?.(toPosition(coordinates))
      }
    >
      <Images images={PUCK_IMAGES} />
      <MapElementsContext value={MAPBOX_ELEMENTS}>{children}</MapElementsContext>
    </MapView>
  );
}

function MapboxCamera({ target }: CameraProps): ReactElement {
  const stop = target ? toCameraStop(target) : undefined;
  const [initialStop] = useState(stop);
  return <Camera {...stop} defaultSettings={initialStop} maxZoomLevel={MAX_ZOOM} />;
}

function MapboxMarker({ position, anchor = 'center', children }: MarkerProps): ReactElement {
  return (
    // The library reads `pointerEvents` from this prop, not from a style.
    <MarkerView
      coordinate={toLonLat(position)}
      anchor={MARKER_ANCHORS[anchor]}
      allowOverlap
      allowOverlapWithPuck
      pointerEvents="none"
    >
      {children}
    </MarkerView>
  );
}
