import type { ReactElement } from "react"

import { LoadingScreen } from "@/screens/startup/LoadingScreen"

import type { AppStack } from "./stack"

/** Home and the screens that start or end a lock. */
export function renderLockScreens(Stack: AppStack): ReactElement {
  return <Stack.Screen name="Home" component={LoadingScreen} />
}
