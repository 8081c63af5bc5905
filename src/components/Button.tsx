import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', label: 'onAccent' },
  secondary: { background: 'surfaceRaised', label: 'text' },
  text: { background: 'transparent', label: 'accent' },
  danger: { background: 'dangerSurface', label: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Replaces the variant's label colour. */
  color?: ColorName;
  /** Defaults to the label colour. */
  iconColor?: ColorName;
  /** Shows a spinner in place of the icon, and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  color = VARIANT_COLORS[variant].label,
  iconColor = color,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const isFilled = variant !== 'text';
  const backgroundColor = colors[disabled && isFilled ? 'surfaceRaised' : VARIANT_COLORS[variant].background];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      haptic="press"
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled, { backgroundColor }, style]}
    >
      {loading && <ActivityIndicator color={colors[iconColor]} />}
      {!loading && icon && (
        <Icon name={icon} color={disabled ? 'disabled' : iconColor} size={sizes.smallIcon} />
      )}
      <AppText
        variant={variant === 'primary' ? 'button' : 'row'}
        color={disabled ? 'disabled' : color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  filled: { minHeight: sizes.button },
  label: { flexShrink: 1 },
});
