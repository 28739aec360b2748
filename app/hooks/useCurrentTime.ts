import { useLayoutEffect, useState } from "react"

import { useIsScreenActive } from "./useIsScreenActive"
import { useRuntime } from "./useRuntime"

/**
 * The wall clock. While the screen is active, it updates whenever core's status changes and at
 * each multiple of `intervalMs` from the instant `origin`.
 */
export function useCurrentTime(intervalMs: number, origin = 0): number {
  const { core, services } = useRuntime()
  const isActive = useIsScreenActive()
  const [now, setNow] = useState(() => services.clock.getNow())

  useLayoutEffect(() => {
    if (!isActive) return undefined
    let timeout: ReturnType<typeof setTimeout>
    function updateTime(): void {
      const currentTime = services.clock.getNow()
      const phaseMs = (((currentTime - origin) % intervalMs) + intervalMs) % intervalMs
      setNow(currentTime)
      clearTimeout(timeout)
      timeout = setTimeout(updateTime, intervalMs - phaseMs)
    }
    updateTime()
    const unsubscribe = core.status.subscribe(updateTime)
    return () => {
      clearTimeout(timeout)
      unsubscribe()
    }
  }, [core, services, isActive, intervalMs, origin])

  return now
}
