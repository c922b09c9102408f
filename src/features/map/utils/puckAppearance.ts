import type { ImageSourcePropType } from 'react-native';
import arrowImage from '../../../../assets/map/puck-arrow.png';
import dotImage from '../../../../assets/map/puck-dot.png';
import estimatedArrowImage from '../../../../assets/map/puck-estimated-arrow.png';
import estimatedDotImage from '../../../../assets/map/puck-estimated-dot.png';
import type { PuckImageName } from '../../../shared/services/mapView';

/** Mapbox's native puck draws bitmaps, not views. */
export const PUCK_IMAGES: Record<PuckImageName, ImageSourcePropType> = {
  'puck-arrow': arrowImage,
  'puck-dot': dotImage,
  'puck-estimated-arrow': estimatedArrowImage,
  'puck-estimated-dot': estimatedDotImage,
};

export const ACCURACY_FILL_OPACITY = 0.16;
export const ACCURACY_OUTLINE_OPACITY = 0.5;
