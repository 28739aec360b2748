import { defineTable } from "./table"
import type { EmergencyState } from "../emergency/emergencyState"
import type { BlockedLaunch } from "../history/blockedLaunch"
import type { UnlockKey } from "../keys/unlockKey"
import type { LockSession } from "../locks/lockSession"
import type { Checkpoint, ScanGuard } from "../lockState"
import type { Profile } from "../profiles/profile"
import type { Schedule } from "../schedules/schedule"

export type SingleRow<T> = T & { id: 1 }

export const keysTable = defineTable<UnlockKey>("unlock_keys", {
  id: "scalar",
  type: "scalar",
  label: "scalar",
  nfcUid: "scalar",
  nfcPayload: "scalar",
  qrHash: "scalar",
  createdAt: "scalar",
})

export const profilesTable = defineTable<Profile>("profiles", {
  id: "scalar",
  name: "scalar",
  method: "scalar",
  keyId: "scalar",
  blockingMode: "scalar",
  blockedPackages: "json",
  allowedPackages: "json",
  autoEndMinutes: "scalar",
  isStrict: "boolean",
  suspensionPolicy: "json",
  reminderText: "scalar",
  createdAt: "scalar",
  updatedAt: "scalar",
})

export const schedulesTable = defineTable<Schedule>("schedules", {
  id: "scalar",
  profileId: "scalar",
  daysOfWeek: "json",
  startTime: "scalar",
  endTime: "scalar",
  enabled: "boolean",
})

export const sessionsTable = defineTable<LockSession>("lock_sessions", {
  id: "scalar",
  profileId: "scalar",
  profileName: "scalar",
  scheduleId: "scalar",
  startedAt: "scalar",
  endsAt: "scalar",
  plannedEndReason: "scalar",
  endedAt: "scalar",
  endedBy: "scalar",
  state: "scalar",
  suspensions: "json",
})

export const blockedLaunchesTable = defineTable<BlockedLaunch>("blocked_launches", {
  id: "scalar",
  packageName: "scalar",
  occurredAt: "scalar",
})

export const scanGuardsTable = defineTable<ScanGuard>("scan_guards", {
  id: "scalar",
  bootCount: "scalar",
  ignoreUntil: "scalar",
})

export const emergencyTable = defineTable<SingleRow<EmergencyState>>("emergency_state", {
  id: "scalar",
  installId: "scalar",
  remaining: "scalar",
  usedLog: "json",
  appliedRefillNonces: "json",
})

export const checkpointTable = defineTable<SingleRow<Checkpoint>>("checkpoint", {
  id: "scalar",
  reconciledAt: "scalar",
  timeZoneId: "scalar",
  bootCount: "scalar",
  elapsedRealtime: "scalar",
  clockJump: "json",
})
