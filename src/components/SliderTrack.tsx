import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, durationsMs, radii, sizes } from '@/constants/theme';
import type { IntegerRange } from '@/domain/profile';

import { HorizontalGradient } from './HorizontalGradient';
import type { GradientColors } from './lightColor';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 6;
const DRAGGED_THUMB_SCALE = 1.25;
/** A touch becomes a drag after this horizontal distance, or a scroll after the same vertical distance. */
const TOUCH_SLOP = 8;

export interface SliderTrackProps {
  label: string;
  range: IntegerRange;
  step: number;
  /** Replaces the accent fill with a gradient over the whole track. */
  trackColors?: GradientColors;
  liveValue: SharedValue<number>;
  /** A worklet, called on the UI thread with each value during a drag. */
  onSlide: (value: number) => void;
  /** Called once, when the touch ends. */
  onValueChange: (value: number) => void;
}

export function SliderTrack({
  label,
  range: { min, max },
  step,
  trackColors,
  liveValue,
  onSlide,
  onValueChange,
  ...viewProps
}: SliderTrackProps & ViewProps): ReactNode {
  const thumbTravel = useSharedValue(1);
  const thumbScale = useSharedValue(1);

  const moveThumb = ({ x }: { x: number }): void => {
    'worklet';
    const fraction = clamp((x - THUMB_SIZE / 2) / thumbTravel.get(), 0, 1);
    const value = min + Math.round((fraction * (max - min)) / step) * step;
    if (value === liveValue.get()) return;
    liveValue.set(value);
    onSlide(value);
  };
  const getThumbOffset = (value: number, travel: number): number => {
    'worklet';
    return ((value - min) / (max - min)) * travel;
  };

  const panGesture = Gesture.Pan()
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onStart(() => thumbScale.set(withTiming(DRAGGED_THUMB_SCALE, { duration: durationsMs.control })))
    .onUpdate(moveThumb)
    .onEnd(() => {
      thumbScale.set(withTiming(1, { duration: durationsMs.control }));
      scheduleOnRN(onValueChange, liveValue.get());
    });
  const tapGesture = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => {
      moveThumb(event);
      scheduleOnRN(onValueChange, liveValue.get());
    });

  const fillStyle = useAnimatedStyle(() => ({
    width: getThumbOffset(liveValue.get(), thumbTravel.get()) + THUMB_SIZE / 2,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getThumbOffset(liveValue.get(), thumbTravel.get()) },
      { scale: thumbScale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        onLayout={({ nativeEvent }) => thumbTravel.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.touchTarget}
        {...viewProps}
      >
        {trackColors ? (
          <HorizontalGradient colors={trackColors} style={styles.track} />
        ) : (
          <View style={styles.track}>
            <Animated.View style={[styles.track, styles.fill, fillStyle]} />
          </View>
        )}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flex: 1, justifyContent: 'center', height: sizes.touchTarget },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.surfaceSelected },
  fill: { backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
});
