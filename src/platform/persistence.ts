export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDatabase {
  /** Executes one statement and returns its rows, each as an array of column values. */
  executeStatement(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}

/** Keys consist of letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
