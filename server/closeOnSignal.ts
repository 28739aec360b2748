import type { FastifyInstance } from "fastify"

const SHUTDOWN_TIMEOUT_MS = 10_000

/** On SIGTERM or SIGINT, refuses new requests and finishes current ones, so the process exits. */
export function closeOnSignal(server: FastifyInstance): void {
  let isClosing = false

  // close() waits for every connection, and a client keeps an answered one open unless told.
  server.addHook("onSend", async (_request, reply) => {
    if (isClosing) reply.header("Connection", "close")
  })

  async function closeServer(signal: NodeJS.Signals): Promise<void> {
    if (isClosing) return
    isClosing = true
    server.log.info(`Received ${signal}, shutting down`)
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref()
    await server.close()
  }

  process.on("SIGTERM", closeServer)
  process.on("SIGINT", closeServer)
}
