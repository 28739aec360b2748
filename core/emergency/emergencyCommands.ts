import { MAX_EMERGENCY_UNLOCK_COUNT } from "./emergencyState"
import { verifyRefillCode } from "./refillCode"
import { CommandError } from "../commandError"
import { getActiveSessions } from "../locks/lockSession"
import { endActiveSessions } from "../locks/sessionTransitions"
import type { LockState } from "../lockState"

export function spendEmergencyUnlock(state: LockState, now: number): LockState {
  const { remaining, usedLog } = state.emergency
  const profileIds = getActiveSessions(state.sessions).map(({ profileId }) => profileId)
  if (remaining === 0) throw new CommandError("noEmergencyUnlocks", "remaining is 0")
  if (profileIds.length === 0) throw new CommandError("noActiveLock", "no session is active")
  return {
    ...endActiveSessions(state, profileIds, now, "emergency"),
    emergency: { ...state.emergency, remaining: remaining - 1, usedLog: [...usedLog, now] },
  }
}

export function applyRefillCode(
  state: LockState,
  text: string,
  publicKeyHex: string | null
): LockState {
  if (publicKeyHex === null) {
    throw new CommandError("refillUnavailable", "refillPublicKey is not configured")
  }
  const { installId, appliedRefillNonces } = state.emergency
  const nonce = verifyRefillCode(text, installId, publicKeyHex)
  if (appliedRefillNonces.includes(nonce)) {
    throw new CommandError("refillCodeAlreadyUsed", `nonce ${nonce} is in appliedRefillNonces`)
  }
  const emergency = {
    ...state.emergency,
    remaining: MAX_EMERGENCY_UNLOCK_COUNT,
    appliedRefillNonces: [...appliedRefillNonces, nonce],
  }
  return { ...state, emergency }
}
