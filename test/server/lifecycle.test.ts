import { Client } from "pg"

import { getHealthStatus, postStats, setUpDatabasePerTest } from "./support/testServer"
import { waitUntil } from "./support/waitUntil"
import { queryDatabase } from "../../dev/server/temporaryDatabase"

const database = setUpDatabasePerTest()

it.each([
  ["DATABASE_URL", ""],
  ["DATABASE_URL", "localhost:5432"],
  ["PORT", "http"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["REFILL_PUBLIC_KEY", "abc"],
])("exits and names %s when it is %j", async (name, value) => {
  await expect(database.startServer({ [name]: value })).rejects.toThrow(
    `exited with 1: error: ${name} must be`
  )
})

it("migrates without an error when two instances start together", async () => {
  const servers = await Promise.all([database.startServer(), database.startServer()])
  for (const server of servers) {
    expect(server.getLog()).not.toContain("failed")
    expect(await getHealthStatus(server.url)).toBe(200)
  }
})

it("deletes idempotency keys that are over 30 days old at start-up", async () => {
  await database.startServer()
  await queryDatabase(
    database.getUrl(),
    "INSERT INTO idempotency_keys VALUES ('recent', current_date - 29), ('expired', current_date - 31)"
  )
  await database.startServer()
  const rows = await queryDatabase(database.getUrl(), "SELECT * FROM idempotency_keys")
  expect(rows.map((row) => row.idempotency_key)).toEqual(["recent"])
})

it("finishes a pending request after SIGTERM, closes its connection and exits with 0", async () => {
  const server = await database.startServer()
  const lockHolder = new Client(database.getUrl())
  await lockHolder.connect()
  await lockHolder.query("BEGIN; LOCK TABLE stats_events")
  const pendingResponse = postStats(server.url)
  const waitingLockQuery =
    "SELECT FROM pg_locks WHERE relation = 'stats_events'::regclass AND NOT granted"
  await waitUntil(async () => (await lockHolder.query(waitingLockQuery)).rowCount > 0)

  const exitCode = server.stop()
  await waitUntil(() => server.getLog().includes("shutting down"))
  await lockHolder.end()

  const response = await pendingResponse
  expect(response.status).toBe(204)
  expect(response.headers.get("Connection")).toBe("close")
  expect(await exitCode).toBe(0)
})
