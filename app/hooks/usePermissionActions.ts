import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import type { RuntimePermission, SettingsPage } from "core/ports/permissions"

import { useRuntime } from "./useRuntime"

interface PermissionActions {
  /** Shows a toast if the phone has no such page. */
  openSettings: (page: SettingsPage) => void
  /** Shows the system dialog, updates the permission status and resolves to the answer. */
  requestPermission: (permission: RuntimePermission) => Promise<boolean>
}

export function usePermissionActions(): PermissionActions {
  const { t } = useTranslation()
  const runtime = useRuntime()

  return useMemo(() => {
    const { permissions, toaster } = runtime.services
    return {
      openSettings: (page) => {
        permissions.openSettings(page).catch(() => toaster.show(t("common.settingsUnavailable")))
      },
      requestPermission: async (permission) => {
        // The request rejects when no Activity can show the dialog.
        const isGranted = await permissions.request(permission).catch(() => false)
        await runtime.synchronize()
        return isGranted
      },
    }
  }, [runtime, t])
}
