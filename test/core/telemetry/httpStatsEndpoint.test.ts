import { createHttpStatsEndpoint } from "core/telemetry/httpStatsEndpoint"

import { startLoopbackEndpoint } from "./loopbackEndpoint"

const batch = {
  idempotencyKey: "key-1",
  events: [{ eventName: "lock_started", timestamp: "2026-03-02T09:00:00.000Z" }],
}

let endpoint

function sendBatch(urlPath = "", signal = new AbortController().signal) {
  return createHttpStatsEndpoint(`http://${endpoint.host}${urlPath}`).sendBatch(batch, signal)
}

beforeEach(async () => {
  endpoint = await startLoopbackEndpoint()
  endpoint.status = 204
})

afterEach(() => endpoint.close())

it("posts the events in the body and the idempotency key in a header", async () => {
  const [request] = await Promise.all([endpoint.waitForRequest(), sendBatch()])
  expect(JSON.parse(request.body)).toEqual({ events: batch.events })
  expect(request.headers["idempotency-key"]).toBe("key-1")
})

it.each([
  ["/", "/v1/stats"],
  ["/api", "/api/v1/stats"],
])("joins an apiUrl that ends in %s into %s", async (urlPath, expectedPath) => {
  const [request] = await Promise.all([endpoint.waitForRequest(), sendBatch(urlPath)])
  expect(request.url).toBe(expectedPath)
})

it.each([200, 400, 429, 503])("rejects on status %i", async (status) => {
  endpoint.status = status
  await expect(sendBatch()).rejects.toThrow(`received ${status}`)
})

it("rejects when the signal aborts", async () => {
  endpoint.status = null
  const controller = new AbortController()
  const result = sendBatch("", controller.signal)
  await endpoint.waitForRequest()
  controller.abort()
  await expect(result).rejects.toMatchObject({ name: "AbortError" })
})
