import { createStore } from "core/store"

export function createFakeLifecycle() {
  return { isForeground: createStore(true) }
}
