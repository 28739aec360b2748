import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AppIconStack, ErrorText, Row, RowGroup, SectionLabel } from "@/components"
import { getListedPackages } from "core/profiles/profile"

import type { SectionProps } from "./sectionProps"
import { useAppPickerLink } from "./useAppPickerLink"

export function AppsSection({
  draft,
  lockedDraft,
  errorMessages,
  getFieldRef,
}: SectionProps): ReactElement {
  const { t } = useTranslation()
  const openPicker = useAppPickerLink(draft, lockedDraft)
  const packageNames = getListedPackages(draft)
  const label = t(`profileEditor.apps.label.${draft.blockingMode}`)

  function renderRow(): ReactElement {
    if (packageNames.length > 0) {
      const title = t("common.appCount", { count: packageNames.length })
      return (
        <Row
          title={title}
          aria-label={`${label}, ${title}`}
          leading={<AppIconStack packageNames={packageNames} size={30} />}
          onPress={openPicker}
        />
      )
    }
    return draft.blockingMode === "blockList" ? (
      <Row
        title={t("profileEditor.apps.choose")}
        icon={SquaresFourIcon}
        color="primary"
        onPress={openPicker}
      />
    ) : (
      <Row
        title={t("profileEditor.apps.allowNone")}
        subtitle={t("profileEditor.apps.allowNoneHint")}
        icon={SquaresFourIcon}
        onPress={openPicker}
      />
    )
  }

  return (
    <View ref={getFieldRef("apps")}>
      <SectionLabel label={label} />
      <RowGroup>{renderRow()}</RowGroup>
      <ErrorText message={errorMessages.apps} />
    </View>
  )
}
