import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

import { BridgeIllustration, type BridgeIllustrationProps } from './BridgeIllustration';

export interface PairingHeroProps extends BridgeIllustrationProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** The drawn bridge above the instruction for the current step. */
export function PairingHero({ title, message, children, ...illustrationProps }: PairingHeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <BridgeIllustration {...illustrationProps} />
      <AppText role="heading" aria-live="polite" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textBody" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  title: { alignSelf: 'center', maxWidth: 300 },
  message: { alignSelf: 'center', maxWidth: 320 },
});
