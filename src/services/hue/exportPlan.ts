import type { BridgeCommand, DesiredExport, ExportMode } from '@/domain/bridgeExport';
import { formatTimeOfDay } from '@/domain/localTime';

import { createExportMark } from './ownershipMark';
import { createActionBody, type StateBody } from './stateBodies';

export interface PlannedSchedule {
  name: string;
  /** The export mark and the command's number. It identifies the schedule on the bridge. */
  description: string;
  localtime: string;
  status: 'enabled' | 'disabled';
  lightIds: string[];
  body: StateBody;
}

/** The bridge schedules of one exported custom schedule, in chronological order. */
export interface ExportPlan {
  scheduleId: string;
  mark: string;
  schedules: PlannedSchedule[];
}

/** In the weekday mask, Monday is 64 and Sunday is 1. */
function formatWeeklyTime({ weekdays, secondOfDay }: BridgeCommand): string {
  const mask = weekdays.reduce((bits, weekday) => bits | (1 << ((7 - weekday) % 7)), 0);
  const seconds = String(secondOfDay % 60).padStart(2, '0');
  return `W${String(mask).padStart(3, '0')}/T${formatTimeOfDay(Math.floor(secondOfDay / 60))}:${seconds}`;
}

function isEnabled({ action }: BridgeCommand, mode: ExportMode): boolean {
  return mode === 'enabled' || (mode === 'autoOffDisabled' && action.type !== 'switchOff');
}

export function planExport({ scheduleId, program, mode }: DesiredExport, installationId: string): ExportPlan {
  const mark = createExportMark(installationId, scheduleId);
  const schedules = program.commands.map((command, index): PlannedSchedule => ({
    name: `Foredawn sunrise, step ${index + 1}`,
    description: `${mark} ${index + 1}`,
    localtime: formatWeeklyTime(command),
    status: isEnabled(command, mode) ? 'enabled' : 'disabled',
    lightIds: program.remoteIds[command.lightSet],
    body: createActionBody(command.action, program.needsXyWhite ? 'ctAndXy' : 'ct'),
  }));
  return { scheduleId, mark, schedules };
}
