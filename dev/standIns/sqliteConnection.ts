import type { Database as SqliteConnection } from "@sqlite.org/sqlite-wasm"

import type { Database, SqlRow } from "core/ports/database"

export function wrapConnection(connection: SqliteConnection): Database {
  return {
    execute: async (sql, parameters = []) => {
      // sqlite-wasm refuses a binding, even an empty one, for a statement without parameters.
      const rows = connection.selectObjects(sql, parameters.length > 0 ? parameters : undefined)
      // sqlite-wasm's rows have no prototype, unlike op-sqlite's.
      return rows.map((row) => ({ ...row }) as SqlRow)
    },
  }
}
