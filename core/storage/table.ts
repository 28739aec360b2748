import type { Database, SqlValue } from "../ports/database"

type ColumnType = "scalar" | "boolean" | "json"

/** Reads and writes records of one type, with one statement however many there are. */
export interface Table<T> {
  /** In order of insertion. */
  selectAll(database: Database): Promise<T[]>
  /** Applies `records` in array order. */
  upsert(database: Database, records: T[]): Promise<void>
  deleteByIds(database: Database, ids: string[]): Promise<void>
}

/** A column's name is its field's name in snake case. The primary key is `id`. */
export function defineTable<T extends { id: string | number }>(
  tableName: string,
  columnTypes: Record<keyof T & string, ColumnType>
): Table<T> {
  const columns = Object.entries<ColumnType>(columnTypes).map(([field, type]) => ({
    field,
    type,
    name: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  }))
  const columnList = columns.map(({ name }) => name).join(", ")
  const valueList = columns.map(({ field }) => `value ->> '${field}'`).join(", ")
  const assignmentList = columns
    .filter(({ name }) => name !== "id")
    .map(({ name }) => `${name} = excluded.${name}`)
    .join(", ")

  return {
    async selectAll(database) {
      const rows = await database.execute(`SELECT ${columnList} FROM ${tableName} ORDER BY rowid`)
      return rows.map((row) => {
        const record: Record<string, unknown> = {}
        for (const { field, name, type } of columns) record[field] = decodeValue(row[name], type)
        return record as T
      })
    },
    async upsert(database, records) {
      if (records.length === 0) return
      // "WHERE true" resolves SQLite's ambiguity between a join's ON and ON CONFLICT.
      await database.execute(
        `INSERT INTO ${tableName} (${columnList}) SELECT ${valueList} FROM json_each(?) WHERE true
         ON CONFLICT (id) DO UPDATE SET ${assignmentList}`,
        [JSON.stringify(records)]
      )
    },
    async deleteByIds(database, ids) {
      if (ids.length === 0) return
      await database.execute(
        `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)]
      )
    },
  }
}

function decodeValue(value: SqlValue, type: ColumnType): unknown {
  if (type === "boolean") return value === 1
  return type === "json" && typeof value === "string" ? JSON.parse(value) : value
}
