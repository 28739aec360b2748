import { AppState } from "react-native"

import type { AppLifecycle } from "core/ports/appLifecycle"

export const lifecycle: AppLifecycle = {
  isForeground: {
    getValue: () => AppState.currentState === "active",
    subscribe: (listener) => {
      const subscription = AppState.addEventListener("change", () => listener())
      return () => subscription.remove()
    },
  },
}
