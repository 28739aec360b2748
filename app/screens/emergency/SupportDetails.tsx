import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { IconButton, Text } from "@/components"
import { useCoreSelector, useServices, useUiServices } from "@/hooks"
import { spacing } from "@/theme"

export function SupportDetails(): ReactElement {
  const { t } = useTranslation()
  const { config, toaster } = useServices()
  const { sharing } = useUiServices()
  const installId = useCoreSelector((snapshot) => snapshot.emergency.installId)

  function shareInstallId(): void {
    sharing
      .shareText(t("emergency.shareMessage", { installId }))
      .catch(() => toaster.show(t("emergency.shareFailed")))
  }

  return (
    <View style={styles.details}>
      <View style={styles.idLine}>
        <View style={styles.id}>
          <Text weight="medium">{t("emergency.installId")}</Text>
          <Text selectable variant="code" color="textSecondary">
            {installId}
          </Text>
        </View>
        <IconButton
          icon={ShareNetworkIcon}
          label={t("emergency.shareInstallId")}
          color="primary"
          onPress={shareInstallId}
        />
      </View>
      <Text variant="secondary" color="textSecondary">
        {t("emergency.instructions")}
      </Text>
      {config.supportEmail !== null && (
        <Text selectable variant="secondary" weight="medium">
          {config.supportEmail}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  idLine: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  id: { flex: 1 },
})
