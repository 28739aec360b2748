import { createCrashQueue, MAX_QUEUED_REPORT_COUNT } from "core/telemetry/createCrashQueue"
import { createStatsRecorder } from "core/telemetry/createStatsRecorder"
import { INITIAL_BACKOFF_MS, RETENTION_MS } from "core/telemetry/deliveryPolicy"

import {
  countRows,
  createNativeCrash,
  createNativeCrashLog,
  createTelemetryPorts,
  rejectOnAbort,
  START_TIME,
} from "./telemetryPorts"

const crashEvent = { level: "fatal", exception: { values: [{ type: "TypeError" }] } }

let ports
let sendReport

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)
const countQueuedReports = () => countRows(ports.database, "crash_reports")

function createQueue(nativeCrashLog = createNativeCrashLog()) {
  return createCrashQueue({ ...ports, nativeCrashLog, release: "app@1.0.0", sendReport })
}

async function addCrashEvent(queue = createQueue()) {
  await queue.addEvent(crashEvent)
  await advanceTime(0)
}

beforeEach(async () => {
  ports = await createTelemetryPorts()
  jest.useFakeTimers({ now: START_TIME })
  sendReport = jest.fn().mockResolvedValue(200)
})

afterEach(() => jest.useRealTimers())

it("sends at the next start a report whose request never finished", async () => {
  sendReport.mockImplementationOnce(rejectOnAbort)
  await addCrashEvent()
  jest.clearAllTimers()
  await createQueue().start()
  expect(sendReport.mock.calls[1][0]).toEqual(sendReport.mock.calls[0][0])
})

it.each([408, 429, 503])("retries a report after status %i", async (status) => {
  sendReport.mockResolvedValueOnce(status)
  await addCrashEvent()
  await advanceTime(INITIAL_BACKOFF_MS)
  expect(sendReport).toHaveBeenCalledTimes(2)
})

it.each([200, 400, 413])("deletes a report after status %i", async (status) => {
  sendReport.mockResolvedValue(status)
  await addCrashEvent()
  expect(await countQueuedReports()).toBe(0)
})

it("drops a report that is over 7 days old without sending it", async () => {
  sendReport.mockResolvedValue(503)
  await addCrashEvent()
  jest.setSystemTime(START_TIME + RETENTION_MS + 1)
  await createQueue().start()
  expect(sendReport).toHaveBeenCalledTimes(1)
  expect(await countQueuedReports()).toBe(0)
})

it("refuses a report while the queue is full", async () => {
  sendReport.mockResolvedValue(503)
  const queue = createQueue()
  for (let index = 0; index <= MAX_QUEUED_REPORT_COUNT; index++) await addCrashEvent(queue)
  expect(await countQueuedReports()).toBe(MAX_QUEUED_REPORT_COUNT)
})

it("sends a Kotlin crash once over two starts", async () => {
  const nativeCrashLog = createNativeCrashLog(createNativeCrash(START_TIME))
  await createQueue(nativeCrashLog).start()
  await createQueue(nativeCrashLog).start()
  expect(sendReport.mock.calls.map(([report]) => report.platform)).toEqual(["java"])
})

it("counts the age of a Kotlin crash from when it occurred", async () => {
  await createQueue(createNativeCrashLog(createNativeCrash(START_TIME - RETENTION_MS - 1))).start()
  expect(sendReport).not.toHaveBeenCalled()
})

it("keeps the Kotlin crash file when the report cannot be stored", async () => {
  ports.openDatabase = () => Promise.reject(new Error("database or disk is full"))
  const nativeCrashLog = createNativeCrashLog(createNativeCrash(START_TIME))
  await createQueue(nativeCrashLog).start()
  expect(await nativeCrashLog.getCrash()).not.toBeNull()
})

describe("beside the statistics queue", () => {
  it("loses nothing when both use a new database at the same time", async () => {
    const sendBatch = jest.fn()
    const recorder = createStatsRecorder({ ...ports, statsEndpoint: { sendBatch } })
    void recorder.setEnabled(true)
    recorder.recordEvent("lock_started")
    await addCrashEvent()
    expect(sendBatch).toHaveBeenCalledTimes(1)
    expect(sendReport).toHaveBeenCalledTimes(1)
  })

  it("keeps its reports when statistics are disabled", async () => {
    sendReport.mockResolvedValue(503)
    await addCrashEvent()
    await createStatsRecorder({ ...ports, statsEndpoint: { sendBatch: jest.fn() } }).setEnabled(
      false
    )
    expect(await countQueuedReports()).toBe(1)
  })
})
