import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { InlineNote } from '@/components/InlineNote';
import { type Connection, getConnectionName } from '@/domain/connection';
import { getScheduleName } from '@/domain/schedule';
import { findTargets, getFollowTargetIds } from '@/domain/targetExpansion';
import { joinDetails } from '@/hooks/textFormat';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { useTimeFormat } from '@/hooks/useTimeFormat';

interface RemovalDialogProps {
  connection: Connection;
  onCancel: () => void;
}

/** Returns a label for the phone alarm and for each schedule that uses a light of the connection. */
function useAffectedTriggerLabels(connectionId: string): string[] {
  const { formatTimeOfDay } = useTimeFormat();
  const follow = useEngineStatus((status) => status.follow);
  const schedules = useEngineStatus((status) => status.schedules);
  const targets = useEngineStatus((status) => status.targets);
  const includesConnection = (targetIds: string[]): boolean =>
    findTargets(targetIds, targets).some((target) => target.parentId === connectionId);

  const scheduleLabels = schedules
    .filter((schedule) => includesConnection(schedule.targetIds))
    .map((schedule) => joinDetails(getScheduleName(schedule), formatTimeOfDay(schedule.time)));
  return includesConnection(getFollowTargetIds(follow, targets))
    ? ['Phone alarm', ...scheduleLabels]
    : scheduleLabels;
}

export function RemovalDialog({ connection, onCancel }: RemovalDialogProps): ReactNode {
  const engine = useEngine();
  const affectedLabels = useAffectedTriggerLabels(connection.id);
  const [exportsRemain, setExportsRemain] = useState(false);
  const name = getConnectionName(connection);

  const [removeConnection, isRemoving] = useCommand('remove the connection', async () => {
    const result = await engine.removeConnection(connection.id, { force: exportsRemain });
    if (result === 'exportsRemain') setExportsRemain(true);
    else showToast('success', `${name} removed`);
  });
  const dialogProps = {
    visible: true,
    destructive: true,
    loading: isRemoving,
    onConfirm: removeConnection,
    onCancel,
  };

  if (exportsRemain) {
    return (
      <ConfirmDialog
        {...dialogProps}
        title="Schedules are still on the bridge"
        message="Foredawn couldn't delete your exported schedules, so the bridge may keep switching the lights on. Reconnect the bridge and try again, unless you no longer use it."
        confirmLabel="Remove anyway"
      />
    );
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      title={`Remove ${name}?`}
      message={
        affectedLabels.length > 0
          ? "Its lights won't come on for:"
          : 'No sunrise uses its lights. You can add it again at any time.'
      }
      confirmLabel="Remove"
    >
      {affectedLabels.map((label, index) => (
        <InlineNote key={index} tone="warning" icon="alarm-outline">
          {label}
        </InlineNote>
      ))}
    </ConfirmDialog>
  );
}
