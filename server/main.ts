import { closeOnSignal } from "./closeOnSignal"
import { readServerConfig } from "./config"
import { createServer } from "./createServer"
import { describeError } from "./describeError"

async function startServer(): Promise<void> {
  const config = readServerConfig()
  const server = await createServer(config)
  closeOnSignal(server)
  await server.listen({ host: config.host, port: config.port })
}

startServer().catch((error) => {
  console.error(`error: ${describeError(error)}`)
  process.exit(1)
})
