import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown"
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp"
import { SlidersHorizontalIcon } from "phosphor-react-native/src/icons/SlidersHorizontal"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Icon, Row, RowGroup, Touchable } from "@/components"
import { spacing } from "@/theme"

import { AllowListOption } from "./AllowListOption"
import { ReminderOption } from "./ReminderOption"
import { StrictModeOption } from "./StrictModeOption"
import { SuspensionOption } from "./SuspensionOption"
import type { SectionProps } from "../sectionProps"

interface OptionsSectionProps extends SectionProps {
  scrollToView: (view: View | null) => void
}

const OPTION_FIELDS = ["isStrict", "suspensionPolicy", "blockingMode", "reminderText"] as const

export function OptionsSection({
  scrollToView,
  ...sectionProps
}: OptionsSectionProps): ReactElement {
  const { draft, errorMessages } = sectionProps
  const { t } = useTranslation()
  const groupRef = useRef<View>(null)
  const [isExpanded, setIsExpanded] = useState(false)
  // An error expands the group in the same render, so that the editor can scroll to it.
  if (!isExpanded && OPTION_FIELDS.some((field) => errorMessages[field])) setIsExpanded(true)

  useEffect(() => {
    if (isExpanded) scrollToView(groupRef.current)
  }, [isExpanded, scrollToView])

  const summary = [
    draft.isStrict && t("profileEditor.options.strict.title"),
    draft.suspensionPolicy && t("profileEditor.options.breaks.title"),
    draft.blockingMode === "allowList" && t("profileEditor.options.allowList.title"),
    draft.reminderText && t("profileEditor.options.reminder.title"),
  ]
    .filter(Boolean)
    .join(" · ")

  return (
    <View ref={groupRef} style={styles.group}>
      <RowGroup>
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <Row
            icon={SlidersHorizontalIcon}
            title={t("profileEditor.options.title")}
            subtitle={summary && !isExpanded ? summary : undefined}
            trailing={
              <Icon
                icon={isExpanded ? CaretUpIcon : CaretDownIcon}
                size={18}
                color="textSecondary"
              />
            }
          />
        </Touchable>
        {isExpanded && <StrictModeOption {...sectionProps} />}
        {isExpanded && <SuspensionOption {...sectionProps} />}
        {isExpanded && <AllowListOption {...sectionProps} />}
        {isExpanded && <ReminderOption {...sectionProps} />}
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xl },
})
