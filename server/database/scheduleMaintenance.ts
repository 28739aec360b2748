import type { FastifyBaseLogger } from "fastify"

import type { ServerDatabase } from "./connectDatabase"
import { deleteExpiredKeys } from "./statsQueries"
import { describeError } from "../describeError"

const MAINTENANCE_INTERVAL_MS = 24 * 60 * 60_000

/**
 * Migrates and deletes expired idempotency keys, at start-up and then daily. A failure does not
 * stop the server: it answers 503 until the database is reachable.
 */
export async function scheduleMaintenance(
  logger: FastifyBaseLogger,
  database: ServerDatabase
): Promise<void> {
  async function runMaintenance(): Promise<void> {
    try {
      await deleteExpiredKeys(await database.getPool())
    } catch (error) {
      logger.error(`Database maintenance failed: ${describeError(error)}`)
    }
  }

  await runMaintenance()
  setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS).unref()
}
