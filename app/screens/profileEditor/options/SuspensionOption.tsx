import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Notice, SegmentedControl, Text } from "@/components"
import { spacing } from "@/theme"
import { SUSPENSION_COUNT_OPTIONS, SUSPENSION_MINUTE_OPTIONS } from "core/limits"
import { weakensSuspensionPolicy } from "core/profiles/lockedProfileRules"
import type { SuspensionPolicy } from "core/profiles/profile"

import { ToggleOption } from "./ToggleOption"
import type { SectionProps } from "../sectionProps"

const DEFAULT_POLICY: SuspensionPolicy = { maxCount: 1, durationMinutes: 5 }

export function SuspensionOption({
  draft: { suspensionPolicy: policy, isStrict },
  lockedDraft,
  updateDraft,
  errorMessages,
  getFieldRef,
}: SectionProps): ReactElement {
  const { t } = useTranslation()
  const initialPolicy = lockedDraft?.suspensionPolicy ?? DEFAULT_POLICY

  function isAllowed(candidate: SuspensionPolicy): boolean {
    return !lockedDraft || !weakensSuspensionPolicy(lockedDraft.suspensionPolicy, candidate)
  }

  function renderSetting(
    label: string,
    property: keyof SuspensionPolicy,
    options: { value: number; label: string }[]
  ): ReactElement | null {
    const allowedOptions = options.filter(({ value }) =>
      isAllowed({ ...initialPolicy, [property]: value })
    )
    if (!policy || allowedOptions.length === 0) return null
    return (
      <View style={styles.setting}>
        <Text aria-hidden variant="secondary" color="textSecondary">
          {label}
        </Text>
        <SegmentedControl
          label={label}
          options={allowedOptions}
          value={policy[property]}
          onChange={(value) => updateDraft({ suspensionPolicy: { ...policy, [property]: value } })}
        />
      </View>
    )
  }

  return (
    <ToggleOption
      ref={getFieldRef("suspensionPolicy")}
      icon={CoffeeIcon}
      title={t("profileEditor.options.breaks.title")}
      subtitle={t("profileEditor.options.breaks.subtitle")}
      isOn={policy !== null}
      isDisabled={policy === null && !isAllowed(initialPolicy)}
      errorMessage={errorMessages.suspensionPolicy}
      onChange={(isOn) => updateDraft({ suspensionPolicy: isOn ? initialPolicy : null })}
    >
      {policy && (
        <>
          {renderSetting(
            t("profileEditor.options.breaks.count"),
            "maxCount",
            SUSPENSION_COUNT_OPTIONS.map((value) => ({ value, label: String(value) }))
          )}
          {renderSetting(
            t("profileEditor.options.breaks.duration"),
            "durationMinutes",
            SUSPENSION_MINUTE_OPTIONS.map((value) => ({
              value,
              label: t("profileEditor.options.breaks.minutes", { count: value }),
            }))
          )}
          {isStrict && (
            <Notice tone="warning" message={t("profileEditor.options.breaks.strictNote")} />
          )}
        </>
      )}
    </ToggleOption>
  )
}

const styles = StyleSheet.create({
  setting: { gap: spacing.xs },
})
