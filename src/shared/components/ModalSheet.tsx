import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { SheetHandle } from './SheetHandle';
import { sheetStyles } from './sheetStyles';

const MIN_CLOSING_DRAG_DISTANCE = 64;

interface ModalSheetProps {
  /** The accessible name, and the heading unless there is a `header`. */
  title: string;
  header?: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  /** Keeps a map behind the sheet readable: it is barely dimmed, and in landscape lies beside it. */
  revealsMap?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A menu or dialog over the current screen, visible while mounted. iOS presents one at a time. */
export function ModalSheet({
  title,
  header,
  footer,
  revealsMap = false,
  onLayout,
  onClose,
  children,
}: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // Some backdrop always stays tappable: beside the sheet in landscape, otherwise above it.
  const paddingTop = insets.top + (isLandscape ? 0 : sizes.touchTarget);
  const { gesture, dragStyle } = useDragToClose(onClose);
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, revealsMap && styles.lightScrim, { paddingTop }]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onLayout={onLayout}
            style={[
              styles.sheet,
              revealsMap && isLandscape && [styles.dockedSheet, { marginLeft: insets.left }],
              { paddingBottom: insets.bottom + spacing.sm },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={gesture}>
              <View collapsable={false} style={styles.header}>
                <SheetHandle />
                {header ?? (
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                )}
              </View>
            </GestureDetector>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function useDragToClose(onClose: () => void) {
  const offset = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .onUpdate(({ translationY }) => {
          offset.set(Math.max(0, translationY));
        })
        .onEnd(({ translationY }) => {
          offset.set(withTiming(0));
          if (translationY >= MIN_CLOSING_DRAG_DISTANCE) {
            scheduleOnRN(onClose);
          }
        }),
    [offset, onClose],
  );
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  lightScrim: { backgroundColor: colors.lightScrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    ...sheetStyles.topEdge,
    ...sheetStyles.surface,
  },
  dockedSheet: { maxWidth: sizes.dockedModalWidth, alignSelf: 'flex-start' },
  header: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
