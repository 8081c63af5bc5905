import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';

interface FadingLayerProps {
  opacity: number;
  backgroundColor?: string;
  children?: ReactNode;
}

/** Fills its parent. The sky animates only opacity and translation, so that no SVG is drawn again. */
export function FadingLayer({ opacity, backgroundColor, children }: FadingLayerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: durationsMs.sky }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
