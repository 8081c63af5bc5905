import type { AppData } from '@/domain/appData';
import type { RunLog } from '@/domain/runLog';
import type { AlertNotification } from '@/platform/notifier';
import type { RunChanges } from '@/storage/runRepository';

/** The start or end of a run, for IFTTT and broadcasts. */
export interface AutomationEvent extends Pick<RunLog, 'trigger' | 'state' | 'reason' | 'alarmAt'> {
  type: 'started' | 'ended';
}

/** What to send once the state is stored. It is not stored itself, so nothing is sent twice. */
export interface Outbox {
  events: AutomationEvent[];
  alerts: AlertNotification[];
}

export interface EngineState extends AppData, RunChanges {
  outbox: Outbox;
}

/** Mutates an immer draft of the state. */
export type StateChange = (draft: EngineState) => void;
