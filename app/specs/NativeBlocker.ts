import { TurboModuleRegistry, type TurboModule } from "react-native"

/** Methods named `...Json` exchange the JSON form of a type in core/. */
export interface Spec extends TurboModule {
  /** Takes an EnforcementPlan. */
  publishPlanJson(planJson: string): Promise<void>
  /** Resolves to BlockerEvent[]. */
  getQueuedEventsJson(): Promise<string>
  acknowledgeEvents(eventIds: string[]): Promise<void>
  setUnlockScreenVisible(isVisible: boolean): void
  openLauncher(): void
  openApp(packageName: string): void

  /** Resolves to InstalledApp[]. */
  listAppsJson(): Promise<string>
  getIconUri(packageName: string): Promise<string | null>

  /** Resolves to PermissionStatus. */
  getPermissionStatusJson(): Promise<string>
  /** `page` is a SettingsPage. */
  openSettings(page: string): Promise<void>

  getElapsedRealtime(): number
  getBootCount(): number
  getTimeZoneId(): string
  getUtcOffsetMs(timeZoneId: string, instant: number): number
  is24HourFormat(): boolean
  /** 1 is Monday and 7 is Sunday. */
  getFirstDayOfWeek(): number

  /** Resolves to the NativeCrash that the last uncaught Kotlin exception left, or null. */
  getNativeCrashJson(): Promise<string | null>
  deleteNativeCrash(): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeBlocker")
