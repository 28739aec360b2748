import path from "node:path"
import { AppRegistry } from "react-native"
import Config from "react-native-config"

import { getPublishedPlan, grantAllPermissions, installSqlite } from "./support/nativePhone"

const UI_MODULE_PREFIXES = [
  "app/App",
  "app/components/",
  "app/hooks/",
  "app/navigators/",
  "app/screens/",
  "app/theme/",
  "node_modules/@react-navigation/",
  "node_modules/@shopify/flash-list/",
  "node_modules/phosphor-react-native/",
  "node_modules/react-native-gesture-handler/",
  "node_modules/react-native-nfc-manager/",
  "node_modules/react-native-nitro-",
  "node_modules/react-native-reanimated/",
  "node_modules/react-native-screens/",
  "node_modules/react-native-svg/",
  "node_modules/react-native-vision-camera",
  "node_modules/react-native-worklets/",
]

installSqlite()
grantAllPermissions()
// A DSN starts the crash reporter, as in a release. Nothing crashes, so nothing is sent.
Config.SENTRY_DSN = "http://key@127.0.0.1:9/1"
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask")
const setupPaths = new Set(Object.keys(require.cache))
// Loaded outside beforeAll, whose timeout would otherwise include transforming every module.
require("../../index")

let evaluatedPaths

beforeAll(async () => {
  const taskProviders = Object.fromEntries(registerHeadlessTask.mock.calls)
  await taskProviders.BlockerTagsSynchronize()()

  evaluatedPaths = Object.keys(require.cache)
    .filter((modulePath) => !setupPaths.has(modulePath))
    .map((modulePath) => path.relative(".", modulePath).replaceAll(path.sep, "/"))
})

it("publishes a plan", () => {
  expect(getPublishedPlan()).toMatchObject({ formatVersion: 1, intervals: [] })
})

it("evaluates no screen, navigation, camera or animation module", () => {
  const isUiModule = (modulePath) =>
    UI_MODULE_PREFIXES.some((prefix) => modulePath.startsWith(prefix))
  expect(evaluatedPaths).toContain("app/runtime/createAppRuntime.ts")
  expect(evaluatedPaths.filter(isUiModule)).toEqual([])
})
