import { CommandError } from "../commandError"

/** Rejects with a CommandError if `task` fails. */
export async function runStorageTask<T>(task: () => Promise<T>): Promise<T> {
  try {
    return await task()
  } catch (cause) {
    if (cause instanceof CommandError) throw cause
    const isDiskFull = /disk is full|SQLITE_FULL|ENOSPC/i.test(String(cause))
    throw new CommandError(isDiskFull ? "storageFull" : "storageFailure", String(cause), { cause })
  }
}
