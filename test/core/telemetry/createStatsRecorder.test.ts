import { createStatsRecorder } from "core/telemetry/createStatsRecorder"
import {
  INITIAL_BACKOFF_MS,
  MAX_BACKOFF_MS,
  REQUEST_TIMEOUT_MS,
  RETENTION_MS,
} from "core/telemetry/deliveryPolicy"
import { MAX_QUEUED_EVENT_COUNT } from "core/telemetry/statsQueue"

import { countRows, createTelemetryPorts, rejectOnAbort, START_TIME } from "./telemetryPorts"

let ports
let sendBatch
let recorder

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)
const getSentBatches = () => sendBatch.mock.calls.map(([batch]) => batch)
const countQueuedEvents = () => countRows(ports.database, "stats_events")
const disconnectEndpoint = () => sendBatch.mockRejectedValue(new Error("Network request failed"))

async function startRecorder() {
  recorder = createStatsRecorder({ ...ports, statsEndpoint: { sendBatch } })
  await recorder.setEnabled(true)
  await advanceTime(0)
}

async function restartProcess() {
  // clearAllTimers also resets the fake clock.
  const now = Date.now()
  jest.clearAllTimers()
  jest.setSystemTime(now)
  await startRecorder()
}

async function recordEvents(eventCount, eventName = "lock_started") {
  for (let index = 0; index < eventCount; index++) recorder.recordEvent(eventName)
  await advanceTime(0)
}

beforeEach(async () => {
  ports = await createTelemetryPorts()
  jest.useFakeTimers({ now: START_TIME })
  sendBatch = jest.fn().mockResolvedValue(undefined)
  await startRecorder()
})

afterEach(() => jest.useRealTimers())

describe("sending", () => {
  it("sends only the name and the timestamp of an event", async () => {
    await recordEvents(1)
    expect(getSentBatches()[0].events).toEqual([
      { eventName: "lock_started", timestamp: "2026-03-02T09:00:00.000Z" },
    ])
  })

  it("sends batches of at most 100 events", async () => {
    await recordEvents(250)
    expect(getSentBatches().map((batch) => batch.events.length)).toEqual([100, 100, 50])
  })

  it("gives each batch its own idempotency key", async () => {
    await recordEvents(250)
    expect(new Set(getSentBatches().map((batch) => batch.idempotencyKey)).size).toBe(3)
  })

  it("deletes an acknowledged batch", async () => {
    await recordEvents(2)
    expect(await countQueuedEvents()).toBe(0)
  })

  it("holds no timer while the queue is empty", async () => {
    await recordEvents(1)
    expect(jest.getTimerCount()).toBe(0)
  })

  it("queues further events while a request is pending", async () => {
    sendBatch.mockImplementation(rejectOnAbort)
    await recordEvents(1)
    await recordEvents(1)
    expect(await countQueuedEvents()).toBe(2)
    expect(sendBatch).toHaveBeenCalledTimes(1)
  })
})

describe("retries", () => {
  it("aborts a request at the timeout and keeps its events", async () => {
    sendBatch.mockImplementation(rejectOnAbort)
    await recordEvents(1)
    await advanceTime(REQUEST_TIMEOUT_MS)
    expect(sendBatch.mock.calls[0][1].aborted).toBe(true)
    expect(await countQueuedEvents()).toBe(1)
  })

  it("doubles the backoff from 30 s up to one hour", async () => {
    const attemptTimes = []
    sendBatch.mockImplementation(async () => {
      attemptTimes.push(Date.now())
      throw new Error("Network request failed")
    })
    await recordEvents(1)
    await advanceTime(3.5 * MAX_BACKOFF_MS)
    const delaysInSeconds = attemptTimes.slice(1).map((time, i) => (time - attemptTimes[i]) / 1000)
    expect(delaysInSeconds).toEqual([30, 60, 120, 240, 480, 960, 1920, 3600, 3600])
  })

  it("repeats a batch unchanged when newer events are queued", async () => {
    sendBatch.mockRejectedValueOnce(new Error("Network request failed"))
    await recordEvents(1)
    await recordEvents(1, "lock_ended")
    await advanceTime(INITIAL_BACKOFF_MS)
    const [firstBatch, retriedBatch, nextBatch] = getSentBatches()
    expect(retriedBatch).toEqual(firstBatch)
    expect(nextBatch.events.map((event) => event.eventName)).toEqual(["lock_ended"])
  })

  it("reuses the idempotency key when the process ended during the request", async () => {
    sendBatch.mockImplementationOnce(rejectOnAbort)
    await recordEvents(1)
    await restartProcess()
    const [firstBatch, retriedBatch] = getSentBatches()
    expect(retriedBatch).toEqual(firstBatch)
  })

  it("keeps the backoff across a restart", async () => {
    disconnectEndpoint()
    await recordEvents(1)
    await restartProcess()
    await advanceTime(INITIAL_BACKOFF_MS - 1)
    expect(sendBatch).toHaveBeenCalledTimes(1)
    await advanceTime(1)
    expect(sendBatch).toHaveBeenCalledTimes(2)
  })

  it("resets the backoff after a delivery", async () => {
    sendBatch.mockRejectedValueOnce(new Error("Network request failed"))
    await recordEvents(1)
    await advanceTime(INITIAL_BACKOFF_MS)
    disconnectEndpoint()
    await recordEvents(1)
    await advanceTime(INITIAL_BACKOFF_MS)
    expect(sendBatch).toHaveBeenCalledTimes(4)
  })

  it("does not extend the backoff when the clock is set back", async () => {
    disconnectEndpoint()
    await recordEvents(1)
    jest.setSystemTime(START_TIME - 24 * 60 * 60_000)
    await advanceTime(INITIAL_BACKOFF_MS)
    expect(sendBatch).toHaveBeenCalledTimes(2)
  })
})

