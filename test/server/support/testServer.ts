import { startServerProcess } from "../../../dev/server/serverProcess"
import { createTemporaryDatabase, queryDatabase } from "../../../dev/server/temporaryDatabase"

export const validEvent = { eventName: "lock_started", timestamp: "2026-03-02T09:00:00.000Z" }

/** Gives each test of the file an empty database, and stops the servers that it started. */
export function setUpDatabasePerTest() {
  let database
  let servers

  beforeEach(async () => {
    servers = []
    database = await createTemporaryDatabase()
  })

  afterEach(async () => {
    await Promise.all(servers.map((server) => server.stop()))
    await database?.drop()
  })

  return {
    getUrl: () => database.url,
    async startServer(environment = {}) {
      const server = await startServerProcess({ DATABASE_URL: database.url, ...environment })
      servers.push(server)
      return server
    },
  }
}

/** Starts one server and one database for all the tests of the file. */
export function setUpSharedServer(environment = {}) {
  let database
  let server

  beforeAll(async () => {
    database = await createTemporaryDatabase()
    server = await startServerProcess({ DATABASE_URL: database.url, ...environment })
  })

  afterEach(() => database && queryDatabase(database.url, "DELETE FROM stats_events"))

  afterAll(async () => {
    await server?.stop()
    await database?.drop()
  })

  return { getUrl: () => server.url, getDatabaseUrl: () => database.url }
}

/** A string or a byte array is sent as it is, and any other `body` as JSON. */
export async function postJson(url, body, headers = {}) {
  const isEncoded = typeof body === "string" || ArrayBuffer.isView(body)
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: isEncoded ? body : JSON.stringify(body),
  })
  const text = await response.text()
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) }
}

export function postStats(serverUrl, headers = {}, body = { events: [validEvent] }) {
  return postJson(`${serverUrl}/v1/stats`, body, headers)
}

export async function getHealthStatus(serverUrl) {
  return (await fetch(`${serverUrl}/health`)).status
}

export async function countStoredEvents(databaseUrl) {
  const [row] = await queryDatabase(databaseUrl, "SELECT count(*) FROM stats_events")
  return Number(row.count)
}
