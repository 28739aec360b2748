import { advanceSessions } from "./advanceSessions"
import { applyClockJump, getExpectedNow } from "./clockJumps"
import { pruneHistory, RETENTION_MS } from "../history/retention"
import type { LockState } from "../lockState"
import type { Schedule } from "../schedules/schedule"
import { listOccurrences, type ScheduleOccurrence } from "../schedules/scheduleOccurrences"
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
  const stateAfterJump = applyClockJumpAndSkippedStarts(stateBeforeJump, now, context)
  const stateAtNow = advanceTo(stateAfterJump, now, context)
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

/** Correcting a clock that was behind skips the time that has really passed since its jump. */
function applyClockJumpAndSkippedStarts(
  state: LockState,
  now: number,
  context: ReconcileContext
): LockState {
  const { reconciledAt, clockJump, timeZoneId } = state.checkpoint
  const stateAfterJump = applyClockJump(state, now)
  if (!clockJump || stateAfterJump.checkpoint.reconciledAt <= reconciledAt) return stateAfterJump

  const skippedFrom = Math.max(clockJump.from, reconciledAt)
  const zone = context.getTimeZone(timeZoneId)
  return startSkippedSchedules(stateAfterJump, zone, skippedFrom, context)
}

/** Moving east skips local time. */
function startSchedulesSkippedByZoneChange(
  state: LockState,
  { now, timeZoneId }: ClockReading,
  context: ReconcileContext
): LockState {
  const previousZone = context.getTimeZone(state.checkpoint.timeZoneId)
  const zone = context.getTimeZone(timeZoneId)
  const skippedMs = zone.getUtcOffsetMs(now) - previousZone.getUtcOffsetMs(now)
  return skippedMs > 0 ? startSkippedSchedules(state, zone, now - skippedMs, context) : state
}

/** A span that began after `skippedFrom`, is not over and has had no session starts now. */
function startSkippedSchedules(
  state: LockState,
  zone: TimeZone,
  skippedFrom: number,
  context: ReconcileContext
): LockState {
  const now = state.checkpoint.reconciledAt
  const hasSession = ({ schedule, startsAt }: ScheduleOccurrence<Schedule>): boolean =>
    state.sessions.some(
      ({ scheduleId, startedAt, endedAt }) =>
        scheduleId === schedule.id && startedAt <= now && (endedAt ?? now) >= startsAt
    )
  const occurrences = listOccurrences(state.schedules, zone, skippedFrom, now)
    .filter((occurrence) => (occurrence.endsAt ?? Infinity) > now && !hasSession(occurrence))
    .map((occurrence) => ({ ...occurrence, startsAt: now }))
  return { ...state, sessions: advanceSessions(state, occurrences, now, context.createId) }
}
