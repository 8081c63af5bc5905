import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import type { IconName } from './Icon';
import { InlineNote } from './InlineNote';

/** An explanation between the cards of a screen. */
export function HelpNote(props: { children: string; icon?: IconName }): ReactNode {
  return <InlineNote {...props} style={styles.note} />;
}

const styles = StyleSheet.create({
  note: { margin: spacing.xs },
});
