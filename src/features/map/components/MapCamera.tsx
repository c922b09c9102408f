import type { ReactElement } from 'react';
import { useMapElements, type CameraProps } from '../../../shared/services/mapView';

/** A map has one camera, which stays mounted. */
export function MapCamera({ target }: CameraProps): ReactElement {
  const { Camera } = useMapElements();
  return <Camera target={target} />;
}
