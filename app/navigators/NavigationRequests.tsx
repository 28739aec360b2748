import { StackActions, useNavigation } from "@react-navigation/native"
import { useEffect } from "react"

import { useRuntime, useStoreValue } from "@/hooks"
import { removeBlockScreens } from "@/screens/block/removeBlockScreens"

import type { RouteParameters } from "./routes"

/**
 * Opens the screens that runtime.blockRequest and runtime.requestedAction ask for. It mounts once
 * the navigation container is ready.
 */
export function NavigationRequests(): null {
  const navigation = useNavigation()
  const runtime = useRuntime()
  const isForeground = useStoreValue(runtime.services.lifecycle.isForeground)
  const blockRequest = useStoreValue(runtime.blockRequest)
  const requestedAction = useStoreValue(runtime.requestedAction)

  useEffect(() => {
    if (requestedAction === null) return
    runtime.requestedAction.setValue(null)
    removeBlockScreens(navigation)
    if (requestedAction.type === "openSetup") navigation.navigate("Setup")
    else navigation.navigate("ProfileChooser", { keyId: requestedAction.keyId })
  }, [navigation, runtime, requestedAction])

  // A request can precede the Activity's resume, and is withdrawn if the user leaves before it.
  useEffect(() => {
    if (blockRequest === null || !isForeground) return
    const parameters: RouteParameters["Block"] = {
      packageName: blockRequest.packageName,
      requestId: blockRequest.id,
      isUnlockRequested: blockRequest.type === "unlockRequest",
    }
    removeBlockScreens(navigation)
    navigation.dispatch(StackActions.push("Block", parameters))
  }, [navigation, blockRequest, isForeground])

  return null
}
