import type { Database } from "../ports/database"

/** The caller must be the only user of `database` until the returned promise settles. */
export async function runTransaction<T>(database: Database, task: () => Promise<T>): Promise<T> {
  try {
    await database.execute("BEGIN IMMEDIATE")
    const result = await task()
    await database.execute("COMMIT")
    return result
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it does on a full disk.
    await database.execute("ROLLBACK").catch(() => undefined)
    throw error
  }
}
