import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  type ColorName,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  type TextVariant,
} from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CHEVRON_SIZE = 20;

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'haptic' | 'accessibilityHint'
> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  /** Shown before `value`. It must not be pressable. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside its pressable area. */
  action?: ReactNode;
  /** Defaults to true for a row with `onPress` and no `action`. */
  chevron?: boolean;
  /** True inside a `Card` that holds several rows. Otherwise the row is its own card. */
  grouped?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Defaults to the row's texts, separated by commas. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Row({
  title,
  titleVariant = 'row',
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconColor = 'accent',
  leading = icon && <Icon name={icon} color={iconColor} />,
  value,
  trailing,
  action,
  onPress,
  chevron = onPress !== undefined && !action,
  grouped = false,
  disabled = false,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  style,
  ...touchableProps
}: RowProps): ReactNode {
  const contentStyle = [
    styles.content,
    !grouped && styles.cardContent,
    !!action && styles.beforeAction,
    disabled && styles.disabled,
  ];
  const content = (
    <>
      {leading}
      <View style={value ? styles.textsBeforeValue : styles.texts}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {(!!trailing || !!value || chevron) && (
        <View style={[styles.end, !!value && styles.shrinkable]}>
          {trailing}
          {!!value && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="right"
              numberOfLines={2}
              style={styles.shrinkable}
            >
              {value}
            </AppText>
          )}
          {chevron && <Icon name="chevron-forward" color="textSecondary" size={CHEVRON_SIZE} />}
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.row, !grouped && styles.card, style]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={onPress}
          style={contentStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { borderRadius: radii.md, backgroundColor: colors.surface, overflow: 'hidden' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cardContent: { minHeight: sizes.button },
  beforeAction: { paddingRight: spacing.xs },
  disabled: { opacity: opacities.disabled },
  texts: { flex: 1, gap: spacing.xxs },
  // The title keeps its width, and a long value wraps instead.
  textsBeforeValue: { maxWidth: '60%', gap: spacing.xxs },
  end: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  shrinkable: { flexShrink: 1 },
  action: { paddingRight: spacing.xs },
});
