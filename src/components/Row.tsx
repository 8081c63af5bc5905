import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '@/constants/theme';

import { RowBody, type RowBodyProps } from './RowBody';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps
  extends
    RowBodyProps,
    Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded' | 'haptic' | 'accessibilityHint'> {
  /** A separate control at the end of the row, outside its pressable area. */
  action?: ReactNode;
  /** True inside a `Card` that holds several rows. Otherwise the row is its own card. */
  grouped?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Defaults to the row's texts, separated by commas. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Row({
  action,
  grouped = false,
  onPress,
  disabled = false,
  style,
  ...props
}: RowProps): ReactNode {
  const body = <RowBody {...props} chevron={props.chevron ?? (onPress !== undefined && !action)} />;
  const bodyStyle = [
    styles.body,
    !grouped && styles.cardBody,
    !!action && styles.beforeAction,
    disabled && styles.disabled,
  ];
  return (
    <View style={[styles.row, !grouped && styles.card, style]}>
      {onPress ? (
        <Touchable
          role={props.role}
          aria-label={
            props.accessibilityLabel ?? [props.title, props.subtitle, props.value].filter(Boolean).join(', ')
          }
          aria-checked={props['aria-checked']}
          aria-expanded={props['aria-expanded']}
          accessibilityHint={props.accessibilityHint}
          haptic={props.haptic}
          disabled={disabled}
          onPress={onPress}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View accessible style={bodyStyle}>
          {body}
        </View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { borderRadius: radii.md, backgroundColor: colors.surface, overflow: 'hidden' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cardBody: { minHeight: sizes.button },
  beforeAction: { paddingRight: 0 },
  disabled: { opacity: opacities.disabled },
  action: { paddingRight: spacing.xs },
});
