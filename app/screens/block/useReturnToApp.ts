import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"

import { useCoreSelector, useIsScreenActive, useServices } from "@/hooks"

import { removeBlockScreens } from "./removeBlockScreens"
import type { BlockedApp } from "./useBlockedApp"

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
  const lastSession = useCoreSelector(({ sessions }) =>
    sessions.find(({ id }) => id === lastSessionId)
  )
  const isLiftedByUser =
    locks.length === 0 &&
    lastSession !== undefined &&
    lastSession.endedBy !== "timer" &&
    lastSession.endedBy !== "schedule"

  function returnToApp(): void {
    blocker.openApp(packageName)
    removeBlockScreens(navigation)
  }

  const handleLifted = useEffectEvent(returnToApp)
  useEffect(() => {
    if (isLiftedByUser && isScreenActive) handleLifted()
  }, [isLiftedByUser, isScreenActive])

  return returnToApp
}
