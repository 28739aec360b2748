import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm"
import path from "node:path"

import type { Database } from "core/ports/database"

import { wrapConnection } from "./sqliteConnection"

type SqliteModule = typeof import("@sqlite.org/sqlite-wasm")

let sqlitePromise: Promise<Sqlite3Static> | null = null

/** Jest's `require` cannot load this ES module, so Node's own loader does. */
function loadSqlite(): Promise<Sqlite3Static> {
  const { createRequire } = process.getBuiltinModule("module")
  const requireFromProject = createRequire(path.resolve("package.json"))
  return (requireFromProject("@sqlite.org/sqlite-wasm") as SqliteModule).default()
}

/** Opens an empty in-memory SQLite database in Node or Jest. */
export async function openMemoryDatabase(): Promise<Database> {
  sqlitePromise ??= loadSqlite()
  const sqlite = await sqlitePromise
  return wrapConnection(new sqlite.oo1.DB(":memory:"))
}
