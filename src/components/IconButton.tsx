import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radii, sizes } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  iconSize,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={disabled ? 'disabled' : color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
