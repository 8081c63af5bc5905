import type { ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

/** The margins of a note at the bottom of a card. */
export const cardNoteStyle: ViewStyle = {
  marginHorizontal: spacing.lg,
  marginTop: -spacing.xs,
  marginBottom: spacing.md,
};
