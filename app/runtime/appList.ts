import type { Core } from "core/core"
import type { InstalledApp, InstalledApps } from "core/ports/installedApps"
import { createStore } from "core/store"
import { getSearchKey } from "core/text/singleLineText"

import type { AppListStatus, AppRuntime } from "./appRuntime"

export function createAppList(
  installedApps: InstalledApps,
  core: Core
): Pick<AppRuntime, "appList" | "refreshAppList"> {
  const appList = createStore<AppListStatus>({ type: "loading" })
  let loadedJson: string | null = null

  async function refreshAppList(): Promise<void> {
    if (appList.getValue().type === "failed") appList.setValue({ type: "loading" })
    const apps = await installedApps.listApps().catch(() => null)
    if (apps === null) {
      if (appList.getValue().type === "loading") appList.setValue({ type: "failed" })
      return
    }

    // The list is read on every return to the app and rarely differs.
    const json = JSON.stringify(apps)
    if (json !== loadedJson) {
      loadedJson = json
      const appsByPackageName = new Map(apps.map((app) => [app.packageName, app]))
      appList.setValue({ type: "ready", apps: sortByLabel(apps), appsByPackageName })
    }
    // After a storage failure the next refresh prunes again.
    await core.pruneUninstalledApps(apps.map((app) => app.packageName)).catch(() => undefined)
  }

  return { appList, refreshAppList }
}

/** Compares precomputed keys, since each localeCompare call in Hermes crosses into Java. */
function sortByLabel(apps: InstalledApp[]): InstalledApp[] {
  return apps
    .map((app) => ({ app, sortKey: `${getSearchKey(app.label)} ${app.packageName}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ app }) => app)
}
