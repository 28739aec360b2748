import type { SettingsPage } from "core/ports/permissions"
import type { NfcState } from "core/ports/tagReader"

import { PACKAGES } from "./appCatalog"
import type { AppProcess } from "./appProcess"
import { INITIAL_DISPLAY_STATE } from "./displayState"
import { Enforcer } from "./enforcer"
import { createSimulatedClock, type SimulatedClock } from "./simulatedClock"
import type { DeviceTraits, FaultName, HapticEffect, PermissionName } from "./simulatorApi"
import { createStateStore, type StateStore } from "./stateStore"
import type { StoredState } from "./storedState"

/** Stands in for Android: the foreground app, the app's process and Activity, and permissions. */
export class Phone {
  readonly storage: StateStore<StoredState>
  readonly display = createStateStore(INITIAL_DISPLAY_STATE)
  readonly clock: SimulatedClock
  readonly enforcer = new Enforcer(this)
  process: AppProcess | null = null

  private readonly createProcess: (phone: Phone) => AppProcess

  constructor(initialState: StoredState, createProcess: (phone: Phone) => AppProcess) {
    this.storage = createStateStore(initialState)
    this.clock = createSimulatedClock(this.storage)
    this.createProcess = createProcess
    this.display.subscribe(() => this.process?.context.isForeground.setValue(this.isAppResumed()))
  }

  /** A permission dialog pauses the Activity beneath it. */
  isAppResumed(): boolean {
    const { foregroundPackage, permissionDialog } = this.display.getValue()
    return foregroundPackage === PACKAGES.blockerTags && permissionDialog === null
  }

  async waitUntilFaultCleared(name: FaultName): Promise<void> {
    while (this.hasFault(name)) await new Promise(requestAnimationFrame)
  }

  hasFault(name: FaultName): boolean {
    return this.storage.getValue().faults.includes(name)
  }

  /** Returns the running process, if there is one. */
  startProcess(): AppProcess {
    this.process ??= this.createProcess(this)
    return this.process
  }

  runHeadlessTask(): Promise<void> {
    const { context, runtime } = this.startProcess()
    return new Promise((resolve) => {
      context.addKillListener(resolve)
      void runtime.synchronize().then(resolve)
    })
  }

  /** What Kotlin does at a boundary, on boot, and when the clock or the zone changes. */
  wakeService(): Promise<void> {
    this.enforcer.enforce()
    return this.runHeadlessTask()
  }

  killProcess(): void {
    this.process?.context.kill()
    this.process = null
    this.display.update({ awaitedRequest: null })
    this.finishActivity()
  }

  finishActivity(): void {
    if (this.display.getValue().foregroundPackage === PACKAGES.blockerTags) this.openLauncher()
    this.display.update({ activityId: null, isSplashVisible: false, permissionDialog: null })
  }

  reset(state: StoredState): void {
    this.killProcess()
    this.storage.setValue(state)
    this.display.setValue(INITIAL_DISPLAY_STATE)
  }

  async reboot(downtimeMs: number): Promise<void> {
    this.killProcess()
    this.openLauncher()
    this.storage.update({ notifications: [] })
    this.clock.reboot(downtimeMs)
    await this.wakeService()
  }

  openApp(packageName: string, settingsPage: SettingsPage | null = null): void {
    const { foregroundPackage, activityId, permissionDialog } = this.display.getValue()
    if (packageName !== PACKAGES.blockerTags) {
      this.enforcer.abandonRequest()
    } else if (activityId === null) {
      this.startProcess()
      this.display.update({ activityId: crypto.randomUUID(), isSplashVisible: true })
    }
    this.display.update({
      foregroundPackage: packageName,
      callerPackage: settingsPage === null ? PACKAGES.launcher : foregroundPackage,
      settingsPage,
      isShadeOpen: false,
    })
    permissionDialog?.resolveRequest(false)
    this.enforcer.enforce()
  }

  openLauncher(): void {
    this.openApp(PACKAGES.launcher)
  }

  async setPermission(name: PermissionName, isGranted: boolean): Promise<void> {
    const couldBlock = this.enforcer.canBlock()
    const { permissions } = this.storage.getValue()
    this.storage.update({ permissions: { ...permissions, [name]: isGranted } })
    if (name === "notifications" && !isGranted) this.storage.update({ notifications: [] })

    this.enforcer.enforce()
    const hasPauseChanged =
      this.enforcer.hasActiveSession() && this.enforcer.canBlock() !== couldBlock
    await (hasPauseChanged ? this.runHeadlessTask() : this.refreshResumedApp())
  }

  setNfcState(nfcState: NfcState): void {
    this.storage.update({ nfcState })
    this.enforcer.enforce()
  }

  async setDeviceTraits(traits: Partial<DeviceTraits>): Promise<void> {
    this.storage.update({ traits: { ...this.storage.getValue().traits, ...traits } })
    await this.refreshResumedApp()
  }

  setFault(name: FaultName, isActive: boolean): void {
    const otherFaults = this.storage.getValue().faults.filter((fault) => fault !== name)
    this.storage.update({ faults: isActive ? [...otherFaults, name] : otherFaults })
  }

  /** A real user changes a setting outside the app, and returning to the app synchronizes it. */
  async refreshResumedApp(): Promise<void> {
    if (this.isAppResumed()) await this.runHeadlessTask()
  }

  playHapticEffect(effect: HapticEffect): void {
    this.display.update({ hapticEffects: [...this.display.getValue().hapticEffects, effect] })
  }
}
