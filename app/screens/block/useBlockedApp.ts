import { useEffect, useState } from "react"

import { useActiveLocks } from "@/components/locks/useActiveLocks"
import { useReconciledTime } from "@/components/locks/useReconciledTime"
import { useAppLabel, useAppList, useRuntime } from "@/hooks"
import {
  type ActiveLock,
  getLocksBlockingApp,
  getLocksBlockingSettings,
} from "core/locks/activeLocks"

export interface BlockedApp {
  packageName: string
  /** null for system settings, and while the app list is not loaded. */
  label: string | null
  /** System settings or the package installer, which the app list leaves out. */
  isSystemSettings: boolean
  /** The locks that cover the app now, oldest first. */
  locks: ActiveLock[]
}

export function useBlockedApp(packageName: string): BlockedApp {
  const runtime = useRuntime()
  const activeLocks = useActiveLocks()
  const now = useReconciledTime()
  const label = useAppLabel(packageName)
  const isListLoaded = useAppList().type === "ready"
  const [isListRefreshed, setIsListRefreshed] = useState(false)

  // An app that was installed a moment ago is missing from the loaded list too.
  useEffect(() => {
    if (label === null) void runtime.refreshAppList().then(() => setIsListRefreshed(true))
  }, [runtime, label])

  const settingsLocks = getLocksBlockingSettings(activeLocks, now)
  const [wasStrictAtRequest] = useState(settingsLocks.length > 0)
  const isSystemSettings = wasStrictAtRequest && label === null && isListLoaded && isListRefreshed
  const appLocks = isSystemSettings ? [] : getLocksBlockingApp(activeLocks, packageName, now)
  const locks = label === null && appLocks.length === 0 ? settingsLocks : appLocks
  return { packageName, label, isSystemSettings, locks }
}
