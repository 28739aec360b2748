import { execFile } from "node:child_process"

export function runSupportCommand(commandArguments, environment = {}) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ["--import", "tsx", "server/support/main.ts", ...commandArguments],
      { env: { PATH: process.env.PATH, ...environment } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr })
    )
  })
}
