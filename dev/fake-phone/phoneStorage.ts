import type { EngineDependencies } from '@/platform/dependencies';
import type { KeyValueStore, SqlDatabase } from '@/platform/persistence';

import type { AppProcess, IoCall } from './appProcess';
import type { VirtualClock } from './virtualClock';

export interface ClosableDatabase extends SqlDatabase {
  closeDatabase(): Promise<void>;
}

type StorageDependencies = Pick<EngineDependencies, 'openDatabase' | 'secretStore' | 'keyValueStore'>;

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace|create|alter|drop|commit)\b/i;

/** The app's data, which outlives its processes. */
export class PhoneStorage {
  readonly secrets = new Map<string, string>();
  readonly keyValues = new Map<string, string>();
  failsToOpenDatabase = false;
  private lastRollback: Promise<unknown> = Promise.resolve();

  /** `database` must execute statements in call order. */
  constructor(
    private readonly clock: VirtualClock,
    readonly database: ClosableDatabase,
  ) {}

  /** Direct access, without a process or the interceptor. */
  readonly keyValueStore: KeyValueStore = {
    getItem: async (key) => this.keyValues.get(key) ?? null,
    setItem: async (key, value) => void this.keyValues.set(key, value),
  };

  rollBackOpenTransaction(): void {
    // SAVEPOINT opens a transaction unless one is open, so ROLLBACK is valid in both cases.
    const results = ['SAVEPOINT process_death', 'ROLLBACK'].map((sql) =>
      this.database.executeStatement(sql, []),
    );
    this.lastRollback = this.clock.trackOperation(Promise.all(results));
  }

  createDependencies(process: AppProcess): StorageDependencies {
    const interceptCalls =
      <Args extends unknown[], Result>(
        kind: IoCall['kind'],
        method: 'get' | 'set' | 'delete',
        effect: (key: string, ...args: Args) => Result | Promise<Result>,
      ) =>
      (key: string, ...args: Args): Promise<Result> =>
        process.performIo({ kind, description: `${method} ${key}`, isWrite: method !== 'get' }, () => {
          if (kind === 'secretStore') assertValidSecretKey(key);
          return effect(key, ...args);
        });

    return {
      openDatabase: () =>
        process.performIo({ kind: 'database', description: 'open', isWrite: false }, () =>
          this.openDatabase(process),
        ),
      secretStore: {
        getSecret: interceptCalls('secretStore', 'get', (key) => this.secrets.get(key) ?? null),
        setSecret: interceptCalls('secretStore', 'set', (key, value) => void this.secrets.set(key, value)),
        deleteSecret: interceptCalls('secretStore', 'delete', (key) => void this.secrets.delete(key)),
      },
      keyValueStore: {
        getItem: interceptCalls('keyValueStore', 'get', this.keyValueStore.getItem),
        setItem: interceptCalls('keyValueStore', 'set', this.keyValueStore.setItem),
      },
    };
  }

  private async openDatabase(process: AppProcess): Promise<SqlDatabase> {
    if (this.failsToOpenDatabase) throw new Error('SQLITE_CANTOPEN: unable to open database file');
    await this.lastRollback;
    return {
      executeStatement: (sql, params) =>
        process.performIo(
          { kind: 'database', description: sql, isWrite: WRITE_STATEMENT_PATTERN.test(sql) },
          () => this.clock.trackOperation(this.database.executeStatement(sql, params)),
        ),
    };
  }
}

function assertValidSecretKey(key: string): void {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key: key=${key}`);
}
