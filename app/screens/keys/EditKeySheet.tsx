import { TrashIcon } from "phosphor-react-native/src/icons/Trash"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet, IconButton, TextField } from "@/components"
import { useCommand, useCore } from "@/hooks"
import type { UnlockKey } from "core/keys/unlockKey"
import { MAX_NAME_LENGTH } from "core/limits"
import { validateName } from "core/text/validateName"

interface EditKeySheetProps {
  unlockKey: UnlockKey
  onDelete: () => void
  onClose: () => void
}

export function EditKeySheet({ unlockKey, onDelete, onClose }: EditKeySheetProps): ReactElement {
  const { t } = useTranslation()
  const core = useCore()
  const { runCommand, isBusy, errorMessage } = useCommand()
  const [label, setLabel] = useState(unlockKey.label)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const [isDiscardPending, setIsDiscardPending] = useState(false)
  const nameError = validateName(label)

  async function saveLabel(): Promise<void> {
    setIsSubmitted(true)
    if (nameError) return
    if (await runCommand(() => core.renameKey(unlockKey.id, label))) onClose()
  }

  if (isDiscardPending) {
    return (
      <ConfirmationSheet
        title={t("keys.discard.title")}
        description={t("keys.discard.description", { label: unlockKey.label })}
        confirmLabel={t("keys.discard.confirm")}
        cancelLabel={t("keys.discard.cancel")}
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsDiscardPending(false)}
      />
    )
  }
  return (
    <ConfirmationSheet
      title={t("keys.editTitle")}
      titleAction={
        <IconButton
          icon={TrashIcon}
          label={t("keys.deleteKey")}
          color="danger"
          onPress={onDelete}
        />
      }
      confirmLabel={t("common.save")}
      isBusy={isBusy}
      errorMessage={errorMessage}
      onConfirm={() => void saveLabel()}
      onCancel={label === unlockKey.label ? onClose : () => setIsDiscardPending(true)}
    >
      <TextField
        label={t("keys.name")}
        value={label}
        onChangeText={setLabel}
        lengthLimit={MAX_NAME_LENGTH}
        errorMessage={
          isSubmitted && nameError
            ? t(`keys.nameErrors.${nameError}`, { maxLength: MAX_NAME_LENGTH })
            : null
        }
        enterKeyHint="done"
        onSubmitEditing={() => void saveLabel()}
      />
    </ConfirmationSheet>
  )
}
