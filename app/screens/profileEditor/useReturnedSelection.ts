import { useEffect } from "react"

import type { ScreenProps } from "@/navigators/routes"

import type { ProfileForm } from "./useProfileForm"

/** Moves the result of the app picker or of key setup from the route's parameters to the draft. */
export function useReturnedSelection(
  { navigation, route }: ScreenProps<"ProfileEditor">,
  { draft: { blockingMode }, updateDraft }: ProfileForm
): void {
  const { selectedPackages, selectedKeyId } = route.params ?? {}

  useEffect(() => {
    if (selectedPackages === undefined) return
    updateDraft(
      blockingMode === "blockList"
        ? { blockedPackages: selectedPackages }
        : { allowedPackages: selectedPackages }
    )
    navigation.setParams({ selectedPackages: undefined })
  }, [selectedPackages, blockingMode, updateDraft, navigation])

  useEffect(() => {
    if (selectedKeyId === undefined) return
    updateDraft({ keyId: selectedKeyId })
    navigation.setParams({ selectedKeyId: undefined })
  }, [selectedKeyId, updateDraft, navigation])
}
