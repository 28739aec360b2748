import {
  countStoredEvents,
  getHealthStatus,
  postStats,
  setUpDatabasePerTest,
} from "./support/testServer"
import { queryDatabase } from "../../dev/server/temporaryDatabase"

const database = setUpDatabasePerTest()

// Documentation addresses, used only as header values.
const firstAddress = "203.0.113.7"
const secondAddress = "203.0.113.8"

async function getStatuses(environment, forwardedAddresses) {
  const server = await database.startServer({ RATE_LIMIT_PER_MINUTE: "1", ...environment })
  const statuses = []
  for (const address of forwardedAddresses) {
    statuses.push((await postStats(server.url, { "X-Forwarded-For": address })).status)
  }
  return statuses
}

describe("rate limit", () => {
  it("answers 429 with Retry-After above the limit and stores nothing more", async () => {
    const server = await database.startServer({ RATE_LIMIT_PER_MINUTE: "1" })
    await postStats(server.url)
    const response = await postStats(server.url)
    expect(response.status).toBe(429)
    expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0)
    expect(await countStoredEvents(database.getUrl())).toBe(1)
  })

  it("does not apply to /health", async () => {
    const server = await database.startServer({ RATE_LIMIT_PER_MINUTE: "1" })
    await getHealthStatus(server.url)
    expect(await getHealthStatus(server.url)).toBe(200)
  })

  it("counts each client behind a trusted proxy separately", async () => {
    const addresses = [firstAddress, secondAddress, firstAddress]
    expect(await getStatuses({ TRUSTED_PROXIES: "loopback" }, addresses)).toEqual([204, 204, 429])
  })

  it("ignores addresses that a client put before the trusted proxy's entry", async () => {
    const addresses = [firstAddress, `${secondAddress}, ${firstAddress}`]
    expect(await getStatuses({ TRUSTED_PROXIES: "loopback" }, addresses)).toEqual([204, 429])
  })

  it("counts one IPv6 /64 network as one client", async () => {
    const addresses = ["2001:db8::1", "2001:db8::2"]
    expect(await getStatuses({ TRUSTED_PROXIES: "loopback" }, addresses)).toEqual([204, 429])
  })

  it("ignores X-Forwarded-For without TRUSTED_PROXIES", async () => {
    expect(await getStatuses({}, [firstAddress, secondAddress])).toEqual([204, 429])
  })
})

describe("privacy", () => {
  it("logs no address for accepted, invalid, limited and unrouted requests", async () => {
    const environment = { TRUSTED_PROXIES: "loopback", RATE_LIMIT_PER_MINUTE: "2" }
    const server = await database.startServer(environment)
    const headers = { "X-Forwarded-For": firstAddress }
    await postStats(server.url, headers)
    await postStats(server.url, headers, "{")
    await postStats(server.url, headers)
    await fetch(`${server.url}/missing`, { headers })
    await server.stop()

    const requestLog = server.getLog().split(server.url)[1]
    expect(requestLog).toMatch(/"statusCode":400.*"statusCode":429/s)
    expect(requestLog).not.toMatch(/203\.0\.113|127\.0\.0/)
  })

  it("has no column for an address or a sender", async () => {
    await database.startServer()
    const rows = await queryDatabase(
      database.getUrl(),
      `SELECT table_name || '.' || column_name AS name FROM information_schema.columns
       WHERE table_schema = 'public' AND table_name <> 'migrations'`
    )
    expect(rows.map((row) => row.name).sort()).toEqual([
      "idempotency_keys.idempotency_key",
      "idempotency_keys.received_on",
      "stats_events.event_name",
      "stats_events.occurred_at",
    ])
  })
})
