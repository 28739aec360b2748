import { open } from "@op-engineering/op-sqlite"

import type { Database, DatabaseName, OpenDatabase, SqlRow } from "core/ports/database"

/** Screens show a storage failure without its cause. SQLite's messages hold no bound values. */
async function runLoggingFailure<T>(name: DatabaseName, task: () => Promise<T>): Promise<T> {
  try {
    return await task()
  } catch (error) {
    console.warn(`Database "${name}" failed: ${String(error)}`)
    throw error
  }
}

function openConnection(name: DatabaseName): Database {
  const connection = open({ name: `${name}.db` })
  return {
    // The schemas have no BLOB column, so every value in a row is a SqlValue.
    execute: (sql, parameters) =>
      runLoggingFailure(
        name,
        async () => (await connection.execute(sql, parameters)).rows as SqlRow[]
      ),
  }
}

/** Only an open connection is cached, so the call after a failure opens the same file again. */
export function createDatabaseOpener(): OpenDatabase {
  const databases: Partial<Record<DatabaseName, Database>> = {}
  return (name) => runLoggingFailure(name, async () => (databases[name] ??= openConnection(name)))
}
