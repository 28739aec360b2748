import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"

import { useCoreSelector, useIsScreenActive, useServices } from "@/hooks"
import type { LockSession } from "core/locks/lockSession"
import { findCurrentSuspension } from "core/locks/suspensions"

import { removeBlockScreens } from "./removeBlockScreens"
import type { BlockedApp } from "./useBlockedApp"

function isLiftedByUser(session: LockSession, now: number): boolean {
  if (session.state === "active") return findCurrentSuspension(session, now) !== undefined
  return session.endedBy !== "timer" && session.endedBy !== "schedule"
}

/**
 * Opens the blocked app once the user has lifted its last lock, by an unlock or a break. A lock
 * that ends by itself opens nothing. Returns the function that opens the app.
 */
export function useReturnToApp({ packageName, locks }: BlockedApp): () => void {
  const navigation = useNavigation()
  const { blocker } = useServices()
  const isScreenActive = useIsScreenActive()
  const [lastSessionId, setLastSessionId] = useState<string | null>(null)
  if (locks.length > 0 && locks[0].session.id !== lastSessionId) {
    setLastSessionId(locks[0].session.id)
  }
  const isLastLockLifted = useCoreSelector(({ sessions, checkpoint }) => {
    const lastSession = sessions.find(({ id }) => id === lastSessionId)
    return lastSession !== undefined && isLiftedByUser(lastSession, checkpoint.reconciledAt)
  })
  const shouldReturn = locks.length === 0 && isLastLockLifted && isScreenActive

  function returnToApp(): void {
    blocker.openApp(packageName)
    removeBlockScreens(navigation)
  }

  const handleLifted = useEffectEvent(returnToApp)
  useEffect(() => {
    if (shouldReturn) handleLifted()
  }, [shouldReturn])

  return returnToApp
}
