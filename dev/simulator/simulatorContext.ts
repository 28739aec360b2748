import { createContext, use, useEffect, useReducer, useSyncExternalStore } from "react"

import type { DisplayState } from "./displayState"
import type { NavigationRef } from "./goBack"
import { formatInstant } from "./lockText"
import { getVisibleNotifications } from "./notifications"
import type { Phone } from "./phone"
import type { Simulator, VisibleNotification } from "./simulatorApi"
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

export function useStoredField<Name extends keyof StoredState>(name: Name): StoredState[Name] {
  const { storage } = useSimulatorContext().phone
  return useSyncExternalStore(storage.subscribe, () => storage.getValue()[name])
}

/** Renders again when the clock is moved, and every second while it runs by itself. */
export function useNow(): number {
  const { phone } = useSimulatorContext()
  const { isFrozen } = useStoredField("clock")
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0)

  useEffect(() => {
    if (isFrozen) return undefined
    const timer = setInterval(renderAgain, 1000)
    return () => clearInterval(timer)
  }, [isFrozen])

  return phone.clock.getNow()
}

export function useFormattedNow(options?: Intl.DateTimeFormatOptions): string {
  const state = { clock: useStoredField("clock"), traits: useStoredField("traits") }
  return formatInstant(state, useNow(), options)
}

export function useVisibleNotifications(): VisibleNotification[] {
  const { phone } = useSimulatorContext()
  // getVisibleNotifications reads these itself, so the hooks only subscribe.
  useStoredField("plan")
  useStoredField("permissions")
  useStoredField("notifications")
  useNow()
  return getVisibleNotifications(phone)
}
