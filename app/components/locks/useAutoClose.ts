import { StackActions, useNavigation } from "@react-navigation/native"
import { useEffect } from "react"

import { durationsMs } from "@/theme"

/** Once `isComplete`, removes the calling screen after its confirmation has been visible. */
export function useAutoClose(isComplete: boolean): void {
  const navigation = useNavigation()

  useEffect(() => {
    if (!isComplete) return undefined
    const timeout = setTimeout(() => {
      // Without `target`, the action would remove the top screen, which may be another one by now.
      navigation.dispatch((state) => ({ ...StackActions.pop(), target: state.key }))
    }, durationsMs.confirmation)
    return () => clearTimeout(timeout)
  }, [navigation, isComplete])
}
