import type { ReactElement } from "react"

import { useHasTimedOut } from "./useHasTimedOut"
import { findLaunchableApp } from "../simulator/appCatalog"
import { describeLocks, formatElapsedTime } from "../simulator/lockText"
import { useNow, useSimulatorContext } from "../simulator/simulatorContext"

const HAND_OFF_TIMEOUT_MS = 5000

/** Kotlin's native window, shown until the app acknowledges the block request. */
export function BlockOverlay({ packageName }: { packageName: string }): ReactElement | null {
  const { phone } = useSimulatorContext()
  const now = useNow()
  const state = phone.storage.getValue()
  const locks = phone.enforcer.getBlockingLocks(packageName)
  const hasTimedOut = useHasTimedOut(HAND_OFF_TIMEOUT_MS)
  if (locks.length === 0 || hasTimedOut) return null

  return (
    <section className="system-window block-overlay" aria-label="Native overlay">
      <div>
        <h1>{findLaunchableApp(state.installedApps, packageName)?.label ?? "This app"} can wait</h1>
        <p>{describeLocks(state, locks)}</p>
        <time>{formatElapsedTime(locks, now)}</time>
      </div>
      <button onClick={() => phone.openLauncher()}>Go home</button>
      <button onClick={() => phone.enforcer.requestScreen("unlockRequest", packageName)}>
        Unlock
      </button>
    </section>
  )
}
