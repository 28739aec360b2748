import { StackActions, useNavigation } from "@react-navigation/native"

import type { RouteParameters } from "@/navigators/routes"

/** Returns a function that closes key setup and hands `keyId` to the profile editor. */
export function useKeySelection(): (keyId: string) => void {
  const navigation = useNavigation()
  return (keyId) => {
    const parameters: RouteParameters["ProfileEditor"] = { selectedKeyId: keyId }
    navigation.dispatch(StackActions.popTo("ProfileEditor", parameters, { merge: true }))
  }
}
