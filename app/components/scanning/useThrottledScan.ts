import { useRef } from "react"

import { useServices } from "@/hooks"

const REPEAT_INTERVAL_MS = 2000
const RETRY_INTERVAL_MS = 250

/**
 * The camera reports a code on every frame. The returned handler passes on a new text at once, the
 * same text once per REPEAT_INTERVAL_MS, and nothing while `onScan` is pending. If `onScan` resolves
 * to "retry", the same text passes again after RETRY_INTERVAL_MS.
 */
export function useThrottledScan(
  onScan: (text: string) => Promise<unknown> | void
): (text: string) => Promise<void> {
  const { clock } = useServices()
  const lastScanRef = useRef<{ text: string; repeatAt: number } | null>(null)
  const isPendingRef = useRef(false)

  return async (text) => {
    const scannedAt = clock.getElapsedRealtime()
    const lastScan = lastScanRef.current
    const isRepeat = lastScan?.text === text && scannedAt < lastScan.repeatAt
    if (isRepeat || isPendingRef.current) return

    lastScanRef.current = { text, repeatAt: scannedAt + REPEAT_INTERVAL_MS }
    isPendingRef.current = true
    try {
      const outcome = await onScan(text)
      if (outcome === "retry") lastScanRef.current.repeatAt = scannedAt + RETRY_INTERVAL_MS
    } finally {
      isPendingRef.current = false
    }
  }
}
