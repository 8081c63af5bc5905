import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { color: 'textSecondary', icon: 'information-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle-outline' },
  warning: { color: 'warning', icon: 'warning-outline' },
  error: { color: 'danger', icon: 'alert-circle-outline' },
} as const;

export type NoteTone = keyof typeof TONES;

interface InlineNoteProps {
  children: string;
  tone?: NoteTone;
  /** Replaces the tone's icon. */
  icon?: IconName;
  iconColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** One line of status or help. TalkBack announces an `error` when it appears. */
export function InlineNote({
  children,
  tone = 'info',
  icon = TONES[tone].icon,
  iconColor = TONES[tone].color,
  style,
}: InlineNoteProps): ReactNode {
  return (
    <View aria-live={tone === 'error' ? 'polite' : undefined} style={[styles.note, style]}>
      <Icon name={icon} color={iconColor} size={sizes.smallIcon} />
      <AppText variant="caption" color={TONES[tone].color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flexShrink: 1 },
});
