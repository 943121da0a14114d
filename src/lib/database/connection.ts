export interface SqliteStatement {
  execute(parameters: readonly unknown[]): Promise<{ rows: unknown[]; changedRowCount: number }>;
  finalize(): Promise<void>;
}

/** What the Kysely dialect needs from a SQLite binding. */
export interface SqliteConnection {
  prepare(sql: string): Promise<SqliteStatement>;
  close(): Promise<void>;
}
