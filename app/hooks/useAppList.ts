import type { AppListStatus } from "@/runtime/appRuntime"

import { useRuntime } from "./useRuntime"
import { useStoreValue } from "./useStoreValue"

export function useAppList(): AppListStatus {
  return useStoreValue(useRuntime().appList)
}

/** null while the list is not loaded, and for a package that is not in it. */
export function useAppLabel(packageName: string): string | null {
  const appList = useAppList()
  if (appList.type !== "ready") return null
  return appList.appsByPackageName.get(packageName)?.label ?? null
}
