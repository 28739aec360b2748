import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Header, LogoMark, Screen, Text } from "@/components"
import { useServices } from "@/hooks"
import { spacing } from "@/theme"

import { BlockingSection } from "./BlockingSection"
import { PrivacySection } from "./PrivacySection"

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const { versionName } = useServices().config

  return (
    <Screen header={<Header title={t("settings.title")} />}>
      <BlockingSection />
      <PrivacySection />
      <View accessible style={styles.about}>
        <LogoMark size={40} />
        <Text weight="medium" style={styles.appName}>
          {t("common.appName")}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t("settings.version", { versionName })}
        </Text>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  about: { alignItems: "center", marginTop: 44 },
  appName: { marginTop: spacing.sm },
})
