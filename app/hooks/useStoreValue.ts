import { useSyncExternalStore } from "react"

import type { ReadonlyStore } from "core/store"

export function useStoreValue<Value>(store: ReadonlyStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue)
}
