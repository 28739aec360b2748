import fc from "fast-check"
import { randomUUID } from "node:crypto"

import { countStoredEvents, postStats, setUpSharedServer, validEvent } from "./support/testServer"

const server = setUpSharedServer()
const postBody = (body, headers = {}) => postStats(server.getUrl(), headers, body)
const countEvents = () => countStoredEvents(server.getDatabaseUrl())
const createBody = (eventFields) => ({ events: [validEvent, { ...validEvent, ...eventFields }] })

describe("a valid batch", () => {
  it("is stored when the server answers 204", async () => {
    expect((await postBody({ events: [validEvent, validEvent] })).status).toBe(204)
    expect(await countEvents()).toBe(2)
  })

  it("may hold 500 events with the longest name", async () => {
    await postBody({ events: Array(500).fill({ ...validEvent, eventName: "a".repeat(64) }) })
    expect(await countEvents()).toBe(500)
  })

  it.each(["1970-01-01T00:00:00Z", "2026-03-02 14:30:00+05:30", "2099-12-31T23:59:59.123456Z"])(
    "may hold the timestamp %s",
    async (timestamp) => {
      expect((await postBody(createBody({ timestamp }))).status).toBe(204)
    }
  )
})

describe("idempotency", () => {
  it("counts a batch that is sent twice once", async () => {
    const headers = { "Idempotency-Key": randomUUID() }
    await postStats(server.getUrl(), headers)
    expect((await postStats(server.getUrl(), headers)).status).toBe(204)
    expect(await countEvents()).toBe(1)
  })

  it("counts a batch that is sent 20 times concurrently once", async () => {
    const headers = { "Idempotency-Key": randomUUID() }
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postStats(server.getUrl(), headers))
    )
    expect(responses.map((response) => response.status)).toEqual(Array(20).fill(204))
    expect(await countEvents()).toBe(1)
  })

  it("counts equal batches without a key separately", async () => {
    await postStats(server.getUrl())
    await postStats(server.getUrl())
    expect(await countEvents()).toBe(2)
  })

  it("does not store the key of a refused batch", async () => {
    const headers = { "Idempotency-Key": randomUUID() }
    await postBody(createBody({ timestamp: "0000-01-01T00:00:00Z" }), headers)
    await postStats(server.getUrl(), headers)
    expect(await countEvents()).toBe(1)
  })

  it("treats SQL in a key as text", async () => {
    await postStats(server.getUrl(), { "Idempotency-Key": "'); DROP TABLE stats_events; --" })
    expect(await countEvents()).toBe(1)
  })
})

describe("bad input", () => {
  it.each([
    ["malformed JSON", '{"events": [', 400, "not valid JSON"],
    ["an empty body", "", 400, "cannot be empty"],
    ["no events field", {}, 400, "required property 'events'"],
    ["no events", { events: [] }, 400, "fewer than 1 items"],
    ["501 events", { events: Array(501).fill(validEvent) }, 400, "more than 500 items"],
    ["a __proto__ field", { events: [validEvent], ["__proto__"]: {} }, 400, 'field "__proto__"'],
    ["an unknown field", { events: [validEvent], installId: "a" }, 400, 'field "installId"'],
    [
      "an unknown event field",
      createBody({ app: "a" }),
      400,
      'events/1 has the unknown field "app"',
    ],
    ["an upper-case name", createBody({ eventName: "Lock" }), 400, "events/1/eventName"],
    ["a name of 65 characters", createBody({ eventName: "a".repeat(65) }), 400, "eventName"],
    ["a name that is not a string", createBody({ eventName: true }), 400, "must be string"],
    ["a numeric timestamp", createBody({ timestamp: 1 }), 400, "timestamp must be string"],
    [
      "a timestamp without a zone",
      createBody({ timestamp: "2026-03-02T09:00:00" }),
      400,
      "ISO 8601",
    ],
    ["30 February", createBody({ timestamp: "2026-02-30T09:00:00Z" }), 400, "invalid timestamp"],
    ["year 0", createBody({ timestamp: "0000-01-01T00:00:00Z" }), 400, "invalid timestamp"],
    ["a body over 64 KiB", JSON.stringify(createBody({})).padEnd(65_537), 413, "too large"],
  ])("refuses %s, names the cause and stores nothing", async (_title, body, status, cause) => {
    expect(await postBody(body)).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    })
    expect(await countEvents()).toBe(0)
  })

  it("refuses a content type other than JSON", async () => {
    expect((await postStats(server.getUrl(), { "Content-Type": "text/plain" })).status).toBe(415)
  })

  it("refuses an idempotency key over 128 characters", async () => {
    const response = await postStats(server.getUrl(), { "Idempotency-Key": "k".repeat(129) })
    expect(response.body.message).toContain("headers/idempotency-key")
  })
})

describe("fuzzed bodies", () => {
  const timestamp = fc.oneof(
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    fc.stringMatching(
      /^[0-9]{4}-0[0-9]-[0-3][0-9][Tt \t\u00a0][0-2][0-9]:[0-6][0-9]:[0-6][0-9](\.[0-9]{1,30})?([Zz]|[+-][0-2][0-9](:?[0-6][0-9])?)$/
    ),
    fc.constant(validEvent.timestamp)
  )
  const eventName = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.stringMatching(/^[a-z][a-z_]{0,70}$/)
  )
  const event = fc.oneof(
    { arbitrary: fc.record({ eventName, timestamp }), weight: 9 },
    { arbitrary: fc.jsonValue(), weight: 1 }
  )
  const validJson = JSON.stringify({ events: [validEvent] })
  const mutatedJson = fc
    .tuple(fc.nat(validJson.length), fc.string({ unit: "binary-ascii", maxLength: 2 }))
    .map(([index, text]) => validJson.slice(0, index) + text + validJson.slice(index + 1))
  const body = fc.oneof(
    { arbitrary: fc.array(event, { maxLength: 2 }).map((events) => ({ events })), weight: 4 },
    { arbitrary: mutatedJson, weight: 2 },
    { arbitrary: fc.json(), weight: 1 },
    { arbitrary: fc.uint8Array(), weight: 1 }
  )

  it("stores exactly the acknowledged events and answers 400 to the rest", async () => {
    let acknowledgedCount = 0
    await fc.assert(
      fc.asyncProperty(body, async (value) => {
        const { status } = await postBody(value)
        expect([204, 400]).toContain(status)
        if (status === 204) {
          acknowledgedCount += (typeof value === "string" ? JSON.parse(value) : value).events.length
        }
      }),
      { seed: 20_260_302, numRuns: 1500 }
    )
    expect(acknowledgedCount).toBeGreaterThan(0)
    expect(await countEvents()).toBe(acknowledgedCount)
  })
})
