export type SqlValue = string | number | null;

/** One SQLite connection. The entry point supplies the platform's implementation. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as objects. */
  executeQuery(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}
