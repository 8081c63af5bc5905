import type { LogLevel } from '@/domain/diagnosticLog';
import type { Clock } from '@/platform/time';
import type { Storage } from '@/storage/storage';

import type { RedactingSecretStore } from './secrets';

const MAX_MESSAGE_LENGTH = 500;

/** Appends to the diagnostic log in the background. A message that equals the previous one is dropped. */
export class Logger {
  private previousMessage: string | null = null;

  constructor(
    private readonly storage: Storage,
    private readonly clock: Clock,
    private readonly secrets: RedactingSecretStore,
  ) {}

  logMessage(level: LogLevel, text: string): void {
    const message = this.sanitizeText(text);
    if (message === this.previousMessage) return;
    this.previousMessage = message;
    this.storage.appendLogEntry({ timestamp: this.clock.getCurrentTime(), level, message }).catch(() => {
      // The log cannot record its own failure. The next equal message is written instead.
      this.previousMessage = null;
    });
  }

  logError(operation: string, error: unknown): void {
    this.logMessage('error', `${operation} failed: ${this.formatError(error)}`);
  }

  /** Returns the innermost cause without secrets. The message of Drizzle's wrapper is the whole query. */
  formatError(error: unknown): string {
    return error instanceof Error && error.cause
      ? this.formatError(error.cause)
      : this.sanitizeText(String(error));
  }

  private sanitizeText(text: string): string {
    return this.secrets.redactSecrets(text).slice(0, MAX_MESSAGE_LENGTH);
  }
}
