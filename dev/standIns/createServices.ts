import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm"

import type { Services } from "@/runtime/services"
import type { Blocker } from "core/ports/blocker"
import type { InstalledApps } from "core/ports/installedApps"
import type { KeyValueStore } from "core/ports/keyValueStore"
import type { Notifier } from "core/ports/notifier"
import type { StatsEndpoint } from "core/ports/statsEndpoint"
import { createHttpStatsEndpoint } from "core/telemetry/httpStatsEndpoint"

import { createPermissions } from "./permissions"
import { createDatabaseOpener } from "./storedDatabase"
import { addListener } from "./subscriptions"
import { version } from "../../package.json"
import { TEST_REFILL_PUBLIC_KEY } from "../signing/testRefillKey"
import { findLaunchableApp } from "../simulator/appCatalog"
import { createAppIconUri } from "../simulator/appIcons"
import type { ProcessContext } from "../simulator/appProcess"
import { cancelNotification } from "../simulator/notifications"
import type { Phone } from "../simulator/phone"

export function createServices(
  sqlite: Sqlite3Static,
  phone: Phone,
  context: ProcessContext
): Services {
  const { display } = phone

  return {
    config: {
      versionName: version,
      apiUrl: location.origin,
      sentryDsn: null,
      supportEmail: "support@example.com",
      refillPublicKey: TEST_REFILL_PUBLIC_KEY,
    },
    ...context.guardPort({ openDatabase: createDatabaseOpener(sqlite, phone, context) }),
    settingsStore: context.guardPort(createSettingsStore(phone)),
    clock: phone.clock,
    random: { createUuid: () => crypto.randomUUID() },
    blocker: context.guardPort(createBlocker(phone)),
    permissions: context.guardPort(createPermissions(phone)),
    installedApps: context.guardPort(createInstalledApps(phone)),
    notifier: context.guardPort(createNotifier(phone, context)),
    toaster: context.guardPort({
      show: (text: string) => display.update({ toasts: [...display.getValue().toasts, text] }),
    }),
    lifecycle: { isForeground: context.isForeground },
    statsEndpoint: context.guardPort(createStatsEndpoint(phone)),
    reportError: (error) => console.error(error),
  }
}

function createSettingsStore(phone: Phone): KeyValueStore {
  const { storage } = phone
  return {
    getItem: async (key) => storage.getValue().settingsItems[key] ?? null,
    setItem: async (key, value) => {
      if (phone.hasFault("storageFull")) throw new Error("database or disk is full")
      if (phone.hasFault("storageWrite")) throw new Error("disk I/O error")
      storage.update({ settingsItems: { ...storage.getValue().settingsItems, [key]: value } })
    },
  }
}

function createBlocker(phone: Phone): Blocker {
  return {
    publishPlan: async (plan) => {
      if (phone.hasFault("planPublication")) throw new Error("Plan file could not be written")
      phone.enforcer.storePlan(structuredClone(plan))
    },
    getQueuedEvents: async () => phone.enforcer.getQueuedEvents(),
    acknowledgeEvents: async (eventIds) => phone.enforcer.acknowledgeEvents(eventIds),
    // Matters only while a blocked app stays in front, in split screen, which is not simulated.
    setUnlockScreenVisible: () => undefined,
    openLauncher: () => phone.openLauncher(),
    openApp: (packageName) => {
      const { installedApps } = phone.storage.getValue()
      if (findLaunchableApp(installedApps, packageName)) phone.openApp(packageName)
    },
  }
}

function createInstalledApps(phone: Phone): InstalledApps {
  const { storage } = phone
  return {
    listApps: async () => {
      await phone.waitUntilFaultCleared("appListPending")
      if (phone.hasFault("appList")) throw new Error("Package manager has died")
      return [...storage.getValue().installedApps]
    },
    getIconUri: async (packageName) =>
      findLaunchableApp(storage.getValue().installedApps, packageName)
        ? createAppIconUri(packageName)
        : null,
  }
}

function createNotifier(phone: Phone, context: ProcessContext): Notifier {
  return {
    show: async (id, title, body, action, options) => {
      cancelNotification(phone, id)
      const { permissions, notifications } = phone.storage.getValue()
      if (!permissions.notifications) return
      const notification = { id, title, body, action, isPersistent: options?.isPersistent ?? false }
      phone.storage.update({ notifications: [...notifications, notification] })
    },
    cancel: async (id) => cancelNotification(phone, id),
    subscribeToActions: (listener) => addListener(context.actionListeners, listener),
  }
}

/** Logs every request, including a failing one, and forwards it if a server is running. */
function createStatsEndpoint(phone: Phone): StatsEndpoint {
  const { storage } = phone
  return {
    sendBatch: async (batch, signal) => {
      storage.update({ statsRequests: [...storage.getValue().statsRequests, batch] })
      if (phone.hasFault("endpoint")) throw new Error("Network request failed")
      if (import.meta.env.HAS_SERVER) {
        await createHttpStatsEndpoint(location.origin).sendBatch(batch, signal)
      }
    },
  }
}
