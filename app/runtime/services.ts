import type { ComponentType, RefObject } from "react"
import type { View } from "react-native"

import type { AppConfig } from "@/config/appConfig"
import type { AppLifecycle } from "core/ports/appLifecycle"
import type { Blocker } from "core/ports/blocker"
import type { Clock } from "core/ports/clock"
import type { OpenDatabase } from "core/ports/database"
import type { Haptics, Toaster } from "core/ports/feedback"
import type { InstalledApps } from "core/ports/installedApps"
import type { KeyValueStore } from "core/ports/keyValueStore"
import type { Notifier } from "core/ports/notifier"
import type { Permissions } from "core/ports/permissions"
import type { Random } from "core/ports/random"
import type { Sharing } from "core/ports/sharing"
import type { StatsEndpoint } from "core/ports/statsEndpoint"
import type { TagReader } from "core/ports/tagReader"

/** The services that the headless task needs. Creating them evaluates no UI module. */
export interface Services {
  config: AppConfig
  openDatabase: OpenDatabase
  settingsStore: KeyValueStore
  clock: Clock
  random: Random
  blocker: Blocker
  permissions: Permissions
  installedApps: InstalledApps
  notifier: Notifier
  toaster: Toaster
  lifecycle: AppLifecycle
  /** null without an API URL; nothing is queued then. */
  statsEndpoint: StatsEndpoint | null
  /** Reports an error that a React error boundary caught. */
  reportError: (error: unknown) => void
}

export interface CodeScannerViewProps {
  /** The camera is released while false. */
  isActive: boolean
  isTorchOn: boolean
  /** Called for each frame that contains a QR code, so the same text repeats. */
  onCodeScanned: (text: string) => void
  onReady: (camera: { hasTorch: boolean }) => void
  /** The phone has no camera, or it failed to start. */
  onUnavailable: () => void
}

export interface TimePickerProps {
  /** "HH:mm". */
  initialTime: string
  is24Hour: boolean
  onConfirm: (time: string) => void
  onCancel: () => void
}

/** The services that only screens need. */
export interface UiServices {
  tagReader: TagReader
  haptics: Haptics
  sharing: Sharing
  /** Resolves to a PNG in base64. The view must have `collapsable={false}`. */
  captureView: (viewRef: RefObject<View | null>) => Promise<string>
  hideSplashScreen: () => void
  /** Fills its parent. Mount it only with the camera permission granted. */
  CodeScannerView: ComponentType<CodeScannerViewProps>
  /** A dialog that is open while mounted. */
  TimePicker: ComponentType<TimePickerProps>
}
