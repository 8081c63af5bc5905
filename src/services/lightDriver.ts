import type { LightCommand, LightReading, RemoteTarget } from '@/domain/light';

export interface CommandObserver {
  /** Checked immediately before a command is sent. A command that is no longer current is dropped. */
  isCurrent(command: LightCommand): boolean;
  /** Called as soon as a light accepts its command, so that a later failure in the batch loses no result. */
  onAccepted(command: LightCommand): void;
}

/** The lights of one connection. Every method rejects with a `ConnectionError`, and none retries. */
export interface LightDriver {
  /** Returns the rooms, groups and lights. An entry that cannot be parsed is omitted. */
  listTargets(): Promise<RemoteTarget[]>;
  /** Returns the state of every light by `remoteId`, with one request. */
  readLights(): Promise<Map<string, LightReading>>;
  /**
   * Sends at most one command per light, within the connection's rate limit. A command that one light refuses is
   * not an error. A `fade` for a light that is off counts as accepted.
   */
  sendCommands(commands: LightCommand[], observer: CommandObserver): Promise<void>;
}
