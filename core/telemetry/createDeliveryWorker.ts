import {
  deleteExpiredRows,
  getRemainingBackoffMs,
  increaseBackoff,
  type QueueTableName,
  REQUEST_TIMEOUT_MS,
  resetBackoff,
} from "./deliveryPolicy"
import { ignoreTelemetryFailure, runTelemetryTask } from "./telemetryDatabase"
import type { Clock } from "../ports/clock"
import type { Database, OpenDatabase } from "../ports/database"
import { createTaskQueue } from "../storage/taskQueue"

export interface DeliveryWorkerOptions<Payload> {
  openDatabase: OpenDatabase
  clock: Clock
  tableName: QueueTableName
  /** The oldest undelivered payload. null when the table is empty. */
  getNextPayload(database: Database): Promise<Payload | null>
  deletePayload(database: Database, payload: Payload): Promise<void>
  /** Rejects unless the payload was delivered, and when `signal` aborts. */
  sendPayload(payload: Payload, signal: AbortSignal): Promise<void>
}

export interface DeliveryWorker {
  /** Resolves once the table is empty or a retry is scheduled. Never rejects. */
  flushQueue(): Promise<void>
  /** Aborts the current request and cancels the retry. A stopped worker never sends again. */
  stopDelivery(): void
}

/** Sends the rows of one table, one request at a time. Only a pending retry holds a timer. */
export function createDeliveryWorker<Payload>(
  options: DeliveryWorkerOptions<Payload>
): DeliveryWorker {
  const { openDatabase, clock, tableName, getNextPayload, deletePayload, sendPayload } = options
  const enqueueFlush = createTaskQueue()
  let isStopped = false
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let requestController: AbortController | undefined

  function prepareAttempt(): Promise<{ payload: Payload | null; backoffMs: number }> {
    return runTelemetryTask(openDatabase, async (database) => {
      const now = clock.getNow()
      await deleteExpiredRows(database, tableName, now)
      return {
        payload: await getNextPayload(database),
        backoffMs: await getRemainingBackoffMs(database, tableName, now),
      }
    })
  }

  /** Resolves to whether the payload was delivered. */
  async function sendWithTimeout(payload: Payload): Promise<boolean> {
    const controller = new AbortController()
    const timeoutTimer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
    requestController = controller
    try {
      await sendPayload(payload, controller.signal)
      return true
    } catch {
      return false
    } finally {
      clearTimeout(timeoutTimer)
    }
  }

  function storeOutcome(payload: Payload, isDelivered: boolean): Promise<void> {
    return runTelemetryTask(openDatabase, async (database) => {
      if (!isDelivered) return increaseBackoff(database, tableName, clock.getNow())
      await deletePayload(database, payload)
      await resetBackoff(database, tableName)
    })
  }

  async function sendDuePayloads(): Promise<void> {
    clearTimeout(retryTimer)
    while (!isStopped) {
      const { payload, backoffMs } = await prepareAttempt()
      if (isStopped || payload === null) return
      if (backoffMs > 0) {
        retryTimer = setTimeout(flushQueue, backoffMs)
        return
      }
      const isDelivered = await sendWithTimeout(payload)
      if (!isStopped) await storeOutcome(payload, isDelivered)
    }
  }

  function flushQueue(): Promise<void> {
    return enqueueFlush(sendDuePayloads).catch(ignoreTelemetryFailure)
  }

  function stopDelivery(): void {
    isStopped = true
    clearTimeout(retryTimer)
    requestController?.abort()
  }

  return { flushQueue, stopDelivery }
}
