import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, sizes } from '@/constants/theme';

/** An activity indicator the size of an icon. */
export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={colors.accent} size={sizes.icon} />;
}
