import { CommandError } from "core/commandError"
import { createCore } from "core/createCore"
import type { NotificationAction } from "core/ports/notifier"
import type { PermissionStatus } from "core/ports/permissions"
import { createTaskQueue } from "core/storage/taskQueue"
import { createStore } from "core/store"
import { createStatsRecorder } from "core/telemetry/createStatsRecorder"

import { createAppList } from "./appList"
import type { AppRuntime } from "./appRuntime"
import { handleTagScanEvent } from "./backgroundTagScans"
import { createBlockRequestHandler } from "./blockRequests"
import { isBlockingPaused, updatePausedNotification } from "./pausedNotification"
import type { Services } from "./services"

export function createAppRuntime(services: Services): AppRuntime {
  const { blocker, config, lifecycle, notifier, permissions } = services
  const statsRecorder = createStatsRecorder(services)
  const core = createCore({ ...services, statsRecorder, refillPublicKey: config.refillPublicKey })
  const permissionStatus = createStore<PermissionStatus | null>(null)
  const requestedAction = createStore<NotificationAction | null>(null)
  const { handleBlockRequests, ...blockRequestFields } = createBlockRequestHandler(blocker, core)
  const enqueueSynchronization = createTaskQueue()
  const enqueueNotificationUpdate = createTaskQueue()
  let wasPaused = false

  const runtime: AppRuntime = {
    services,
    core,
    permissionStatus,
    requestedAction,
    ...blockRequestFields,
    ...createAppList(services.installedApps, core),
    synchronize: () =>
      enqueueSynchronization(async () => {
        await runStep(readPermissions)
        await runStep(() => core.reconcile())
        await runStep(applyQueuedEvents)
        await runStep(refreshPausedNotification)
        statsRecorder.requestFlush()
      }),
  }

  /** A failed step must not stop the later ones. Screens show a CommandError through core's status. */
  async function runStep(step: () => Promise<void>): Promise<void> {
    try {
      await step()
    } catch (error) {
      if (!(error instanceof CommandError)) services.reportError(error)
    }
  }

  async function readPermissions(): Promise<void> {
    const status = await permissions.getStatus()
    const hasChanged = JSON.stringify(status) !== JSON.stringify(permissionStatus.getValue())
    if (hasChanged) permissionStatus.setValue(status)
  }

  async function applyQueuedEvents(): Promise<void> {
    const events = await blocker.getQueuedEvents()
    for (const event of events.filter((event) => event.type === "tagScan")) {
      await runStep(() => handleTagScanEvent(runtime, event))
    }
    await handleBlockRequests(events.filter((event) => event.type !== "tagScan"))
  }

  function getIsPaused(): boolean {
    return isBlockingPaused(core.status.getValue(), permissionStatus.getValue())
  }

  /** Posting takes longer than cancelling, so unordered calls could leave a stale warning. */
  function refreshPausedNotification(): Promise<void> {
    const isPaused = getIsPaused()
    wasPaused = isPaused
    return enqueueNotificationUpdate(() => updatePausedNotification(notifier, isPaused))
  }

  core.status.subscribe(() => {
    if (getIsPaused() !== wasPaused) void runStep(refreshPausedNotification)
  })
  lifecycle.isForeground.subscribe(() => {
    if (lifecycle.isForeground.getValue()) void runtime.synchronize().then(runtime.refreshAppList)
  })
  notifier.subscribeToActions(requestedAction.setValue)

  return runtime
}
