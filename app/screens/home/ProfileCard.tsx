import { useNavigation } from "@react-navigation/native"
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import { WarningIcon } from "phosphor-react-native/src/icons/Warning"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import {
  Button,
  Card,
  ErrorText,
  Icon,
  IconTile,
  METHOD_ICONS,
  Text,
  Touchable,
} from "@/components"
import { useKeyLabel } from "@/components/locks/useKeyLabel"
import { useLockNavigation } from "@/components/locks/useLockNavigation"
import { useCommand, useCore, usePermissionStatus, useUiServices } from "@/hooks"
import { sizes, spacing } from "@/theme"
import { canEnforceLocks } from "core/permissions/blockingReadiness"
import { isLockable, type Profile } from "core/profiles/profile"

import { AppSummary } from "./AppSummary"
import { NextStart } from "./NextStart"

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { id: profileId, name, method } = profile
  const { t } = useTranslation()
  const navigation = useNavigation()
  const core = useCore()
  const { haptics } = useUiServices()
  const { openScanner } = useLockNavigation()
  const permissionStatus = usePermissionStatus()
  const { runCommand, errorMessage } = useCommand()
  const detail = useKeyLabel(profile.keyId) ?? t("home.unlockHints.press")

  function openEditor(): void {
    navigation.navigate("ProfileEditor", { profileId })
  }

  async function startLock(): Promise<void> {
    if (!canEnforceLocks(permissionStatus)) return navigation.navigate("Setup")
    if (method !== "press") return openScanner(method, { type: "lock", profileId })
    if (await runCommand(() => core.startPressLock(profileId))) haptics.play("tick")
  }

  return (
    <View>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Touchable
            aria-label={t("home.editLabel", { name, detail })}
            onPress={openEditor}
            style={styles.identity}
          >
            <IconTile icon={METHOD_ICONS[method]} size={44} />
            <View style={styles.fill}>
              <Text weight="semiBold">{name}</Text>
              <Text variant="secondary" color="textSecondary" numberOfLines={2}>
                {detail}
              </Text>
            </View>
          </Touchable>
          <Button
            label={t("home.lock")}
            aria-label={t("home.lockLabel", { name })}
            icon={LockKeyIcon}
            variant="tinted"
            isCompact
            isDisabled={!isLockable(profile)}
            onPress={() => void startLock()}
          />
        </View>
        <Touchable onPress={openEditor} style={styles.details}>
          {isLockable(profile) ? (
            <>
              <AppSummary profile={profile} maxIconCount={4} backgroundColor="surface" />
              <NextStart profileId={profileId} />
            </>
          ) : (
            <View style={styles.warning}>
              <Icon icon={WarningIcon} size={16} color="warning" weight="fill" />
              <Text variant="secondary" color="warning" style={styles.fill}>
                {t("home.noApps")}
              </Text>
            </View>
          )}
        </Touchable>
      </Card>
      <ErrorText message={errorMessage} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: spacing.xs },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  identity: {
    flexGrow: 1,
    // At a large font scale on a narrow screen, the button wraps instead of squeezing the name.
    flexBasis: 148,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  details: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  warning: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
})
