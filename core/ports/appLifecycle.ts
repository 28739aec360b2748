import type { ReadonlyStore } from "../store"

export interface AppLifecycle {
  /** Whether the React Activity is resumed. */
  isForeground: ReadonlyStore<boolean>
}
