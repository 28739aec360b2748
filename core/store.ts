export type Unsubscribe = () => void

/** The shape that React's useSyncExternalStore takes. */
export interface ReadonlyStore<T> {
  getValue: () => T
  subscribe: (listener: () => void) => Unsubscribe
}

export interface Store<T> extends ReadonlyStore<T> {
  setValue: (value: T) => void
}

export function createStore<T>(initialValue: T): Store<T> {
  let currentValue = initialValue
  const listeners = new Set<() => void>()
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      if (value === currentValue) return
      currentValue = value
      for (const listener of [...listeners]) listener()
    },
    subscribe: (listener) => {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
  }
}
