import type { LockSession } from "./lockSession"
import { shiftSession, truncateSuspensions } from "./sessionTransitions"
import type { BlockedLaunch } from "../history/blockedLaunch"
import type { ClockJump, LockState } from "../lockState"

/** For a clock that moved back by `rewindMs` to `now`. The lock stays on, and no break gets longer. */
export function rewindActiveSession(
  session: LockSession,
  now: number,
  rewindMs: number
): LockSession {
  if (session.startedAt > now) return shiftSession(session, -rewindMs)
  if (session.suspensions.every(({ endsAt }) => endsAt <= now)) return session
  const suspensions = session.suspensions.map(({ startedAt, endsAt }) => ({
    startedAt: Math.max(session.startedAt, startedAt - rewindMs),
    endsAt: Math.max(session.startedAt, endsAt - rewindMs),
  }))
  return { ...session, suspensions }
}

/** Shifts the launches that the clock dated after a backward jump. */
export function shiftBlockedLaunches(
  { blockedLaunches, checkpoint }: LockState,
  jump: ClockJump,
  shiftMs: number
): BlockedLaunch[] {
  return blockedLaunches.map((launch, index) =>
    // A request can wait in the event queue from before the jump until after it.
    index >= jump.blockedLaunchCount && launch.occurredAt <= checkpoint.reconciledAt
      ? { ...launch, occurredAt: launch.occurredAt + shiftMs }
      : launch
  )
}

/**
 * Undoes `rewindMs` of a forward jump: drops the sessions that catch-up created for the skipped
 * time, and gives the records that the wrong clock dated their true time.
 */
export function redateAfterForwardJump(
  state: LockState,
  jump: ClockJump,
  rewindMs: number
): LockState {
  const wrongNow = state.checkpoint.reconciledAt
  const now = wrongNow - rewindMs
  const jumpedAt = Math.min(jump.to - rewindMs, now)
  // An instant after the wrong clock's last reading was not dated by that clock.
  const isMisdated = (instant: number): boolean => instant > jumpedAt && instant <= wrongNow
  const getTrueTime = (instant: number): number => Math.max(jumpedAt, instant - rewindMs)

  function redateSession(session: LockSession): LockSession[] {
    const { startedAt, endedAt, scheduleId } = session
    if (endedAt === null) {
      const rewoundSession = rewindActiveSession(session, now, rewindMs)
      return [
        startedAt > now ? { ...rewoundSession, startedAt: getTrueTime(startedAt) } : rewoundSession,
      ]
    }
    if (!isMisdated(endedAt)) return [session]
    if (!isMisdated(startedAt)) return [truncateSession(session, getTrueTime(endedAt))]
    if (scheduleId !== null && startedAt <= jump.to) return []
    const shiftMs = startedAt - getTrueTime(startedAt)
    return [truncateSession(shiftSession(session, -shiftMs), now)]
  }

  return {
    ...state,
    sessions: state.sessions.flatMap(redateSession),
    blockedLaunches: state.blockedLaunches.map((launch) =>
      isMisdated(launch.occurredAt)
        ? { ...launch, occurredAt: getTrueTime(launch.occurredAt) }
        : launch
    ),
  }
}

function truncateSession(session: LockSession, instant: number): LockSession {
  const endedAt = Math.min(session.endedAt ?? instant, instant)
  return { ...truncateSuspensions(session, endedAt), endedAt }
}
