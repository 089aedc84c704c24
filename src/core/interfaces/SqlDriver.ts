export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs a script of statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  all(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
}
