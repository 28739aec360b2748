import type { FastifyBaseLogger } from "fastify"
import { Pool } from "pg"

import { applyMigrations } from "./applyMigrations"
import { describeError } from "../describeError"

// Their sum is below the app's 10 s request timeout, so the app receives the 503.
const CONNECTION_TIMEOUT_MS = 3000
const QUERY_TIMEOUT_MS = 5000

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
  const pool = new Pool({ ...clientConfig, query_timeout: QUERY_TIMEOUT_MS })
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
