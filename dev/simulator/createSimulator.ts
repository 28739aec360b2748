import { createTaskQueue } from "core/storage/taskQueue"

import { advanceTime } from "./alarms"
import { findLaunchableApp, PACKAGES } from "./appCatalog"
import { goBack, type NavigationRef } from "./goBack"
import { getVisibleNotifications, tapNotification } from "./notifications"
import type { Phone } from "./phone"
import { loadSampleData } from "./sampleData"
import { getSnapshot, seedRecords } from "./seedRecords"
import type { AppRecord, Simulator } from "./simulatorApi"
import { createFreshState } from "./storedState"
import { tapTag } from "./tags"
import { waitUntilIdle } from "./waitUntilIdle"

/** A camera reports a code in every frame that contains it. */
const CODE_FRAME_COUNT = 3

/** Calls run one at a time. Each starts and ends with the app idle. */
export function createSimulator(phone: Phone, navigationRef: NavigationRef): Simulator {
  const enqueueTask = createTaskQueue()
  const entries = Object.entries(createMethods(phone, navigationRef)).map(([name, method]) => [
    name,
    (...parameters: unknown[]) =>
      enqueueTask(async () => {
        await waitUntilIdle(phone)
        const result = await method(...parameters)
        await waitUntilIdle(phone)
        return result
      }),
  ])
  return Object.fromEntries(entries)
}

function createMethods(phone: Phone, navigationRef: NavigationRef): Simulator {
  const { storage, display, clock } = phone

  function removeApps(packageNames: string[]): void {
    const removedNames = new Set(packageNames)
    const { installedApps } = storage.getValue()
    storage.update({
      installedApps: installedApps.filter((app) => !removedNames.has(app.packageName)),
    })
  }

  async function installApps(apps: AppRecord[]): Promise<void> {
    removeApps(apps.map((app) => app.packageName))
    const addedApps = apps.map((app) => ({ role: null, ...app }))
    storage.update({ installedApps: [...storage.getValue().installedApps, ...addedApps] })
  }

  return {
    resetPhone: async ({ now, timeZone } = {}) => {
      const instant = now === undefined ? undefined : parseIsoTime(now)
      phone.reset(createFreshState({ now: instant, timeZoneId: timeZone }))
    },
    seedDatabase: async (records) => {
      const wasAppResumed = phone.isAppResumed()
      phone.finishActivity()
      await seedRecords(phone, records)
      if (wasAppResumed) phone.openApp(PACKAGES.blockerTags)
    },
    loadSampleData: () => loadSampleData(phone),
    setPermission: (name, granted) => phone.setPermission(name, granted),
    setNfcState: async (state) => phone.setNfcState(state),
    setDeviceTraits: (traits) => phone.setDeviceTraits(traits),
    installApp: (app) => installApps([app]),
    installApps,
    uninstallApp: async (packageName) => {
      removeApps([packageName])
      if (display.getValue().foregroundPackage === packageName) phone.openLauncher()
    },
    injectFault: async (name) => phone.setFault(name, true),
    clearFaults: async () => storage.update({ faults: [] }),

    launchApp: async (packageName) => {
      if (!findLaunchableApp(storage.getValue().installedApps, packageName)) {
        throw new Error(`packageName must name an installed app, received "${packageName}"`)
      }
      phone.openApp(packageName)
      return display.getValue().foregroundPackage === packageName ? "opened" : "blocked"
    },
    goHome: async () => phone.openLauncher(),
    goBack: async () => goBack(phone, navigationRef),
    tapTag: async (tag) => tapTag(phone, tag),
    showQrCode: async (text) => {
      for (let index = 0; index < CODE_FRAME_COUNT && phone.isAppResumed(); index += 1) {
        phone.process?.context.codeListeners.forEach((listener) => listener(text))
        await new Promise(requestAnimationFrame)
      }
    },
    tapNotification: async (id) => tapNotification(phone, id),

    advanceTime: async (durationMs) => {
      await advanceTime(phone, durationMs)
      await phone.refreshResumedApp()
    },
    setClock: async (isoTime) => {
      clock.setWallClock(parseIsoTime(isoTime))
      await phone.wakeService()
    },
    setTimeZone: async (timeZoneId) => {
      clock.setTimeZone(timeZoneId)
      await phone.wakeService()
    },
    killProcess: async () => phone.killProcess(),
    rebootPhone: (downtimeMs = 0) => phone.reboot(downtimeMs),

    getSessions: async () => (await getSnapshot(phone)).sessions,
    getProfiles: async () => (await getSnapshot(phone)).profiles,
    getKeys: async () => (await getSnapshot(phone)).keys,
    getInstallId: async () => (await getSnapshot(phone)).emergency.installId,

    getNow: async () => clock.getNow(),
    isProcessRunning: async () => phone.process !== null,
    getForegroundPackage: async () => display.getValue().foregroundPackage,
    getPublishedPlan: async () => storage.getValue().plan,
    getNotifications: async () => getVisibleNotifications(phone),
    getStatsRequests: async () => storage.getValue().statsRequests,
    getTagPayload: async (uid) => storage.getValue().tagPayloadsByUid[uid] ?? null,
    getSharedItems: async () => storage.getValue().sharedItems,
    getToasts: async () => display.getValue().toasts,
    getHapticEffects: async () => display.getValue().hapticEffects,
  }
}

function parseIsoTime(isoTime: string): number {
  const instant = Date.parse(isoTime)
  if (Number.isNaN(instant)) throw new RangeError(`Time must be ISO 8601, received "${isoTime}"`)
  return instant
}
