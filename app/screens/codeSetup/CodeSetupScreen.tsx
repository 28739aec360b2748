import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmationSheet, QrViewfinder } from "@/components"
import { useCoreSelector, useUiServices } from "@/hooks"
import { findMatchingKey, getCredential } from "core/keys/keyCredentials"
import type { KeyCredential, UnlockKey } from "core/keys/unlockKey"

import { KeyLabelField } from "../keySetup/KeyLabelField"
import { useKeyForm } from "../keySetup/useKeyForm"
import { useKeySelection } from "../keySetup/useKeySelection"

interface ScannedCode {
  credential: KeyCredential
  storedKey: UnlockKey | undefined
}

export function CodeSetupScreen(): ReactElement {
  const { t } = useTranslation()
  const { haptics } = useUiServices()
  const keys = useCoreSelector((snapshot) => snapshot.keys)
  const selectKey = useKeySelection()
  const form = useKeyForm("qr", selectKey)
  const [scannedCode, setScannedCode] = useState<ScannedCode | null>(null)

  function handleCode(text: string): void {
    const credential = getCredential({ type: "qr", text })
    haptics.play("tick")
    setScannedCode({ credential, storedKey: findMatchingKey(keys, credential) })
  }

  function renderSheet({ credential, storedKey }: ScannedCode): ReactElement {
    const sharedProps = {
      confirmLabel: t("keySetup.qr.use"),
      cancelLabel: t("keySetup.scan.scanAnother"),
      onCancel: () => setScannedCode(null),
    }
    return storedKey ? (
      <ConfirmationSheet
        {...sharedProps}
        title={t("keySetup.qr.alreadyKeyTitle")}
        description={t("keySetup.alreadyKeyDescription", { label: storedKey.label })}
        onConfirm={() => selectKey(storedKey.id)}
      />
    ) : (
      <ConfirmationSheet
        {...sharedProps}
        title={t("keySetup.scan.nameTitle")}
        description={t("keySetup.scan.nameDescription")}
        isBusy={form.isBusy}
        errorMessage={form.errorMessage}
        onConfirm={() => form.createKey(credential)}
      >
        <KeyLabelField form={form} />
      </ConfirmationSheet>
    )
  }

  return (
    <>
      <QrViewfinder
        title={t("keySetup.scan.title")}
        hint={t("keySetup.scan.hint")}
        isPaused={scannedCode !== null}
        onCodeScanned={handleCode}
      />
      {scannedCode && renderSheet(scannedCode)}
    </>
  )
}
