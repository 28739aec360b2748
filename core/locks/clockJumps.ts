import { redateAfterForwardJump, rewindActiveSession, shiftBlockedLaunches } from "./redating"
import { shiftSession } from "./sessionTransitions"
import type { Checkpoint, ClockJump, LockState } from "../lockState"
import type { ClockReading } from "../time/clockReading"
import { DAY_MS, MINUTE_MS } from "../time/durations"

/** Drift between the two clocks and network time adjustments stay below this. */
const DRIFT_TOLERANCE_MS = MINUTE_MS
const CORRECTION_WINDOW_MS = DAY_MS
/** The date and the time are set separately, so a correction can land this far before its origin. */
const CORRECTION_TOLERANCE_MS = DAY_MS

/**
 * What the wall clock would read had nobody changed it. Across a reboot, downtime and a change
 * look alike, so only a gap longer than CORRECTION_WINDOW_MS counts as a possible change.
 */
export function getExpectedNow(checkpoint: Checkpoint, reading: ClockReading): number {
  const { reconciledAt } = checkpoint
  const { now } = reading
  if (reading.bootCount !== checkpoint.bootCount) {
    return now >= reconciledAt && now - reconciledAt <= CORRECTION_WINDOW_MS ? now : reconciledAt
  }
  const expectedNow =
    reconciledAt + Math.max(0, reading.elapsedRealtime - checkpoint.elapsedRealtime)
  const isDrift = Math.abs(now - expectedNow) <= DRIFT_TOLERANCE_MS
  return isDrift ? Math.max(now, reconciledAt) : expectedNow
}

/**
 * Takes a state that is reconciled to the expected time. The difference to `now` first undoes as
 * much of the open jump as it can, and the remainder extends that jump or opens a new one. Time
 * between the returned `reconciledAt` and `now` remains to be caught up.
 */
export function applyClockJump(state: LockState, now: number): LockState {
  const correctedState = undoOpenJump(closeExpiredJump(state), now)
  return now < correctedState.checkpoint.reconciledAt
    ? applyBackwardJump(correctedState, now)
    : applyForwardJump(correctedState, now)
}

function closeExpiredJump(state: LockState): LockState {
  const { reconciledAt, clockJump } = state.checkpoint
  const isExpired = clockJump !== null && reconciledAt >= clockJump.to + CORRECTION_WINDOW_MS
  return isExpired ? setCheckpoint(state, reconciledAt, null) : state
}

function undoOpenJump(state: LockState, now: number): LockState {
  const { reconciledAt, clockJump: jump } = state.checkpoint
  if (!jump || now < jump.from - CORRECTION_TOLERANCE_MS) return state
  const changeMs = now - reconciledAt
  const isOpposite = isBackwardJump(jump) ? changeMs > 0 : changeMs < -DRIFT_TOLERANCE_MS
  if (!isOpposite) return state

  if (isBackwardJump(jump)) {
    return undoBackwardJump(state, jump, Math.min(changeMs, jump.from - jump.to))
  }
  const rewindMs = Math.min(-changeMs, jump.to - jump.from)
  const redatedState = redateAfterForwardJump(state, jump, rewindMs)
  return setCheckpoint(redatedState, reconciledAt - rewindMs, { ...jump, to: jump.to - rewindMs })
}

function undoBackwardJump(state: LockState, jump: ClockJump, shiftMs: number): LockState {
  const rewindMsBySessionId = { ...jump.rewindMsBySessionId }
  const sessions = state.sessions.map((session, index) => {
    if (index >= jump.sessionCount) return shiftSession(session, shiftMs)
    const restoredMs = Math.min(shiftMs, rewindMsBySessionId[session.id] ?? 0)
    if (restoredMs === 0) return session
    rewindMsBySessionId[session.id] -= restoredMs
    return shiftSession(session, restoredMs)
  })
  const blockedLaunches = shiftBlockedLaunches(state, jump, shiftMs)
  const remainingJump = { ...jump, to: jump.to + shiftMs, rewindMsBySessionId }
  const reconciledAt = state.checkpoint.reconciledAt + shiftMs
  return setCheckpoint({ ...state, sessions, blockedLaunches }, reconciledAt, remainingJump)
}

function applyForwardJump(state: LockState, now: number): LockState {
  const { reconciledAt, clockJump } = state.checkpoint
  const changeMs = now - reconciledAt
  if (changeMs <= DRIFT_TOLERANCE_MS) return state

  const jump = clockJump ?? createEmptyJump(state)
  const to = isBackwardJump(jump) ? jump.to + changeMs : now
  return setCheckpoint(state, reconciledAt, { ...jump, to })
}

/** Sessions that the changed clock dated move with it, and so does a lock that starts after `now`. */
function applyBackwardJump(state: LockState, now: number): LockState {
  const { reconciledAt, clockJump } = state.checkpoint
  const rewindMs = reconciledAt - now
  const isDrift = rewindMs <= DRIFT_TOLERANCE_MS
  const isExtension = clockJump !== null && isBackwardJump(clockJump) && !isDrift
  const jump = isExtension ? clockJump : createEmptyJump(state)

  const rewindMsBySessionId = { ...jump.rewindMsBySessionId }
  const sessions = state.sessions.map((session, index) => {
    if (index >= jump.sessionCount) return shiftSession(session, -rewindMs)
    if (session.state === "ended") return session
    if (session.startedAt > now) {
      rewindMsBySessionId[session.id] = (rewindMsBySessionId[session.id] ?? 0) + rewindMs
    }
    return rewindActiveSession(session, now, rewindMs)
  })
  const blockedLaunches = shiftBlockedLaunches(state, jump, -rewindMs)
  const extendedJump = { ...jump, to: jump.to - rewindMs, rewindMsBySessionId }
  return setCheckpoint(
    { ...state, sessions, blockedLaunches },
    now,
    isDrift ? clockJump : extendedJump
  )
}

function createEmptyJump({ checkpoint, sessions, blockedLaunches }: LockState): ClockJump {
  const { reconciledAt } = checkpoint
  return {
    from: reconciledAt,
    to: reconciledAt,
    sessionCount: sessions.length,
    blockedLaunchCount: blockedLaunches.length,
    rewindMsBySessionId: {},
  }
}

function isBackwardJump(jump: ClockJump): boolean {
  return jump.to < jump.from
}

/** A jump that is fully undone closes. */
function setCheckpoint(state: LockState, reconciledAt: number, jump: ClockJump | null): LockState {
  const clockJump = jump && jump.to !== jump.from ? jump : null
  return { ...state, checkpoint: { ...state.checkpoint, reconciledAt, clockJump } }
}
