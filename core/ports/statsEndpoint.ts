export interface StatsEvent {
  eventName: string
  /** ISO 8601. */
  timestamp: string
}

export interface StatsBatch {
  idempotencyKey: string
  events: StatsEvent[]
}

export interface StatsEndpoint {
  /** Resolves once the server has stored the batch. Rejects otherwise, and when `signal` aborts. */
  sendBatch(batch: StatsBatch, signal: AbortSignal): Promise<void>
}
