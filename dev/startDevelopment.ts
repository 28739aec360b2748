import { concurrently, type ConcurrentlyCommandInput } from "concurrently"

import { TEST_REFILL_PUBLIC_KEY } from "./signing/testRefillKey"

const previewUrl = `http://localhost:${process.env.PREVIEW_PORT ?? 5173}`
const serverUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`
const hasServer = Boolean(process.env.DATABASE_URL)

const commands: ConcurrentlyCommandInput[] = [
  { name: "metro", command: "react-native start --no-interactive" },
  {
    name: "preview",
    command: "npm run -s preview",
    env: hasServer ? { PREVIEW_SERVER_URL: serverUrl } : {},
  },
]

if (hasServer) {
  const env = { REFILL_PUBLIC_KEY: process.env.REFILL_PUBLIC_KEY ?? TEST_REFILL_PUBLIC_KEY }
  commands.push({ name: "server", command: "npm run -s server", env })
}

console.log(`
Preview  Open ${previewUrl} in a browser.
Phone    With a phone or an emulator connected, run "npm run android" in another terminal.
Server   ${hasServer ? serverUrl : "Not started, since DATABASE_URL is not set. The preview logs statistics instead."}

Ctrl-C stops everything.
`)

concurrently(commands, { prefixColors: ["auto"], killOthersOn: ["failure"] }).result.catch(() => {
  process.exitCode = 1
})
