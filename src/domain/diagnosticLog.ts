export type LogLevel = 'info' | 'warning' | 'error';

export interface LogEntry {
  id: number;
  timestamp: number;
  level: LogLevel;
  /** Technical English, without secrets. */
  message: string;
}
