import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { spacing } from '../../../shared/constants/theme';
import type { EdgePadding } from '../../../shared/services/mapView';
import { useMapLayout } from '../../map/hooks/useMapLayout';
import { useMeasuredHeight } from '../../map/hooks/useMeasuredHeight';
import { ATTRIBUTION_HEIGHT } from '../components/DrivingControls';
import type { CameraFrame } from '../utils/drivingCamera';

/** Room for a card with lanes, so that the open sheet's switches stay put when lanes appear. */
const RESERVED_CARD_HEIGHT = 200;
const MIN_WIDE_MAP_AREA_WIDTH = 340;
const STREET_PHOTO_HEIGHT = 104;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface GuidanceLayout {
  isDocked: boolean;
  cardFrame: { top: number; left: number; width: number };
  /** The part of the map between the card and the sheet, or beside them when they are docked. */
  mapArea: EdgePadding;
  /** A narrow area has its controls along its sides and the street photo at its top. */
  isMapAreaNarrow: boolean;
  cameraFrame: CameraFrame;
  sheetDetailsHeight: number;
  handleCardLayout: LayoutHandler;
  handleChipsLayout: LayoutHandler;
  handleSummaryLayout: LayoutHandler;
}

export function useGuidanceLayout(): GuidanceLayout {
  const { width, height } = useWindowDimensions();
  const { isDocked, insets, panelFrame, getCoveredEdges } = useMapLayout();
  const [cardHeight, handleCardLayout] = useMeasuredHeight();
  const [chipsHeight, handleChipsLayout] = useMeasuredHeight();
  const [summaryHeight, handleSummaryLayout] = useMeasuredHeight();
  const mapArea = getCoveredEdges({
    top: insets.top + cardHeight,
    bottom: insets.bottom + summaryHeight,
  });
  const coveredEdges = { ...mapArea, top: mapArea.top + chipsHeight };
  const openSheetTop = insets.top + Math.max(cardHeight, RESERVED_CARD_HEIGHT) + spacing.sm;
  const isMapAreaNarrow = width - mapArea.left - mapArea.right < MIN_WIDE_MAP_AREA_WIDTH;
  const controlsHeight = ATTRIBUTION_HEIGHT + (isMapAreaNarrow ? 0 : STREET_PHOTO_HEIGHT);
  return {
    isDocked,
    cardFrame: { ...panelFrame, top: insets.top },
    mapArea,
    isMapAreaNarrow,
    cameraFrame: { width, height, coveredEdges, controlsHeight },
    sheetDetailsHeight: Math.max(0, height - openSheetTop - mapArea.bottom),
    handleCardLayout,
    handleChipsLayout,
    handleSummaryLayout,
  };
}
