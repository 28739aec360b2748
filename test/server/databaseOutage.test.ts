import { setTimeout as sleep } from "node:timers/promises"

import { startDatabaseProxy } from "./support/databaseProxy"
import {
  countStoredEvents,
  getHealthStatus,
  postStats,
  setUpDatabasePerTest,
} from "./support/testServer"
import { waitUntil } from "./support/waitUntil"
import { countStorageErrors, createBatches, postBatches } from "../../dev/server/statsLoad"

const database = setUpDatabasePerTest()
let proxy

const startServer = () => database.startServer({ DATABASE_URL: proxy.url })

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.getUrl())
})

afterEach(() => proxy?.close())

it("answers 503 without naming the database while it is down", async () => {
  const server = await startServer()
  proxy.dropConnections()
  expect(await getHealthStatus(server.url)).toBe(503)
  expect(await postStats(server.url)).toMatchObject({
    status: 503,
    body: { message: "The database is unavailable" },
  })
})

it("recovers without a restart", async () => {
  const server = await startServer()
  proxy.dropConnections()
  await postStats(server.url)
  proxy.restore()
  expect((await postStats(server.url)).status).toBe(204)
})

it("migrates once the database appears, if it was down at start-up", async () => {
  proxy.dropConnections()
  const server = await startServer()
  proxy.restore()
  expect((await postStats(server.url)).status).toBe(204)
})

it("answers 503 when the database stops responding", async () => {
  const server = await startServer()
  proxy.dropResponses()
  expect((await postStats(server.url)).status).toBe(503)
})

it("counts once a batch that committed but was answered with 503", async () => {
  const server = await startServer()
  const headers = { "Idempotency-Key": "batch-1" }
  proxy.dropResponses()
  const firstResponse = postStats(server.url, headers)
  await waitUntil(async () => (await countStoredEvents(database.getUrl())) === 1)
  proxy.dropConnections()
  expect((await firstResponse).status).toBe(503)

  proxy.restore()
  expect((await postStats(server.url, headers)).status).toBe(204)
  expect(await countStoredEvents(database.getUrl())).toBe(1)
})

it("loses and repeats nothing under load across lost connections and SIGTERM", async () => {
  let server = await startServer()
  async function interruptDatabase() {
    proxy.dropConnections()
    await sleep(200)
    proxy.restore()
  }
  async function restartServer() {
    await server.stop()
    server = await startServer()
  }

  const batches = createBatches(600)
  const faults = [interruptDatabase, restartServer, interruptDatabase]
  const { retryCount } = await postBatches(() => server.url, batches, faults)
  expect(retryCount).toBeGreaterThan(0)
  expect(await countStorageErrors(database.getUrl(), batches)).toEqual({
    lostEventCount: 0,
    duplicateEventCount: 0,
  })
})
