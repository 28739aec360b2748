import type { BlockRequest } from "core/ports/blocker"
import type { RuntimePermission, SettingsPage } from "core/ports/permissions"

import { PACKAGES } from "./appCatalog"
import type { HapticEffect } from "./simulatorApi"

export interface PermissionDialog {
  permission: RuntimePermission
  resolveRequest: (isGranted: boolean) => void
}

/** What the phone shows and has played. A page reload discards it. */
export interface DisplayState {
  foregroundPackage: string
  /** The package that Back returns to from another app. */
  callerPackage: string
  /** null is the top level of system settings. */
  settingsPage: SettingsPage | null
  /** Identifies the React Activity. null while there is none. */
  activityId: string | null
  isSplashVisible: boolean
  /** The queued request that expects a screen. The overlay shows until it is acknowledged. */
  awaitedRequest: BlockRequest | null
  permissionDialog: PermissionDialog | null
  isShadeOpen: boolean

  toasts: string[]
  hapticEffects: HapticEffect[]
}

export const INITIAL_DISPLAY_STATE: DisplayState = {
  foregroundPackage: PACKAGES.launcher,
  callerPackage: PACKAGES.launcher,
  settingsPage: null,
  activityId: null,
  isSplashVisible: false,
  awaitedRequest: null,
  permissionDialog: null,
  isShadeOpen: false,
  toasts: [],
  hapticEffects: [],
}
