import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { LogoMark, Rings, Screen } from "@/components"

export function LoadingScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <View accessible role="progressbar" aria-label={t("common.loading")}>
        <Rings size={240} innerSize={120} ringCount={3} isPulsing>
          <LogoMark size={72} />
        </Rings>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
})
