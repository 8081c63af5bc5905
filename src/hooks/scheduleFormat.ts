import type { ExportFailure } from '@/domain/bridgeExport';
import type { LightTarget } from '@/domain/light';

import { formatNames } from './textFormat';

/** `cause` is a clause, and `remedy` a sentence. */
export const EXPORT_FAILURE_TEXTS: Record<ExportFailure, { cause: string; remedy: string }> = {
  unreachable: { cause: "the bridge didn't answer", remedy: "Join the bridge's Wi-Fi and export again." },
  unauthorized: {
    cause: 'the bridge refused access',
    remedy: 'Reconnect it on the Lights tab and export again.',
  },
  bridgeFull: { cause: 'the bridge is full', remedy: 'Remove some of its schedules and export again.' },
  timeZoneMismatch: {
    cause: 'the bridge is in another time zone',
    remedy: 'Change its time zone in the Hue app and export again.',
  },
  rejected: { cause: 'the bridge rejected the schedule', remedy: 'Refresh the Lights tab and export again.' },
};

/** Returns the names of `targetIds`, missing targets included, or an empty string. */
export function formatTargetNames(targetIds: readonly string[], targets: readonly LightTarget[]): string {
  return formatNames(targets.filter(({ id }) => targetIds.includes(id)).map(({ name }) => name));
}
