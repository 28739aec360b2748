import { createContext, use, useEffect, useReducer, useSyncExternalStore } from "react"

import type { DisplayState } from "./displayState"
import type { NavigationRef } from "./goBack"
import { formatInstant } from "./lockText"
import type { Phone } from "./phone"
import type { Simulator } from "./simulatorApi"
import type { StoredState } from "./storedState"

interface SimulatorContextValue {
  phone: Phone
  simulator: Simulator
  navigationRef: NavigationRef
}

export const SimulatorContext = createContext<SimulatorContextValue | null>(null)

export function useSimulatorContext(): SimulatorContextValue {
  const value = use(SimulatorContext)
  if (!value) throw new Error("useSimulatorContext must be called below SimulatorContext")
  return value
}

export function useDisplayState(): DisplayState {
  const { display } = useSimulatorContext().phone
  return useSyncExternalStore(display.subscribe, display.getValue)
}

export function useStoredState(): StoredState {
  const { storage } = useSimulatorContext().phone
  return useSyncExternalStore(storage.subscribe, storage.getValue)
}

/** Renders again when the clock is moved, and every second while it runs by itself. */
export function useNow(): number {
  const { phone } = useSimulatorContext()
  const { isFrozen } = useStoredState().clock
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0)

  useEffect(() => {
    if (isFrozen) return undefined
    const timer = setInterval(renderAgain, 1000)
    return () => clearInterval(timer)
  }, [isFrozen])

  return phone.clock.getNow()
}

export function useFormattedNow(options?: Intl.DateTimeFormatOptions): string {
  return formatInstant(useStoredState(), useNow(), options)
}
