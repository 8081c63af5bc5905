import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors } from '@/constants/theme';

import type { IconName } from './Icon';
import { Row, type RowProps } from './Row';

export interface BannerProps extends Pick<RowProps, 'title' | 'onPress' | 'action' | 'chevron' | 'style'> {
  /** The colour of the icon and the left border. */
  color: ColorName;
  icon: IconName;
  message?: string;
}

/** States a problem. `onPress` starts its fix. */
export function Banner({ color, message, style, ...rowProps }: BannerProps): ReactNode {
  return (
    <Row
      iconColor={color}
      titleVariant="bodyStrong"
      subtitle={message}
      subtitleColor="textBody"
      style={[styles.banner, { borderLeftColor: colors[color] }, style]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderLeftWidth: 4, backgroundColor: colors.surfaceRaised },
});
