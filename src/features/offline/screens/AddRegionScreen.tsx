import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sheetStyles } from '../../../shared/components/sheetStyles';
import { shadows, spacing } from '../../../shared/constants/theme';
import type { EdgePadding } from '../../../shared/services/mapView';
import { AppMap } from '../../map/components/AppMap';
import { MapCamera } from '../../map/components/MapCamera';
import { PositionPuck } from '../../map/components/MapPuck';
import { addMargin, useMapLayout } from '../../map/hooks/useMapLayout';
import { useMeasuredHeight } from '../../map/hooks/useMeasuredHeight';
import { AddRegionForm } from '../components/AddRegionForm';
import { AddRegionToolbar, TOOLBAR_HEIGHT } from '../components/AddRegionToolbar';
import { RegionOutlines } from '../components/RegionOutlines';
import { DrawingSurface, SelectionBox } from '../components/SelectionBox';
import { useAreaSelection } from '../hooks/useAreaSelection';
import { HANDLE_SIZE, MIN_SIDE_LENGTH, type Rect } from '../utils/selectionRect';

/** Positions the box until the panel has been measured. */
const ESTIMATED_PANEL_HEIGHT = 260;
/** With large text the panel scrolls, so that the box keeps its space. */
const MAX_PANEL_HEIGHT_FRACTION = 0.5;
/** Keeps the handles clear of the attribution and of the system's back gesture. */
const FRAME_MARGIN = 44;

export function AddRegionScreen(): ReactElement {
  const { isDocked, insets, panelFrame, getCoveredEdges } = useMapLayout();
  const { height } = useWindowDimensions();
  const [panelHeight, handlePanelLayout] = useMeasuredHeight();
  const [isDrawing, setIsDrawing] = useState(false);
  const coveredEdges = getCoveredEdges({ top: 0, bottom: panelHeight || ESTIMATED_PANEL_HEIGHT });
  const frame = useFrame({
    ...addMargin(coveredEdges, FRAME_MARGIN),
    top: insets.top + TOOLBAR_HEIGHT + HANDLE_SIZE / 2,
  });
  const { rect, bbox, cameraTarget, handleRectChange, handleViewportChange, changeZoom } =
    useAreaSelection(frame);

  const finishDrawing = useCallback(() => {
    setIsDrawing(false);
    handleRectChange();
  }, [handleRectChange]);

  return (
    <View style={styles.screen}>
      <AppMap
        attributionPosition={{
          left: coveredEdges.left + spacing.md,
          bottom: coveredEdges.bottom + spacing.xs,
        }}
        onViewportChange={handleViewportChange}
      >
        <MapCamera target={cameraTarget} />
        <RegionOutlines />
        <PositionPuck isCompact />
      </AppMap>
      <SelectionBox rect={rect} frame={frame} onChange={handleRectChange} />
      {isDrawing && <DrawingSurface rect={rect} frame={frame} onChange={finishDrawing} />}
      <AddRegionToolbar isDrawing={isDrawing} onDrawingChange={setIsDrawing} onZoom={changeZoom} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.panelFrame, panelFrame, { paddingTop: insets.top }]}
      >
        <View
          onLayout={handlePanelLayout}
          style={[
            styles.panel,
            isDocked ? styles.dockedPanel : { maxHeight: height * MAX_PANEL_HEIGHT_FRACTION },
            { paddingBottom: insets.bottom },
          ]}
        >
          <AddRegionForm bbox={bbox} />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

function useFrame({ left, top, right, bottom }: EdgePadding): Rect {
  const { width, height } = useWindowDimensions();
  return useMemo(
    () => ({
      left,
      top,
      right: Math.max(width - right, left + MIN_SIDE_LENGTH),
      bottom: Math.max(height - bottom, top + MIN_SIDE_LENGTH),
    }),
    [left, top, right, bottom, width, height],
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  panelFrame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    ...sheetStyles.topEdge,
    ...sheetStyles.surface,
    boxShadow: shadows.overMap,
  },
  dockedPanel: { marginLeft: spacing.md },
});
