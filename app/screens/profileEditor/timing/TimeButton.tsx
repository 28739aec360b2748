import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Text, Touchable } from "@/components"
import { useTimeFormatter, useUiServices } from "@/hooks"
import { createStyleHook, radii, spacing } from "@/theme"

interface TimeButtonProps {
  label: string
  /** "HH:mm". */
  time: string
  isInvalid?: boolean
  onChange: (time: string) => void
}

export function TimeButton({
  label,
  time,
  isInvalid = false,
  onChange,
}: TimeButtonProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { TimePicker } = useUiServices()
  const { is24Hour, formatTimeOfDay } = useTimeFormatter()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  return (
    <>
      <Touchable
        aria-label={t("profileEditor.schedule.timeButton", { label, time: formatTimeOfDay(time) })}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, isInvalid && styles.invalid]}
      >
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="header" maxFontSizeMultiplier={1.2}>
          {formatTimeOfDay(time)}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          initialTime={time}
          is24Hour={is24Hour}
          onConfirm={(pickedTime) => {
            setIsPickerOpen(false)
            onChange(pickedTime)
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flex: 1,
    justifyContent: "space-between",
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalid: { borderColor: colors.danger },
}))
