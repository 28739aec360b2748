import { AppRegistry } from "react-native"

import { createAppRuntime } from "@/runtime/createAppRuntime"
import { createAndroidServices } from "@/services/createAndroidServices"

const runtime = createAppRuntime(createAndroidServices())

AppRegistry.registerHeadlessTask("BlockerTagsSynchronize", () => () => runtime.synchronize())

let uiServices

// The provider runs for each Activity and never for the headless task, so a tag, an alarm or a
// boot evaluates no UI module.
AppRegistry.registerComponent("BlockerTags", () => {
  const { App } = require("@/App")
  const { createAndroidUiServices } = require("@/services/createAndroidUiServices")
  uiServices ??= createAndroidUiServices()
  return () => <App runtime={runtime} uiServices={uiServices} />
})
