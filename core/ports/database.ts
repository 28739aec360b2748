export type SqlValue = string | number | null

export type SqlRow = Record<string, SqlValue>

/** One SQLite connection. */
export interface Database {
  /** Runs one statement. Rejects with SQLite's message, such as "database or disk is full". */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>
}

/** Telemetry has its own file, so that its failures and its load never affect a lock. */
export type DatabaseName = "locks" | "telemetry"

/** Opens the file, creating it only if it does not exist. Repeated calls share one connection. */
export type OpenDatabase = (name: DatabaseName) => Promise<Database>
