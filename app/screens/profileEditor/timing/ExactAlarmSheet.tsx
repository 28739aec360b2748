import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet } from "@/components"
import { usePermissionActions } from "@/hooks"

export function ExactAlarmSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { openSettings } = usePermissionActions()
  return (
    <ConfirmationSheet
      title={t("profileEditor.exactAlarm.title")}
      description={t("profileEditor.exactAlarm.description")}
      confirmLabel={t("common.openSettings")}
      cancelLabel={t("profileEditor.exactAlarm.decline")}
      onConfirm={() => {
        onClose()
        openSettings("exactAlarm")
      }}
      onCancel={onClose}
    />
  )
}
