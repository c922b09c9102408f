import { screen } from '@testing-library/react-native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  MapElementsContext,
  type CameraProps,
  type MapElements,
  type MapViewProps,
  type PuckProps,
  type ShapeProps,
} from '../../src/shared/services/mapView';
import { useNetworkStore } from '../../src/store/networkStore';

export const FAKE_MAP_ELEMENTS: MapElements = {
  Camera: props => <View testID="map-camera" {...props} />,
  Shape: props => <View testID={`map-shape-${props.id}`} {...props} />,
  Marker: props => <View testID="map-marker" {...props} />,
  Puck: props => <View testID="map-puck" {...props} />,
};

/**
 * Renders each element as a view that holds its props. Like a map with nothing cached, it loads
 * a style URL only while online. Trigger a gesture with e.g. `fireEvent(map, 'userPan')`.
 */
export function FakeMapView({ children, ...props }: MapViewProps): ReactElement {
  const { styleUrl, onStyleLoad, onLoadError } = props;

  useEffect(() => {
    if (styleUrl === null || useNetworkStore.getState().isOnline) {
      onStyleLoad();
    } else {
      onLoadError();
    }
  }, [styleUrl, onStyleLoad, onLoadError]);

  return (
    <View testID="map" {...props}>
      <MapElementsContext value={FAKE_MAP_ELEMENTS}>{children}</MapElementsContext>
    </View>
  );
}

export function getMapProps(): Partial<MapViewProps> {
  return screen.getByTestId('map').props;
}

export function getCameraProps(): Partial<CameraProps> {
  return screen.getByTestId('map-camera').props;
}

export function queryPuckProps(): Partial<PuckProps> | undefined {
  return screen.queryByTestId('map-puck')?.props;
}

export function queryShapeProps(id: string): Partial<ShapeProps> | undefined {
  return screen.queryByTestId(`map-shape-${id}`)?.props;
}
