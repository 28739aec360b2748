import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Header, Notice, Screen, Text, useAnnouncement } from "@/components"
import { FittedSquare } from "@/components/locks/FittedSquare"
import { useIsLocked } from "@/components/locks/useActiveLocks"
import { useAutoClose } from "@/components/locks/useAutoClose"
import { useCommand, useCore, useCoreSelector, useUiServices, useUnlockScreen } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { LockedThemeProvider, spacing } from "@/theme"

import { HoldRing } from "./HoldRing"
import { useHold } from "./useHold"

export function HoldScreen({ route }: ScreenProps<"Hold">): ReactElement {
  const { profileId } = route.params
  const { t } = useTranslation()
  const core = useCore()
  const { haptics } = useUiServices()
  const { runCommand, errorMessage } = useCommand()
  const profile = useCoreSelector(({ profiles }) => profiles.find(({ id }) => id === profileId))
  const isLocked = useIsLocked(profileId)

  const hold = useHold(isLocked, () => {
    haptics.play("tick")
    return runCommand(() => core.endPressLock(profileId))
  })
  const isAnnounced = hold.phase !== "idle" && hold.phase !== "holding"

  useUnlockScreen()
  useAutoClose(!isLocked)
  useAnnouncement(isAnnounced ? t(`hold.${hold.phase}.title`) : null)

  return (
    <LockedThemeProvider>
      {/* A scroll view would take over the touch when the finger moves. */}
      <Screen
        header={<Header title={profile?.name ?? ""} leading="close" />}
        footer={errorMessage && <Notice tone="danger" message={errorMessage} />}
        isScrollable={false}
        contentStyle={styles.content}
      >
        <View style={styles.text}>
          <Text role="heading" variant="title" align="center">
            {t(`hold.${hold.phase}.title`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`hold.${hold.phase}.description`)}
          </Text>
        </View>
        <FittedSquare minSize={120} maxSize={330}>
          {(size) => <HoldRing size={size} hold={hold} />}
        </FittedSquare>
      </Screen>
    </LockedThemeProvider>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: spacing.xl, padding: spacing.lg, paddingBottom: 48 },
  // Room for a second line, so that the ring stays under the finger when the text changes.
  text: { minHeight: 90, gap: spacing.sm },
})
