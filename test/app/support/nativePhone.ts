import { NativeModules } from "react-native"

import { openMemoryDatabase } from "../../../dev/standIns/sqliteDatabase"

const nativeBlocker = NativeModules.NativeBlocker

/** Backs op-sqlite's JSI binding with real SQLite. */
export function installSqlite() {
  globalThis.__OPSQLiteProxy.open.mockImplementation(() => {
    const databasePromise = openMemoryDatabase()
    return {
      execute: async (sql, parameters) => ({
        rows: await (await databasePromise).execute(sql, parameters),
      }),
    }
  })
}

export function grantAllPermissions() {
  nativeBlocker.getPermissionStatusJson.mockResolvedValue(
    JSON.stringify({
      usageAccess: true,
      accessibility: false,
      overlay: true,
      notifications: true,
      camera: true,
      exactAlarm: true,
      batteryExemption: true,
      isBackgroundRestricted: false,
      isTagIntentAllowed: true,
      isOverlaySupported: true,
      manufacturer: "Google",
    })
  )
}

export function getPublishedPlan() {
  return JSON.parse(nativeBlocker.publishPlanJson.mock.lastCall[0])
}
