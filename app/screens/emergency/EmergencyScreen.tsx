import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Header, RowGroup, Screen, SectionLabel } from "@/components"
import { useUnlockScreen } from "@/hooks"

import { RefillForm } from "./RefillForm"
import { SupportDetails } from "./SupportDetails"
import { UnlockCard } from "./UnlockCard"

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation()
  useUnlockScreen()

  return (
    <Screen header={<Header title={t("emergency.title")} />}>
      <UnlockCard />
      <SectionLabel label={t("emergency.needMore")} />
      <RowGroup>
        <SupportDetails />
        <RefillForm />
      </RowGroup>
    </Screen>
  )
}
