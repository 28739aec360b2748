import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button, EmptyState, Header, RingedIcon, Screen } from "@/components"
import { useAppList, useRuntime } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { createStore } from "core/store"

import { AppList } from "./AppList"
import { AppListSkeleton } from "./AppListSkeleton"
import { DoneButton } from "./DoneButton"

export function AppPickerScreen({ navigation, route }: ScreenProps<"AppPicker">): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const appList = useAppList()
  const [selection] = useState(() =>
    createStore<ReadonlySet<string>>(new Set(route.params.selectedPackages))
  )
  const header = <Header title={t(`appPicker.title.${route.params.blockingMode}`)} />

  useEffect(() => {
    void runtime.refreshAppList()
  }, [runtime])

  if (appList.type === "loading") {
    return (
      <Screen header={header}>
        <AppListSkeleton />
      </Screen>
    )
  }
  if (appList.type === "failed") {
    return (
      <Screen
        header={header}
        footer={
          <Button label={t("common.tryAgain")} onPress={() => void runtime.refreshAppList()} />
        }
      >
        <EmptyState
          illustration={<RingedIcon icon={SquaresFourIcon} tone="danger" size={160} />}
          title={t("appPicker.failedTitle")}
          description={t("appPicker.failedDescription")}
        />
      </Screen>
    )
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <DoneButton
          parameters={route.params}
          selection={selection}
          onDone={(selectedPackages) =>
            navigation.popTo("ProfileEditor", { selectedPackages }, { merge: true })
          }
        />
      }
    >
      <AppList apps={appList.apps} parameters={route.params} selection={selection} />
    </Screen>
  )
}
