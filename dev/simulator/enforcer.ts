import type { EnforcementPlan } from "core/locks/enforcementPlan"
import type { BlockerEvent, BlockRequest, TagScanEvent } from "core/ports/blocker"

import { PACKAGES } from "./appCatalog"
import {
  type DeviceStatus,
  findBlockingLocks,
  findNextBoundary,
  isInEffect,
  isSuspended,
  type Lock,
  type PackageCategory,
} from "./blockDecision"
import type { Phone } from "./phone"

const CATEGORIES_BY_PACKAGE: Record<string, PackageCategory> = {
  [PACKAGES.blockerTags]: "protected",
  [PACKAGES.launcher]: "protected",
  [PACKAGES.dialer]: "protected",
  [PACKAGES.settings]: "settings",
  [PACKAGES.installer]: "settings",
}

/** Stands in for the Kotlin layer. It knows the published plan and never reads the database. */
export class Enforcer {
  private readonly phone: Phone

  constructor(phone: Phone) {
    this.phone = phone
  }

  storePlan(plan: EnforcementPlan): void {
    this.phone.storage.update({ plan })
    this.enforce()
  }

  /** Covers the foreground app if it is blocked, and drops a request whose lock has ended. */
  enforce(): void {
    const { awaitedRequest, foregroundPackage } = this.phone.display.getValue()
    if (awaitedRequest && this.getBlockingLocks(awaitedRequest.packageName).length === 0) {
      this.abandonRequest()
    }
    if (this.getBlockingLocks(foregroundPackage).length > 0) {
      this.requestScreen("blockRequest", foregroundPackage)
    }
  }

  /** Shows the overlay, queues the request and starts the React Activity beneath the overlay. */
  requestScreen(type: BlockRequest["type"], packageName: string): void {
    const request = { ...this.createEventStamp(), type, packageName, isAwaitingScreen: true }
    this.phone.display.update({ awaitedRequest: request })
    this.queueEvent(request)
    this.phone.openApp(PACKAGES.blockerTags)
  }

  /** Without a record, a tag reaches the app only while the plan enables the UID filter. */
  dispatchTag(tag: Pick<TagScanEvent, "uid" | "payload">): void {
    const { plan, traits } = this.phone.storage.getValue()
    if (!traits.isTagIntentAllowed || (tag.payload === null && !plan?.hasUidKeys)) return
    this.phone.playHapticEffect("tick")
    this.queueEvent({ ...this.createEventStamp(), type: "tagScan", ...tag })
  }

  getQueuedEvents(): BlockerEvent[] {
    const { awaitedRequest } = this.phone.display.getValue()
    const { queuedEvents } = this.phone.storage.getValue()
    return queuedEvents.map((event) =>
      event.type === "tagScan"
        ? event
        : { ...event, isAwaitingScreen: event.id === awaitedRequest?.id }
    )
  }

  acknowledgeEvents(eventIds: string[]): void {
    const { storage, display } = this.phone
    const { queuedEvents } = storage.getValue()
    storage.update({ queuedEvents: queuedEvents.filter(({ id }) => !eventIds.includes(id)) })

    const { awaitedRequest } = display.getValue()
    if (awaitedRequest && eventIds.includes(awaitedRequest.id))
      display.update({ awaitedRequest: null })
  }

  /** The headless task then counts the attempt without showing a screen. */
  abandonRequest(): void {
    if (this.phone.display.getValue().awaitedRequest === null) return
    this.phone.display.update({ awaitedRequest: null })
    void this.phone.runHeadlessTask()
  }

  /** Empty while a permission that blocking needs is missing. */
  getBlockingLocks(packageName: string): Lock[] {
    const { plan } = this.phone.storage.getValue()
    if (!plan || !this.canBlock()) return []
    return findBlockingLocks({
      plan,
      now: this.phone.clock.getNow(),
      packageName,
      packageCategory: this.getCategory(packageName),
      device: this.getDeviceStatus(),
    })
  }

  canBlock(): boolean {
    const { hasDetectionPermission, hasOverlayPermission } = this.getDeviceStatus()
    return hasDetectionPermission && hasOverlayPermission
  }

  hasActiveSession(): boolean {
    const { plan } = this.phone.storage.getValue()
    const now = this.phone.clock.getNow()
    return (
      plan !== null &&
      plan.intervals.some((interval) => isInEffect(interval, now) || isSuspended(interval, now))
    )
  }

  getNextBoundary(): number | null {
    const { plan } = this.phone.storage.getValue()
    return plan && findNextBoundary(plan, this.phone.clock.getNow())
  }

  private queueEvent(event: BlockerEvent): void {
    const { storage } = this.phone
    storage.update({ queuedEvents: [...storage.getValue().queuedEvents, event] })
    void this.phone.runHeadlessTask()
  }

  createEventStamp(): Pick<BlockerEvent, "id" | "occurredAt" | "elapsedRealtime" | "bootCount"> {
    const { clock } = this.phone
    return {
      id: crypto.randomUUID(),
      occurredAt: clock.getNow(),
      elapsedRealtime: clock.getElapsedRealtime(),
      bootCount: clock.getBootCount(),
    }
  }

  private getCategory(packageName: string): PackageCategory {
    const { installedApps } = this.phone.storage.getValue()
    const isLaunchable = installedApps.some((app) => app.packageName === packageName)
    return CATEGORIES_BY_PACKAGE[packageName] ?? (isLaunchable ? "launchable" : "nonLaunchable")
  }

  private getDeviceStatus(): DeviceStatus {
    const { permissions, nfcState, traits } = this.phone.storage.getValue()
    return {
      hasDetectionPermission: permissions.usageAccess || permissions.accessibility,
      hasOverlayPermission: permissions.overlay,
      isNfcAvailable: nfcState === "enabled",
      isCameraAvailable: traits.hasCamera && permissions.camera,
    }
  }
}
