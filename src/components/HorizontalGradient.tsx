import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

export function HorizontalGradient(props: Pick<LinearGradientProps, 'colors' | 'style'>): ReactNode {
  return <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} {...props} />;
}
