import type { Pool } from "pg"

import type { StatsBatch } from "core/ports/statsEndpoint"

/** Far above the 7 days for which the app retries a batch. */
const KEY_RETENTION_DAYS = 30

export interface DailyEventCount {
  /** "YYYY-MM-DD" in UTC. */
  day: string
  eventName: string
  eventCount: number
}

/**
 * Stores the key and the events atomically, or nothing for a known key. A concurrent repeat waits
 * on the primary key until the first statement commits or rolls back.
 */
export async function insertBatch(pool: Pool, batch: StatsBatch): Promise<void> {
  await pool.query(
    `WITH new_key AS (
       INSERT INTO idempotency_keys (idempotency_key) VALUES ($1)
       ON CONFLICT DO NOTHING RETURNING 1
     )
     INSERT INTO stats_events (event_name, occurred_at)
     SELECT * FROM unnest($2::text[], $3::timestamptz[]) WHERE EXISTS (SELECT FROM new_key)`,
    [
      batch.idempotencyKey,
      batch.events.map((event) => event.eventName),
      batch.events.map((event) => event.timestamp),
    ]
  )
}

export async function deleteExpiredKeys(pool: Pool): Promise<void> {
  await pool.query("DELETE FROM idempotency_keys WHERE received_on < current_date - $1::integer", [
    KEY_RETENTION_DAYS,
  ])
}

export async function countEventsByDay(pool: Pool): Promise<DailyEventCount[]> {
  const { rows } = await pool.query<DailyEventCount>(
    `SELECT to_char(occurred_at AT TIME ZONE 'UTC', 'YYYY-MM-DD') AS "day",
            event_name AS "eventName",
            count(*)::integer AS "eventCount"
     FROM stats_events GROUP BY 1, 2 ORDER BY 1, 2`
  )
  return rows
}
