import { applyMigrations } from "./applyMigrations"
import { LOCK_MIGRATIONS } from "./lockMigrations"
import {
  blockedLaunchesTable,
  checkpointTable,
  emergencyTable,
  keysTable,
  profilesTable,
  scanGuardsTable,
  schedulesTable,
  sessionsTable,
  type SingleRow,
} from "./lockTables"
import type { Table } from "./table"
import { runTransaction } from "./transaction"
import { MAX_EMERGENCY_UNLOCK_COUNT } from "../emergency/emergencyState"
import type { LockState } from "../lockState"
import type { Database } from "../ports/database"
import type { Random } from "../ports/random"
import type { ClockReading } from "../time/clockReading"

/** Migrates the schema and reads everything. The first call on an install creates its install ID. */
export async function loadLockState(
  database: Database,
  reading: ClockReading,
  random: Random
): Promise<LockState> {
  await database.execute("PRAGMA foreign_keys = ON")
  await applyMigrations(database, LOCK_MIGRATIONS)

  const { now, ...clockFields } = reading
  return {
    profiles: await profilesTable.selectAll(database),
    keys: await keysTable.selectAll(database),
    schedules: await schedulesTable.selectAll(database),
    sessions: await sessionsTable.selectAll(database),
    blockedLaunches: await blockedLaunchesTable.selectAll(database),
    scanGuards: await scanGuardsTable.selectAll(database),
    emergency: await loadSingleRow(database, emergencyTable, {
      installId: random.createUuid(),
      remaining: MAX_EMERGENCY_UNLOCK_COUNT,
      usedLog: [],
      appliedRefillNonces: [],
    }),
    checkpoint: await loadSingleRow(database, checkpointTable, {
      ...clockFields,
      reconciledAt: now,
      clockJump: null,
    }),
  }
}

/** Writes the records whose identity differs between the two states, in one transaction. */
export async function saveLockState(
  database: Database,
  previous: LockState,
  next: LockState
): Promise<void> {
  await runTransaction(database, async () => {
    await saveRecords(database, keysTable, previous.keys, next.keys)
    await saveRecords(database, profilesTable, previous.profiles, next.profiles)
    await saveRecords(database, schedulesTable, previous.schedules, next.schedules)
    await saveRecords(database, sessionsTable, previous.sessions, next.sessions)
    await saveRecords(
      database,
      blockedLaunchesTable,
      previous.blockedLaunches,
      next.blockedLaunches
    )
    await saveRecords(database, scanGuardsTable, previous.scanGuards, next.scanGuards)
    if (next.emergency !== previous.emergency) {
      await emergencyTable.upsert(database, [{ ...next.emergency, id: 1 }])
    }
    await checkpointTable.upsert(database, [{ ...next.checkpoint, id: 1 }])
  })
}

async function loadSingleRow<T>(
  database: Database,
  table: Table<SingleRow<T>>,
  initialValue: NoInfer<T>
): Promise<T> {
  const [row] = await table.selectAll(database)
  if (!row) {
    await table.upsert(database, [{ ...initialValue, id: 1 }])
    return initialValue
  }
  const { id, ...value } = row
  return value as T
}

async function saveRecords<T extends { id: string }>(
  database: Database,
  table: Table<T>,
  previous: T[],
  next: T[]
): Promise<void> {
  if (previous === next) return
  const previousRecords = new Set(previous)
  const nextIds = new Set(next.map(({ id }) => id))
  await table.deleteByIds(
    database,
    previous.map(({ id }) => id).filter((id) => !nextIds.has(id))
  )
  await table.upsert(
    database,
    next.filter((record) => !previousRecords.has(record))
  )
}
