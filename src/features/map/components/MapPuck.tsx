import type { ReactElement } from 'react';
import type { Position } from '../../../shared/api/generated';
import { colors } from '../../../shared/constants/theme';
import { useMapElements } from '../../../shared/services/mapView';
import { usePositionStore } from '../../../store/positionStore';

interface MapPuckProps {
  position: Position;
  /** Null draws a dot instead of an arrow. */
  headingDeg: number | null;
  accuracyM: number;
  /** Draws the puck hollow and grey, for a position that no recent fix supports. */
  isEstimated: boolean;
}

export function MapPuck({
  position,
  headingDeg,
  accuracyM,
  isEstimated,
}: MapPuckProps): ReactElement {
  const { Puck } = useMapElements();
  const shape = headingDeg === null ? 'dot' : 'arrow';
  return (
    <Puck
      position={position}
      headingDeg={headingDeg ?? 0}
      imageName={isEstimated ? `puck-estimated-${shape}` : `puck-${shape}`}
      accuracyM={accuracyM}
      accuracyColor={isEstimated ? colors.muted : colors.accent}
    />
  );
}

/** The puck at the latest fix. `isCompact` draws the small dot that suits a route overview. */
export function PositionPuck({ isCompact = false }: { isCompact?: boolean }): ReactElement | null {
  const { fix, headingDeg, isStale } = usePositionStore();
  return (
    fix && (
      <MapPuck
        position={fix}
        headingDeg={isCompact ? null : headingDeg}
        accuracyM={fix.accuracyM}
        isEstimated={isStale}
      />
    )
  );
}
