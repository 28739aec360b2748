import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef, useState } from "react"

export interface DiscardGuard {
  /** A navigation action is waiting for confirmDiscard or cancelDiscard. */
  isPending: boolean
  confirmDiscard: () => void
  cancelDiscard: () => void
  /** Call before the navigation that follows a save. */
  allowRemoval: () => void
}

/** Holds back the screen's removal while `hasUnsavedChanges`. Pair it with DiscardSheet. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null)
  const isRemovalAllowedRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isRemovalAllowedRef.current) navigation.dispatch(action)
    else setPendingAction(action)
  })

  return {
    isPending: pendingAction !== null,
    confirmDiscard: () => {
      setPendingAction(null)
      if (pendingAction) navigation.dispatch(pendingAction)
    },
    cancelDiscard: () => setPendingAction(null),
    allowRemoval: () => {
      isRemovalAllowedRef.current = true
    },
  }
}
