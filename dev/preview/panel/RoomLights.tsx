import { type ReactNode, useId } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { getDisplayColor } from '@/components/lightColor';
import { colors, radii, spacing } from '@/constants/theme';
import type { FakeLight, LightOutput } from '@dev/fake-services/fakeLight';

import { type EnvironmentProps, usePolledValue } from '../previewStore';
import { Note } from './controls';

const GLOW_SIZE = 104;

export function RoomLights({ environment }: EnvironmentProps): ReactNode {
  return (
    <View role="region" aria-label="Room" style={styles.room}>
      {environment.home.lights.map((light) => (
        <RoomLight key={light.id} light={light} environment={environment} />
      ))}
    </View>
  );
}

/** A press switches the light, as its wall switch would. */
function RoomLight({ environment, light }: EnvironmentProps & { light: FakeLight }): ReactNode {
  const output = usePolledValue(() => environment.getLightOutput(light.id));
  const gradientId = useId();
  const color = getDisplayColor(output.color);
  // The square root approximates perceived brightness, and keeps 1 % visible.
  const intensity = output.on ? 0.25 + 0.75 * Math.sqrt(output.brightness / 100) : 0;
  return (
    <Pressable
      role="switch"
      aria-label={light.name}
      aria-checked={output.on}
      onPress={() => light.applyUserChange({ on: !output.on })}
      style={styles.light}
    >
      <Svg width={GLOW_SIZE} height={GLOW_SIZE} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.25} stopColor={color} stopOpacity={0.75} />
            <Stop offset={0.55} stopColor={color} stopOpacity={0.22} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={16} fill={colors.surfaceRaised} />
        <Circle r={50} fill={`url(#${gradientId})`} opacity={intensity} />
        <Circle r={16} fill={color} opacity={intensity} />
      </Svg>
      <AppText variant="captionStrong" numberOfLines={1}>
        {light.name}
      </AppText>
      <Note>{describeOutput(output)}</Note>
    </Pressable>
  );
}

function describeOutput({ on, brightness, color }: LightOutput): string {
  if (!on) return 'Off';
  return `${Math.round(brightness)} % · ${typeof color === 'number' ? `${Math.round(color)} K` : color}`;
}

const styles = StyleSheet.create({
  room: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  light: { width: 120, alignItems: 'center' },
});
