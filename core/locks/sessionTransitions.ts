import type { EndReason, LockSession } from "./lockSession"
import type { LockState } from "../lockState"
import type { Profile } from "../profiles/profile"
import { MINUTE_MS } from "../time/durations"

export interface SessionStart {
  id: string
  startedAt: number
  schedule?: { id: string; endsAt: number | null }
}

/** The earlier of the schedule's end and the profile's auto-end becomes `endsAt`. */
export function createSession(
  profile: Profile,
  { id, startedAt, schedule }: SessionStart
): LockSession {
  const timerEnd = startedAt + (profile.autoEndMinutes ?? Infinity) * MINUTE_MS
  const scheduleEnd = schedule?.endsAt ?? Infinity
  const endsAt = Math.min(timerEnd, scheduleEnd)
  const endReason = endsAt === scheduleEnd ? "schedule" : "timer"
  return {
    id,
    profileId: profile.id,
    profileName: profile.name,
    scheduleId: schedule?.id ?? null,
    startedAt,
    endsAt: endsAt === Infinity ? null : endsAt,
    plannedEndReason: endsAt === Infinity ? null : endReason,
    endedAt: null,
    endedBy: null,
    state: "active",
    suspensions: [],
  }
}

function endSession(session: LockSession, endedAt: number, endedBy: EndReason): LockSession {
  return { ...truncateSuspensions(session, endedAt), endedAt, endedBy, state: "ended" }
}

/** Ends an active session whose `endsAt` is at or before `instant`. Returns any other unchanged. */
export function expireSession(session: LockSession, instant: number): LockSession {
  const { state, endsAt, plannedEndReason } = session
  if (state === "ended" || endsAt === null || plannedEndReason === null) return session
  return endsAt <= instant ? endSession(session, endsAt, plannedEndReason) : session
}

export function endActiveSessions(
  state: LockState,
  profileIds: string[],
  endedAt: number,
  endedBy: EndReason
): LockState {
  const sessions = state.sessions.map((session) =>
    session.state === "active" && profileIds.includes(session.profileId)
      ? endSession(session, endedAt, endedBy)
      : session
  )
  return { ...state, sessions }
}

export function truncateSuspensions(session: LockSession, instant: number): LockSession {
  const suspensions = session.suspensions.map(({ startedAt, endsAt }) => ({
    startedAt: Math.min(startedAt, instant),
    endsAt: Math.min(endsAt, instant),
  }))
  return { ...session, suspensions }
}

export function shiftSession(session: LockSession, shiftMs: number): LockSession {
  return {
    ...session,
    startedAt: session.startedAt + shiftMs,
    endsAt: session.endsAt === null ? null : session.endsAt + shiftMs,
    endedAt: session.endedAt === null ? null : session.endedAt + shiftMs,
    suspensions: session.suspensions.map(({ startedAt, endsAt }) => ({
      startedAt: startedAt + shiftMs,
      endsAt: endsAt + shiftMs,
    })),
  }
}
