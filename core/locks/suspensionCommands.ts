import { findActiveSession, type LockSession } from "./lockSession"
import { truncateSuspensions } from "./sessionTransitions"
import { findCurrentSuspension, getRemainingSuspensionCount } from "./suspensions"
import { CommandError } from "../commandError"
import type { LockState } from "../lockState"
import { getProfile } from "../profiles/profileCommands"
import { MINUTE_MS } from "../time/durations"

export function startSuspension(state: LockState, profileId: string, now: number): LockState {
  const profile = getProfile(state, profileId)
  const session = findActiveSession(state.sessions, profileId)
  if (!session) throw new CommandError("noActiveLock", `profile ${profileId} has no active session`)
  if (findCurrentSuspension(session, now)) return state
  if (!profile.suspensionPolicy || getRemainingSuspensionCount(profile, session) === 0) {
    throw new CommandError("suspensionUnavailable", `session ${session.id} has no suspension left`)
  }

  const fullLengthEnd = now + profile.suspensionPolicy.durationMinutes * MINUTE_MS
  const suspension = { startedAt: now, endsAt: Math.min(fullLengthEnd, session.endsAt ?? Infinity) }
  return replaceSession(state, { ...session, suspensions: [...session.suspensions, suspension] })
}

/** Does nothing if the break is already over. */
export function endSuspension(state: LockState, profileId: string, now: number): LockState {
  const session = findActiveSession(state.sessions, profileId)
  return session ? replaceSession(state, truncateSuspensions(session, now)) : state
}

function replaceSession(state: LockState, session: LockSession): LockState {
  const sessions = state.sessions.map((other) => (other.id === session.id ? session : other))
  return { ...state, sessions }
}
