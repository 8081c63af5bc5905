import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/constants/theme';

/** Colour alone is not accessible, so a text beside the dot must state the status. */
export function StatusDot({ color }: { color: ColorName }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
