import { findActiveSession } from "./lockSession"
import { createSession, endActiveSessions } from "./sessionTransitions"
import { CommandError } from "../commandError"
import type { CommandContext } from "../commands/command"
import { addScanGuard, GUARD_AFTER_RESULT_MS } from "../keys/scanGuards"
import type { LockState } from "../lockState"
import { isLockable, type Profile } from "../profiles/profile"
import { getProfile } from "../profiles/profileCommands"

export function startPressLock(
  state: LockState,
  profileId: string,
  context: CommandContext
): LockState {
  return startLockSession(state, getPressProfile(state, profileId), context)
}

/** Does nothing if the lock has already ended, as it can during the hold. */
export function endPressLock(state: LockState, profileId: string, now: number): LockState {
  return endActiveSessions(state, [getPressProfile(state, profileId).id], now, "press")
}

export function startKeyLock(
  state: LockState,
  profileId: string,
  keyId: string,
  context: CommandContext
): LockState {
  const profile = getProfile(state, profileId)
  if (profile.keyId !== keyId) {
    throw new CommandError("keyRequired", `profile ${profileId} does not use key ${keyId}`)
  }
  return addScanGuard(
    startLockSession(state, profile, context),
    keyId,
    context,
    GUARD_AFTER_RESULT_MS
  )
}

/** Does nothing if the profile is already locked. */
function startLockSession(state: LockState, profile: Profile, context: CommandContext): LockState {
  if (findActiveSession(state.sessions, profile.id)) return state
  if (!isLockable(profile)) {
    throw new CommandError("profileHasNoApps", `profile ${profile.id} has no blockedPackages`)
  }
  const session = createSession(profile, { id: context.createId(), startedAt: context.now })
  return { ...state, sessions: [...state.sessions, session] }
}

function getPressProfile(state: LockState, profileId: string): Profile {
  const profile = getProfile(state, profileId)
  if (profile.method !== "press") {
    throw new CommandError("keyRequired", `method must be "press", received "${profile.method}"`)
  }
  return profile
}
