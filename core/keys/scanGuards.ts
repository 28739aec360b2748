import type { LockState } from "../lockState"
import type { ClockReading } from "../time/clockReading"

// A user taps again when nothing seems to happen, and Android can deliver one tap twice.
export const GUARD_AFTER_RESULT_MS = 2000
export const GUARD_AFTER_KEY_SETUP_MS = 3000

export type MonotonicTime = Pick<ClockReading, "bootCount" | "elapsedRealtime">

export function isScanGuarded(state: LockState, keyId: string, readAt: MonotonicTime): boolean {
  return state.scanGuards.some(
    ({ id, bootCount, ignoreUntil }) =>
      id === keyId && bootCount === readAt.bootCount && readAt.elapsedRealtime < ignoreUntil
  )
}

export function addScanGuard(
  state: LockState,
  keyId: string,
  { bootCount, elapsedRealtime }: MonotonicTime,
  durationMs: number
): LockState {
  const otherGuards = state.scanGuards.filter(({ id }) => id !== keyId)
  const guard = { id: keyId, bootCount, ignoreUntil: elapsedRealtime + durationMs }
  return { ...state, scanGuards: [...otherGuards, guard] }
}
