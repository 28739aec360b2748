import type { Database } from "../ports/database"

export const RETENTION_MS = 7 * 24 * 60 * 60_000
export const REQUEST_TIMEOUT_MS = 10_000
export const INITIAL_BACKOFF_MS = 30_000
export const MAX_BACKOFF_MS = 60 * 60_000

export type QueueTableName = "stats_events" | "crash_reports"

/** Also deletes rows over RETENTION_MS in the future, which a wrong clock would keep forever. */
export async function deleteExpiredRows(
  database: Database,
  tableName: QueueTableName,
  now: number
): Promise<void> {
  await database.execute(`DELETE FROM ${tableName} WHERE abs(? - occurred_at) > ?`, [
    now,
    RETENTION_MS,
  ])
}

/** 0 when an attempt is due, which includes a clock that was set back after the last failure. */
export async function getRemainingBackoffMs(
  database: Database,
  tableName: QueueTableName,
  now: number
): Promise<number> {
  const [failure] = await database.execute(
    "SELECT failure_count, failed_at FROM delivery_failures WHERE table_name = ?",
    [tableName]
  )
  if (!failure) return 0

  const elapsedMs = now - Number(failure.failed_at)
  const exponent = Number(failure.failure_count) - 1
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** exponent, MAX_BACKOFF_MS)
  return elapsedMs < 0 ? 0 : Math.max(backoffMs - elapsedMs, 0)
}

export async function increaseBackoff(
  database: Database,
  tableName: QueueTableName,
  now: number
): Promise<void> {
  await database.execute(
    `INSERT INTO delivery_failures (table_name, failure_count, failed_at) VALUES (?, 1, ?)
     ON CONFLICT (table_name)
     DO UPDATE SET failure_count = failure_count + 1, failed_at = excluded.failed_at`,
    [tableName, now]
  )
}

export async function resetBackoff(database: Database, tableName: QueueTableName): Promise<void> {
  await database.execute("DELETE FROM delivery_failures WHERE table_name = ?", [tableName])
}
