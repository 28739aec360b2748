import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"

import { useNfcState, usePermissionStatus, useServices } from "@/hooks"

import { removeBlockScreens, removeBlockScreensBelowTop } from "./removeBlockScreens"

/**
 * Back opens the launcher, and the screen is removed when the app leaves the foreground. Removing
 * it any earlier would show the screen underneath until the launcher appears.
 */
export function useBlockDismissal(): void {
  const navigation = useNavigation()
  const { blocker, lifecycle } = useServices()
  const isCameraGranted = usePermissionStatus().camera
  const nfcState = useNfcState()

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === "GO_BACK") blocker.openLauncher()
    else navigation.dispatch(action)
  })

  /** A scanner pauses the Activity for the permission dialog or Settings, and the user returns. */
  function isAwaitingSystemScreen(topRouteName: string | undefined): boolean {
    if (topRouteName === "Scanner" || topRouteName === "RefillScanner") return !isCameraGranted
    return topRouteName === "TagSheet" && nfcState === "disabled"
  }

  const handleLifecycleChange = useEffectEvent(() => {
    const topRouteName = navigation.getState()?.routes.at(-1)?.name
    if (lifecycle.isForeground.getValue() || isAwaitingSystemScreen(topRouteName)) return
    // The user leaves Emergency to share the install ID or to copy a refill code, and returns.
    if (topRouteName === "Emergency") removeBlockScreensBelowTop(navigation)
    else removeBlockScreens(navigation)
  })

  useEffect(() => lifecycle.isForeground.subscribe(() => handleLifecycleChange()), [lifecycle])
}
