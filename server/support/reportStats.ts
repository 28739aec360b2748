import { DatabaseError, Pool } from "pg"

import { countEventsByDay, type DailyEventCount } from "../database/statsQueries"
import { describeError } from "../describeError"

const UNDEFINED_TABLE_SQLSTATE = "42P01"

export async function readDailyCounts(databaseUrl: string): Promise<DailyEventCount[]> {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 })
  try {
    return await countEventsByDay(pool)
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
      throw new Error("DATABASE_URL has no statistics tables. `npm run server` creates them.")
    }
    throw new Error(`Cannot read the database at DATABASE_URL: ${describeError(error)}`)
  } finally {
    await pool.end()
  }
}

export function formatCountTable(counts: DailyEventCount[]): string {
  if (counts.length === 0) return "No events recorded."

  const rows = [{ day: "Day (UTC)", eventName: "Event", eventCount: "Count" }, ...counts]
  const nameWidth = rows.reduce((width, row) => Math.max(width, row.eventName.length), 0)
  return rows
    .map(({ day, eventName, eventCount }) =>
      [day.padEnd(10), eventName.padEnd(nameWidth), String(eventCount).padStart(8)].join("  ")
    )
    .join("\n")
}
