import { BugIcon } from "phosphor-react-native/src/icons/Bug"
import { ChartLineIcon } from "phosphor-react-native/src/icons/ChartLine"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ErrorText, Row, RowGroup, SectionLabel, Toggle } from "@/components"
import { useCommand, useCore, useCoreSelector } from "@/hooks"

export function PrivacySection(): ReactElement {
  const { t } = useTranslation()
  const core = useCore()
  const { runCommand, errorMessage } = useCommand()
  const isStatsEnabled = useCoreSelector((snapshot) => snapshot.settings.statsEnabled)

  return (
    <>
      <SectionLabel label={t("settings.privacy")} />
      <RowGroup>
        <Row
          icon={ChartLineIcon}
          title={t("settings.statistics")}
          subtitle={t("settings.statisticsDescription")}
          trailing={
            <Toggle
              label={t("settings.statistics")}
              isOn={isStatsEnabled}
              onChange={(statsEnabled) =>
                void runCommand(() => core.updateSettings({ statsEnabled }))
              }
            />
          }
        />
        <Row
          icon={BugIcon}
          title={t("settings.crashReports")}
          subtitle={t("settings.crashReportsDescription")}
        />
      </RowGroup>
      <ErrorText message={errorMessage} />
    </>
  )
}
