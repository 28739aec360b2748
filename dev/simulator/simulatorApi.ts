import type { UnlockKey } from "core/keys/unlockKey"
import type { EnforcementPlan } from "core/locks/enforcementPlan"
import type { LockSession } from "core/locks/lockSession"
import type { Haptics } from "core/ports/feedback"
import type { InstalledApp } from "core/ports/installedApps"
import type { PermissionStatus } from "core/ports/permissions"
import type { StatsBatch } from "core/ports/statsEndpoint"
import type { NfcState } from "core/ports/tagReader"
import type { Profile } from "core/profiles/profile"
import type { Schedule } from "core/schedules/schedule"
import type { AppSettings } from "core/settings/appSettings"

export type PermissionName =
  | "usageAccess"
  | "accessibility"
  | "overlay"
  | "notifications"
  | "camera"
  | "exactAlarm"
  | "batteryExemption"

export type FaultName =
  | "storageOpen"
  | "storageOpenPending"
  | "storageWrite"
  | "storageFull"
  | "appList"
  | "appListPending"
  | "tagWrite"
  | "tagWritePending"
  | "imageSave"
  | "shareDismissed"
  | "endpoint"
  | "planPublication"

export interface DeviceTraits extends Omit<PermissionStatus, PermissionName> {
  hasCamera: boolean
  is24Hour: boolean
  /** 1 is Monday and 7 is Sunday. */
  firstDayOfWeek: number
}

export interface SimulatedTag {
  uid: string | null
  /** The tag's record. If omitted, the tag holds what the app last wrote to `uid`. */
  payload?: string | null
  /** Defaults to 144, the size of an NTAG213. */
  capacityBytes?: number
  isReadOnly?: boolean
  isUnformatted?: boolean
  /** Every read reports a new UID, and `uid` only identifies the tag to the simulator. */
  hasRandomUid?: boolean
}

export type AppRecord = Pick<InstalledApp, "packageName" | "label"> & Partial<InstalledApp>
export type KeyRecord = Pick<UnlockKey, "id" | "type" | "label"> & Partial<UnlockKey>
export type ProfileRecord = Pick<Profile, "id" | "name" | "method"> & Partial<Profile>

export interface SeedRecords {
  keys?: KeyRecord[]
  profiles?: ProfileRecord[]
  schedules?: Schedule[]
  settings?: Partial<AppSettings>
}

export interface VisibleNotification {
  id: string
  title: string
  body: string
}

export type SharedItem =
  { type: "savedImage" | "sharedImage"; pngBase64: string } | { type: "sharedText"; text: string }

export type HapticEffect = Parameters<Haptics["play"]>[0]

/** `window.simulator`. Each promise resolves when the app has finished reacting. */
export interface Simulator {
  /** A fresh install, with the launcher in front. Given `now`, time moves only on request. */
  resetPhone(options?: { now?: string; timeZone?: string }): Promise<void>
  /** Saves records through core/ and completes onboarding. An open app starts again. */
  seedDatabase(records: SeedRecords): Promise<void>
  /** A fresh install with permissions, three profiles and a week of history, in the foreground. */
  loadSampleData(): Promise<void>
  setPermission(name: PermissionName, granted: boolean): Promise<void>
  setNfcState(state: NfcState): Promise<void>
  setDeviceTraits(traits: Partial<DeviceTraits>): Promise<void>
  installApp(app: AppRecord): Promise<void>
  installApps(apps: AppRecord[]): Promise<void>
  uninstallApp(packageName: string): Promise<void>
  injectFault(name: FaultName): Promise<void>
  clearFaults(): Promise<void>

  launchApp(packageName: string): Promise<"blocked" | "opened">
  goHome(): Promise<void>
  goBack(): Promise<void>
  tapTag(tag: SimulatedTag): Promise<void>
  showQrCode(text: string): Promise<void>
  tapNotification(id: string): Promise<void>

  advanceTime(durationMs: number): Promise<void>
  setClock(isoTime: string): Promise<void>
  setTimeZone(timeZoneId: string): Promise<void>
  killProcess(): Promise<void>
  rebootPhone(downtimeMs?: number): Promise<void>

  /** These four read the app's state, and start its process if it is not running. */
  getSessions(): Promise<LockSession[]>
  getProfiles(): Promise<Profile[]>
  getKeys(): Promise<UnlockKey[]>
  getInstallId(): Promise<string>

  getNow(): Promise<number>
  isProcessRunning(): Promise<boolean>
  getForegroundPackage(): Promise<string>
  getPublishedPlan(): Promise<EnforcementPlan | null>
  getNotifications(): Promise<VisibleNotification[]>
  getStatsRequests(): Promise<StatsBatch[]>
  /** What the app last wrote to the tag `uid`. */
  getTagPayload(uid: string): Promise<string | null>
  /** These three are oldest first. */
  getSharedItems(): Promise<SharedItem[]>
  getToasts(): Promise<string[]>
  getHapticEffects(): Promise<HapticEffect[]>
}

declare global {
  interface Window {
    simulator: Simulator
  }
}
