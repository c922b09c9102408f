import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapPalettes } from '../../../shared/constants/theme';
import type { MapViewProps } from '../../../shared/services/mapView';
import { getServices } from '../../../shared/services/services';
import { useMapStyle } from '../hooks/useMapStyle';
import { MapThemeContext, useMapTheme } from '../hooks/useMapTheme';
import { MapSlots } from './MapShape';
import { MapStatusBar } from './MapStatusBar';

interface AppMapProps extends Pick<
  MapViewProps,
  'attributionPosition' | 'onLongPress' | 'onUserPan' | 'onViewportChange' | 'children'
> {
  isRotationEnabled?: boolean;
}

/** The day or night map behind a screen. Its children are a camera, shapes, markers and a puck. */
export function AppMap({
  isRotationEnabled = false,
  children,
  ...mapProps
}: AppMapProps): ReactElement {
  const { MapView } = getServices();
  const theme = useMapTheme();
  const styleProps = useMapStyle(theme);
  const backgroundColor = mapPalettes[theme].land;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <MapStatusBar theme={theme} />
      <MapThemeContext value={theme}>
        <MapView
          {...mapProps}
          {...styleProps}
          backgroundColor={backgroundColor}
          isRotationEnabled={isRotationEnabled}
        >
          <MapSlots />
          {children}
        </MapView>
      </MapThemeContext>
    </View>
  );
}
