import { createContext, useContext } from "react"

import type { AppRuntime } from "@/runtime/appRuntime"
import type { Services, UiServices } from "@/runtime/services"
import type { Core } from "core/core"

export const RuntimeContext = createContext<AppRuntime | null>(null)
export const UiServicesContext = createContext<UiServices | null>(null)

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext)
  if (runtime === null) throw new Error("useRuntime requires a RuntimeContext provider")
  return runtime
}

export function useCore(): Core {
  return useRuntime().core
}

export function useServices(): Services {
  return useRuntime().services
}

export function useUiServices(): UiServices {
  const uiServices = useContext(UiServicesContext)
  if (uiServices === null) throw new Error("useUiServices requires a UiServicesContext provider")
  return uiServices
}
