import type { ReactElement } from "react"

import { BlockScreen } from "@/screens/block/BlockScreen"
import { HoldScreen } from "@/screens/hold/HoldScreen"
import { HomeScreen } from "@/screens/home/HomeScreen"
import { ProfileChooserScreen } from "@/screens/profileChooser/ProfileChooserScreen"
import { ScannerScreen } from "@/screens/scanner/ScannerScreen"
import { TagSheetScreen } from "@/screens/tagSheet/TagSheetScreen"

import type { AppStack } from "./stack"

/** Home and the screens that start or end a lock. */
export function renderLockScreens(Stack: AppStack): ReactElement {
  return (
    <>
      <Stack.Screen name="Home" component={HomeScreen} />
      {/* The native overlay disappears after layout, and would reveal a running transition. */}
      <Stack.Screen name="Block" component={BlockScreen} options={{ animation: "none" }} />
      <Stack.Group screenOptions={{ animation: "fade" }}>
        <Stack.Screen name="Hold" component={HoldScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
        <Stack.Screen name="TagSheet" component={TagSheetScreen} />
        <Stack.Screen name="ProfileChooser" component={ProfileChooserScreen} />
      </Stack.Group>
    </>
  )
}
