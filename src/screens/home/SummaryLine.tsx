import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineNote } from '@/components/InlineNote';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The last line of Home: the result of the readiness check, if any, and the link to the history. */
export function SummaryLine({ readinessText }: { readinessText: string | null }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.line}>
      {readinessText !== null && (
        <InlineNote icon="checkmark-circle" iconColor="success" style={styles.readiness}>
          {readinessText}
        </InlineNote>
      )}
      <Button
        variant="text"
        label={readinessText === null ? 'Sunrise history' : 'History'}
        accessibilityLabel="Sunrise history"
        onPress={() => navigation.navigate('History')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  readiness: { flex: 1 },
});
