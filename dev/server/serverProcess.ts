import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"

export interface ServerProcess {
  url: string
  /** Everything written to stdout and stderr so far. */
  getLog(): string
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>
}

/** Runs server/main.ts on a free loopback port. Rejects with the log if it exits instead. */
export function startServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    env: { PATH: process.env.PATH, PORT: "0", RATE_LIMIT_PER_MINUTE: "1000000", ...environment },
  })
  const exit = once(child, "close")
  const logLines: string[] = []
  const getLog = (): string => logLines.join("\n")

  async function stopServer(): Promise<number | null> {
    child.kill("SIGTERM")
    const [exitCode] = await exit
    return exitCode
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stderr).on("line", (line) => logLines.push(line))
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line)
      const url = /Server listening at (http:[^"]+)/.exec(line)?.[1]
      if (url) resolve({ url, getLog, stop: stopServer })
    })
    exit.then(([code]) => reject(new Error(`Server exited with ${code}: ${getLog()}`)), reject)
  })
}
