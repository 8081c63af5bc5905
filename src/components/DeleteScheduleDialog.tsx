import type { ReactNode } from 'react';

import type { ScheduleInput } from '@/domain/schedule';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { ConfirmDialog } from './ConfirmDialog';

interface DeleteScheduleDialogProps {
  schedule: ScheduleInput;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteScheduleDialog({
  schedule,
  onCancel,
  onDeleted,
}: DeleteScheduleDialogProps): ReactNode {
  const engine = useEngine();
  const { formatTimeOfDay } = useTimeFormat();
  const [deleteSchedule, isDeleting] = useCommand('delete the schedule', async () => {
    await engine.deleteSchedule(schedule.id);
    showToast('success', 'Schedule deleted');
    onDeleted();
  });
  const subject = `${schedule.name ? `“${schedule.name}”` : 'The schedule'} at ${formatTimeOfDay(schedule.time)}`;
  return (
    <ConfirmDialog
      visible
      title="Delete schedule?"
      message={`${subject} will be removed${schedule.exportToBridge ? ' from this phone and your Hue bridge' : ''}.`}
      confirmLabel="Delete"
      destructive
      loading={isDeleting}
      onConfirm={deleteSchedule}
      onCancel={onCancel}
    />
  );
}
