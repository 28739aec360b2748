import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button, ConfirmationSheet, Text } from "@/components"
import { usePermissionActions } from "@/hooks"
import { createStyleHook, radii, spacing } from "@/theme"

/** Android 13 and later withhold these permissions from a sideloaded app until it is allowed. */
export function RestrictedSettingsHelp(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { openSettings } = usePermissionActions()
  const [isVisible, setIsVisible] = useState(false)

  return (
    <>
      <Button
        label={t("setup.restricted.link")}
        variant="text"
        isCompact
        onPress={() => setIsVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isVisible}
        title={t("setup.restricted.title")}
        description={t("setup.restricted.description")}
        confirmLabel={t("setup.restricted.openAppInfo")}
        cancelLabel={t("common.close")}
        onConfirm={() => {
          setIsVisible(false)
          openSettings("appDetails")
        }}
        onCancel={() => setIsVisible(false)}
      >
        {t("setup.restricted.steps", { returnObjects: true }).map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <Text
                variant="secondary"
                weight="semiBold"
                color="primary"
                maxFontSizeMultiplier={1.4}
              >
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </ConfirmationSheet>
    </>
  )
}

const useStyles = createStyleHook((colors) => ({
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stepNumber: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  stepText: { flex: 1 },
}))
