import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';

/** A card that copies `text` when pressed. The text has the card's full width, so that an action fits one line. */
export function CopyRow({ title, text }: { title: string; text: string }): ReactNode {
  const { clipboard } = useDependencies();
  const [copyText] = useCommand('copy the text', async () => {
    await clipboard.copyText(text);
    showToast('success', 'Copied');
  });
  return (
    <Touchable aria-label={`${title}, copy ${text}`} haptic="press" onPress={copyText} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="row" style={styles.title}>
          {title}
        </AppText>
        <Icon name="copy-outline" color="accent" size={sizes.smallIcon} />
      </View>
      <AppText variant="code" color="textBody">
        {/* A zero-width space lets a narrow screen break the line after a dot. */}
        {text.replaceAll('.', '.\u200B')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
