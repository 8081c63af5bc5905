import { Mutex } from 'async-mutex';
import { produce } from 'immer';

import type { AppData } from '@/domain/appData';
import type { Storage } from '@/storage/storage';

import type { EngineState, Outbox, StateChange } from './engineState';
import type { Logger } from './logger';

const EMPTY_OUTBOX: Outbox = { events: [], alerts: [] };

/** Holds the engine's immutable state in memory, and writes each change through to storage. */
export class StateStore {
  state: EngineState;
  /** Increases with each write that adds or deletes a closed run. */
  historyRevision = 0;
  private storedState: EngineState;
  private readonly mutex = new Mutex();

  constructor(
    data: AppData,
    private readonly storage: Storage,
    private readonly logger: Logger,
    private readonly onBeforeWrite: () => void,
  ) {
    this.state = { ...data, closedRuns: [], deletedRunIds: [], outbox: EMPTY_OUTBOX };
    this.storedState = this.state;
  }

  hasUnsavedChanges(): boolean {
    return this.state !== this.storedState;
  }

  runExclusive(work: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(work);
  }

  /** Stores a user's edit, then applies it. If the write fails, it rejects and the state is unchanged. */
  commitEdit(change: StateChange): Promise<void> {
    return this.runExclusive(() => this.writeState(produce(this.state, change)));
  }

  /** Applies and stores the progress of a run or request. See `saveState` for a failed write. */
  commitProgress(change: StateChange): Promise<void> {
    return this.runExclusive(async () => {
      this.updateState(change);
      await this.saveState();
    });
  }

  /** Requires `runExclusive`. */
  updateState(change: StateChange): void {
    this.state = produce(this.state, change);
  }

  /** Requires `runExclusive`. */
  takeOutbox(): Outbox {
    const { outbox } = this.state;
    if (outbox !== EMPTY_OUTBOX) this.state = { ...this.state, outbox: EMPTY_OUTBOX };
    return outbox;
  }

  /**
   * Requires `runExclusive`. A failed write must not stop a sunrise, so the state stays in memory and the next
   * call writes it.
   */
  async saveState(): Promise<void> {
    await this.writeState(this.state).catch((error: unknown) =>
      this.logger.logError('Storing the state', error),
    );
  }

  private async writeState(newState: EngineState): Promise<void> {
    if (newState === this.storedState) return;
    this.onBeforeWrite();
    await this.storage.saveAppData(this.storedState, newState);
    if (newState.closedRuns.length + newState.deletedRunIds.length > 0) this.historyRevision += 1;
    this.state = { ...newState, closedRuns: [], deletedRunIds: [] };
    this.storedState = this.state;
  }
}
