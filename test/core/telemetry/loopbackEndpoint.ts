import { once } from "node:events"
import { createServer } from "node:http"
import { text } from "node:stream/consumers"

/** An HTTP server that records each request and answers with `status`, or never if that is null. */
export async function startLoopbackEndpoint() {
  const server = createServer(async (request, response) => {
    const { url, headers } = request
    server.emit("requestRead", { url, headers, body: await text(request) })
    if (endpoint.status !== null) response.writeHead(endpoint.status).end()
  })
  await once(server.listen(0, "127.0.0.1"), "listening")

  const endpoint = {
    host: `127.0.0.1:${server.address().port}`,
    status: 200,
    waitForRequest: async () => (await once(server, "requestRead"))[0],
    async close() {
      server.closeAllConnections()
      await once(server.close(), "close")
    },
  }
  return endpoint
}
