import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components"
import { ElapsedTimer, SuspensionTimer } from "@/components/locks/Timers"
import { useReconciledTime } from "@/components/locks/useReconciledTime"
import { useCurrentTime, useTimeFormatter } from "@/hooks"
import { createStyleHook, radii, spacing } from "@/theme"
import type { LockSession, LockSuspension } from "core/locks/lockSession"
import { SECOND_MS } from "core/time/durations"

const PROGRESS_STEP_COUNT = 100

export function SessionTimes({ session }: { session: LockSession }): ReactElement {
  const { startedAt, endsAt } = session
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatRelativeTime } = useTimeFormatter()
  const now = useReconciledTime()

  return (
    <View style={styles.column}>
      <ElapsedTimer startedAt={startedAt} />
      {endsAt !== null && <ProgressBar startedAt={startedAt} endsAt={endsAt} />}
      <View style={styles.captions}>
        <Text variant="secondary" color="textSecondary">
          {t("home.since", { time: formatRelativeTime(startedAt, now) })}
        </Text>
        {endsAt !== null && (
          <Text variant="secondary" color="textSecondary">
            {t("home.ends", { time: formatRelativeTime(endsAt, now) })}
          </Text>
        )}
      </View>
    </View>
  )
}

interface SuspensionTimesProps {
  session: LockSession
  suspension: LockSuspension
}

export function SuspensionTimes({ session, suspension }: SuspensionTimesProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatTime } = useTimeFormatter()

  return (
    <View style={styles.column}>
      <SuspensionTimer endsAt={suspension.endsAt} />
      <ProgressBar {...suspension} />
      <Text variant="secondary" color="textSecondary">
        {suspension.endsAt === session.endsAt
          ? t("home.breakLastsToEnd")
          : t("home.resumes", { time: formatTime(suspension.endsAt) })}
      </Text>
    </View>
  )
}

/** Decorative: the captions carry the same information. */
function ProgressBar({ startedAt, endsAt }: { startedAt: number; endsAt: number }): ReactElement {
  const styles = useStyles()
  const durationMs = Math.max(SECOND_MS, endsAt - startedAt)
  const now = useCurrentTime(Math.max(SECOND_MS, durationMs / PROGRESS_STEP_COUNT), startedAt)
  const fraction = Math.min(1, Math.max(0, (now - startedAt) / durationMs))

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  )
}

const BAR_HEIGHT = 5

const useStyles = createStyleHook((colors) => ({
  column: { gap: spacing.sm },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  track: { marginTop: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}))
