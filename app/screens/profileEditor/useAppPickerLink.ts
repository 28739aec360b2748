import { useNavigation } from "@react-navigation/native"

import { getListedPackages } from "core/profiles/profile"
import type { ProfileDraft } from "core/profiles/profileDraft"

/** Returns a function that opens the picker on the list of the draft's blocking mode. */
export function useAppPickerLink(
  draft: ProfileDraft,
  lockedDraft: ProfileDraft | null
): () => void {
  const navigation = useNavigation()
  return () =>
    navigation.navigate("AppPicker", {
      blockingMode: draft.blockingMode,
      selectedPackages: getListedPackages(draft),
      lockedPackages: lockedDraft && getListedPackages(lockedDraft),
    })
}
