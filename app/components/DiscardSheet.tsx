import type { ReactElement } from "react"

import type { DiscardGuard } from "@/hooks"

import { ConfirmationSheet } from "./base/ConfirmationSheet"

interface DiscardSheetProps {
  guard: DiscardGuard
  texts: { title: string; description: string; confirm: string; cancel: string }
}

export function DiscardSheet({ guard, texts }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      isVisible={guard.isPending}
      isDestructive
      title={texts.title}
      description={texts.description}
      confirmLabel={texts.confirm}
      cancelLabel={texts.cancel}
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  )
}
