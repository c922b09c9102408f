import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, shadows } from '../../../shared/constants/theme';
import {
  dragRect,
  drawRect,
  getHandlePoint,
  HANDLE_SIZE,
  type HandleName,
  type Rect,
} from '../utils/selectionRect';

const HANDLE_NAMES: HandleName[] = ['move', 'topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
const CORNER_DISC_SIZE = 28;
const MOVE_DISC_SIZE = 40;

interface SelectionProps {
  rect: SharedValue<Rect>;
  frame: Rect;
  /** Called when a drag ends. */
  onChange: () => void;
}

/** Only the handles take touches, so the map can be panned and pinched through the box. */
export function SelectionBox(props: SelectionProps): ReactElement {
  const { rect } = props;
  const boxStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = rect.get();
    return { left, top, width: right - left, height: bottom - top };
  });
  return (
    <>
      <View style={styles.boxLayer}>
        <Animated.View style={[styles.box, boxStyle]}>
          <View style={styles.tint} />
        </Animated.View>
      </View>
      {HANDLE_NAMES.map(name => (
        <Handle key={name} name={name} {...props} />
      ))}
    </>
  );
}

function Handle(props: SelectionProps & { name: HandleName }): ReactElement {
  const { name, rect, frame, onChange } = props;
  const { t } = useTranslation();
  const startRect = useSharedValue(frame);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin(() => {
          startRect.set(rect.get());
        })
        .onUpdate(({ translationX: x, translationY: y }) => {
          rect.set(dragRect(startRect.get(), name, { x, y }, frame));
        })
        .onEnd(() => {
          scheduleOnRN(onChange);
        }),
    [frame, name, onChange, rect, startRect],
  );
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getHandlePoint(rect.get(), name);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={t(`offline.add.handles.${name}`)}
        style={[styles.handle, positionStyle]}
      >
        <View style={[styles.disc, name === 'move' ? styles.moveDisc : styles.cornerDisc]}>
          {name === 'move' && <Icon name="arrow-all" color="accent" />}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

/** Covers the map, so that the next drag draws a new box. */
export function DrawingSurface({ rect, frame, onChange }: SelectionProps): ReactElement {
  const startPoint = useSharedValue({ x: 0, y: 0 });
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .onBegin(({ x, y }) => {
          startPoint.set({ x, y });
        })
        .onUpdate(({ x, y }) => {
          rect.set(drawRect(startPoint.get(), { x, y }, frame));
        })
        .onEnd(() => {
          scheduleOnRN(onChange);
        }),
    [frame, onChange, rect, startPoint],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  boxLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  box: { position: 'absolute', borderWidth: 3, borderColor: colors.accent },
  tint: { flex: 1, backgroundColor: colors.accent, opacity: 0.12 },
  handle: {
    position: 'absolute',
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.overMap,
  },
  cornerDisc: {
    width: CORNER_DISC_SIZE,
    borderWidth: 4,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  moveDisc: {
    width: MOVE_DISC_SIZE,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.hud,
  },
});
