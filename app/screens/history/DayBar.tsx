import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Rect } from "react-native-svg"

import { Text } from "@/components"
import { formatCompactDuration, formatSpokenDuration } from "@/i18n/formatDuration"
import { formatWeekday } from "@/i18n/timeFormatter"
import { spacing, useTheme } from "@/theme"
import type { DailyTotal } from "core/history/lockedTime"
import { getDayOfWeek } from "core/time/localTime"

interface DayBarProps {
  total: DailyTotal
  /** The total that gets the full height. */
  maxLockedMs: number
  isToday: boolean
}

const BAR_WIDTH = 28
const BAR_RADIUS = 7
const MAX_BAR_HEIGHT = 128
const MIN_BAR_HEIGHT = 6
const EMPTY_BAR_HEIGHT = 3

export function DayBar({ total, maxLockedMs, isToday }: DayBarProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { epochDay, lockedMs } = total
  const dayOfWeek = getDayOfWeek(epochDay)
  const day = isToday ? t("time.today") : formatWeekday(dayOfWeek, "long")
  const isEmpty = lockedMs === 0
  const height = isEmpty
    ? EMPTY_BAR_HEIGHT
    : Math.max(MIN_BAR_HEIGHT, Math.round((lockedMs / maxLockedMs) * MAX_BAR_HEIGHT))
  const barColor = isToday ? colors.primary : colors.chartBar

  return (
    <View
      accessible
      role="img"
      aria-label={
        isEmpty
          ? t("history.emptyBarLabel", { day })
          : t("history.barLabel", { day, duration: formatSpokenDuration(lockedMs) })
      }
      style={styles.column}
    >
      {!isEmpty && <BarLabel text={formatCompactDuration(lockedMs)} isToday={isToday} />}
      <Svg width={BAR_WIDTH} height={height} style={styles.bar}>
        <Rect
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={isEmpty ? colors.border : barColor}
        />
      </Svg>
      <BarLabel text={isToday ? day : formatWeekday(dayOfWeek, "short")} isToday={isToday} />
    </View>
  )
}

function BarLabel({ text, isToday }: { text: string; isToday: boolean }): ReactElement {
  return (
    <Text
      variant="caption"
      weight={isToday ? "semiBold" : "medium"}
      color={isToday ? "textPrimary" : "textSecondary"}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={styles.label}
    >
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  bar: { marginTop: spacing.xs, marginBottom: spacing.sm },
  label: { letterSpacing: -0.2 },
})
