import { useEffect, useState } from "react"

import type { NfcState } from "core/ports/tagReader"

import { useServices, useUiServices } from "./useRuntime"
import { useStoreValue } from "./useStoreValue"

/** null until the first query resolves. Queried again whenever the app returns from Settings. */
export function useNfcState(): NfcState | null {
  const { tagReader } = useUiServices()
  const isForeground = useStoreValue(useServices().lifecycle.isForeground)
  const [state, setState] = useState<NfcState | null>(null)

  useEffect(() => {
    if (!isForeground) return undefined
    tagReader.getState().then(setState, () => setState("absent"))
    return tagReader.subscribeToState(setState)
  }, [tagReader, isForeground])

  return state
}
