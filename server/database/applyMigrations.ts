import type { FastifyBaseLogger } from "fastify"
import { runner } from "node-pg-migrate"
import path from "node:path"
import { Client, type ClientConfig } from "pg"

/** Instances that start together take turns on node-pg-migrate's advisory lock. */
export async function applyMigrations(
  clientConfig: ClientConfig,
  logger: FastifyBaseLogger
): Promise<void> {
  const client = new Client(clientConfig)
  // A lost connection also rejects the current query. Without a listener it would end the process.
  client.on("error", () => undefined)
  try {
    await client.connect()
    await runner({
      dbClient: client,
      dir: path.join(__dirname, "../migrations"),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      logger,
    })
  } finally {
    await client.end()
  }
}
