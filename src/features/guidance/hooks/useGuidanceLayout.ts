import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { EdgePadding } from '../../../shared/services/mapView';
import { useHudPhotoSize } from '../../destination/hooks/useHudPhotoSize';
import { useMapLayout } from '../../map/hooks/useMapLayout';
import { useMeasuredHeight } from '../../map/hooks/useMeasuredHeight';
import { ATTRIBUTION_HEIGHT } from '../components/DrivingControls';
import type { CameraFrame } from '../utils/drivingCamera';

/** Holds the card, a chip and the puck. It is fixed, so that the open sheet's switches stay put. */
const HEIGHT_ABOVE_OPEN_SHEET = 236;
const MIN_WIDE_MAP_AREA_WIDTH = 340;

type LayoutHandler = (event: LayoutChangeEvent) => void;

export type OpenSheet = 'options' | 'share' | null;

interface GuidanceLayout {
  isDocked: boolean;
  cardFrame: { top: number; left: number; width: number };
  /** The part of the map that the card and the sheets leave uncovered. */
  mapArea: EdgePadding;
  /** A narrow area has its controls along its sides and the street photo at its top. */
  isMapAreaNarrow: boolean;
  cameraFrame: CameraFrame;
  sheetDetailsHeight: number;
  handleCardLayout: LayoutHandler;
  handleChipsLayout: LayoutHandler;
  handleSummaryLayout: LayoutHandler;
  handleShareSheetLayout: LayoutHandler;
}

export function useGuidanceLayout(openSheet: OpenSheet): GuidanceLayout {
  const { width, height } = useWindowDimensions();
  const { isDocked, insets, panelFrame, getCoveredEdges, getModalCoveredEdges } = useMapLayout();
  const photoSize = useHudPhotoSize();
  const [cardHeight, handleCardLayout] = useMeasuredHeight();
  const [chipsHeight, handleChipsLayout] = useMeasuredHeight();
  const [summaryHeight, handleSummaryLayout] = useMeasuredHeight();
  const [shareSheetHeight, handleShareSheetLayout] = useMeasuredHeight();
  const top = insets.top + cardHeight;
  const bottom = insets.bottom + summaryHeight;
  const sheetDetailsHeight = Math.max(0, height - insets.top - HEIGHT_ABOVE_OPEN_SHEET - bottom);

  function getMapArea(): EdgePadding {
    switch (openSheet) {
      case 'share':
        return {
          ...getModalCoveredEdges(shareSheetHeight),
          top: isDocked ? insets.top : Math.min(top, height - shareSheetHeight),
        };
      case 'options':
        // Docked options open beside the column, which leaves the gap between its two panels.
        return isDocked
          ? {
              top,
              bottom,
              left: panelFrame.left,
              right: width - panelFrame.left - panelFrame.width,
            }
          : getCoveredEdges({ top, bottom: bottom + sheetDetailsHeight });
      case null:
        return getCoveredEdges({ top, bottom });
    }
  }

  const mapArea = getMapArea();
  const isMapAreaNarrow = width - mapArea.left - mapArea.right < MIN_WIDE_MAP_AREA_WIDTH;
  return {
    isDocked,
    cardFrame: { ...panelFrame, top: insets.top },
    mapArea,
    isMapAreaNarrow,
    cameraFrame: {
      width,
      height,
      coveredEdges: { ...mapArea, top: mapArea.top + chipsHeight },
      controlsHeight: ATTRIBUTION_HEIGHT + (isMapAreaNarrow ? 0 : photoSize.height),
      isSheetOpen: openSheet !== null,
    },
    sheetDetailsHeight,
    handleCardLayout,
    handleChipsLayout,
    handleSummaryLayout,
    handleShareSheetLayout,
  };
}
