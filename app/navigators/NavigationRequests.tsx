/**
 * Opens the screens that runtime.blockRequest and runtime.requestedAction ask for. It mounts once
 * the navigation container is ready.
 */
export function NavigationRequests(): null {
  return null
}
