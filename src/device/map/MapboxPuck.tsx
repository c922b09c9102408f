import {
  __experimental,
  CircleLayer,
  CustomLocationProvider,
  LocationPuck,
  ShapeSource,
} from '@rnmapbox/maps';
import { useEffect, useState, type ReactElement } from 'react';
import { FIRST_LABEL_LAYER_ID } from '../../features/map/utils/mapStyle';
import { PUCK_TRANSITION_MS, type PuckProps } from '../../shared/services/mapView';
import { toAccuracyStyle } from './conversions';

/**
 * Mapbox's own puck, fed with our fixes. A custom provider carries no accuracy, so that circle is
 * a separate layer. Both are animated natively.
 */
export function MapboxPuck(props: PuckProps): ReactElement {
  const { position, headingDeg, imageName } = props;
  const { lat, lon } = position;
  const [circleCentre] = useState(() => new __experimental.MovePointShapeAnimator([lon, lat]));

  useEffect(() => {
    circleCentre.moveTo({ coordinate: [lon, lat], durationMs: PUCK_TRANSITION_MS });
  }, [circleCentre, lat, lon]);

  return (
    <>
      <ShapeSource id="accuracy" shape={circleCentre}>
        <CircleLayer
          id="accuracy"
          belowLayerID={FIRST_LABEL_LAYER_ID}
          style={toAccuracyStyle(props)}
        />
      </ShapeSource>
      {/* The provider comes first, or the puck starts Mapbox's own location updates. */}
      <CustomLocationProvider coordinate={[lon, lat]} heading={headingDeg} />
      {/* On iOS a custom provider supplies a heading but no course. */}
      <LocationPuck
        puckBearingEnabled
        puckBearing="heading"
        topImage={imageName}
        bearingImage={imageName}
      />
    </>
  );
}
