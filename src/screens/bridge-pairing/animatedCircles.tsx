import { type ReactNode, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

import { type ColorName, colors } from '@/constants/theme';
import { SECOND_MS } from '@/domain/localTime';
import { PAIRING_TIMEOUT_MS } from '@/services/hue/bridgePairing';

export const RING_RADIUS = 136;
export const RING_WIDTH = 6;

const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const PULSE_PERIOD_MS = 1600;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** An arc from the top of the ring that shortens continuously as `remainingSec` counts down. */
export function CountdownRing({ remainingSec }: { remainingSec: number }): ReactNode {
  const remainingFraction = useSharedValue(1);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - remainingFraction.get()),
  }));

  useEffect(() => {
    const fractionAtNextTick = (Math.max(0, remainingSec - 1) * SECOND_MS) / PAIRING_TIMEOUT_MS;
    remainingFraction.set(withTiming(fractionAtNextTick, { duration: SECOND_MS, easing: Easing.linear }));
  }, [remainingFraction, remainingSec]);

  return (
    <G transform="rotate(-90)">
      <AnimatedCircle
        animatedProps={animatedProps}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.accent}
        strokeWidth={RING_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[RING_LENGTH, RING_LENGTH]}
      />
    </G>
  );
}

interface PulseCircleProps {
  color: ColorName;
  minRadius: number;
  maxRadius: number;
}

/** A disc that repeatedly grows and fades out. */
export function PulseCircle({ color, minRadius, maxRadius }: PulseCircleProps): ReactNode {
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    r: minRadius + (maxRadius - minRadius) * progress.get(),
    fillOpacity: 0.5 * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_PERIOD_MS }), -1));
  }, [progress]);

  return <AnimatedCircle animatedProps={animatedProps} fill={colors[color]} />;
}
