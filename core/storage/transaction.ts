import type { Database } from "../ports/database"

/** The caller must be the only user of `database` until the returned promise settles. */
export async function runTransaction<T>(database: Database, task: () => Promise<T>): Promise<T> {
  try {
    await database.execute("BEGIN IMMEDIATE")
    const result = await task()
    await database.execute("COMMIT")
    return result
  } catch (error) {
    await rollBackTransaction(database)
    throw error
  }
}

/** Does nothing without an open transaction: SQLite rolls back by itself on a full disk. */
export async function rollBackTransaction(database: Database): Promise<void> {
  await database.execute("ROLLBACK").catch(() => undefined)
}
