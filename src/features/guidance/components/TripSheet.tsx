import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SheetHandle } from '../../../shared/components/SheetHandle';
import { Touchable } from '../../../shared/components/Touchable';
import { sheetStyles } from '../../../shared/components/sheetStyles';
import { radii, shadows, sizes, spacing } from '../../../shared/constants/theme';
import { useMapLayout } from '../../map/hooks/useMapLayout';
import { useSheetDrag } from '../hooks/useSheetDrag';

interface TripSheetProps {
  summary: ReactNode;
  /** Shown while the sheet is open. Null makes a sheet that cannot be opened. */
  details: ReactNode;
  detailsHeight: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** Measures the closed sheet, above the bottom safe-area inset. */
  onSummaryLayout: (event: LayoutChangeEvent) => void;
}

/** Opens by a tap or a drag. A docked sheet has no room to grow, so its details open beside it. */
export function TripSheet({
  summary,
  details,
  detailsHeight,
  isOpen,
  onOpenChange,
  onSummaryLayout,
}: TripSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isDocked, insets, panelFrame } = useMapLayout();
  const hasDetails = details !== null;
  const openHeight = hasDetails && !isDocked ? detailsHeight : 0;
  const { gesture, pressHandlers, isDragging, heightStyle } = useSheetDrag({
    isOpen,
    openHeight,
    onOpenChange,
  });
  return (
    <>
      <View
        role="region"
        aria-label={t('guidance.sheet.label')}
        style={[styles.surface, styles.sheet, panelFrame, { paddingBottom: insets.bottom }]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={onSummaryLayout} style={styles.header}>
            {hasDetails && (
              <Touchable
                aria-label={t('guidance.sheet.toggle')}
                aria-expanded={isOpen}
                {...pressHandlers}
                style={StyleSheet.absoluteFill}
              >
                <SheetHandle />
              </Touchable>
            )}
            {summary}
          </View>
        </GestureDetector>
        <Animated.View style={[styles.details, heightStyle]}>
          {!isDocked && (isOpen || isDragging) && details}
        </Animated.View>
      </View>
      {isDocked && isOpen && hasDetails && (
        <View
          style={[
            styles.surface,
            styles.sidePanel,
            { ...insets, left: panelFrame.left + panelFrame.width },
          ]}
        >
          {details}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    ...sheetStyles.surface,
    boxShadow: shadows.overMap,
  },
  sheet: {
    bottom: 0,
    ...sheetStyles.topEdge,
  },
  header: { paddingTop: spacing.lg + spacing.xs, paddingBottom: spacing.md },
  details: { overflow: 'hidden' },
  sidePanel: {
    maxWidth: sizes.dockedPanelWidth,
    margin: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
});
