import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card, Text } from "@/components"
import { useTimeFormatter } from "@/hooks"
import { formatDuration, formatSpokenDuration } from "@/i18n/formatDuration"
import { spacing } from "@/theme"
import { getDailyTotals } from "core/history/lockedTime"
import type { LockSession } from "core/locks/lockSession"

import { DayBar } from "./DayBar"

export function WeekChart({
  sessions,
  now,
}: {
  sessions: LockSession[]
  now: number
}): ReactElement {
  const { t } = useTranslation()
  const { zone } = useTimeFormatter()
  const dailyTotals = getDailyTotals(sessions, zone, now)
  const totalMs = dailyTotals.reduce((sum, { lockedMs }) => sum + lockedMs, 0)
  const averageMs = totalMs / dailyTotals.length
  const maxLockedMs = Math.max(...dailyTotals.map(({ lockedMs }) => lockedMs))

  return (
    <Card>
      <View
        accessible
        aria-label={t("history.summaryLabel", {
          total: formatSpokenDuration(totalMs),
          average: formatSpokenDuration(averageMs),
        })}
      >
        <Text variant="secondary" color="textSecondary">
          {t("history.period")}
        </Text>
        <View style={styles.figures}>
          <Text variant="figure">{formatDuration(totalMs)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t("history.dailyAverage", { duration: formatDuration(averageMs) })}
          </Text>
        </View>
      </View>
      <View style={styles.bars}>
        {dailyTotals.map((total, index) => (
          <DayBar
            key={total.epochDay}
            total={total}
            maxLockedMs={maxLockedMs}
            isToday={index === dailyTotals.length - 1}
          />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  bars: { flexDirection: "row", marginTop: spacing.lg, marginHorizontal: -spacing.sm },
})
