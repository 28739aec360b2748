import type { FastifyBaseLogger } from "fastify"
import { Pool } from "pg"

import { applyMigrations } from "./applyMigrations"
import { describeError } from "../describeError"

// A request waits 9 s at most, so the app receives the 503 before its own 10 s timeout.
const CONNECTION_TIMEOUT_MS = 3000
/** Enforced by PostgreSQL, which frees the backend. */
const STATEMENT_TIMEOUT_MS = 5000
/** Enforced by the client, for a database that does not respond at all. */
const QUERY_TIMEOUT_MS = 6000
/** Concurrent commits share a disk flush. Three instances fit PostgreSQL's default limit of 100. */
const MAX_CONNECTION_COUNT = 32

export interface ServerDatabase {
  /** Applies pending migrations on first use, and again on each use until that has succeeded. */
  getPool(): Promise<Pool>
  close(): Promise<void>
}

export function connectDatabase(databaseUrl: string, logger: FastifyBaseLogger): ServerDatabase {
  const clientConfig = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  }
  const pool = new Pool({
    ...clientConfig,
    max: MAX_CONNECTION_COUNT,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  })
  pool.on("error", (error) => logger.warn(`Idle database connection lost: ${describeError(error)}`))
  let migration: Promise<void> | null = null

  return {
    async getPool() {
      migration ??= applyMigrations(clientConfig, logger).catch((error) => {
        migration = null
        throw error
      })
      await migration
      return pool
    },
    close: () => pool.end(),
  }
}
