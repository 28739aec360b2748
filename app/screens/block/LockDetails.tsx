import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { METHOD_ICONS, Row, RowGroup, Text } from "@/components"
import { SuspensionButton } from "@/components/locks/SuspensionButton"
import { ElapsedTimer } from "@/components/locks/Timers"
import { useLockNavigation } from "@/components/locks/useLockNavigation"
import { useReconciledTime } from "@/components/locks/useReconciledTime"
import { useTimeFormatter } from "@/hooks"
import { spacing } from "@/theme"
import type { ActiveLock } from "core/locks/activeLocks"
import { getRemainingSuspensionCount } from "core/locks/suspensions"

import type { BlockedApp } from "./useBlockedApp"

/** `app.locks` must not be empty. The timer is that of the oldest lock. */
export function LockDetails({ app }: { app: BlockedApp }): ReactElement {
  const { locks } = app
  const { t } = useTranslation()
  const { formatRelativeTime } = useTimeFormatter()
  const { openUnlockScreen } = useLockNavigation()
  const now = useReconciledTime()
  const hasSeveralLocks = locks.length > 1
  const reminderTexts = new Set(locks.flatMap(({ profile }) => profile.reminderText ?? []))
  const suspendableLock = locks.find(
    ({ profile, session }) => getRemainingSuspensionCount(profile, session) > 0
  )

  function getSummary(): string {
    if (locks.length > 2) return t("block.severalLocks", { lockCount: locks.length })
    if (locks.length === 2) return t("block.twoLocks")
    const [{ profile, session }] = locks
    if (session.endsAt === null) return t("block.lockOn", { name: profile.name })
    const time = formatRelativeTime(session.endsAt, now)
    return t("block.lockOnUntil", { name: profile.name, time })
  }

  function renderLockRow({ profile, session: { id, endsAt } }: ActiveLock): ReactElement {
    const detail =
      endsAt === null
        ? t("block.noEndTime")
        : t("block.until", { time: formatRelativeTime(endsAt, now) })
    return (
      <Row
        key={id}
        title={profile.name}
        value={detail}
        icon={METHOD_ICONS[profile.method]}
        aria-label={t("block.unlockLabel", { name: profile.name, detail })}
        onPress={() => openUnlockScreen(profile)}
      />
    )
  }

  return (
    <View style={styles.column}>
      <View>
        <Text color="textSecondary" align="center">
          {getSummary()}
        </Text>
        {app.isSystemSettings && (
          <Text color="textSecondary" align="center">
            {t("block.strictMode")}
          </Text>
        )}
      </View>
      {[...reminderTexts].map((text) => (
        <Text key={text} weight="medium" color="primary" align="center">
          {t("block.reminder", { text })}
        </Text>
      ))}
      <View style={styles.centered}>
        <ElapsedTimer startedAt={locks[0].session.startedAt} />
        <Text aria-hidden variant="secondary" color="textSecondary">
          {t("block.timeLocked")}
        </Text>
      </View>
      {hasSeveralLocks && <RowGroup>{locks.map(renderLockRow)}</RowGroup>}
      {suspendableLock && (
        <View style={styles.centered}>
          <SuspensionButton
            key={suspendableLock.session.id}
            lock={suspendableLock}
            isProfileNamed={hasSeveralLocks}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { gap: 20 },
  centered: { alignItems: "center", gap: spacing.xs },
})
