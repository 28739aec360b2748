import { AlarmIcon } from "phosphor-react-native/src/icons/Alarm"
import { BatteryChargingIcon } from "phosphor-react-native/src/icons/BatteryCharging"
import { BatteryWarningIcon } from "phosphor-react-native/src/icons/BatteryWarning"
import { PowerIcon } from "phosphor-react-native/src/icons/Power"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Header, METHOD_ICONS, PermissionCard, Screen, Text } from "@/components"
import { useNfcState, usePermissionActions, usePermissionStatus } from "@/hooks"
import { spacing } from "@/theme"
import { findAutostartVendor } from "core/permissions/backgroundReliability"

export function ReliabilityScreen(): ReactElement {
  const { t } = useTranslation()
  const { openSettings } = usePermissionActions()
  const status = usePermissionStatus()
  const nfcState = useNfcState()
  const autostartVendor = findAutostartVendor(status.manufacturer)

  function describeSetting(isGranted: boolean): { label: string; isGranted: boolean } {
    return { label: isGranted ? t("reliability.allowed") : t("reliability.notAllowed"), isGranted }
  }

  return (
    <Screen header={<Header title={t("reliability.title")} />} contentStyle={styles.content}>
      <Text color="textSecondary" style={styles.description}>
        {t("reliability.description")}
      </Text>
      {status.isBackgroundRestricted && (
        <PermissionCard
          icon={BatteryWarningIcon}
          title={t("reliability.restriction.title")}
          description={t("reliability.restriction.description")}
          status={{ label: t("reliability.restriction.status"), isGranted: false }}
          onOpenSettings={() => openSettings("appDetails")}
        />
      )}
      <PermissionCard
        icon={BatteryChargingIcon}
        title={t("reliability.battery.title")}
        description={t("reliability.battery.description")}
        status={describeSetting(status.batteryExemption)}
        onOpenSettings={() => openSettings("batteryOptimization")}
      >
        {!status.batteryExemption && (
          <Text variant="secondary">{t("reliability.battery.instructions")}</Text>
        )}
      </PermissionCard>
      {/* The next two are always allowed on Android versions that have no page for them. */}
      <PermissionCard
        icon={AlarmIcon}
        title={t("reliability.exactAlarm.title")}
        description={t("reliability.exactAlarm.description")}
        status={describeSetting(status.exactAlarm)}
        onOpenSettings={status.exactAlarm ? undefined : () => openSettings("exactAlarm")}
      />
      {(nfcState === "enabled" || nfcState === "disabled") && (
        <PermissionCard
          icon={METHOD_ICONS.nfc}
          title={t("reliability.tagIntents.title")}
          description={t("reliability.tagIntents.description")}
          status={describeSetting(status.isTagIntentAllowed)}
          onOpenSettings={status.isTagIntentAllowed ? undefined : () => openSettings("tagIntents")}
        />
      )}
      {autostartVendor && (
        <PermissionCard
          icon={PowerIcon}
          title={t("reliability.autostart.title")}
          description={t("reliability.autostart.description")}
          onOpenSettings={() => openSettings("appDetails")}
        >
          <Text variant="secondary">
            {t(`reliability.autostart.instructions.${autostartVendor}`)}
          </Text>
        </PermissionCard>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  description: { marginHorizontal: spacing.xs, marginBottom: spacing.xs },
})
