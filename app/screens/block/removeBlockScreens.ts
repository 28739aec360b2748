import { type NavigationAction, type NavigationState, StackActions } from "@react-navigation/native"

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
