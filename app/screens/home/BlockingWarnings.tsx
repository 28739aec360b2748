import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components"
import { useCoreSelector, usePermissionStatus, useRuntime } from "@/hooks"
import { canEnforceLocks } from "core/permissions/blockingReadiness"

export function BlockingWarnings({ hasActiveLock }: { hasActiveLock: boolean }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const runtime = useRuntime()
  const permissionStatus = usePermissionStatus()
  const isPlanPublished = useCoreSelector((snapshot) => snapshot.isPlanPublished)

  return (
    <>
      {hasActiveLock && !canEnforceLocks(permissionStatus) && (
        <Notice
          tone="warning"
          isAnnounced
          title={t("background.pausedTitle")}
          message={t("background.pausedBody")}
          onPress={() => navigation.navigate("Setup")}
        />
      )}
      {!isPlanPublished && (
        <Notice
          tone="danger"
          title={t("home.unpublishedTitle")}
          message={t("home.unpublishedMessage")}
          onPress={() => void runtime.synchronize()}
        />
      )}
      {permissionStatus.isBackgroundRestricted && (
        <Notice
          tone="warning"
          title={t("home.restrictedTitle")}
          message={t("home.restrictedMessage")}
          onPress={() => navigation.navigate("Reliability")}
        />
      )}
    </>
  )
}
