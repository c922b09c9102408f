import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../../shared/constants/theme';
import type { EdgePadding } from '../../../shared/services/mapView';

const MIN_TABLET_WIDTH = 700;

interface MapLayout {
  /** True in landscape and on tablets, where panels form a column at the left. */
  isDocked: boolean;
  insets: EdgePadding;
  /** The horizontal extent of the panels, for an absolutely positioned view. */
  panelFrame: { left: number; width: number };
  /** Returns the edges of the map that system bars, and panels of these heights, cover. */
  getCoveredEdges: (panelHeights: { top: number; bottom: number }) => EdgePadding;
  /** Returns the edges that system bars, and a `ModalSheet` that reveals the map, cover. */
  getModalCoveredEdges: (sheetHeight: number) => EdgePadding;
}

export function useMapLayout(): MapLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isDocked = width > height || width >= MIN_TABLET_WIDTH;
  const panelWidth = isDocked ? sizes.dockedPanelWidth : width - insets.left - insets.right;
  return {
    isDocked,
    insets,
    panelFrame: { left: insets.left, width: panelWidth },
    getCoveredEdges: ({ top, bottom }) =>
      isDocked
        ? { ...insets, left: insets.left + panelWidth }
        : { ...insets, top: Math.max(top, insets.top), bottom: Math.max(bottom, insets.bottom) },
    getModalCoveredEdges: sheetHeight =>
      width > height
        ? { ...insets, left: insets.left + sizes.dockedModalWidth }
        : { ...insets, bottom: sheetHeight },
  };
}

export function addMargin({ top, right, bottom, left }: EdgePadding, margin: number): EdgePadding {
  return { top: top + margin, right: right + margin, bottom: bottom + margin, left: left + margin };
}
