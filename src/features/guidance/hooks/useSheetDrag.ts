import { useEffect, useMemo, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_ACTIVATION_DISTANCE = 10;
const MIN_TOGGLE_DISTANCE = 40;
/** A release counts as the distance that the drag would cover in this much more time. */
const FLING_DURATION_S = 0.1;
const SETTLE_DURATION_MS = 180;

interface SheetDragOptions {
  isOpen: boolean;
  openHeight: number;
  onOpenChange: (isOpen: boolean) => void;
}

interface SheetDrag {
  gesture: PanGesture;
  /** For the button that toggles the sheet. It ignores the release that ends a drag. */
  pressHandlers: { onPressIn: () => void; onPress: () => void };
  isDragging: boolean;
  heightStyle: AnimatedStyle<ViewStyle>;
}

/** Drives the height of a sheet's hidden part, from 0 to `openHeight`. */
export function useSheetDrag({ isOpen, openHeight, onOpenChange }: SheetDragOptions): SheetDrag {
  const restingHeight = isOpen ? openHeight : 0;
  const height = useSharedValue(restingHeight);
  const [isDragging, setIsDragging] = useState(false);
  const hasDraggedRef = useRef(false);

  useEffect(() => {
    if (isDragging) {
      hasDraggedRef.current = true;
    } else {
      height.set(withTiming(restingHeight, { duration: SETTLE_DURATION_MS }));
    }
  }, [height, isDragging, restingHeight]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .onStart(() => {
          scheduleOnRN(setIsDragging, true);
        })
        .onUpdate(({ translationY }) => {
          height.set(clamp(restingHeight - translationY, 0, openHeight));
        })
        .onEnd(({ translationY, velocityY }) => {
          const projectedY = translationY + velocityY * FLING_DURATION_S;
          if (Math.abs(projectedY) >= MIN_TOGGLE_DISTANCE) {
            scheduleOnRN(onOpenChange, projectedY < 0);
          }
          scheduleOnRN(setIsDragging, false);
        }),
    [height, onOpenChange, openHeight, restingHeight],
  );

  const pressHandlers = {
    onPressIn: () => {
      hasDraggedRef.current = false;
    },
    onPress: () => {
      if (!hasDraggedRef.current) {
        onOpenChange(!isOpen);
      }
    },
  };
  const heightStyle = useAnimatedStyle<ViewStyle>(() => ({ height: height.get() }));
  return { gesture, pressHandlers, isDragging, heightStyle };
}
