import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import type { ScrollView } from "react-native"

import { Header, RowGroup, Screen, SectionLabel } from "@/components"
import { useUnlockScreen } from "@/hooks"

import { RefillForm } from "./RefillForm"
import { SupportDetails } from "./SupportDetails"
import { UnlockCard } from "./UnlockCard"

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation()
  const scrollViewRef = useRef<ScrollView>(null)
  useUnlockScreen()

  return (
    <Screen header={<Header title={t("emergency.title")} />} scrollViewRef={scrollViewRef}>
      <UnlockCard />
      <SectionLabel label={t("emergency.needMore")} />
      <RowGroup>
        <SupportDetails />
        <RefillForm onResultLayout={() => scrollViewRef.current?.scrollToEnd()} />
      </RowGroup>
    </Screen>
  )
}
