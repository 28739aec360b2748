import { useMemo } from "react"

import { useCoreSelector } from "@/hooks"
import { type ActiveLock, getActiveLocks } from "core/locks/activeLocks"
import { findActiveSession } from "core/locks/lockSession"

/** Oldest first. */
export function useActiveLocks(): ActiveLock[] {
  const profiles = useCoreSelector((snapshot) => snapshot.profiles)
  const sessions = useCoreSelector((snapshot) => snapshot.sessions)
  return useMemo(() => getActiveLocks({ profiles, sessions }), [profiles, sessions])
}

export function useIsLocked(profileId: string | null): boolean {
  return useCoreSelector(
    ({ sessions }) => profileId !== null && findActiveSession(sessions, profileId) !== undefined
  )
}
