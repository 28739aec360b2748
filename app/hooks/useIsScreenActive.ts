import { useIsFocused } from "@react-navigation/native"

import { useServices } from "./useRuntime"
import { useStoreValue } from "./useStoreValue"

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused()
  const isForeground = useStoreValue(useServices().lifecycle.isForeground)
  return isFocused && isForeground
}
