import type { LogEntry } from '@/domain/diagnosticLog';
import type { RunEvent, RunLog } from '@/domain/runLog';
import type { AppDependencies } from '@/platform/dependencies';

const MAX_REPORTED_RUNS = 20;

export interface BugReportInput {
  description: string;
  /** Adds the diagnostic log and the most recent runs. */
  includeLog: boolean;
  /** The error that stopped the app, if any. */
  error?: unknown;
}

/** The part of the engine that a report reads. Both lists are newest first. */
export interface DiagnosticsSource {
  listRuns(): Promise<RunLog[]>;
  listLogEntries(): Promise<LogEntry[]>;
  redactSecrets(text: string): Promise<string>;
}

type BugReportDependencies = Pick<AppDependencies, 'clock' | 'deviceInfo' | 'permissions'>;

function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

function formatError(error: unknown): string {
  return error instanceof Error && error.stack ? error.stack : String(error);
}

function formatEvent({ timestamp, type, ...details }: RunEvent): string {
  const fields = Object.entries(details).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  return ['   ', formatTimestamp(timestamp), type, ...fields].join(' ');
}

function formatRun({ startedAt, trigger, state, reason, error, events }: RunLog): string[] {
  return [
    `${formatTimestamp(startedAt)} trigger=${trigger} state=${state} reason=${reason} error=${error}`,
    ...events.map(formatEvent),
  ];
}

function formatLogEntry({ timestamp, level, message }: LogEntry): string {
  return `${formatTimestamp(timestamp)} ${level} ${message}`;
}

function describeDevice({ clock, deviceInfo }: BugReportDependencies): string[] {
  return [
    `Foredawn ${deviceInfo.appVersion}`,
    `Android ${deviceInfo.androidVersion} (API ${deviceInfo.apiLevel})`,
    `${deviceInfo.manufacturer} ${deviceInfo.model}`,
    `${formatTimestamp(clock.getCurrentTime())}, time zone ${clock.getTimeZoneId()}`,
  ];
}

async function describePermissions({ permissions }: BugReportDependencies): Promise<string[]> {
  return Object.entries(await permissions.getPermissionState()).map(([kind, value]) => `${kind}: ${value}`);
}

/** A section that cannot be read states its error, because that failure may be the bug that is being reported. */
async function createSection(title: string, readLines: () => string[] | Promise<string[]>): Promise<string> {
  try {
    return [`## ${title}`, ...(await readLines())].join('\n');
  } catch (error) {
    return `## ${title}\nUnavailable: ${String(error)}`;
  }
}

/** Returns the text of a report. `diagnostics` is null if the database could not be opened. */
export async function createBugReport(
  { description, includeLog, error }: BugReportInput,
  dependencies: BugReportDependencies,
  diagnostics: DiagnosticsSource | null,
): Promise<string> {
  const sections = [
    createSection('Description', () => [description.trim()]),
    createSection('App and phone', () => describeDevice(dependencies)),
    createSection('Permissions', () => describePermissions(dependencies)),
  ];
  if (error !== undefined) sections.push(createSection('Error', () => [formatError(error)]));
  if (includeLog && diagnostics) {
    sections.push(
      createSection('Recent runs', async () =>
        (await diagnostics.listRuns()).slice(0, MAX_REPORTED_RUNS).flatMap(formatRun),
      ),
      createSection('Log', async () => (await diagnostics.listLogEntries()).map(formatLogEntry)),
    );
  }
  const report = `# Foredawn bug report\n\n${(await Promise.all(sections)).join('\n\n')}\n`;
  return diagnostics ? diagnostics.redactSecrets(report) : report;
}
