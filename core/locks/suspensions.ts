import type { LockSession, LockSuspension } from "./lockSession"
import type { Profile } from "../profiles/profile"
import { SECOND_MS } from "../time/durations"

/** The wait between asking for a break and its start. */
export const SUSPENSION_DELAY_MS = 10 * SECOND_MS

export function findCurrentSuspension(
  session: LockSession,
  now: number
): LockSuspension | undefined {
  return session.suspensions.find(({ startedAt, endsAt }) => startedAt <= now && now < endsAt)
}

export function getRemainingSuspensionCount(profile: Profile, session: LockSession): number {
  return Math.max(0, (profile.suspensionPolicy?.maxCount ?? 0) - session.suspensions.length)
}
