import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ColorName, colors, sizes } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The enclosing control provides the TalkBack label. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
