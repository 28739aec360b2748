import { base64 } from "@scure/base"
import type { Database as SqliteConnection, Sqlite3Static } from "@sqlite.org/sqlite-wasm"

import type { Database, DatabaseName, OpenDatabase } from "core/ports/database"

import { wrapConnection } from "./sqliteConnection"
import type { ProcessContext } from "../simulator/appProcess"
import type { Phone } from "../simulator/phone"

const WRITE_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE|DELETE|CREATE|ALTER|DROP)\b/i

/**
 * Each process works on an in-memory copy of a file and writes it back after every commit, so
 * killing the process loses exactly its open transaction.
 */
export function createDatabaseOpener(
  sqlite: Sqlite3Static,
  phone: Phone,
  context: ProcessContext
): OpenDatabase {
  const databasesByName = new Map<DatabaseName, Database>()

  function openConnection(name: DatabaseName): Database {
    const connection = loadFile(sqlite, phone.storage.getValue().databaseFiles[name])
    const database = wrapConnection(connection)
    const isInTransaction = (): boolean =>
      sqlite.capi.sqlite3_txn_state(connection, "main") !== sqlite.capi.SQLITE_TXN_NONE
    let hasUnsavedWrites = false
    context.addKillListener(() => connection.close())

    return context.guardPort<Database>({
      execute: (sql, parameters) => {
        if (WRITE_STATEMENT.test(sql)) {
          if (phone.hasFault("storageFull")) return rejectWith("database or disk is full")
          if (phone.hasFault("storageWrite")) return rejectWith("disk I/O error")
          hasUnsavedWrites = true
        }
        // The statement has already run when execute() returns its promise.
        const result = database.execute(sql, parameters)
        if (hasUnsavedWrites && !isInTransaction()) {
          hasUnsavedWrites = false
          const file = base64.encode(sqlite.capi.sqlite3_js_db_export(connection))
          const { databaseFiles } = phone.storage.getValue()
          phone.storage.update({ databaseFiles: { ...databaseFiles, [name]: file } })
        }
        return result
      },
    })
  }

  return async (name) => {
    await phone.waitUntilFaultCleared("storageOpenPending")
    if (phone.hasFault("storageOpen")) throw new Error("unable to open database file")
    const database = databasesByName.get(name) ?? openConnection(name)
    databasesByName.set(name, database)
    return database
  }
}

function rejectWith(message: string): Promise<never> {
  return Promise.reject(new Error(message))
}

function loadFile(sqlite: Sqlite3Static, file: string | undefined): SqliteConnection {
  const { capi, oo1, wasm } = sqlite
  const connection = new oo1.DB(":memory:")
  if (!file) return connection

  const bytes = base64.decode(file)
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE
  const pointer = wasm.allocFromTypedArray(bytes)
  connection.checkRc(
    capi.sqlite3_deserialize(connection, "main", pointer, bytes.length, bytes.length, flags)
  )
  return connection
}
