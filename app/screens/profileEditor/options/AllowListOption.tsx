import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components"

import { ToggleOption } from "./ToggleOption"
import type { SectionProps } from "../sectionProps"
import { useAppPickerLink } from "../useAppPickerLink"

export function AllowListOption({
  draft,
  lockedDraft,
  updateDraft,
  errorMessages,
  getFieldRef,
}: SectionProps): ReactElement {
  const { t } = useTranslation()
  const openPicker = useAppPickerLink(draft, lockedDraft)
  const isAllowList = draft.blockingMode === "allowList"

  return (
    <ToggleOption
      ref={getFieldRef("blockingMode")}
      icon={ListChecksIcon}
      title={t("profileEditor.options.allowList.title")}
      subtitle={t("profileEditor.options.allowList.subtitle")}
      isOn={isAllowList}
      isDisabled={lockedDraft !== null}
      errorMessage={errorMessages.blockingMode}
      onChange={(isOn) => updateDraft({ blockingMode: isOn ? "allowList" : "blockList" })}
    >
      {isAllowList && (
        <Button
          label={t("profileEditor.options.allowList.choose", {
            count: draft.allowedPackages.length,
          })}
          variant="tinted"
          isCompact
          onPress={openPicker}
        />
      )}
    </ToggleOption>
  )
}
