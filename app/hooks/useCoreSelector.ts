import { useSyncExternalStore } from "react"

import type { CoreSnapshot } from "core/core"

import { useCore } from "./useRuntime"

/**
 * Re-renders only when the selected value changes identity. `selectValue` must return a primitive
 * or a part of the snapshot, never a new array or object: derive those outside the selector.
 */
export function useCoreSelector<Value>(selectValue: (snapshot: CoreSnapshot) => Value): Value {
  const { status } = useCore()
  return useSyncExternalStore(status.subscribe, () => {
    const currentStatus = status.getValue()
    if (currentStatus.type !== "ready") {
      throw new Error(`useCoreSelector requires status "ready", received "${currentStatus.type}"`)
    }
    return selectValue(currentStatus.snapshot)
  })
}
