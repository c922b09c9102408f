import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../shared/components/AppText';
import { SheetHandle } from '../../../shared/components/SheetHandle';
import { Touchable } from '../../../shared/components/Touchable';
import { sheetStyles } from '../../../shared/components/sheetStyles';
import { shadows, sizes, spacing } from '../../../shared/constants/theme';
import { useSheetDrag } from '../../guidance/hooks/useSheetDrag';
import { useMapLayout } from '../../map/hooks/useMapLayout';

interface PreviewPanelProps {
  /** Replaces `children` and `routes` while the panel is collapsed. */
  title: string;
  children: ReactNode;
  /** Like `footer`, it stays in full view however much `children` scroll. */
  routes: ReactNode;
  footer: ReactNode;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A bottom sheet that collapses to show more of the map, or a column at the left when docked. */
export function PreviewPanel({
  title,
  children,
  routes,
  footer,
  onLayout,
}: PreviewPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isDocked, insets, panelFrame } = useMapLayout();
  const [isOpen, setIsOpen] = useState(true);
  const { gesture, pressHandlers } = useSheetDrag({
    isOpen,
    openHeight: 0,
    onOpenChange: setIsOpen,
  });
  const isExpanded = isOpen || isDocked;
  return (
    <View style={[styles.frame, panelFrame, { top: insets.top }]}>
      <View
        role="region"
        aria-label={t('destination.panel')}
        onLayout={onLayout}
        style={[
          styles.panel,
          isDocked ? styles.dockedPanel : styles.bottomPanel,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        {!isDocked && (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={isOpen && styles.overlappingToggle}>
              <Touchable
                aria-label={t('destination.toggleDetails')}
                aria-expanded={isOpen}
                hitSlop={spacing.lg}
                {...pressHandlers}
                style={styles.toggle}
              >
                <SheetHandle />
                {!isOpen && (
                  <AppText variant="heading" numberOfLines={1}>
                    {title}
                  </AppText>
                )}
              </Touchable>
            </View>
          </GestureDetector>
        )}
        {isExpanded && (
          <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        <View style={styles.footer}>
          {isExpanded && routes}
          {footer}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', bottom: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...sheetStyles.topEdge,
    ...sheetStyles.surface,
    boxShadow: shadows.overMap,
  },
  bottomPanel: { maxHeight: '66%' },
  dockedPanel: { maxHeight: '99%', paddingTop: spacing.md },
  // Reaches into the content, so that the handle is a full-size touch target.
  overlappingToggle: { alignSelf: 'center', marginBottom: -spacing.xl, zIndex: 1 },
  toggle: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
