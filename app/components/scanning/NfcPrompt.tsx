import { CheckIcon } from "phosphor-react-native/src/icons/Check"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useIsScreenActive, useNfcState, usePermissionActions } from "@/hooks"

import { Button } from "../base/Button"
import { EmptyState } from "../EmptyState"
import { METHOD_ICONS } from "../methodIcons"
import { Notice } from "../Notice"
import { RingedIcon } from "../RingedIcon"

interface NfcPromptProps {
  title: string
  /** Defaults to where to hold the tag, unless there is an error. */
  description?: string
  errorMessage?: string | null
  isComplete?: boolean
  children?: ReactNode
}

/** Asks for a tag, or explains that NFC is off or absent. Pair it with useTagListener. */
export function NfcPrompt({
  title,
  description,
  errorMessage,
  isComplete = false,
  children,
}: NfcPromptProps): ReactElement {
  const { t } = useTranslation()
  const { openSettings } = usePermissionActions()
  const nfcState = useNfcState()
  const isActive = useIsScreenActive()

  if (isComplete) {
    return (
      <EmptyState
        illustration={<RingedIcon icon={CheckIcon} />}
        title={title}
        description={description}
      >
        {children}
      </EmptyState>
    )
  }
  if (nfcState === "disabled" || nfcState === "absent") {
    return (
      <EmptyState
        illustration={<RingedIcon icon={METHOD_ICONS.nfc} tone="neutral" />}
        title={t(`nfc.${nfcState}Title`)}
        description={t(`nfc.${nfcState}Description`)}
      >
        {nfcState === "disabled" && (
          <Button label={t("nfc.turnOn")} onPress={() => openSettings("nfc")} />
        )}
      </EmptyState>
    )
  }
  return (
    <EmptyState
      illustration={
        <RingedIcon
          icon={METHOD_ICONS.nfc}
          tone={errorMessage ? "danger" : "primary"}
          isPulsing={isActive}
        />
      }
      title={title}
      description={description ?? (errorMessage ? undefined : t("nfc.holdTag"))}
    >
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {children}
    </EmptyState>
  )
}
