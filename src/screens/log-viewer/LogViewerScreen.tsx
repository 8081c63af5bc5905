import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DayList } from '@/components/DayList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { SwitchRow } from '@/components/SelectionRows';
import { StackScreen } from '@/components/StackScreen';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useQuery } from '@/hooks/useQuery';

import { LogEntryCard } from './LogEntryCard';

function EmptyLog({ isFiltered }: { isFiltered: boolean }): ReactNode {
  return isFiltered ? (
    <EmptyState
      icon="checkmark"
      iconColor="success"
      title="No problems"
      message="The log has no warnings or errors."
    />
  ) : (
    <EmptyState
      icon="reader-outline"
      title="The log is empty"
      message="Entries appear when Foredawn sees an alarm or plays a sunrise."
    />
  );
}

export function LogViewerScreen(): ReactNode {
  const engine = useEngine();
  const query = useQuery(
    'listLogEntries',
    useCallback(() => engine.listLogEntries(), [engine]),
  );
  const [showsProblemsOnly, setShowsProblemsOnly] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const entries = query.value ?? [];
  const hasEntries = entries.length > 0;

  const [clearLog] = useCommand('clear the log', async () => {
    setIsDialogVisible(false);
    await engine.clearLog();
    query.reloadValue();
  });

  const buttons = (
    <View style={styles.buttons}>
      <IconButton icon="refresh" accessibilityLabel="Refresh" onPress={query.reloadValue} />
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Clear log"
        disabled={!hasEntries}
        onPress={() => setIsDialogVisible(true)}
      />
    </View>
  );
  const filterRow = (
    <SwitchRow
      icon="filter"
      title="Problems only"
      value={showsProblemsOnly}
      onValueChange={setShowsProblemsOnly}
    />
  );
  return (
    <StackScreen title="Log" action={buttons} scrollable={false}>
      <DayList
        items={showsProblemsOnly ? entries.filter((entry) => entry.level !== 'info') : entries}
        getTimestamp={(entry) => entry.timestamp}
        renderItem={(entry) => <LogEntryCard entry={entry} />}
        header={hasEntries ? filterRow : undefined}
        emptyState={
          <QueryPlaceholder query={query} subject="the log">
            <EmptyLog isFiltered={hasEntries} />
          </QueryPlaceholder>
        }
      />
      <ConfirmDialog
        visible={isDialogVisible}
        title="Clear the log?"
        message="Its entries can no longer be attached to a bug report. Your history is kept."
        confirmLabel="Clear"
        destructive
        onConfirm={clearLog}
        onCancel={() => setIsDialogVisible(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
