import type { DesiredExport } from '@/domain/bridgeExport';

export type ExportResult =
  | { scheduleId: string; failure: null; bridgeScheduleIds: string[] }
  | { scheduleId: string; failure: 'bridgeFull' | 'rejected' };

/** The app's schedules on one bridge. Every method rejects with a `ConnectionError`. */
export interface BridgeExporter {
  /** Returns the bridge's IANA time zone, or null if it has none. */
  readTimeZoneId(): Promise<string | null>;
  /**
   * Makes this installation's bridge schedules and groups equal to `desiredExports`, and removes its others.
   * It is idempotent, so a repeated call completes an interrupted one. An export that the bridge refuses is
   * removed whole and does not affect the others.
   */
  syncExports(desiredExports: DesiredExport[]): Promise<ExportResult[]>;
}
