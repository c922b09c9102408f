import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';

/** The logo, which the app icon follows: a heading arrow that leaves a C through its gap. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.accent} />
      <G transform="translate(30 32)">
        <Path
          d="M9.5 -14A17 17 0 1 0 9.5 14"
          fill="none"
          stroke={colors.background}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Path
          d="M24 0L3 7L7 0L3 -7Z"
          fill={colors.text}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
