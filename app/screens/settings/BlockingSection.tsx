import { useNavigation } from "@react-navigation/native"
import { BatteryChargingIcon } from "phosphor-react-native/src/icons/BatteryCharging"
import { CheckIcon } from "phosphor-react-native/src/icons/Check"
import { KeyIcon } from "phosphor-react-native/src/icons/Key"
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Row, RowGroup, SectionLabel, StatusPill } from "@/components"
import { useCoreSelector, usePermissionStatus } from "@/hooks"
import { isBackgroundReliable } from "core/permissions/backgroundReliability"
import { canEnforceLocks, getEffectiveDetectionMode } from "core/permissions/blockingReadiness"

export function BlockingSection(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const status = usePermissionStatus()
  const chosenMode = useCoreSelector((snapshot) => snapshot.settings.detectionMode)
  const keys = useCoreSelector((snapshot) => snapshot.keys)

  const canEnforce = canEnforceLocks(status)
  const mode = getEffectiveDetectionMode(chosenMode, status)
  const tagCount = keys.filter((key) => key.type === "nfc").length
  const codeCount = keys.length - tagCount
  const keyCountLabels = [
    tagCount > 0 && t("settings.tagCount", { count: tagCount }),
    codeCount > 0 && t("settings.codeCount", { count: codeCount }),
  ].filter(Boolean)

  return (
    <>
      <SectionLabel label={t("settings.blocking")} />
      <RowGroup>
        <Row
          icon={ShieldCheckIcon}
          title={t("setup.title")}
          subtitle={
            canEnforce && mode
              ? t(`setup.detection.modes.${mode}`)
              : t("settings.permissionMissing")
          }
          status={<ReadinessPill isReady={canEnforce} />}
          onPress={() => navigation.navigate("Setup")}
        />
        <Row
          icon={BatteryChargingIcon}
          title={t("reliability.title")}
          subtitle={t("settings.reliabilityDescription")}
          status={<ReadinessPill isReady={isBackgroundReliable(status)} />}
          onPress={() => navigation.navigate("Reliability")}
        />
        <Row
          icon={KeyIcon}
          title={t("keys.title")}
          subtitle={keys.length > 0 ? keyCountLabels.join(", ") : t("settings.noKeys")}
          onPress={() => navigation.navigate("Keys")}
        />
      </RowGroup>
    </>
  )
}

function ReadinessPill({ isReady }: { isReady: boolean }): ReactElement {
  const { t } = useTranslation()
  return isReady ? (
    <StatusPill label={t("settings.ready")} icon={CheckIcon} />
  ) : (
    <StatusPill label={t("settings.needsAttention")} tone="warning" />
  )
}
