import type { TFunction } from "i18next"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useCommand, useCore, useCoreSelector } from "@/hooks"
import type { KeyCredential, KeyType, UnlockKey } from "core/keys/unlockKey"
import { MAX_NAME_LENGTH } from "core/limits"
import { validateName } from "core/text/validateName"

export interface KeyForm {
  label: string
  setLabel: (label: string) => void
  labelErrorMessage: string | undefined
  /** Reveals the label's error, and returns whether the label is valid. */
  validateLabel: () => boolean
  /** Validates the label, stores the key and calls `onCreated`. */
  createKey: (credential: KeyCredential) => void
  isBusy: boolean
  errorMessage: string | null
}

export function useKeyForm(keyType: KeyType, onCreated: (keyId: string) => void): KeyForm {
  const { t } = useTranslation()
  const core = useCore()
  const keys = useCoreSelector((snapshot) => snapshot.keys)
  const { runCommand, isBusy, errorMessage } = useCommand()
  const [label, setLabel] = useState(() => getDefaultLabel(keyType, keys, t))
  const [isValidated, setIsValidated] = useState(false)
  const labelError = validateName(label)

  function validateLabel(): boolean {
    setIsValidated(true)
    return labelError === undefined
  }

  function createKey(credential: KeyCredential): void {
    if (!validateLabel()) return
    void runCommand(async () => onCreated((await core.createKey(label, credential)).id))
  }

  return {
    label,
    setLabel,
    labelErrorMessage:
      isValidated && labelError
        ? t(`keys.nameErrors.${labelError}`, { maxLength: MAX_NAME_LENGTH })
        : undefined,
    validateLabel,
    createKey,
    isBusy,
    errorMessage,
  }
}

/** "My tag", or the first of "My tag 2", "My tag 3"... that no key has. */
function getDefaultLabel(keyType: KeyType, keys: UnlockKey[], t: TFunction): string {
  const usedLabels = new Set(keys.map(({ label }) => label))
  const baseLabel: string = t(`keySetup.${keyType}.defaultLabel`)
  let label = baseLabel
  for (let number = 2; usedLabels.has(label); number++) {
    label = t("keySetup.numberedLabel", { label: baseLabel, number })
  }
  return label
}
