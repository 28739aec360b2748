import type { EnforcementPlan } from "core/locks/enforcementPlan"
import type { BlockerEvent } from "core/ports/blocker"
import type { DatabaseName } from "core/ports/database"
import type { InstalledApp } from "core/ports/installedApps"
import type { NotificationAction } from "core/ports/notifier"
import type { RuntimePermission } from "core/ports/permissions"
import type { StatsBatch } from "core/ports/statsEndpoint"
import type { NfcState } from "core/ports/tagReader"

import { PREINSTALLED_APPS } from "./appCatalog"
import { type ClockState, createClockState } from "./simulatedClock"
import type {
  DeviceTraits,
  FaultName,
  PermissionName,
  SharedItem,
  VisibleNotification,
} from "./simulatorApi"

export interface PostedNotification extends VisibleNotification {
  action: NotificationAction
  isPersistent: boolean
}

/** What outlives the app's process and a page reload. */
export interface StoredState {
  clock: ClockState
  permissions: Record<PermissionName, boolean>
  denialCounts: Record<RuntimePermission, number>
  traits: DeviceTraits
  nfcState: NfcState
  installedApps: InstalledApp[]
  notifications: PostedNotification[]
  faults: FaultName[]

  /** SQLite files in base64. */
  databaseFiles: Partial<Record<DatabaseName, string>>
  settingsItems: Record<string, string>
  plan: EnforcementPlan | null
  queuedEvents: BlockerEvent[]

  tagPayloadsByUid: Record<string, string>
  statsRequests: StatsBatch[]
  sharedItems: SharedItem[]
}

export function createFreshState(options: { now?: number; timeZoneId?: string } = {}): StoredState {
  return {
    clock: createClockState(options),
    permissions: {
      usageAccess: false,
      accessibility: false,
      overlay: false,
      notifications: false,
      camera: false,
      exactAlarm: false,
      batteryExemption: false,
    },
    denialCounts: { camera: 0, notifications: 0 },
    traits: {
      manufacturer: "Google",
      isBackgroundRestricted: false,
      isTagIntentAllowed: true,
      isOverlaySupported: true,
      hasCamera: true,
      is24Hour: true,
      firstDayOfWeek: 1,
    },
    nfcState: "enabled",
    installedApps: PREINSTALLED_APPS,
    notifications: [],
    faults: [],
    databaseFiles: {},
    settingsItems: {},
    plan: null,
    queuedEvents: [],
    tagPayloadsByUid: {},
    statsRequests: [],
    sharedItems: [],
  }
}

export function canScheduleExactAlarms({ permissions }: StoredState): boolean {
  return permissions.exactAlarm || permissions.batteryExemption
}
