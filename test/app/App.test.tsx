import { act, render, screen } from "@testing-library/react-native"

import { App } from "@/App"
import { createStore } from "core/store"

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 24, left: 0 },
}

async function renderApp(status) {
  const hideSplashScreen = jest.fn()
  const runtime = {
    core: { status: createStore(status) },
    services: { reportError: jest.fn() },
    synchronize: async () => undefined,
    refreshAppList: async () => undefined,
  }
  render(
    <App runtime={runtime} uiServices={{ hideSplashScreen }} safeAreaMetrics={SAFE_AREA_METRICS} />
  )
  await act(async () => undefined)
  return { hideSplashScreen }
}

// The loading screen's animation never ends.
jest.useFakeTimers({ doNotFake: ["queueMicrotask", "setImmediate"] })

it("keeps the splash screen while storage is opening", async () => {
  const { hideSplashScreen } = await renderApp({ type: "loading" })

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen()
  expect(hideSplashScreen).not.toHaveBeenCalled()
})

it("hides the splash screen when storage fails to open", async () => {
  const { hideSplashScreen } = await renderApp({ type: "failed", errorCode: "storageFailure" })

  expect(hideSplashScreen).toHaveBeenCalled()
})

it.each([
  ["storageFailure", /restart your phone/],
  ["storageFull", /Free some space/],
  ["databaseTooNew", /Update the app/],
])("explains %s and offers only a retry", async (errorCode, expectedAdvice) => {
  await renderApp({ type: "failed", errorCode })

  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen()
  expect(screen.getByRole("button")).toHaveAccessibleName("Try again")
})
