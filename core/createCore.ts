import type { CommandContext } from "./commands/command"
import { createCommandRunner, type RunnerPorts } from "./commands/commandRunner"
import type { Core } from "./core"
import { applyRefillCode, spendEmergencyUnlock } from "./emergency/emergencyCommands"
import { recordBlockedLaunches } from "./history/recordBlockedLaunches"
import { createKey, deleteKey, importKey, renameKey } from "./keys/keyCommands"
import { endPressLock, startKeyLock, startPressLock } from "./locks/lockCommands"
import { applyScan, applyTagScanEvent } from "./locks/scanCommands"
import { endSuspension, startSuspension } from "./locks/suspensionCommands"
import type { LockState } from "./lockState"
import { deleteProfile, pruneUninstalledApps, saveProfile } from "./profiles/profileCommands"
import { readClock } from "./time/clockReading"

export interface CorePorts extends RunnerPorts {
  /** Ed25519 public key in hexadecimal. */
  refillPublicKey: string | null
}

export function createCore(ports: CorePorts): Core {
  const { status, runCommand, updateSettings } = createCommandRunner(ports)

  function updateState(
    update: (state: LockState, context: CommandContext) => LockState
  ): Promise<void> {
    return runCommand((state, context) => ({ state: update(state, context), result: undefined }))
  }

  return {
    status,
    reconcile: () => updateState((state) => state),
    updateSettings,

    saveProfile: (draft) => updateState((state, { now }) => saveProfile(state, draft, now)),
    deleteProfile: (profileId) => updateState((state) => deleteProfile(state, profileId)),
    pruneUninstalledApps: (packageNames) =>
      updateState((state, { now }) => pruneUninstalledApps(state, packageNames, now)),

    createKey: (label, credential) =>
      runCommand((state, context) => createKey(state, label, credential, context)),
    importKey: (key) => updateState((state) => importKey(state, key)),
    renameKey: (keyId, label) => updateState((state) => renameKey(state, keyId, label)),
    deleteKey: (keyId) => updateState((state) => deleteKey(state, keyId)),

    startPressLock: (profileId) =>
      updateState((state, context) => startPressLock(state, profileId, context)),
    endPressLock: (profileId) =>
      updateState((state, { now }) => endPressLock(state, profileId, now)),
    submitScan: (scan, intent) => {
      // The time of the read, since the command may wait behind the one that it repeats.
      const readAt = readClock(ports.clock)
      return runCommand((state, context) => applyScan(state, scan, intent, readAt, context))
    },
    applyTagScanEvent: (event) =>
      runCommand((state, context) => applyTagScanEvent(state, event, context)),
    startKeyLock: (profileId, keyId) =>
      updateState((state, context) => startKeyLock(state, profileId, keyId, context)),

    startSuspension: (profileId) =>
      updateState((state, { now }) => startSuspension(state, profileId, now)),
    endSuspension: (profileId) =>
      updateState((state, { now }) => endSuspension(state, profileId, now)),
    recordBlockedLaunches: (requests) =>
      updateState((state) => recordBlockedLaunches(state, requests)),

    spendEmergencyUnlock: () => updateState((state, { now }) => spendEmergencyUnlock(state, now)),
    applyRefillCode: (text) =>
      updateState((state) => applyRefillCode(state, text, ports.refillPublicKey)),
  }
}
