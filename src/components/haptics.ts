import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// These effects exist on every Android version, and follow the phone's touch feedback setting.
const HAPTIC_EFFECTS = {
  press: AndroidHaptics.Virtual_Key,
  toggle: AndroidHaptics.Context_Click,
  tick: AndroidHaptics.Clock_Tick,
};

export type HapticKind = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(kind: HapticKind): void {
  void performAndroidHapticsAsync(HAPTIC_EFFECTS[kind]);
}
