import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { QrViewfinder } from "@/components"
import { useUnlockScreen } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"

export function RefillScannerScreen({ navigation }: ScreenProps<"RefillScanner">): ReactElement {
  const { t } = useTranslation()
  useUnlockScreen()

  return (
    <QrViewfinder
      title={t("emergency.scanCode")}
      hint={t("emergency.scanHint")}
      onCodeScanned={(text) => navigation.popTo("Emergency", { scannedRefillCode: text })}
    />
  )
}
