import { TimerIcon } from "phosphor-react-native/src/icons/Timer"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { formatDuration, formatSpokenDuration } from "@/i18n/formatDuration"
import { MINUTE_MS } from "core/time/durations"

import { AutoEndSheet } from "./AutoEndSheet"
import { LockableRow } from "../LockableRow"

interface AutoEndRowProps {
  autoEndMinutes: number | null
  isLocked: boolean
  onChange: (autoEndMinutes: number | null) => void
}

export function AutoEndRow({ autoEndMinutes, isLocked, onChange }: AutoEndRowProps): ReactElement {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const title = t("profileEditor.autoEnd.title")

  function describeValue(format: (durationMs: number) => string): string {
    if (autoEndMinutes === null) return t("profileEditor.autoEnd.off")
    return t("profileEditor.autoEnd.after", { duration: format(autoEndMinutes * MINUTE_MS) })
  }

  return (
    <>
      <LockableRow
        isLocked={isLocked}
        icon={TimerIcon}
        title={title}
        value={describeValue(formatDuration)}
        aria-label={`${title}, ${describeValue(formatSpokenDuration)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AutoEndSheet
          initialMinutes={autoEndMinutes}
          onConfirm={(minutes) => {
            onChange(minutes)
            setIsSheetOpen(false)
          }}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
