import { open } from "@op-engineering/op-sqlite"

import type { Database, DatabaseName, OpenDatabase, SqlRow } from "core/ports/database"

function openConnection(name: DatabaseName): Database {
  const connection = open({ name: `${name}.db` })
  return {
    // The schemas have no BLOB column, so every value in a row is a SqlValue.
    execute: async (sql, parameters) =>
      (await connection.execute(sql, parameters)).rows as SqlRow[],
  }
}

/** Only an open connection is cached, so the call after a failure opens the same file again. */
export function createDatabaseOpener(): OpenDatabase {
  const databases: Partial<Record<DatabaseName, Database>> = {}
  return async (name) => (databases[name] ??= openConnection(name))
}
