import type { LockSession } from "./lockSession"
import { shiftSession, truncateSuspensions } from "./sessionTransitions"
import type { Checkpoint, ClockJump, LockState } from "../lockState"
import type { ClockReading } from "../time/clockReading"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations"

/** Drift between the two clocks and network time adjustments stay below this. */
const DRIFT_TOLERANCE_MS = MINUTE_MS
const CORRECTION_WINDOW_MS = DAY_MS
/** A clock that is set by hand can land this far before the true time. */
const CORRECTION_TOLERANCE_MS = HOUR_MS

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
 * Takes a state that is reconciled to the expected time, and accounts for the difference to the
 * wall clock. Time between the returned `reconciledAt` and `now` remains to be caught up.
 */
export function applyClockJump(state: LockState, { now }: ClockReading): LockState {
  const { reconciledAt: expectedNow, clockJump } = state.checkpoint
  const openJump = clockJump && expectedNow < clockJump.to + CORRECTION_WINDOW_MS ? clockJump : null
  if (now < expectedNow) return applyBackwardJump(state, openJump, now)
  if (now > expectedNow) return applyForwardJump(state, openJump, now)
  return setCheckpoint(state, now, openJump)
}

function applyForwardJump(state: LockState, openJump: ClockJump | null, now: number): LockState {
  const expectedNow = state.checkpoint.reconciledAt
  if (!openJump || !isBackwardJump(openJump) || !returnsToOrigin(openJump, now)) {
    return setCheckpoint(state, expectedNow, recordJump(state, openJump, now, []))
  }

  const shiftMs = Math.min(now - expectedNow, openJump.from - openJump.to)
  const sessions = state.sessions.map((session, index) =>
    index >= openJump.sessionCount || openJump.movedSessionIds.includes(session.id)
      ? shiftSession(session, shiftMs)
      : session
  )
  const correctedState = setCheckpoint({ ...state, sessions }, expectedNow + shiftMs, null)
  return applyClockJumpRemainder(correctedState, now)
}

/** A correction that overshoots by more than drift is a new forward jump. */
function applyClockJumpRemainder(state: LockState, now: number): LockState {
  const { reconciledAt } = state.checkpoint
  if (now - reconciledAt <= DRIFT_TOLERANCE_MS) return state
  return setCheckpoint(state, reconciledAt, recordJump(state, null, now, []))
}

function applyBackwardJump(state: LockState, openJump: ClockJump | null, now: number): LockState {
  const rewindMs = state.checkpoint.reconciledAt - now
  const movedSessionIds = state.sessions
    .filter((session) => session.state === "active" && session.startedAt > now)
    .map((session) => session.id)
  const sessions = state.sessions.map((session) =>
    session.state === "active" ? rewindActiveSession(session, now, rewindMs) : session
  )
  const rewoundState = { ...state, sessions }
  if (rewindMs <= DRIFT_TOLERANCE_MS) return setCheckpoint(rewoundState, now, openJump)
  if (!openJump || isBackwardJump(openJump) || !returnsToOrigin(openJump, now)) {
    return setCheckpoint(rewoundState, now, recordJump(state, openJump, now, movedSessionIds))
  }

  const remainingJump = { ...openJump, to: openJump.to - rewindMs }
  const isStillAhead = remainingJump.to - remainingJump.from > CORRECTION_TOLERANCE_MS
  const correctedState = removeFutureDates(rewoundState, openJump, now, rewindMs)
  return setCheckpoint(correctedState, now, isStillAhead ? remainingJump : null)
}

/** The lock stays on, and no break gets longer or comes back. */
function rewindActiveSession(session: LockSession, now: number, rewindMs: number): LockSession {
  if (session.startedAt > now) return shiftSession(session, -rewindMs)
  if (session.suspensions.every(({ endsAt }) => endsAt <= now)) return session
  const suspensions = session.suspensions.map(({ startedAt, endsAt }) => ({
    startedAt: Math.max(session.startedAt, startedAt - rewindMs),
    endsAt: Math.max(session.startedAt, endsAt - rewindMs),
  }))
  return { ...session, suspensions }
}

/** Drops the sessions that catch-up invented for the skipped time, and redates the real ones. */
function removeFutureDates(
  state: LockState,
  jump: ClockJump,
  now: number,
  rewindMs: number
): LockState {
  const latestValidTime = Math.max(now, jump.from)
  // A record dated after the wrong clock's last reading was not dated by that clock.
  const isMisdated = (instant: number): boolean =>
    instant > latestValidTime && instant <= now + rewindMs
  const sessions = state.sessions.flatMap((session) => {
    if (session.endedAt === null || !isMisdated(session.endedAt)) return [session]
    if (session.startedAt <= latestValidTime) return [truncateSession(session, latestValidTime)]
    if (session.scheduleId !== null && session.startedAt <= jump.to) return []
    const shiftMs = Math.min(rewindMs, session.startedAt - jump.from)
    return [truncateSession(shiftSession(session, -shiftMs), latestValidTime)]
  })
  const blockedLaunches = state.blockedLaunches.map((launch) =>
    isMisdated(launch.occurredAt) ? { ...launch, occurredAt: now } : launch
  )
  return { ...state, sessions, blockedLaunches }
}

function truncateSession(session: LockSession, instant: number): LockSession {
  const endedAt = Math.min(session.endedAt ?? instant, instant)
  return { ...truncateSuspensions(session, endedAt), endedAt }
}

/** A second forward jump extends the open one, which keeps its origin. */
function recordJump(
  state: LockState,
  openJump: ClockJump | null,
  now: number,
  movedSessionIds: string[]
): ClockJump {
  const expectedNow = state.checkpoint.reconciledAt
  if (openJump && !isBackwardJump(openJump) && now > expectedNow) return { ...openJump, to: now }
  return { from: expectedNow, to: now, sessionCount: state.sessions.length, movedSessionIds }
}

function isBackwardJump(jump: ClockJump): boolean {
  return jump.to < jump.from
}

function returnsToOrigin(jump: ClockJump, now: number): boolean {
  return now >= jump.from - CORRECTION_TOLERANCE_MS
}

function setCheckpoint(
  state: LockState,
  reconciledAt: number,
  clockJump: ClockJump | null
): LockState {
  return { ...state, checkpoint: { ...state.checkpoint, reconciledAt, clockJump } }
}
