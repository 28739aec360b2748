import type { ReactElement } from "react"

import type { AppStack } from "./stack"

/** The profile editor, the app picker and key setup. */
export function renderProfileScreens(Stack: AppStack): ReactElement {
  return <Stack.Group>{null}</Stack.Group>
}
