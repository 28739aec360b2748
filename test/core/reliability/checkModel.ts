import fc from "fast-check"
import assert from "node:assert/strict"

import { CommandError } from "core/commandError"
import { getActiveSessions } from "core/locks/lockSession"

import { actionArbitrary, draftsArbitrary, isClockAction, runAction } from "./modelActions"
import { openMemoryDatabase } from "../../../dev/standIns/sqliteDatabase"
import { startDateArbitrary, timeZoneArbitrary } from "../support/arbitraries"
import { getEnforcedProfileIds, setUpCore } from "../support/builders"

const sequenceArbitrary = fc.record({
  now: startDateArbitrary,
  timeZoneId: timeZoneArbitrary,
  drafts: draftsArbitrary,
  actions: fc.array(actionArbitrary, { minLength: 5, maxLength: 30, size: "max" }),
})

async function clearTables(database) {
  await database.execute("PRAGMA foreign_keys = OFF")
  for (const { name } of await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'"
  )) {
    await database.execute(`DELETE FROM ${name}`)
  }
}

/** A refusal is a valid outcome. A storage failure means that a constraint was violated. */
async function runAcceptingRefusal(harness, action) {
  try {
    await runAction(harness, action)
  } catch (error) {
    if (!(error instanceof CommandError) || error.code === "storageFailure") throw error
    await harness.core.reconcile()
  }
}

/** The later of the wall clock and the time that has really passed since `before`. */
function getLatestTime(before, clock) {
  const { reconciledAt, bootCount, elapsedRealtime } = before.checkpoint
  const passedMs =
    clock.getBootCount() === bootCount ? clock.getElapsedRealtime() - elapsedRealtime : 0
  return Math.max(clock.getNow(), reconciledAt + passedMs)
}

function assertLocksEndForAllowedReasons(before, after, action, clock) {
  for (const session of getActiveSessions(before.sessions)) {
    const laterSession = after.sessions.find(({ id }) => id === session.id)
    if (laterSession?.state === "active") continue
    const profile = before.profiles.find(({ id }) => id === session.profileId)
    const isExpired = session.endsAt !== null && session.endsAt <= getLatestTime(before, clock)
    const isAllowedByReason = {
      press:
        action.type === "hold" && action.profileId === profile.id && profile.method === "press",
      key:
        action.type === "scan" && action.keyId === profile.keyId && action.intent.type !== "lock",
      emergency:
        action.type === "emergency" && after.emergency.remaining === before.emergency.remaining - 1,
      timer: isExpired && profile.autoEndMinutes !== null,
      schedule: isExpired && session.scheduleId !== null,
    }
    assert.ok(
      laterSession ? isAllowedByReason[laterSession.endedBy] : isExpired,
      `${profile.id} ended by ${laterSession?.endedBy}`
    )
  }
}

function listEndReasons(before, after) {
  const activeIds = getActiveSessions(before.sessions).map(({ id }) => id)
  return after.sessions.flatMap(({ id, endedBy }) =>
    activeIds.includes(id) ? (endedBy ?? []) : []
  )
}

function assertLocksAreNotWeakened(before, after) {
  for (const { id, profileId } of getActiveSessions(after.sessions)) {
    if (!before.sessions.some((session) => session.id === id)) continue
    const [earlier, later] = [before, after].map(({ profiles }) =>
      profiles.find((profile) => profile.id === profileId)
    )
    assert.ok(earlier.blockedPackages.every((name) => later.blockedPackages.includes(name)))
    assert.ok(later.allowedPackages.every((name) => earlier.allowedPackages.includes(name)))
    assert.ok(later.keyId === earlier.keyId && (later.isStrict || !earlier.isStrict))
  }
}

async function assertDatabaseInvariants({ database, clock, publishedPlan }) {
  const now = clock.getNow()
  const rows = await database.execute(
    `SELECT profile_id, started_at, remaining, EXISTS (
       SELECT 1 FROM json_each(suspensions) WHERE value ->> 'startedAt' <= ?1 AND ?1 < value ->> 'endsAt'
     ) AS is_suspended
     FROM emergency_state LEFT JOIN lock_sessions ON state = 'active' ORDER BY profile_id`,
    [now]
  )
  const activeRows = rows.filter((row) => row.profile_id !== null)
  assert.ok(rows[0].remaining >= 0 && rows[0].remaining <= 6)
  assert.equal(new Set(activeRows.map((row) => row.profile_id)).size, activeRows.length)
  assert.ok(activeRows.every((row) => row.started_at <= now))
  assert.equal(
    getEnforcedProfileIds(publishedPlan, now).join(),
    activeRows
      .filter((row) => !row.is_suspended)
      .map((row) => row.profile_id)
      .join()
  )
}

/**
 * Resolves to the sorted end reasons whose rule was checked. Rejects with a shrunk counterexample
 * if a sequence violates an invariant.
 */
export async function checkModel(sequenceCount, seed) {
  const database = await openMemoryDatabase()
  const endReasons = new Set()
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async ({ drafts, actions, ...options }) => {
      await clearTables(database)
      const harness = await setUpCore(drafts, { ...options, database })
      for (const action of actions) {
        const before = harness.getSnapshot()
        await runAcceptingRefusal(harness, action)
        if (isClockAction(action)) continue
        assertLocksEndForAllowedReasons(before, harness.getSnapshot(), action, harness.clock)
        assertLocksAreNotWeakened(before, harness.getSnapshot())
        await assertDatabaseInvariants(harness)
        for (const reason of listEndReasons(before, harness.getSnapshot())) endReasons.add(reason)
      }
    }),
    { seed, numRuns: sequenceCount }
  )
  return [...endReasons].sort()
}
