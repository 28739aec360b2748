import { useRef } from "react"

import { useServices } from "@/hooks"

const REPEAT_INTERVAL_MS = 2000

/**
 * The camera reports a code on every frame. The returned handler passes on a new text at once, the
 * same text once per REPEAT_INTERVAL_MS, and nothing while `onScan` is pending.
 */
export function useThrottledScan(
  onScan: (text: string) => Promise<unknown> | void
): (text: string) => Promise<void> {
  const { clock } = useServices()
  const lastScanRef = useRef<{ text: string; scannedAt: number } | null>(null)
  const isPendingRef = useRef(false)

  return async (text) => {
    const scannedAt = clock.getElapsedRealtime()
    const lastScan = lastScanRef.current
    const isRepeat = lastScan?.text === text && scannedAt - lastScan.scannedAt < REPEAT_INTERVAL_MS
    if (isRepeat || isPendingRef.current) return

    lastScanRef.current = { text, scannedAt }
    isPendingRef.current = true
    try {
      await onScan(text)
    } finally {
      isPendingRef.current = false
    }
  }
}
