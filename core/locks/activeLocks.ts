import { MAX_SETTINGS_BLOCK_MS } from "./buildEnforcementPlan"
import { getActiveSessions, type LockSession } from "./lockSession"
import { findCurrentSuspension } from "./suspensions"
import type { LockState } from "../lockState"
import type { Profile } from "../profiles/profile"

export interface ActiveLock {
  profile: Profile
  session: LockSession
}

/** Oldest first. */
export function getActiveLocks(state: Pick<LockState, "profiles" | "sessions">): ActiveLock[] {
  return getActiveSessions(state.sessions).flatMap((session) => {
    const profile = state.profiles.find(({ id }) => id === session.profileId)
    return profile ? [{ profile, session }] : []
  })
}

/** The locks that the block screen names for `packageName`. Locks on a break are left out. */
export function getLocksBlockingApp(
  locks: ActiveLock[],
  packageName: string,
  now: number
): ActiveLock[] {
  return locks.filter(({ profile, session }) => {
    const isBlocked =
      profile.blockingMode === "blockList"
        ? profile.blockedPackages.includes(packageName)
        : !profile.allowedPackages.includes(packageName)
    return isBlocked && !findCurrentSuspension(session, now)
  })
}

/** The strict locks that the block screen names for system settings or the package installer. */
export function getLocksBlockingSettings(locks: ActiveLock[], now: number): ActiveLock[] {
  return locks.filter(
    ({ profile, session }) =>
      profile.isStrict &&
      now < session.startedAt + MAX_SETTINGS_BLOCK_MS &&
      !findCurrentSuspension(session, now)
  )
}

/** With no end time and no emergency unlock, a lost key would leave the lock on for good. */
export function needsLockConfirmation(
  state: Pick<LockState, "emergency">,
  profile: Profile
): boolean {
  return (
    profile.method !== "press" && profile.autoEndMinutes === null && state.emergency.remaining === 0
  )
}
