import type { Core } from "core/core"
import type { BlockRequest } from "core/ports/blocker"
import type { InstalledApp } from "core/ports/installedApps"
import type { NotificationAction } from "core/ports/notifier"
import type { PermissionStatus } from "core/ports/permissions"
import type { ReadonlyStore, Store } from "core/store"

import type { Services } from "./services"

export type AppListStatus =
  | { type: "loading" }
  | { type: "failed" }
  /** `apps` is sorted by label. */
  | { type: "ready"; apps: InstalledApp[]; appsByPackageName: Map<string, InstalledApp> }

/** One instance per process, shared by the screens and the headless task. */
export interface AppRuntime {
  services: Services
  core: Core
  /** null until the first synchronize() has read it, which precedes core's "ready" status. */
  permissionStatus: ReadonlyStore<PermissionStatus | null>
  appList: ReadonlyStore<AppListStatus>
  /** The request that the block screen must show and then acknowledge. */
  blockRequest: ReadonlyStore<BlockRequest | null>
  /** A screen that a notification or a background tag asks for. The navigator resets it to null. */
  requestedAction: Store<NotificationAction | null>

  /**
   * Reads permissions, reconciles, applies queued events, publishes the plan and updates
   * notifications. This is the headless task. It also runs whenever the app reaches the
   * foreground. Never rejects.
   */
  synchronize(): Promise<void>
  /** Reloads `appList`, keeping a loaded list meanwhile, and drops uninstalled apps. */
  refreshAppList(): Promise<void>
  acknowledgeBlockRequest(requestId: string): Promise<void>
}
