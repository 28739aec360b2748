import { randomUUID } from "node:crypto"
import { Agent, request } from "node:http"
import { setTimeout as sleep } from "node:timers/promises"

import type { StatsBatch } from "core/ports/statsEndpoint"
import { createTaskQueue } from "core/storage/taskQueue"

import { queryDatabase } from "./temporaryDatabase"

export const CONNECTION_COUNT = 32
export const EVENTS_PER_BATCH = 100
const RETRY_DELAY_MS = 50
const MAX_ATTEMPT_COUNT = 600

/** Each batch has an event name of its own, so the stored rows can be counted per batch. */
export function createBatches(batchCount: number): StatsBatch[] {
  return Array.from({ length: batchCount }, () => {
    const idempotencyKey = randomUUID()
    const event = {
      eventName: `load_${idempotencyKey.slice(-12)}`,
      timestamp: new Date().toISOString(),
    }
    return { idempotencyKey, events: Array(EVENTS_PER_BATCH).fill(event) }
  })
}

/** Calls `sendBatch` for every batch, CONNECTION_COUNT calls at a time. */
export async function sendConcurrently(
  batches: StatsBatch[],
  sendBatch: (batch: StatsBatch, batchIndex: number) => Promise<void>
): Promise<void> {
  const sharedIterator = batches.entries()
  const senders = Array.from({ length: CONNECTION_COUNT }, async () => {
    for (const [batchIndex, batch] of sharedIterator) await sendBatch(batch, batchIndex)
  })
  await Promise.all(senders)
}

/** Resolves to whether the server acknowledged the batch. */
function postBatch(serverUrl: string, batch: StatsBatch, agent: Agent): Promise<boolean> {
  const headers = { "Content-Type": "application/json", "Idempotency-Key": batch.idempotencyKey }
  return new Promise((resolve) => {
    request(`${serverUrl}/v1/stats`, { method: "POST", headers, agent }, (response) => {
      response.resume()
      resolve(response.statusCode === 204)
    })
      .on("error", () => resolve(false))
      .end(JSON.stringify({ events: batch.events }))
  })
}

/**
 * Posts each batch until it is acknowledged and never afterwards, as the app does. The faults run
 * in order, evenly spaced, while the other connections keep posting.
 */
export async function postBatches(
  getServerUrl: () => string,
  batches: StatsBatch[],
  faults: (() => Promise<void>)[] = []
): Promise<{ retryCount: number }> {
  const agent = new Agent({ keepAlive: true, maxSockets: CONNECTION_COUNT })
  const faultSpacing = Math.ceil(batches.length / (faults.length + 1))
  const faultsByBatchIndex = new Map(
    faults.map((fault, index) => [(index + 1) * faultSpacing, fault])
  )
  const enqueueFault = createTaskQueue()
  let retryCount = 0

  try {
    await sendConcurrently(batches, async (batch, batchIndex) => {
      const fault = faultsByBatchIndex.get(batchIndex)
      if (fault) await enqueueFault(fault)
      for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
        if (await postBatch(getServerUrl(), batch, agent)) return
        retryCount++
        await sleep(RETRY_DELAY_MS)
      }
      throw new Error(`Batch ${batchIndex} was not acknowledged in ${MAX_ATTEMPT_COUNT} attempts`)
    })
  } finally {
    agent.destroy()
  }
  return { retryCount }
}

/** Compares the stored rows with `batches`, all of which have been acknowledged. */
export async function countStorageErrors(
  databaseUrl: string,
  batches: StatsBatch[]
): Promise<{ lostEventCount: number; duplicateEventCount: number }> {
  const rows = await queryDatabase<{ event_name: string; row_count: number }>(
    databaseUrl,
    "SELECT event_name, count(*)::integer AS row_count FROM stats_events GROUP BY 1"
  )
  const rowCounts = new Map(rows.map((row) => [row.event_name, row.row_count]))
  const errors = { lostEventCount: 0, duplicateEventCount: 0 }
  for (const { events } of batches) {
    const surplusCount = (rowCounts.get(events[0].eventName) ?? 0) - events.length
    errors.lostEventCount += Math.max(-surplusCount, 0)
    errors.duplicateEventCount += Math.max(surplusCount, 0)
  }
  return errors
}
