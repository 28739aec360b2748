import { randomUUID } from "node:crypto"

import { openMemoryDatabase } from "../../../dev/standIns/sqliteDatabase"

export const START_TIME = Date.parse("2026-03-02T09:00:00Z")

/** Real SQLite, and a clock that follows Date, so Jest's fake timers move it. */
export async function createTelemetryPorts() {
  const database = await openMemoryDatabase()
  return {
    database,
    openDatabase: async () => database,
    clock: { getNow: () => Date.now() },
    random: { createUuid: () => randomUUID() },
  }
}

export async function countRows(database, tableName) {
  const [row] = await database.execute(`SELECT count(*) AS row_count FROM ${tableName}`)
  return row.row_count
}

export function rejectOnAbort(_payload, signal) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject))
}

export function createNativeCrashLog(crash = null) {
  let storedCrash = crash
  return {
    getCrash: async () => storedCrash,
    deleteCrash: async () => {
      storedCrash = null
    },
  }
}

export function createNativeCrash(occurredAt) {
  return {
    occurredAt,
    exceptions: [
      {
        className: "java.lang.IllegalStateException",
        frames: [
          {
            className: "com.blockertags.BlockingService",
            methodName: "onStartCommand",
            fileName: "BlockingService.kt",
            lineNumber: 42,
          },
          {
            className: "java.lang.reflect.Method",
            methodName: "invoke",
            fileName: null,
            lineNumber: -2,
          },
        ],
      },
      { className: "java.io.IOException", frames: [] },
    ],
  }
}
