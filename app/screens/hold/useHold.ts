import { useEffect, useEffectEvent, useState } from "react"
import { type LongPressGesture, useLongPressGesture } from "react-native-gesture-handler"

import { useIsScreenActive } from "@/hooks"
import { HOLD_DURATION_MS } from "core/locks/lockSession"

export type HoldPhase = "idle" | "holding" | "released" | "countingDown" | "complete"

export interface Hold {
  phase: HoldPhase
  gesture: LongPressGesture
  /** For a screen reader, which cannot hold: starts or cancels a countdown of the same length. */
  toggleCountdown: () => void
}

const MAX_FINGER_TRAVEL = 200

/** The gesture's native timer, or a timeout, measures the hold. No animation takes part in it. */
export function useHold(isLocked: boolean, onHeld: () => Promise<unknown>): Hold {
  const isScreenActive = useIsScreenActive()
  const [phase, setPhase] = useState<HoldPhase | "submitting">("idle")
  if (phase === "countingDown" && !isScreenActive) setPhase("idle")

  async function submitHold(): Promise<void> {
    setPhase("submitting")
    await onHeld()
    setPhase("idle")
  }

  const gesture = useLongPressGesture({
    enabled: isLocked && isScreenActive,
    minDuration: HOLD_DURATION_MS,
    maxDistance: MAX_FINGER_TRAVEL,
    shouldCancelWhenOutside: false,
    disableReanimated: true,
    onBegin: () => setPhase("holding"),
    onActivate: () => void submitHold(),
    onFinalize: () => setPhase((current) => (current === "holding" ? "released" : current)),
  })

  const completeCountdown = useEffectEvent(submitHold)
  useEffect(() => {
    if (phase !== "countingDown") return undefined
    const timeout = setTimeout(() => void completeCountdown(), HOLD_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [phase])

  const lockedPhase = phase === "submitting" ? "holding" : phase
  return {
    phase: isLocked ? lockedPhase : "complete",
    gesture,
    toggleCountdown: () => setPhase(phase === "countingDown" ? "released" : "countingDown"),
  }
}
