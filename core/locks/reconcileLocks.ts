import { advanceSessions } from "./advanceSessions"
import { applyClockJump, getExpectedNow } from "./clockJumps"
import { pruneHistory, RETENTION_MS } from "../history/retention"
import type { LockState } from "../lockState"
import { listOccurrences } from "../schedules/scheduleOccurrences"
import type { ClockReading } from "../time/clockReading"
import type { TimeZone } from "../time/timeZone"

export interface ReconcileContext {
  getTimeZone: (timeZoneId: string) => TimeZone
  createId: () => string
}

/**
 * Applies every auto-end, schedule end and schedule start since the checkpoint, at its scheduled
 * time. The result does not depend on how often this runs.
 */
export function reconcileLocks(
  state: LockState,
  reading: ClockReading,
  context: ReconcileContext
): LockState {
  const { now, ...clockFields } = reading
  const expectedNow = getExpectedNow(state.checkpoint, reading)
  const stateBeforeJump = advanceTo(state, expectedNow, context)
  const stateAtNow = advanceTo(applyClockJump(stateBeforeJump, reading), now, context)
  const stateInZone = startSchedulesSkippedByZoneChange(stateAtNow, reading, context)
  return pruneHistory({ ...stateInZone, checkpoint: { ...stateInZone.checkpoint, ...clockFields } })
}

/** Uses the checkpoint's zone, in which the published plan was enforced until now. */
function advanceTo(state: LockState, instant: number, context: ReconcileContext): LockState {
  const { checkpoint, schedules } = state
  if (instant === checkpoint.reconciledAt) return state

  const zone = context.getTimeZone(checkpoint.timeZoneId)
  const from = Math.max(checkpoint.reconciledAt, instant - RETENTION_MS)
  const occurrences = listOccurrences(schedules, zone, from, instant)
  return {
    ...state,
    sessions: advanceSessions(state, occurrences, instant, context.createId),
    checkpoint: { ...checkpoint, reconciledAt: instant },
  }
}

/** Moving east skips local time. A span whose start was skipped and that is not over starts now. */
function startSchedulesSkippedByZoneChange(
  state: LockState,
  { now, timeZoneId }: ClockReading,
  context: ReconcileContext
): LockState {
  const previousZone = context.getTimeZone(state.checkpoint.timeZoneId)
  const zone = context.getTimeZone(timeZoneId)
  const skippedMs = zone.getUtcOffsetMs(now) - previousZone.getUtcOffsetMs(now)
  if (skippedMs <= 0) return state

  const occurrences = listOccurrences(state.schedules, zone, now - skippedMs, now)
    .filter(({ endsAt }) => endsAt === null || endsAt > now)
    .map((occurrence) => ({ ...occurrence, startsAt: now }))
  return { ...state, sessions: advanceSessions(state, occurrences, now, context.createId) }
}
