import type { Database, OpenDatabase } from "../ports/database"
import { applyMigrations, type Migration } from "../storage/applyMigrations"
import { createTaskQueue } from "../storage/taskQueue"

const migrations: Migration[] = [
  [
    `CREATE TABLE stats_events (
      id INTEGER PRIMARY KEY,
      event_name TEXT NOT NULL,
      occurred_at INTEGER NOT NULL,
      idempotency_key TEXT
    )`,
    `CREATE TABLE crash_reports (
      id TEXT PRIMARY KEY,
      report_json TEXT NOT NULL,
      occurred_at INTEGER NOT NULL
    )`,
    `CREATE TABLE delivery_failures (
      table_name TEXT PRIMARY KEY,
      failure_count INTEGER NOT NULL,
      failed_at INTEGER NOT NULL
    )`,
  ],
]

// Module scope, because the statistics queue and the crash queue share one connection.
const enqueueTask = createTaskQueue()
const migratedDatabases = new WeakSet<Database>()

/** Runs `task` as the only user of the migrated telemetry database. Tasks run in call order. */
export function runTelemetryTask<T>(
  openDatabase: OpenDatabase,
  task: (database: Database) => Promise<T>
): Promise<T> {
  return enqueueTask(async () => {
    const database = await openDatabase("telemetry")
    if (!migratedDatabases.has(database)) {
      await applyMigrations(database, migrations)
      migratedDatabases.add(database)
    }
    return task(database)
  })
}

/** A rejection handler. A telemetry failure loses telemetry and must affect nothing else. */
export function ignoreTelemetryFailure(): void {}
