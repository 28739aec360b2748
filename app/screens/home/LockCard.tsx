import { useNavigation } from "@react-navigation/native"
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight"
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee"
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button, Icon, METHOD_ICONS, Rings, Text, Touchable } from "@/components"
import { SuspensionButton } from "@/components/locks/SuspensionButton"
import { useLockNavigation } from "@/components/locks/useLockNavigation"
import { useCoreSelector } from "@/hooks"
import { createStyleHook, LockedThemeProvider, radii, sizes, spacing } from "@/theme"
import type { ActiveLock } from "core/locks/activeLocks"
import { findCurrentSuspension } from "core/locks/suspensions"

import { AppSummary } from "./AppSummary"
import { EndSuspensionButton } from "./EndSuspensionButton"
import { SessionTimes, SuspensionTimes } from "./LockTimes"

const CARD_PADDING = 20
const RINGS_SIZE = 280
/** From the card's top and right edges to the centre of the rings. */
const RINGS_INSET = 48

export function LockCard({ lock }: { lock: ActiveLock }): ReactElement {
  return (
    <LockedThemeProvider>
      <LockCardContent lock={lock} />
    </LockedThemeProvider>
  )
}

function LockCardContent({ lock }: { lock: ActiveLock }): ReactElement {
  const { profile, session } = lock
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles()
  const { openUnlockScreen } = useLockNavigation()
  const suspension = useCoreSelector(({ checkpoint }) =>
    findCurrentSuspension(session, checkpoint.reconciledAt)
  )
  const lockedLabel = t(profile.isStrict ? "home.strictlyLocked" : "home.locked")
  const statusLabel = suspension ? t("home.onBreak") : lockedLabel
  const hint = t(`home.unlockHints.${profile.method}`)

  return (
    <View style={styles.card}>
      <Rings size={RINGS_SIZE} innerSize={120} style={styles.rings}>
        <Icon icon={METHOD_ICONS[profile.method]} size={36} color="primary" />
      </Rings>
      <Touchable
        aria-label={t("home.editLabel", { name: profile.name, detail: statusLabel })}
        onPress={() => navigation.navigate("ProfileEditor", { profileId: profile.id })}
        style={styles.heading}
      >
        <View style={styles.status}>
          <Icon
            icon={suspension ? CoffeeIcon : LockKeyIcon}
            size={16}
            color="primary"
            weight="fill"
          />
          <Text variant="secondary" weight="medium" color="primary" style={styles.statusText}>
            {statusLabel}
          </Text>
          <Icon icon={CaretRightIcon} size={12} color="primary" weight="bold" />
        </View>
        <Text variant="header">{profile.name}</Text>
      </Touchable>
      {suspension ? (
        <SuspensionTimes session={session} suspension={suspension} />
      ) : (
        <SessionTimes session={session} />
      )}
      <View style={styles.actions}>
        <View style={styles.apps}>
          <AppSummary profile={profile} maxIconCount={3} backgroundColor="background" />
        </View>
        <Button
          label={hint}
          aria-label={t("home.unlockLabel", { hint, name: profile.name })}
          icon={METHOD_ICONS[profile.method]}
          isCompact
          onPress={() => openUnlockScreen(profile)}
          style={styles.unlockButton}
        />
      </View>
      {suspension ? <EndSuspensionButton profile={profile} /> : <SuspensionButton lock={lock} />}
    </View>
  )
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: CARD_PADDING,
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  rings: {
    position: "absolute",
    top: RINGS_INSET - RINGS_SIZE / 2,
    right: RINGS_INSET - RINGS_SIZE / 2,
  },
  heading: { minHeight: sizes.touchTarget, gap: 6, paddingRight: RINGS_INSET + spacing.xs },
  status: { flexDirection: "row", alignItems: "center", gap: 6 },
  statusText: { flexShrink: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  // The summary takes the spare width of a shared line, and the button fills a line of its own.
  apps: { flexGrow: 1000, maxWidth: "100%" },
  unlockButton: { flexGrow: 1, maxWidth: "100%" },
}))
