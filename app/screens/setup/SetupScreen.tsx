import { useNavigationState } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button, ErrorText, Header, Notice, Screen } from "@/components"
import { useCommand, useCore, useHasActiveLock, usePermissionStatus } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"
import { canEnforceLocks } from "core/permissions/blockingReadiness"

import { DetectionCard } from "./DetectionCard"
import { NotificationsCard } from "./NotificationsCard"
import { OverlayCard } from "./OverlayCard"
import { RestrictedSettingsHelp } from "./RestrictedSettingsHelp"
import { SetupIntro } from "./SetupIntro"

export function SetupScreen({ navigation, route }: ScreenProps<"Setup">): ReactElement {
  const { t } = useTranslation()
  const core = useCore()
  const { runCommand, isBusy, errorMessage } = useCommand()
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key)
  const canEnforce = canEnforceLocks(usePermissionStatus())
  const isPaused = useHasActiveLock() && !canEnforce

  async function completeSetup(): Promise<void> {
    const isSaved = await runCommand(() => core.updateSettings({ onboardingDone: true }))
    if (!isSaved) return
    if (isFirstRoute) navigation.replace("Home")
    else navigation.goBack()
  }

  return (
    <Screen
      header={!isFirstRoute && <Header title={t("setup.title")} />}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button
            label={t("setup.continue")}
            isDisabled={!canEnforce}
            isBusy={isBusy}
            onPress={() => void completeSetup()}
          />
          {/* A schedule or a tag can start a lock while Setup is the only route. */}
          {isFirstRoute && isPaused && (
            <Button
              label={t("setup.showLock")}
              variant="outline"
              onPress={() => navigation.replace("Home")}
            />
          )}
        </>
      }
    >
      {isFirstRoute && <SetupIntro />}
      {isPaused && (
        <Notice
          tone="warning"
          title={t("setup.pausedTitle")}
          message={t("setup.pausedDescription")}
        />
      )}
      <DetectionCard />
      <OverlayCard />
      <NotificationsCard />
      {!canEnforce && <RestrictedSettingsHelp />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: spacing.xs },
})
