import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, opacities } from '@/constants/theme';

import { type HapticKind, playHaptic } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a ripple that follows the border radius, a pressed state and optional haptics. */
export function Touchable({
  onPress,
  haptic,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      android_ripple={{ color: colors.ripple, foreground: true }}
      onPress={handlePress}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: opacities.pressed },
});
