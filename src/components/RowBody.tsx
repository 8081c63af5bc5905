import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing, type TextVariant } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const CHEVRON_SIZE = 20;

export interface RowBodyProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** The current value of a setting. It moves below the title if both do not fit on one line. */
  value?: string;
  /** Shown before `value`. It must not be pressable. */
  trailing?: ReactNode;
  /** In a `Row`, it defaults to true with `onPress` and no `action`. */
  chevron?: boolean;
}

export function RowBody({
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
  chevron,
}: RowBodyProps): ReactNode {
  return (
    <>
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <View style={[styles.center, !!value && !subtitle && styles.wrapping]}>
        <View style={styles.texts}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {value ? (
          <View style={[styles.valueGroup, !!subtitle && styles.besideSubtitle]}>
            {trailing}
            <AppText variant="caption" color="textSecondary" style={styles.value}>
              {value}
            </AppText>
          </View>
        ) : (
          trailing
        )}
      </View>
      {chevron && <Icon name="chevron-forward" color="textSecondary" size={CHEVRON_SIZE} />}
    </>
  );
}

const styles = StyleSheet.create({
  leading: { marginRight: spacing.sm },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.xxs },
  wrapping: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  valueGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  besideSubtitle: { maxWidth: '45%' },
  value: { flexShrink: 1 },
});
