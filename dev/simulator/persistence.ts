import type { Store } from "core/store"

import { createFreshState, type StoredState } from "./storedState"

const STORAGE_KEY = "blocker-tags-simulator"

export function loadStoredState(): StoredState {
  return { ...createFreshState(), ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") }
}

/** Writes once per task, however often the state changes within it. */
export function persistChanges(storage: Store<StoredState>): void {
  let timer: ReturnType<typeof setTimeout> | undefined
  storage.subscribe(() => {
    clearTimeout(timer)
    timer = setTimeout(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(storage.getValue())))
  })
}
