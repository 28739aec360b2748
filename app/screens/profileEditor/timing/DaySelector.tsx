import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text, Touchable } from "@/components"
import { useTimeFormatter } from "@/hooks"
import { formatWeekday } from "@/i18n/timeFormatter"
import { createStyleHook, radii, sizes, spacing } from "@/theme"

interface DaySelectorProps {
  selectedDays: number[]
  onChange: (selectedDays: number[]) => void
}

const MAX_DAY_WIDTH = 56

export function DaySelector({ selectedDays, onChange }: DaySelectorProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { daysOfWeek } = useTimeFormatter()
  // Seven touch targets exceed a 320 dp screen. Two groups wrap as 4 + 3 instead of 6 + 1.
  const dayGroups = [daysOfWeek.slice(0, 4), daysOfWeek.slice(4)]

  function renderDay(day: number): ReactElement {
    const isSelected = selectedDays.includes(day)
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-label={formatWeekday(day, "long")}
        aria-checked={isSelected}
        onPress={() =>
          onChange(
            isSelected ? selectedDays.filter((other) => other !== day) : [...selectedDays, day]
          )
        }
        style={styles.target}
      >
        <View style={[styles.circle, isSelected && styles.selectedCircle]}>
          <Text
            weight="semiBold"
            color={isSelected ? "onPrimary" : "textSecondary"}
            maxFontSizeMultiplier={1.5}
          >
            {formatWeekday(day, "narrow")}
          </Text>
        </View>
      </Touchable>
    )
  }

  return (
    <View role="group" aria-label={t("profileEditor.schedule.days")} style={styles.week}>
      {dayGroups.map((days) => (
        <View
          key={days[0]}
          style={[
            styles.group,
            {
              flexGrow: days.length,
              flexBasis: days.length * sizes.touchTarget,
              maxWidth: days.length * MAX_DAY_WIDTH,
            },
          ]}
        >
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyleHook((colors) => ({
  week: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -spacing.xs,
  },
  group: { flexDirection: "row" },
  target: {
    flexGrow: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedCircle: { backgroundColor: colors.primary },
}))