describe("limits", () => {
  it.each([
    ["keeps an event that is 7 days old", RETENTION_MS, 1],
    ["drops an event that is over 7 days old", RETENTION_MS + 1, 0],
    ["drops an event that is over 7 days in the future", -RETENTION_MS - 1, 0],
  ])("%s", async (_title, clockChangeMs, expectedCount) => {
    disconnectEndpoint()
    await recordEvents(1)
    jest.setSystemTime(START_TIME + clockChangeMs)
    await restartProcess()
    expect(await countQueuedEvents()).toBe(expectedCount)
  })

  it("stops retrying once every event has expired", async () => {
    disconnectEndpoint()
    await recordEvents(1)
    await advanceTime(RETENTION_MS + MAX_BACKOFF_MS)
    expect(jest.getTimerCount()).toBe(0)
  })

  it("refuses an event while the queue is full", async () => {
    await ports.database.execute(
      `WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids WHERE id < ?)
       INSERT INTO stats_events (event_name, occurred_at) SELECT 'lock_ended', ? FROM ids`,
      [MAX_QUEUED_EVENT_COUNT - 1, START_TIME]
    )
    disconnectEndpoint()
    await recordEvents(2)
    expect(await countQueuedEvents()).toBe(MAX_QUEUED_EVENT_COUNT)
  })
})

describe("while disabled", () => {
  it("starts disabled", async () => {
    recorder = createStatsRecorder({ ...ports, statsEndpoint: { sendBatch } })
    await recordEvents(1)
    expect(await countQueuedEvents()).toBe(0)
    expect(sendBatch).not.toHaveBeenCalled()
  })

  it("queues nothing without an endpoint", async () => {
    recorder = createStatsRecorder({ ...ports, statsEndpoint: null })
    await recorder.setEnabled(true)
    await recordEvents(1)
    expect(await countQueuedEvents()).toBe(0)
  })

  it("clears the queue and cancels the retry", async () => {
    disconnectEndpoint()
    await recordEvents(3)
    await recorder.setEnabled(false)
    expect(await countQueuedEvents()).toBe(0)
    expect(jest.getTimerCount()).toBe(0)
  })

  it("aborts the pending request", async () => {
    sendBatch.mockImplementation(rejectOnAbort)
    await recordEvents(1)
    await recorder.setEnabled(false)
    expect(sendBatch.mock.calls[0][1].aborted).toBe(true)
  })

  it("never sends an event recorded just before it was disabled and enabled again", async () => {
    recorder.recordEvent("lock_started")
    await Promise.all([recorder.setEnabled(false), recorder.setEnabled(true)])
    await advanceTime(MAX_BACKOFF_MS)
    expect(sendBatch).not.toHaveBeenCalled()
  })

  it("sends at once after it is enabled again", async () => {
    sendBatch.mockImplementationOnce(rejectOnAbort)
    await recordEvents(1)
    await recorder.setEnabled(false)
    await recorder.setEnabled(true)
    await recordEvents(1, "lock_ended")
    expect(getSentBatches()[1].events[0].eventName).toBe("lock_ended")
  })
})

describe("storage failures", () => {
  it("neither rejects nor holds a timer when the database cannot be opened", async () => {
    ports.openDatabase = () => Promise.reject(new Error("unable to open database file"))
    await startRecorder()
    await recordEvents(1)
    await expect(recorder.setEnabled(false)).resolves.toBeUndefined()
    expect(jest.getTimerCount()).toBe(0)
  })

  it("sends later events after a failed write", async () => {
    jest.spyOn(ports.database, "execute").mockRejectedValueOnce(new Error("disk I/O error"))
    await recordEvents(1)
    await recordEvents(1, "lock_ended")
    expect(getSentBatches()[0].events[0].eventName).toBe("lock_ended")
  })
})
