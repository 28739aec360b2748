import { deleteExpiredRows, resetBackoff } from "./deliveryPolicy"
import type { StatsEventName } from "./statsRecorder"
import type { Database } from "../ports/database"
import type { Random } from "../ports/random"
import type { StatsBatch } from "../ports/statsEndpoint"

export const MAX_QUEUED_EVENT_COUNT = 5000
const BATCH_EVENT_COUNT = 100

/** Inserts nothing while the queue holds MAX_QUEUED_EVENT_COUNT unexpired events. */
export async function insertEvent(
  database: Database,
  eventName: StatsEventName,
  now: number
): Promise<void> {
  await deleteExpiredRows(database, "stats_events", now)
  await database.execute(
    `INSERT INTO stats_events (event_name, occurred_at)
     SELECT ?, ? WHERE (SELECT count(*) FROM stats_events) < ?`,
    [eventName, now, MAX_QUEUED_EVENT_COUNT]
  )
}

/**
 * Returns the unacknowledged batch, or forms one from the oldest events. The key is stored before
 * the first request and a batch never grows, so the server can discard any repeat of it.
 */
export async function getNextBatch(database: Database, random: Random): Promise<StatsBatch | null> {
  await database.execute(
    `UPDATE stats_events SET idempotency_key = ?
     WHERE id IN (SELECT id FROM stats_events ORDER BY id LIMIT ?)
     AND NOT EXISTS (SELECT 1 FROM stats_events WHERE idempotency_key IS NOT NULL)`,
    [random.createUuid(), BATCH_EVENT_COUNT]
  )
  const rows = await database.execute(
    `SELECT event_name, occurred_at, idempotency_key FROM stats_events
     WHERE idempotency_key IS NOT NULL ORDER BY id`
  )
  if (rows.length === 0) return null

  return {
    idempotencyKey: String(rows[0].idempotency_key),
    events: rows.map((row) => ({
      eventName: String(row.event_name),
      timestamp: new Date(Number(row.occurred_at)).toISOString(),
    })),
  }
}

export async function deleteBatch(database: Database, batch: StatsBatch): Promise<void> {
  await database.execute("DELETE FROM stats_events WHERE idempotency_key = ?", [
    batch.idempotencyKey,
  ])
}

export async function clearStatsQueue(database: Database): Promise<void> {
  await database.execute("DELETE FROM stats_events")
  await resetBackoff(database, "stats_events")
}
