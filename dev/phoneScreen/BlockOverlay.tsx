import type { ReactElement } from "react"

import { useHasTimedOut } from "./useHasTimedOut"
import { formatChronometer } from "../simulator/notifications"
import { useNow, useSimulatorContext } from "../simulator/simulatorContext"

const HAND_OFF_TIMEOUT_MS = 5000

/** Kotlin's native window, shown until the app acknowledges the block request. */
export function BlockOverlay({ packageName }: { packageName: string }): ReactElement | null {
  const { phone } = useSimulatorContext()
  const now = useNow()
  const lock = phone.enforcer.getBlockingLocks(packageName).at(0)
  const hasTimedOut = useHasTimedOut(HAND_OFF_TIMEOUT_MS)
  if (!lock || hasTimedOut) return null

  return (
    <section className="system-window block-overlay" aria-label="Native overlay">
      <div>
        <h1>{lock.profile.name}</h1>
        <p>{formatChronometer(now - lock.interval.sessionStartedAt)}</p>
      </div>
      <button onClick={() => phone.openLauncher()}>Go home</button>
      <button onClick={() => phone.enforcer.requestScreen("unlockRequest", packageName)}>
        Unlock
      </button>
    </section>
  )
}
