import { createStore, type Store } from "core/store"

export interface StateStore<State> extends Store<State> {
  update(changes: Partial<State>): void
}

export function createStateStore<State>(initialState: State): StateStore<State> {
  const store = createStore(initialState)
  return { ...store, update: (changes) => store.setValue({ ...store.getValue(), ...changes }) }
}
