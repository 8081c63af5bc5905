import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import type { LightColor } from '@/domain/light';

import { getDisplayColor } from './lightColor';

/** A glowing circle in a light's colour, the size of an icon. */
export function ColorDot({ color }: { color: LightColor }): ReactNode {
  const backgroundColor = getDisplayColor(color);
  return <View style={[styles.dot, { backgroundColor, boxShadow: `0 0 14px -3px ${backgroundColor}` }]} />;
}

const styles = StyleSheet.create({
  dot: { width: sizes.icon, height: sizes.icon, borderRadius: radii.pill },
});
