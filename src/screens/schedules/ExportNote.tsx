import type { ComponentProps, ReactNode } from 'react';

import { InlineNote } from '@/components/InlineNote';
import { cardNoteStyle } from '@/components/cardNoteStyle';
import type { ExportStatus } from '@/domain/bridgeExport';
import type { CustomSchedule } from '@/domain/schedule';
import { EXPORT_FAILURE_TEXTS } from '@/hooks/scheduleFormat';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';

type NoteProps = ComponentProps<typeof InlineNote>;

function getNoteProps(schedule: CustomSchedule, status: ExportStatus | undefined): NoteProps | null {
  switch (status) {
    case 'exporting':
      return { icon: 'sync-outline', children: 'Updating the bridge…' };
    case 'pending':
      return {
        tone: 'warning',
        icon: 'sync-outline',
        children: `${schedule.exportToBridge ? 'Bridge update' : 'Removal from the bridge'} pending. Foredawn tries again every 15 minutes.`,
      };
    case 'exported':
      return { tone: 'success', children: 'On the bridge, runs without your phone' };
    case 'paused':
      return {
        icon: 'pause-circle-outline',
        children: schedule.enabled ? 'Paused on the bridge for one sunrise' : 'Paused on the bridge',
      };
    default:
      return null;
  }
}

export function ExportNote({ schedule }: { schedule: CustomSchedule }): ReactNode {
  const status = useFocusedEngineStatus(({ exportStatuses }) => exportStatuses[schedule.id]);
  const noteProps = getNoteProps(schedule, status);
  return (
    <>
      {schedule.exportFailure && (
        <InlineNote tone="error" style={cardNoteStyle}>
          {`Export failed: ${EXPORT_FAILURE_TEXTS[schedule.exportFailure].cause}. The schedule runs from your phone.`}
        </InlineNote>
      )}
      {noteProps && <InlineNote style={cardNoteStyle} {...noteProps} />}
    </>
  );
}
