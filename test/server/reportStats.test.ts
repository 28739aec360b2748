import { createStatsRecorder } from "core/telemetry/createStatsRecorder"
import { createHttpStatsEndpoint } from "core/telemetry/httpStatsEndpoint"

import { startDatabaseProxy } from "./support/databaseProxy"
import { runSupportCommand } from "./support/runSupportCommand"
import { countStoredEvents, postStats, setUpDatabasePerTest } from "./support/testServer"
import { waitUntil } from "./support/waitUntil"
import { createTelemetryPorts, START_TIME } from "../core/telemetry/telemetryPorts"

const database = setUpDatabasePerTest()

function reportStats(options = [], databaseUrl = database.getUrl()) {
  return runSupportCommand(["report-stats", ...options], { DATABASE_URL: databaseUrl })
}

it("shows an event that the app's recorder sent", async () => {
  const server = await database.startServer()
  const recorder = createStatsRecorder({
    ...(await createTelemetryPorts()),
    clock: { getNow: () => START_TIME },
    statsEndpoint: createHttpStatsEndpoint(server.url),
  })
  await recorder.setEnabled(true)
  recorder.recordEvent("lock_started")
  await waitUntil(async () => (await countStoredEvents(database.getUrl())) > 0)
  await recorder.setEnabled(false)

  expect(JSON.parse((await reportStats(["--json"])).stdout)).toEqual([
    { day: "2026-03-02", eventName: "lock_started", eventCount: 1 },
  ])
})

it("prints a table by UTC day, whatever the database's time zone", async () => {
  const server = await database.startServer()
  const events = [
    { eventName: "lock_started", timestamp: "2026-03-02T23:59:59Z" },
    { eventName: "lock_started", timestamp: "2026-03-03T01:00:00+02:00" },
    { eventName: "lock_ended", timestamp: "2026-03-03T00:00:00Z" },
  ]
  await postStats(server.url, {}, { events })

  const databaseUrl = new URL(database.getUrl())
  databaseUrl.searchParams.set("options", "-c timezone=Asia/Tokyo")
  expect((await reportStats([], databaseUrl.href)).stdout.trimEnd().split("\n")).toEqual([
    "Day (UTC)   Event            Count",
    "2026-03-02  lock_started         2",
    "2026-03-03  lock_ended           1",
  ])
})

it("says so when there are no events", async () => {
  await database.startServer()
  expect((await reportStats()).stdout).toBe("No events recorded.\n")
})

it("fails with the cause when the server has never run", async () => {
  expect(await reportStats()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("no statistics tables"),
  })
})

it("fails with the cause when the database is unreachable", async () => {
  const proxy = await startDatabaseProxy(database.getUrl())
  proxy.dropConnections()
  const result = await reportStats([], proxy.url)
  await proxy.close()
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("Cannot read the database at DATABASE_URL"),
  })
})
