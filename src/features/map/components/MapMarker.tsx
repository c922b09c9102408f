import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapElements, type MarkerProps } from '../../../shared/services/mapView';

interface MapMarkerProps extends Omit<MarkerProps, 'children'> {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

export function MapMarker({ label, children, ...markerProps }: MapMarkerProps): ReactElement {
  const { Marker } = useMapElements();
  return (
    <Marker {...markerProps}>
      <View accessible role="img" aria-label={label} style={styles.marker}>
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row' },
});
