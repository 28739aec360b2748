import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { useCurrentTime } from "@/hooks"
import { formatSpokenDuration, formatTimer } from "@/i18n/formatDuration"
import { HOUR_MS, SECOND_MS } from "core/time/durations"

import { Text } from "../base/Text"

const SECONDS_SUFFIX_LENGTH = ":00".length

/** "1:24:07" with smaller seconds, as the native overlay draws it. */
export function ElapsedTimer({ startedAt }: { startedAt: number }): ReactElement {
  const { t } = useTranslation()
  const elapsedMs = useCurrentTime(SECOND_MS, startedAt) - startedAt
  const text = `${elapsedMs < HOUR_MS ? "0:" : ""}${formatTimer(elapsedMs)}`

  return (
    <Text
      role="timer"
      aria-label={t("block.timeLockedLabel", { duration: formatSpokenDuration(elapsedMs) })}
      variant="timer"
    >
      {text.slice(0, -SECONDS_SUFFIX_LENGTH)}
      <Text variant="timer" color="textSecondary" style={styles.suffix}>
        {text.slice(-SECONDS_SUFFIX_LENGTH)}
      </Text>
    </Text>
  )
}

export function SuspensionTimer({ endsAt }: { endsAt: number }): ReactElement {
  const { t } = useTranslation()
  const now = useCurrentTime(SECOND_MS, endsAt)
  const remainingMs = Math.ceil((endsAt - now) / SECOND_MS) * SECOND_MS

  return (
    <Text
      role="timer"
      aria-label={t("block.breaks.remainingLabel", { duration: formatSpokenDuration(remainingMs) })}
      variant="timer"
    >
      {formatTimer(remainingMs)}
      <Text variant="timer" color="textSecondary" style={styles.suffix}>
        {t("block.breaks.remainingSuffix")}
      </Text>
    </Text>
  )
}

const styles = StyleSheet.create({
  suffix: { fontSize: 30, letterSpacing: 0 },
})
