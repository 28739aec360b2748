import { useNavigation } from "@react-navigation/native"
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar"
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix"
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Header, IconButton, LogoMark } from "@/components"

const DESTINATIONS = [
  { route: "History", icon: ChartBarIcon, labelKey: "home.history" },
  { route: "Emergency", icon: LifebuoyIcon, labelKey: "home.emergency" },
  { route: "Settings", icon: GearSixIcon, labelKey: "home.settings" },
] as const

export function HomeHeader(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Header
      title={t("common.appName")}
      leading={<LogoMark />}
      actions={DESTINATIONS.map(({ route, icon, labelKey }) => (
        <IconButton
          key={route}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    />
  )
}
