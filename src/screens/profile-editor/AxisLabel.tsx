import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';

export const AXIS_LABEL_WIDTH = 40;

/** Has a fixed size, like the plot. The sliders state the same values in text that scales. */
export function AxisLabel({ style, ...textProps }: AppTextProps): ReactNode {
  return (
    <AppText
      variant="tabLabel"
      color="textSecondary"
      align="center"
      allowFontScaling={false}
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: AXIS_LABEL_WIDTH },
});
