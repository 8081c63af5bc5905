import type { ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

/** The margins of a note below a row of an unpadded card. */
export const cardNoteStyle: ViewStyle = {
  marginHorizontal: spacing.lg,
  marginTop: -spacing.xs,
  marginBottom: spacing.md,
};
