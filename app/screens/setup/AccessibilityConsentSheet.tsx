import { AppWindowIcon } from "phosphor-react-native/src/icons/AppWindow"
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash"
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { ConfirmationSheet, IconTile, Text } from "@/components"
import { spacing } from "@/theme"

interface AccessibilityConsentSheetProps {
  isVisible: boolean
  onAccept: () => void
  onDecline: () => void
}

/** Google Play requires this disclosure and an explicit consent before the service is enabled. */
export function AccessibilityConsentSheet({
  isVisible,
  onAccept,
  onDecline,
}: AccessibilityConsentSheetProps): ReactElement {
  const { t } = useTranslation()
  const disclosures = [
    { icon: AppWindowIcon, text: t("setup.consent.readsName") },
    { icon: EyeSlashIcon, text: t("setup.consent.readsNoContent") },
    { icon: ShieldCheckIcon, text: t("setup.consent.sharesNothing") },
  ]

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t("setup.consent.title")}
      description={t("setup.consent.description")}
      confirmLabel={t("setup.consent.accept")}
      cancelLabel={t("setup.consent.decline")}
      onConfirm={onAccept}
      onCancel={onDecline}
    >
      {disclosures.map(({ icon, text }) => (
        <View key={text} style={styles.disclosure}>
          <IconTile icon={icon} />
          <Text style={styles.disclosureText}>{text}</Text>
        </View>
      ))}
      <Text variant="secondary" color="textSecondary">
        {t("setup.consent.nextStep")}
      </Text>
    </ConfirmationSheet>
  )
}

const styles = StyleSheet.create({
  disclosure: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  disclosureText: { flex: 1 },
})
