import { useNavigation } from "@react-navigation/native"
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar"
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix"
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { IconButton, LogoMark, Text } from "@/components"
import { sizes, spacing } from "@/theme"

const DESTINATIONS = [
  { route: "History", icon: ChartBarIcon, labelKey: "home.history" },
  { route: "Emergency", icon: LifebuoyIcon, labelKey: "home.emergency" },
  { route: "Settings", icon: GearSixIcon, labelKey: "home.settings" },
] as const

export function HomeHeader(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <View style={styles.logo}>
          <LogoMark />
        </View>
        <Text role="heading" variant="header" maxFontSizeMultiplier={1.2}>
          {t("common.appName")}
        </Text>
      </View>
      {DESTINATIONS.map(({ route, icon, labelKey }) => (
        <IconButton
          key={route}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  // A name that does not fit wraps out of sight and leaves the logo, instead of being truncated.
  brand: {
    flex: 1,
    height: sizes.header,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
    overflow: "hidden",
  },
  logo: { height: sizes.header, justifyContent: "center" },
})
