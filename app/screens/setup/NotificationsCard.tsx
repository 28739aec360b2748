import { BellIcon } from "phosphor-react-native/src/icons/Bell"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PermissionCard } from "@/components"
import { usePermissionActions, usePermissionStatus } from "@/hooks"

import { describePermission } from "./describePermission"

export function NotificationsCard(): ReactElement {
  const { t } = useTranslation()
  const { openSettings, requestPermission } = usePermissionActions()
  const isGranted = usePermissionStatus().notifications

  // Android does not report whether it showed the dialog, so every refusal leads to Settings.
  async function requestOrOpenSettings(): Promise<void> {
    const isNewlyGranted = !isGranted && (await requestPermission("notifications"))
    if (!isNewlyGranted) openSettings("notifications")
  }

  return (
    <PermissionCard
      icon={BellIcon}
      title={t("setup.notifications.title")}
      description={t("setup.notifications.description")}
      status={describePermission(isGranted)}
      onOpenSettings={() => void requestOrOpenSettings()}
    />
  )
}
