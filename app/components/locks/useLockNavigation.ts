import { useNavigation } from "@react-navigation/native"

import type { KeyType } from "core/keys/unlockKey"
import type { ScanIntent } from "core/locks/scanResult"
import type { Profile } from "core/profiles/profile"

export const SCANNER_ROUTES = { nfc: "TagSheet", qr: "Scanner" } as const

interface LockNavigation {
  openScanner: (keyType: KeyType, intent: ScanIntent) => void
  openUnlockScreen: (profile: Profile) => void
}

export function useLockNavigation(): LockNavigation {
  const navigation = useNavigation()

  function openScanner(keyType: KeyType, intent: ScanIntent): void {
    navigation.navigate(SCANNER_ROUTES[keyType], { intent })
  }

  function openUnlockScreen({ id: profileId, method }: Profile): void {
    if (method === "press") navigation.navigate("Hold", { profileId })
    else openScanner(method, { type: "unlock", profileId })
  }

  return { openScanner, openUnlockScreen }
}
