import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Row, Text, Toggle } from "@/components"
import { useTimeFormatter } from "@/hooks"
import { formatWeekday } from "@/i18n/timeFormatter"
import { createStyleHook, radii, spacing } from "@/theme"
import type { ScheduleDraft } from "core/schedules/schedule"
import { isOvernight } from "core/schedules/scheduleOccurrences"

interface ScheduleRowProps {
  schedule: ScheduleDraft
  isLocked: boolean
  onPress: () => void
  onToggle: (enabled: boolean) => void
}

export function ScheduleRow({
  schedule,
  isLocked,
  onPress,
  onToggle,
}: ScheduleRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { daysOfWeek, formatTimeOfDay } = useTimeFormatter()
  const start = formatTimeOfDay(schedule.startTime)
  const times =
    schedule.endTime === null
      ? t("profileEditor.schedule.openEnded", { start })
      : t("time.range", { start, end: formatTimeOfDay(schedule.endTime) })
  const overnightNote = isOvernight(schedule) ? t("profileEditor.schedule.endsNextDay") : undefined
  const selectedDays = daysOfWeek.filter((day) => schedule.daysOfWeek.includes(day))
  const spokenText = [
    times,
    overnightNote,
    ...selectedDays.map((day) => formatWeekday(day, "long")),
  ]
    .filter(Boolean)
    .join(", ")

  return (
    <View style={styles.container}>
      <Row
        icon={CalendarDotsIcon}
        title={times}
        subtitle={overnightNote}
        color={schedule.enabled ? "textPrimary" : "textSecondary"}
        aria-label={isLocked ? t("profileEditor.readOnlyRow", { text: spokenText }) : spokenText}
        hasCaret={false}
        onPress={isLocked ? undefined : onPress}
        style={styles.row}
      >
        <View style={styles.days}>
          {daysOfWeek.map((day) => {
            const isSelected = selectedDays.includes(day)
            return (
              <View key={day} style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="caption"
                  weight={isSelected ? "semiBold" : "regular"}
                  color={isSelected && schedule.enabled ? "primary" : "textSecondary"}
                  maxFontSizeMultiplier={1.3}
                >
                  {formatWeekday(day, "narrow")}
                </Text>
              </View>
            )
          })}
        </View>
      </Row>
      <Toggle
        label={t("profileEditor.schedule.toggle", { times })}
        isOn={schedule.enabled}
        isDisabled={isLocked}
        onChange={onToggle}
      />
    </View>
  )
}

const useStyles = createStyleHook((colors) => ({
  container: { flexDirection: "row", alignItems: "center", paddingRight: spacing.lg },
  row: { flex: 1, paddingRight: spacing.xs },
  days: { flexDirection: "row", justifyContent: "space-between", maxWidth: 178, marginTop: 4 },
  day: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.primaryTint },
}))
