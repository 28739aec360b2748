import { createNavigationContainerRef } from "@react-navigation/native"
import { act, render, screen } from "@testing-library/react-native"
import { AppState, NativeModules } from "react-native"

import { App } from "@/App"
import type { RouteParameters } from "@/navigators/routes"
import { createAppRuntime } from "@/runtime/createAppRuntime"
import { createAndroidServices } from "@/services/createAndroidServices"
import { createAndroidUiServices } from "@/services/createAndroidUiServices"

import { emitLayoutEvents } from "./locks/renderApp"
import { flushPromises } from "./support/flushPromises"
import { grantAllPermissions, installSqlite } from "./support/nativePhone"
import { buildDraft, buildKey, buildSchedule, CODE_SCAN, TAG_SCAN } from "../core/support/builders"

// These packages have no JavaScript side that runs without their native views or Nitro objects.
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: { createDeviceFactory: async () => ({ getDefaultCamera: () => ({}) }) },
  Camera: () => null,
}))
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: () => ({}),
}))
require("@shopify/flash-list/jestSetup")

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 48, left: 0 },
}

const ROUTE_PARAMETERS: RouteParameters = {
  Setup: undefined,
  Home: undefined,
  History: undefined,
  Emergency: undefined,
  RefillScanner: undefined,
  Settings: undefined,
  Keys: undefined,
  Reliability: undefined,
  ProfileEditor: { profileId: "study" },
  AppPicker: { blockingMode: "blockList", selectedPackages: ["com.clips"], lockedPackages: null },
  KeySetup: { keyType: "nfc", selectedKeyId: "tag" },
  TagSetup: { mode: "write" },
  CodeGenerator: undefined,
  CodeSetup: undefined,
  Scanner: { intent: { type: "toggle" } },
  TagSheet: { intent: { type: "toggle" } },
  ProfileChooser: { keyId: "tag" },
  Hold: { profileId: "work" },
  Block: { packageName: "com.clips", requestId: "request", isUnlockRequested: false },
}

let runtime
let uiServices

beforeAll(async () => {
  AppState.currentState = "active"
  installSqlite()
  grantAllPermissions()
  NativeModules.NativeBlocker.listAppsJson.mockResolvedValue(
    JSON.stringify([{ packageName: "com.clips", label: "Clips", role: null }])
  )
  runtime = createAppRuntime(createAndroidServices())
  uiServices = createAndroidUiServices()
  await runtime.synchronize()
  await runtime.core.importKey(buildKey("tag", TAG_SCAN))
  await runtime.core.importKey(buildKey("code", CODE_SCAN))
  await runtime.core.saveProfile(buildDraft())
  await runtime.core.saveProfile(
    buildDraft({ id: "study", method: "nfc", keyId: "tag", schedules: [buildSchedule()] })
  )
  await runtime.core.startPressLock("work")
})

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] }))

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

async function renderApp() {
  const navigationRef = createNavigationContainerRef()
  const props = { runtime, uiServices, navigationRef, safeAreaMetrics: SAFE_AREA_METRICS }
  render(<App {...props} />)
  await act(flushPromises)
  return navigationRef
}

/** React Native rejects such a string. The test renderer and the browser accept it. */
function findStringsOutsideText(node) {
  if (typeof node === "string") return [node]
  return node.type === "Text" ? [] : node.children.flatMap(findStringsOutsideText)
}

it("has parameters for every registered route", async () => {
  const navigationRef = await renderApp()

  expect(Object.keys(ROUTE_PARAMETERS).sort()).toEqual(
    [...navigationRef.getRootState().routeNames].sort()
  )
})

it.each(Object.entries(ROUTE_PARAMETERS))(
  "renders %s on Android without an error or a warning",
  async (routeName, parameters) => {
    const consoleError = jest.spyOn(console, "error")
    const consoleWarn = jest.spyOn(console, "warn")
    const navigationRef = await renderApp()

    await act(async () => navigationRef.navigate(routeName, parameters))
    await emitLayoutEvents()
    await act(() => jest.advanceTimersByTimeAsync(500))

    expect(navigationRef.getCurrentRoute().name).toBe(routeName)
    expect(screen.getAllByRole("button")).not.toHaveLength(0)
    expect(findStringsOutsideText(screen.UNSAFE_root)).toEqual([])
    expect([...consoleError.mock.calls, ...consoleWarn.mock.calls]).toEqual([])
  }
)
