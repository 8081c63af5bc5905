import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { skyColors, spacing } from '@/constants/theme';

import { Screen, screenContentStyle } from '../Screen';
import { FadingLayer } from './FadingLayer';
import { Glow } from './Glow';
import { Landscape } from './Landscape';
import { Stars } from './Stars';
import { getSkyLayers, getSunProgress, type SkyState } from './skyState';

const SHORT_SCREEN_HEIGHT = 720;
const REGULAR_HEIGHTS = { sky: 328, landscape: 116 };
const SHORT_HEIGHTS = { sky: 236, landscape: 76 };

interface SkyScreenProps {
  state: SkyState;
  /** Lies on the sky, which grows to fit it. */
  skyContent: ReactNode;
  footer: ReactNode;
  /** False above the tab bar, which covers the bottom inset. */
  insetBottom: boolean;
  children: ReactNode;
}

/** The scaffold of a screen that opens with the sky. */
export function SkyScreen({ state, skyContent, footer, insetBottom, children }: SkyScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const heights = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT ? SHORT_HEIGHTS : REGULAR_HEIGHTS;
  const layers = getSkyLayers(state);

  // The sky behind the status bar does not scroll, so that no text passes under the system's icons.
  const statusBarBackground = (
    <View style={{ height: insets.top }}>
      {layers.map(({ name, opacity }) => (
        <FadingLayer key={name} opacity={opacity} backgroundColor={skyColors[name].gradient[0]} />
      ))}
    </View>
  );

  return (
    <Screen
      header={statusBarBackground}
      footer={footer}
      insetEdges={insetBottom ? ['bottom'] : []}
      contentStyle={styles.content}
    >
      <View style={[styles.sky, { minHeight: heights.sky }]}>
        {layers.map(({ name, opacity }) => (
          <FadingLayer key={name} opacity={opacity}>
            <LinearGradient colors={skyColors[name].gradient} style={styles.gradient}>
              <View style={{ height: heights.landscape }}>
                <Glow color={skyColors[name].glow} viewBox="30 0 40 57" style={styles.horizonGlow} />
              </View>
            </LinearGradient>
          </FadingLayer>
        ))}
        <FadingLayer opacity={Math.max(1 - getSunProgress(state) * 2, 0)}>
          <Stars />
        </FadingLayer>
        <View style={styles.skyContent}>{skyContent}</View>
        <Landscape state={state} height={heights.landscape} />
      </View>
      <View style={[screenContentStyle, styles.body]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sky: { overflow: 'hidden' },
  gradient: { flex: 1, justifyContent: 'flex-end' },
  horizonGlow: { position: 'absolute', top: '-45%', bottom: 0, left: 0, right: 0 },
  skyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
  body: { paddingTop: spacing.sm },
});
