import type { StatsEndpoint } from "../ports/statsEndpoint"

/** `apiUrl` is the server's base URL, with or without a path prefix and a trailing slash. */
export function createHttpStatsEndpoint(apiUrl: string): StatsEndpoint {
  const statsUrl = `${apiUrl.replace(/\/+$/, "")}/v1/stats`

  return {
    async sendBatch({ idempotencyKey, events }, signal) {
      const response = await fetch(statsUrl, {
        method: "POST",
        headers: { "Content-Type": "application/json", "Idempotency-Key": idempotencyKey },
        body: JSON.stringify({ events }),
        credentials: "omit",
        signal,
      })
      // Only 204 acknowledges a batch: a captive portal answers 200 without storing it.
      if (response.status !== 204) {
        throw new Error(`POST /v1/stats status must be 204, received ${response.status}`)
      }
    },
  }
}
