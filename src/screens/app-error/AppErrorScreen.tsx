import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useShareBugReport } from '@/hooks/useShareBugReport';

const ERROR_CONTENTS = {
  crash: {
    icon: 'cloudy-night-outline',
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Your settings are safe, and your sunrises will still run.",
  },
  database: {
    icon: 'server-outline',
    title: "Can't open your settings",
    message:
      'No sunrise can run until they open. Free up some storage or restart your phone, then try again.',
  },
} as const;

interface AppErrorScreenProps {
  kind: keyof typeof ERROR_CONTENTS;
  error: unknown;
  onRetry: () => void;
}

export function AppErrorScreen({ kind, error, onRetry }: AppErrorScreenProps): ReactNode {
  const content = ERROR_CONTENTS[kind];
  const [shareReport, isSharing] = useShareBugReport();
  const footer = (
    <>
      <Button icon="refresh" label="Try again" onPress={onRetry} />
      <Button
        variant="secondary"
        icon="bug-outline"
        label="Share a bug report"
        loading={isSharing}
        onPress={() => shareReport({ description: content.title, includeLog: true, error })}
      />
    </>
  );
  return (
    <Screen insetEdges={['top', 'bottom']} footer={footer}>
      <EmptyState {...content} />
    </Screen>
  );
}
