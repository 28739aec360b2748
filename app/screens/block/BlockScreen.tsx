import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy"
import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button, IconButton, Notice, Screen, Text } from "@/components"
import { useLockNavigation } from "@/components/locks/useLockNavigation"
import { useRuntime } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { LockedThemeProvider, spacing } from "@/theme"

import { BlockedAppIcon } from "./BlockedAppIcon"
import { LockDetails } from "./LockDetails"
import { useBlockDismissal } from "./useBlockDismissal"
import { useBlockedApp } from "./useBlockedApp"
import { useBlockScreenTags } from "./useBlockScreenTags"
import { useReturnToApp } from "./useReturnToApp"

/** Each block request mounts a new instance. */
export function BlockScreen({ navigation, route }: ScreenProps<"Block">): ReactElement {
  const { packageName, requestId, isUnlockRequested } = route.params
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { blocker, reportError } = runtime.services
  const { openUnlockScreen } = useLockNavigation()
  const app = useBlockedApp(packageName)
  const returnToApp = useReturnToApp(app)
  const tagErrorMessage = useBlockScreenTags()
  const hasLayoutRef = useRef(false)
  useBlockDismissal()

  const oldestLock = app.locks.at(0)
  const knownLabel = app.isSystemSettings ? t("block.settingsApp") : app.label
  const appLabel = knownLabel ?? t("block.unknownApp")

  function handleLayout(): void {
    if (hasLayoutRef.current) return
    hasLayoutRef.current = true
    if (isUnlockRequested && oldestLock) openUnlockScreen(oldestLock.profile)
    runtime.acknowledgeBlockRequest(requestId).catch(reportError)
  }

  const emergencyButton = (
    <View style={styles.emergency}>
      <IconButton
        icon={LifebuoyIcon}
        label={t("home.emergency")}
        color="textSecondary"
        onPress={() => navigation.navigate("Emergency")}
      />
    </View>
  )
  const footer = (
    <>
      {oldestLock && tagErrorMessage ? <Notice tone="danger" message={tagErrorMessage} /> : null}
      <Button label={t("block.goHome")} onPress={() => blocker.openLauncher()} />
      {oldestLock ? (
        <Button
          label={t("block.unlock")}
          variant="outline"
          onPress={() => openUnlockScreen(oldestLock.profile)}
        />
      ) : (
        <Button
          label={knownLabel ? t("block.openApp", { app: knownLabel }) : t("block.openUnknownApp")}
          variant="outline"
          onPress={returnToApp}
        />
      )}
    </>
  )

  return (
    <LockedThemeProvider>
      <View style={styles.screen} onLayout={handleLayout}>
        <Screen footer={footer} contentStyle={styles.content}>
          <BlockedAppIcon app={app} />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {oldestLock ? t("block.title", { app: appLabel }) : t("block.endedTitle")}
          </Text>
          {oldestLock ? (
            <LockDetails app={app} />
          ) : (
            <Text color="textSecondary" align="center">
              {t("block.endedDescription", { app: appLabel })}
            </Text>
          )}
          {oldestLock && emergencyButton}
        </Screen>
      </View>
    </LockedThemeProvider>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  emergency: { position: "absolute", top: spacing.xs, right: spacing.xs },
  content: { justifyContent: "center", paddingTop: spacing.lg },
  title: { marginTop: spacing.xl, marginBottom: spacing.sm },
})
