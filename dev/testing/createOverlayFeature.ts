import type { OverlayFeature, OverlayKind } from '../../src/shared/api/generated';
import { getTestPosition } from './routes';

export function createOverlayFeature(
  kind: OverlayKind,
  overrides: Partial<OverlayFeature> = {},
): OverlayFeature {
  return {
    ...getTestPosition([0, 0]),
    id: 1,
    kind,
    maxWidthM: null,
    maxHeightM: null,
    maxLengthM: null,
    maxWeightT: null,
    ...overrides,
  };
}
