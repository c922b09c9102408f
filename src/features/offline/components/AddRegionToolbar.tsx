import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../shared/components/IconButton';
import { sizes, spacing } from '../../../shared/constants/theme';
import { HudChip } from '../../map/components/HudChip';

/** Measured from the top inset. */
export const TOOLBAR_HEIGHT = spacing.sm + sizes.drivingTouchTarget;

interface AddRegionToolbarProps {
  isDrawing: boolean;
  onDrawingChange: (isDrawing: boolean) => void;
  onZoom: (zoomDelta: number) => void;
}

/** It has zoom buttons because a pinch is unreliable in gloves. */
export function AddRegionToolbar({
  isDrawing,
  onDrawingChange,
  onZoom,
}: AddRegionToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.toolbar, { top, left, right }]}>
      <IconButton
        variant="hud"
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      {isDrawing ? (
        <HudChip
          icon="gesture-swipe"
          iconColor="accent"
          trailingIcon="close"
          text={t('offline.add.drawingHint')}
          label={t('offline.add.cancelDrawing')}
          onPress={() => onDrawingChange(false)}
          style={styles.chip}
        />
      ) : (
        <>
          <HudChip
            icon="selection-drag"
            iconColor="accent"
            text={t('offline.add.draw')}
            onPress={() => onDrawingChange(true)}
            style={styles.chip}
          />
          <IconButton
            variant="hud"
            icon="minus"
            label={t('offline.add.zoomOut')}
            onPress={() => onZoom(-1)}
          />
          <IconButton
            variant="hud"
            icon="plus"
            label={t('offline.add.zoomIn')}
            onPress={() => onZoom(1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  backButton: { marginRight: 'auto' },
  chip: { flexShrink: 1 },
});
