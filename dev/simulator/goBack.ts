import type { NavigationContainerRefWithCurrent } from "@react-navigation/native"

import type { RouteParameters } from "@/navigators/routes"

import { PACKAGES } from "./appCatalog"
import type { Phone } from "./phone"

export type NavigationRef = NavigationContainerRefWithCurrent<RouteParameters>

/** Sends Android's Back to the topmost window. */
export function goBack(phone: Phone, navigationRef: NavigationRef): void {
  const { isShadeOpen, permissionDialog, awaitedRequest, foregroundPackage, callerPackage } =
    phone.display.getValue()

  if (isShadeOpen) {
    phone.display.update({ isShadeOpen: false })
  } else if (permissionDialog) {
    permissionDialog.resolveRequest(false)
  } else if (awaitedRequest) {
    phone.openLauncher()
  } else if (foregroundPackage !== PACKAGES.blockerTags) {
    phone.openApp(callerPackage)
  } else if (document.querySelector("body > div:not([id]) [aria-modal]")) {
    // react-native-web calls a Modal's onRequestClose on Escape.
    document.dispatchEvent(new KeyboardEvent("keyup", { key: "Escape" }))
  } else if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.goBack()
  } else {
    phone.openLauncher()
  }
}
