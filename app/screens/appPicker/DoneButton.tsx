import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button, DiscardSheet } from "@/components"
import { useDiscardGuard, useStoreValue } from "@/hooks"
import type { RouteParameters } from "@/navigators/routes"
import { isLockable } from "core/profiles/profile"
import type { ReadonlyStore } from "core/store"

interface DoneButtonProps {
  parameters: RouteParameters["AppPicker"]
  selection: ReadonlyStore<ReadonlySet<string>>
  onDone: (selectedPackages: string[]) => void
}

/** The only subscriber to the whole selection, so it also guards against discarding it. */
export function DoneButton({ parameters, selection, onDone }: DoneButtonProps): ReactElement {
  const { blockingMode, selectedPackages: initialPackages } = parameters
  const { t } = useTranslation()
  const selectedSet = useStoreValue(selection)
  const selectedPackages = [...selectedSet]
  const guard = useDiscardGuard(
    selectedSet.size !== initialPackages.length ||
      initialPackages.some((packageName) => !selectedSet.has(packageName))
  )
  const isComplete = isLockable({ blockingMode, blockedPackages: selectedPackages })

  return (
    <>
      <Button
        label={
          isComplete
            ? t("appPicker.done", { count: selectedPackages.length })
            : t("appPicker.noneSelected")
        }
        isDisabled={!isComplete}
        onPress={() => {
          guard.allowRemoval()
          onDone(selectedPackages)
        }}
      />
      <DiscardSheet guard={guard} texts={t("appPicker.discard", { returnObjects: true })} />
    </>
  )
}
