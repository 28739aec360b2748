import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import type { Services } from "@/runtime/services"
import { createHttpStatsEndpoint } from "core/telemetry/httpStatsEndpoint"

import { startCrashReporting } from "./crashReporting/startCrashReporting"
import { createDatabaseOpener } from "./database"
import { lifecycle } from "./lifecycle"
import { blocker } from "./nativeBlocker/blocker"
import { clock } from "./nativeBlocker/clock"
import { installedApps } from "./nativeBlocker/installedApps"
import { nativeCrashLog } from "./nativeBlocker/nativeCrashLog"
import { permissions } from "./nativeBlocker/permissions"
import { createNotifier } from "./notifier"
import { random } from "./random"
import { readAppConfig } from "./readAppConfig"
import { toaster } from "./toaster"

/** Call once per process: it starts crash reporting and registers Notifee's event handlers. */
export function createAndroidServices(): Services {
  const config = readAppConfig()
  const openDatabase = createDatabaseOpener()
  const { reportError } = startCrashReporting({
    config,
    openDatabase,
    clock,
    random,
    nativeCrashLog,
  })

  return {
    config,
    openDatabase,
    settingsStore: createAsyncStorage("settings"),
    clock,
    random,
    blocker,
    permissions,
    installedApps,
    notifier: createNotifier(lifecycle),
    toaster,
    lifecycle,
    statsEndpoint: config.apiUrl === null ? null : createHttpStatsEndpoint(config.apiUrl),
    reportError,
  }
}
