import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { BottomModal } from "./BottomModal"
import { Button } from "./Button"
import { ErrorText } from "./ErrorText"

interface ConfirmationSheetProps {
  isVisible?: boolean
  title: string
  titleAction?: ReactNode
  description?: string
  children?: ReactNode
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isBusy?: boolean
  errorMessage?: string | null
  onConfirm: () => void
  onCancel: () => void
}

export function ConfirmationSheet({
  children,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
  ...modalProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <BottomModal
      {...modalProps}
      onClose={onCancel}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "filled"}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t("common.cancel")} variant="outline" onPress={onCancel} />
        </>
      }
    >
      {children}
    </BottomModal>
  )
}
