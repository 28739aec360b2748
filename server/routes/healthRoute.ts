import type { FastifyInstance } from "fastify"

import type { ServerDatabase } from "../database/connectDatabase"
import { reportDatabaseFailure } from "../httpError"

export function addHealthRoute(server: FastifyInstance, database: ServerDatabase): void {
  server.get("/health", { config: { rateLimit: false } }, async (request) => {
    try {
      const pool = await database.getPool()
      await pool.query("SELECT 1")
    } catch (error) {
      throw reportDatabaseFailure(error, request.log)
    }
    return { status: "ok" }
  })
}
