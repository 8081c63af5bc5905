import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TimeText } from '@/components/TimeText';
import { spacing } from '@/constants/theme';

import type { HeroContent } from './content/heroContent';

export function Hero({ content }: { content: HeroContent }): ReactNode {
  if (content.type === 'message') {
    return (
      <View accessible style={[styles.hero, styles.message]}>
        <AppText variant="headline" align="center" style={styles.title}>
          {content.title}
        </AppText>
        <AppText color="textBody" align="center" style={styles.detail}>
          {content.detail}
        </AppText>
      </View>
    );
  }
  const { type, caption, value, detail } = content;
  return (
    <View accessible aria-label={`${caption} ${value}, ${detail}`} style={styles.hero}>
      <AppText align="center">{caption}</AppText>
      {type === 'time' ? <TimeText variant="hero" time={value} /> : <AppText variant="hero">{value}</AppText>}
      <AppText variant="row" align="center">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.xxs },
  message: { gap: spacing.md, paddingTop: spacing.sm },
  title: { maxWidth: 290 },
  detail: { maxWidth: 236 },
});
