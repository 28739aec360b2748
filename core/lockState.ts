import type { EmergencyState } from "./emergency/emergencyState"
import type { BlockedLaunch } from "./history/blockedLaunch"
import type { UnlockKey } from "./keys/unlockKey"
import type { LockSession } from "./locks/lockSession"
import type { Profile } from "./profiles/profile"
import type { Schedule } from "./schedules/schedule"

/** The content of the lock database. Immutable: a changed record is a new object. */
export interface LockState {
  profiles: Profile[]
  keys: UnlockKey[]
  schedules: Schedule[]
  /** In order of creation. */
  sessions: LockSession[]
  blockedLaunches: BlockedLaunch[]
  scanGuards: ScanGuard[]
  emergency: EmergencyState
  checkpoint: Checkpoint
}

/** Suppresses repeated scans of the key whose id is `id`. */
export interface ScanGuard {
  id: string
  bootCount: number
  /** On the elapsedRealtime clock of boot `bootCount`. */
  ignoreUntil: number
}

/** The clock reading of the last reconciliation. */
export interface Checkpoint {
  reconciledAt: number
  timeZoneId: string
  bootCount: number
  elapsedRealtime: number
  /** A change of the wall clock that is less than a day old and may still be corrected. */
  clockJump: ClockJump | null
}

/** The wall clock read `to` when `from` was expected. Later changes move `to`. */
export interface ClockJump {
  from: number
  to: number
  /** The record counts at the jump. Later records are dated by the changed clock. */
  sessionCount: number
  blockedLaunchCount: number
  /** How far each earlier session has moved back with the clock. */
  rewindMsBySessionId: Record<string, number>
}
