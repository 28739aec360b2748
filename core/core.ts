import type { CommandErrorCode } from "./commandError"
import type { KeyCredential, KeyScan, UnlockKey } from "./keys/unlockKey"
import type { EnforcementPlan } from "./locks/enforcementPlan"
import type { ScanIntent, ScanResult } from "./locks/scanResult"
import type { LockState } from "./lockState"
import type { BlockRequest, TagScanEvent } from "./ports/blocker"
import type { ProfileDraft } from "./profiles/profileDraft"
import type { AppSettings } from "./settings/appSettings"
import type { ReadonlyStore } from "./store"

/** Arrays and records keep their identity until they change, so selectors can compare them. */
export interface CoreSnapshot extends LockState {
  settings: AppSettings
  plan: EnforcementPlan
  /** false while the enforcement layer holds an older plan. Every command retries. */
  isPlanPublished: boolean
}

export type CoreStatus =
  | { type: "loading" }
  | { type: "failed"; errorCode: CommandErrorCode }
  | { type: "ready"; snapshot: CoreSnapshot }

/**
 * Commands run one at a time. Each reconciles to the current time, commits one transaction and
 * publishes the plan. A refused or failed command rejects with CommandError.
 */
export interface Core {
  status: ReadonlyStore<CoreStatus>

  /** Opens storage if it is not open, then only reconciles and publishes. */
  reconcile(): Promise<void>
  updateSettings(changes: Partial<AppSettings>): Promise<void>

  /** Creates or updates the profile `draft.id` together with its schedules. */
  saveProfile(draft: ProfileDraft): Promise<void>
  deleteProfile(profileId: string): Promise<void>
  /** Takes the result of a successful package query. */
  pruneUninstalledApps(installedPackageNames: string[]): Promise<void>

  createKey(label: string, credential: KeyCredential): Promise<UnlockKey>
  /** Stores a complete record under its own id. Unlike createKey, it accepts scans at once. */
  importKey(key: UnlockKey): Promise<void>
  renameKey(keyId: string, label: string): Promise<void>
  deleteKey(keyId: string): Promise<void>

  startPressLock(profileId: string): Promise<void>
  /** Call after a hold of HOLD_DURATION_MS. */
  endPressLock(profileId: string): Promise<void>
  /** A tag or code that the in-app scanner has just read. */
  submitScan(scan: KeyScan, intent: ScanIntent): Promise<ScanResult>
  /** A tag from the stored event queue. Applying an event again yields "ignored". */
  applyTagScanEvent(event: TagScanEvent): Promise<ScanResult>
  /** Completes a "choiceRequired" or "confirmationRequired" scan. */
  startKeyLock(profileId: string, keyId: string): Promise<void>

  startSuspension(profileId: string): Promise<void>
  endSuspension(profileId: string): Promise<void>
  /** Counts each "blockRequest" once. */
  recordBlockedLaunches(requests: BlockRequest[]): Promise<void>

  spendEmergencyUnlock(): Promise<void>
  applyRefillCode(text: string): Promise<void>
}
