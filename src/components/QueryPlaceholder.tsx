import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Query } from '@/hooks/useQuery';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface QueryPlaceholderProps {
  query: Query<unknown>;
  /** Completes "Couldn't load …". */
  subject: string;
  /** The empty state, shown once the query has loaded. */
  children: ReactNode;
}

/** Fills a screen's body while its query has nothing to show. */
export function QueryPlaceholder({ query, subject, children }: QueryPlaceholderProps): ReactNode {
  switch (query.status) {
    case 'loading':
      return (
        <View style={styles.loading}>
          <Spinner />
        </View>
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          iconColor="danger"
          title={`Couldn't load ${subject}`}
          message="Check that your phone has free storage."
        >
          <Button variant="text" label="Try again" onPress={query.reloadValue} />
        </EmptyState>
      );
    case 'loaded':
      return children;
  }
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center' },
});
