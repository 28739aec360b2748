import { once } from "node:events"
import { connect, createServer } from "node:net"

/** A loopback TCP proxy that makes PostgreSQL fail for one server without stopping it. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl)
  const sockets = new Set()
  let mode = "forwarding"

  const listener = createServer((clientSocket) => {
    if (mode === "disconnected") return clientSocket.destroy()
    const databaseSocket = connect(Number(target.port || 5432), target.hostname)
    clientSocket.pipe(databaseSocket)
    databaseSocket.on("data", (chunk) => mode === "forwarding" && clientSocket.write(chunk))
    for (const socket of [clientSocket, databaseSocket]) {
      sockets.add(socket)
      socket.on("error", () => undefined)
      socket.on("close", () => {
        sockets.delete(socket)
        clientSocket.destroy()
        databaseSocket.destroy()
      })
    }
  })
  await once(listener.listen(0, "127.0.0.1"), "listening")

  function dropConnections() {
    mode = "disconnected"
    for (const socket of sockets) socket.destroy()
  }

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${listener.address().port}`
  return {
    url: url.href,
    dropConnections,
    /** Statements still reach PostgreSQL and commit. */
    dropResponses: () => (mode = "droppingResponses"),
    restore: () => (mode = "forwarding"),
    async close() {
      dropConnections()
      await once(listener.close(), "close")
    },
  }
}
