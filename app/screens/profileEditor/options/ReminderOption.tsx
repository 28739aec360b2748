import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { TextField } from "@/components"
import { spacing } from "@/theme"
import { MAX_REMINDER_LENGTH } from "core/limits"

import { Hint } from "../Hint"
import type { SectionProps } from "../sectionProps"

export function ReminderOption({
  draft,
  updateDraft,
  errorMessages,
  getFieldRef,
}: SectionProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View ref={getFieldRef("reminderText")} style={styles.container}>
      <TextField
        label={t("profileEditor.options.reminder.title")}
        placeholder={t("profileEditor.options.reminder.placeholder")}
        value={draft.reminderText ?? ""}
        lengthLimit={MAX_REMINDER_LENGTH}
        errorMessage={errorMessages.reminderText}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onChangeText={(reminderText) => updateDraft({ reminderText })}
      />
      <Hint text={t("profileEditor.options.reminder.hint")} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
})
