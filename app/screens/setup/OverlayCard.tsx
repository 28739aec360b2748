import { StackIcon } from "phosphor-react-native/src/icons/Stack"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice, PermissionCard } from "@/components"
import { usePermissionActions, usePermissionStatus } from "@/hooks"

import { describePermission } from "./describePermission"

export function OverlayCard(): ReactElement {
  const { t } = useTranslation()
  const { openSettings } = usePermissionActions()
  const { overlay, isOverlaySupported } = usePermissionStatus()
  const isUnavailable = !overlay && !isOverlaySupported

  return (
    <PermissionCard
      icon={StackIcon}
      title={t("setup.overlay.title")}
      description={t("setup.overlay.description")}
      status={
        isUnavailable
          ? { label: t("setup.unavailable"), isGranted: false }
          : describePermission(overlay)
      }
      onOpenSettings={() => openSettings("overlay")}
    >
      {isUnavailable && <Notice tone="warning" message={t("setup.overlay.unsupported")} />}
    </PermissionCard>
  )
}
