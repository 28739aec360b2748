import { spawnSync, type SpawnSyncReturns } from "node:child_process"

/** Git ignores it. */
export const OUTPUT_DIRECTORY = "build/android-check"

/** Throws only if the command cannot be started. */
export function spawnCommand(command: string, args: string[]): SpawnSyncReturns<string> {
  const result = spawnSync(command, args, { encoding: "utf8", maxBuffer: Infinity })
  if (result.error) throw new Error(`Cannot start ${command}: ${result.error.message}`)
  return result
}

/** Returns the standard output. Throws with both output streams unless the exit code is 0. */
export function runCommand(command: string, args: string[]): string {
  const { status, stdout, stderr } = spawnCommand(command, args)
  if (status !== 0) throw new Error(`${command} exited with code ${status}:\n${stdout}${stderr}`)
  return stdout
}
