import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { LogoMark, Text } from "@/components"
import { useCoreSelector } from "@/hooks"
import { spacing } from "@/theme"

export function SetupIntro(): ReactElement {
  const { t } = useTranslation()
  const isOnboardingDone = useCoreSelector((snapshot) => snapshot.settings.onboardingDone)
  // Continue sets onboardingDone, and the text must not change while the screen is leaving.
  const [isReturning] = useState(isOnboardingDone)

  return (
    <View style={styles.intro}>
      <LogoMark size={40} />
      <Text role="heading" variant="title" style={styles.title}>
        {isReturning ? t("setup.returningTitle") : t("setup.welcomeTitle")}
      </Text>
      <Text color="textSecondary">
        {isReturning ? t("setup.returningDescription") : t("setup.welcomeDescription")}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
  title: { marginTop: spacing.sm },
})
