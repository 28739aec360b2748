import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { TextField } from "@/components"
import { MAX_NAME_LENGTH } from "core/limits"

import type { KeyForm } from "./useKeyForm"

export function KeyLabelField({ form }: { form: KeyForm }): ReactElement {
  const { t } = useTranslation()
  return (
    <TextField
      label={t("keySetup.keyName")}
      value={form.label}
      lengthLimit={MAX_NAME_LENGTH}
      errorMessage={form.labelErrorMessage}
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={form.setLabel}
    />
  )
}
