import { ClockCountdownIcon } from "phosphor-react-native/src/icons/ClockCountdown"
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix"
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone"
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { ConfirmationSheet, IconTile, Text } from "@/components"
import { spacing } from "@/theme"

import { ToggleOption } from "./ToggleOption"
import type { SectionProps } from "../sectionProps"

const EXPLANATIONS = [
  { textKey: "settingsBlocked", icon: GearSixIcon },
  { textKey: "alwaysAvailable", icon: PhoneIcon },
  { textKey: "exceptions", icon: ClockCountdownIcon },
] as const

export function StrictModeOption({
  draft,
  lockedDraft,
  updateDraft,
  errorMessages,
  getFieldRef,
}: SectionProps): ReactElement {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <ToggleOption
        ref={getFieldRef("isStrict")}
        icon={ShieldCheckIcon}
        title={t("profileEditor.options.strict.title")}
        subtitle={t("profileEditor.options.strict.subtitle")}
        isOn={draft.isStrict}
        isDisabled={draft.isStrict && lockedDraft?.isStrict === true}
        errorMessage={errorMessages.isStrict}
        onChange={(isOn) => (isOn ? setIsConfirming(true) : updateDraft({ isStrict: false }))}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t("profileEditor.options.strict.confirmTitle")}
        confirmLabel={t("profileEditor.options.strict.confirm")}
        onConfirm={() => {
          updateDraft({ isStrict: true })
          setIsConfirming(false)
        }}
        onCancel={() => setIsConfirming(false)}
      >
        {EXPLANATIONS.map(({ textKey, icon }) => (
          <View key={textKey} style={styles.explanation}>
            <IconTile icon={icon} size={36} />
            <Text variant="secondary" style={styles.text}>
              {t(`profileEditor.options.strict.${textKey}`)}
            </Text>
          </View>
        ))}
      </ConfirmationSheet>
    </>
  )
}

const styles = StyleSheet.create({
  explanation: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, alignSelf: "center" },
})
