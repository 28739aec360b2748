import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"

import { useServices } from "./useRuntime"

let focusedScreenCount = 0

/** Marks the calling screen as a way to unlock, which the native overlay must not cover. */
export function useUnlockScreen(): void {
  const { blocker } = useServices()

  useFocusEffect(
    useCallback(() => {
      focusedScreenCount += 1
      blocker.setUnlockScreenVisible(true)
      return () => {
        focusedScreenCount -= 1
        // An unlock screen that replaces this one gains focus later in the same commit.
        queueMicrotask(() => {
          if (focusedScreenCount === 0) blocker.setUnlockScreenVisible(false)
        })
      }
    }, [blocker])
  )
}
