import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { BottomModal, Chip, ErrorText, TextField } from "@/components"
import { formatDuration, formatSpokenDuration } from "@/i18n/formatDuration"
import { spacing } from "@/theme"
import { isValidAutoEnd } from "core/profiles/validateProfile"
import { MINUTE_MS } from "core/time/durations"

import { SheetActions } from "./SheetActions"

interface AutoEndSheetProps {
  initialMinutes: number | null
  onConfirm: (autoEndMinutes: number | null) => void
  onCancel: () => void
}

interface DurationInput {
  hours: string
  minutes: string
}

const PRESET_MINUTES = [15, 30, 60, 120, 180, 240, 480]

export function AutoEndSheet({
  initialMinutes,
  onConfirm,
  onCancel,
}: AutoEndSheetProps): ReactElement {
  const { t } = useTranslation()
  const [presetMinutes, setPresetMinutes] = useState(initialMinutes)
  const [customInput, setCustomInput] = useState(() =>
    initialMinutes === null || PRESET_MINUTES.includes(initialMinutes)
      ? null
      : createDurationInput(initialMinutes)
  )
  const [isValidated, setIsValidated] = useState(false)
  const selectedMinutes = customInput ? parseDurationInput(customInput) : presetMinutes
  const isValid = isValidAutoEnd(selectedMinutes)

  function selectPreset(minutes: number | null): void {
    setPresetMinutes(minutes)
    setCustomInput(null)
    setIsValidated(false)
  }

  function confirmDuration(): void {
    setIsValidated(true)
    if (isValid) onConfirm(selectedMinutes)
  }

  return (
    <BottomModal
      title={t("profileEditor.autoEnd.title")}
      description={customInput ? undefined : t("profileEditor.autoEnd.description")}
      onClose={onCancel}
      footer={
        <>
          {isValidated && !isValid && (
            <ErrorText message={t("profileEditor.errors.autoEndMinutes")} />
          )}
          <SheetActions onConfirm={confirmDuration} onCancel={onCancel} />
        </>
      }
    >
      <View role="radiogroup" aria-label={t("profileEditor.autoEnd.title")} style={styles.presets}>
        <Chip
          label={t("profileEditor.autoEnd.off")}
          isSelected={selectedMinutes === null}
          onPress={() => selectPreset(null)}
          style={styles.preset}
        />
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes * MINUTE_MS)}
            aria-label={formatSpokenDuration(minutes * MINUTE_MS)}
            isSelected={!customInput && minutes === presetMinutes}
            onPress={() => selectPreset(minutes)}
            style={styles.preset}
          />
        ))}
        <Chip
          label={t("profileEditor.autoEnd.custom")}
          isSelected={customInput !== null}
          onPress={() => setCustomInput(customInput ?? createDurationInput(presetMinutes ?? 0))}
          style={styles.preset}
        />
      </View>
      {customInput && (
        <View style={styles.fields}>
          {(["hours", "minutes"] as const).map((unit) => (
            <TextField
              key={unit}
              label={t(`profileEditor.autoEnd.${unit}`)}
              placeholder="0"
              value={customInput[unit]}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              onChangeText={(text) => setCustomInput({ ...customInput, [unit]: text })}
              style={styles.field}
            />
          ))}
        </View>
      )}
    </BottomModal>
  )
}

function createDurationInput(totalMinutes: number): DurationInput {
  return {
    hours: String(Math.floor(totalMinutes / 60) || ""),
    minutes: String(totalMinutes % 60 || ""),
  }
}

/** An empty field counts as 0. Text that is not a non-negative decimal number yields NaN. */
function parseDurationInput({ hours, minutes }: DurationInput): number {
  const parseNumber = (text: string): number =>
    /^\s*\d*[.,]?\d*\s*$/.test(text) ? Number(text.replace(",", ".")) : NaN
  return Math.round(parseNumber(hours) * 60 + parseNumber(minutes))
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: spacing.sm,
  },
  // Three to a row, unless a large font makes a label wider.
  preset: { minWidth: "31.8%" },
  fields: { flexDirection: "row", gap: spacing.sm },
  field: { flex: 1 },
})
