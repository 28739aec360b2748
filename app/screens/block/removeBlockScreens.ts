import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  StackActions,
} from "@react-navigation/native"

interface StackNavigation {
  getState(): NavigationState | undefined
  dispatch(action: NavigationAction): void
}

/** Removes the block screen, if there is one, and every screen above it. */
export function removeBlockScreens(navigation: StackNavigation): void {
  const routes = navigation.getState()?.routes ?? []
  const blockIndex = routes.findIndex(({ name }) => name === "Block")
  if (blockIndex !== -1) navigation.dispatch(StackActions.pop(routes.length - blockIndex))
}

/** Removes the block screen and every screen above it but the top one, which keeps its state. */
export function removeBlockScreensBelowTop(navigation: StackNavigation): void {
  const state = navigation.getState()
  const blockIndex = state?.routes.findIndex(({ name }) => name === "Block") ?? -1
  if (!state || blockIndex === -1) return
  const routes = [...state.routes.slice(0, blockIndex), ...state.routes.slice(-1)]
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: blockIndex }))
}
