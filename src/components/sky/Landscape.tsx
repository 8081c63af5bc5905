import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Svg, Path } from 'react-native-svg';

import { colors, durationsMs, landscapeColors, radii } from '@/constants/theme';

import { FadingLayer } from './FadingLayer';
import { Glow } from './Glow';
import { getSunProgress, type SkyState } from './skyState';

const BACK_HILL_PATH = 'M0 13C40 2 90 6 135 21S250 46 390 3V64H0Z';
const FRONT_HILL_PATH = 'M0 53C70 38 140 32 210 46S330 64 390 41V64H0Z';

/** Returns the offset of the sun from its highest position, as a fraction of the landscape's height. */
function getSunOffset(state: SkyState): number {
  return state.phase === 'sunrise' ? 0.46 * (1 - state.progress) ** 1.5 : 1;
}

interface LandscapeProps {
  state: SkyState;
  height: number;
}

/** The sun and the hills. The front hill has the colour of the screen below it. */
export function Landscape({ state, height }: LandscapeProps): ReactNode {
  const progress = getSunProgress(state);
  const translateY = getSunOffset(state) * height;
  const sunStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(translateY, { duration: durationsMs.sky }) }],
  }));

  return (
    <View aria-hidden style={[styles.landscape, { height }]}>
      <Animated.View style={[styles.sun, sunStyle]}>
        <FadingLayer opacity={progress}>
          <Glow color={landscapeColors.highSun} style={styles.halo} />
        </FadingLayer>
        <View style={styles.disc}>
          <FadingLayer opacity={Math.min(progress * 2, 1)} backgroundColor={landscapeColors.highSun} />
        </View>
      </Animated.View>
      <View style={styles.hills}>
        <Svg width="100%" height="100%" viewBox="0 0 390 64" preserveAspectRatio="none">
          <Path d={BACK_HILL_PATH} fill={landscapeColors.hill} />
          <Path d={FRONT_HILL_PATH} fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { alignItems: 'center' },
  sun: { top: '8%', height: '64%', aspectRatio: 1 },
  halo: { position: 'absolute', top: '-50%', bottom: '-90%', left: '-110%', right: '-110%' },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: landscapeColors.lowSun, overflow: 'hidden' },
  // The hills overlap the edges by 1 dp, so that antialiasing leaves no line of sky there.
  hills: { position: 'absolute', left: -1, right: -1, bottom: -1, height: '54%' },
});
