import type { ReactElement } from "react"

import { AppPickerScreen } from "@/screens/appPicker/AppPickerScreen"
import { CodeGeneratorScreen } from "@/screens/codeGenerator/CodeGeneratorScreen"
import { CodeSetupScreen } from "@/screens/codeSetup/CodeSetupScreen"
import { KeySetupScreen } from "@/screens/keySetup/KeySetupScreen"
import { ProfileEditorScreen } from "@/screens/profileEditor/ProfileEditorScreen"
import { TagSetupScreen } from "@/screens/tagSetup/TagSetupScreen"

import type { AppStack } from "./stack"

/** The profile editor, the app picker and key setup. */
export function renderProfileScreens(Stack: AppStack): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="AppPicker" component={AppPickerScreen} />
      <Stack.Screen name="KeySetup" component={KeySetupScreen} />
      <Stack.Screen name="TagSetup" component={TagSetupScreen} />
      <Stack.Screen name="CodeGenerator" component={CodeGeneratorScreen} />
      <Stack.Screen name="CodeSetup" component={CodeSetupScreen} />
    </Stack.Group>
  )
}
