import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { colors, type ColorName } from '../../../shared/constants/theme';
import { ARROW_BOX_SIZE, type ArrowShape } from '../utils/arrowShapes';

/** In stroke widths, pointing up from the middle of its base. */
const HEAD_PATH = 'M0 -1.85L1.4 0H-1.4Z';
const HEAD_CORNER_WIDTH = 0.25;
const MIRROR_TRANSFORM = `translate(${ARROW_BOX_SIZE} 0) scale(-1 1)`;

interface ArrowsProps {
  shapes: ArrowShape[];
  size: number;
  strokeWidth: number;
  color?: ColorName;
}

/** Draws `shapes` on top of each other. */
export function Arrows({ shapes, size, strokeWidth, color = 'text' }: ArrowsProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${ARROW_BOX_SIZE} ${ARROW_BOX_SIZE}`}>
      {shapes.map(({ shaftPath, head: [x, y, angleDeg], otherRoadPath, isMirrored }, index) => (
        <G
          key={index}
          transform={isMirrored ? MIRROR_TRANSFORM : 'scale(1)'}
          fill="none"
          stroke={colors[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {otherRoadPath !== undefined && <Path d={otherRoadPath} stroke={colors.handle} />}
          <Path d={shaftPath} />
          <Path
            d={HEAD_PATH}
            transform={`translate(${x} ${y}) rotate(${angleDeg}) scale(${strokeWidth})`}
            fill={colors[color]}
            strokeWidth={HEAD_CORNER_WIDTH}
          />
        </G>
      ))}
    </Svg>
  );
}
