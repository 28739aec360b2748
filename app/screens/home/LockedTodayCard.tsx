import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card, Text, Touchable } from "@/components"
import { useReconciledTime } from "@/components/locks/useReconciledTime"
import { useCoreSelector, useTimeFormatter } from "@/hooks"
import { formatDuration, formatSpokenDuration } from "@/i18n/formatDuration"
import { createStyleHook, radii, spacing } from "@/theme"
import { getDailyTotals } from "core/history/lockedTime"
import { HOUR_MS } from "core/time/durations"

const CHART_HEIGHT = 52
const BAR_WIDTH = 10

export function LockedTodayCard(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles()
  const sessions = useCoreSelector((snapshot) => snapshot.sessions)
  const totals = getDailyTotals(sessions, useTimeFormatter().zone, useReconciledTime())
  const today = totals[totals.length - 1]
  const fullScaleMs = Math.max(HOUR_MS, ...totals.map(({ lockedMs }) => lockedMs))

  return (
    <Touchable
      aria-label={t("home.lockedTodayLabel", { duration: formatSpokenDuration(today.lockedMs) })}
      onPress={() => navigation.navigate("History")}
    >
      <Card style={styles.card}>
        <View style={styles.figure}>
          <Text variant="secondary" color="textSecondary">
            {t("home.lockedToday")}
          </Text>
          <Text variant="figure">{formatDuration(today.lockedMs)}</Text>
        </View>
        <View style={styles.chart}>
          {totals.map(({ epochDay, lockedMs }) => (
            <View
              key={epochDay}
              style={[
                styles.bar,
                epochDay === today.epochDay && styles.todayBar,
                lockedMs === 0
                  ? styles.emptyBar
                  : { height: Math.max(BAR_WIDTH, (lockedMs / fullScaleMs) * CHART_HEIGHT) },
              ]}
            />
          ))}
        </View>
      </Card>
    </Touchable>
  )
}

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  figure: { flex: 1, gap: 2 },
  chart: { height: CHART_HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: 5 },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.chartBar },
  todayBar: { backgroundColor: colors.primary },
  emptyBar: { height: 3, backgroundColor: colors.border },
}))
