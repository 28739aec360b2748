import { needsLockConfirmation } from "./activeLocks"
import { startKeyLock } from "./lockCommands"
import { findActiveSession } from "./lockSession"
import type { ScanIntent, ScanResult } from "./scanResult"
import { endActiveSessions } from "./sessionTransitions"
import type { CommandContext, CommandOutcome } from "../commands/command"
import { findMatchingKey, getCredential, getProfilesUsingKey } from "../keys/keyCredentials"
import {
  addScanGuard,
  GUARD_AFTER_RESULT_MS,
  isScanGuarded,
  type MonotonicTime,
} from "../keys/scanGuards"
import type { KeyScan } from "../keys/unlockKey"
import type { LockState } from "../lockState"
import type { TagScanEvent } from "../ports/blocker"
import { isLockable, type Profile } from "../profiles/profile"
import { getProfile } from "../profiles/profileCommands"
import { MINUTE_MS } from "../time/durations"

/** A queued tap that waited longer than this would toggle a lock when the user no longer expects it. */
const MAX_EVENT_AGE_MS = MINUTE_MS

/** The scan guard that the first application sets makes any later application "ignored". */
export function applyTagScanEvent(
  state: LockState,
  event: TagScanEvent,
  context: CommandContext
): CommandOutcome<ScanResult> {
  const isStale =
    event.bootCount !== context.bootCount ||
    context.elapsedRealtime - event.elapsedRealtime > MAX_EVENT_AGE_MS
  if (isStale) return { state, result: { type: "ignored" } }

  const scan: KeyScan = { type: "nfc", uid: event.uid, payload: event.payload }
  return applyScan(state, scan, { type: "toggle" }, event, context)
}

export function applyScan(
  state: LockState,
  scan: KeyScan,
  intent: ScanIntent,
  readAt: MonotonicTime,
  context: CommandContext
): CommandOutcome<ScanResult> {
  const targetProfile = intent.type === "toggle" ? null : getProfile(state, intent.profileId)
  const candidateKeys = state.keys.filter(({ id }) => !targetProfile || id === targetProfile.keyId)
  const key = findMatchingKey(candidateKeys, getCredential(scan))
  if (!key) return { state, result: { type: targetProfile ? "wrongKey" : "unknownKey" } }
  if (isScanGuarded(state, key.id, readAt)) return { state, result: { type: "ignored" } }

  const guardedState = addScanGuard(state, key.id, context, GUARD_AFTER_RESULT_MS)
  if (targetProfile && intent.type === "lock") {
    return lockProfile(guardedState, targetProfile, key.id, context)
  }

  const profiles = getProfilesUsingKey(state.profiles, key.id)
  const activeProfiles = profiles.filter(({ id }) => findActiveSession(state.sessions, id))
  if (activeProfiles.length > 0 || intent.type === "unlock") {
    const profileIds = activeProfiles.map(({ id }) => id)
    return {
      state: endActiveSessions(guardedState, profileIds, context.now, "key"),
      result: { type: "unlocked", profiles: activeProfiles },
    }
  }
  if (profiles.length === 0) return { state: guardedState, result: { type: "unusedKey" } }
  if (profiles.length === 1) return lockProfile(guardedState, profiles[0], key.id, context)
  return { state: guardedState, result: { type: "choiceRequired", keyId: key.id } }
}

function lockProfile(
  state: LockState,
  profile: Profile,
  keyId: string,
  context: CommandContext
): CommandOutcome<ScanResult> {
  if (!isLockable(profile)) return { state, result: { type: "profileHasNoApps", profile } }
  if (needsLockConfirmation(state, profile) && !findActiveSession(state.sessions, profile.id)) {
    return { state, result: { type: "confirmationRequired", keyId, profile } }
  }
  return {
    state: startKeyLock(state, profile.id, keyId, context),
    result: { type: "locked", profile },
  }
}
