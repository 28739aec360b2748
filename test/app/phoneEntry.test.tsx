import { render, screen, userEvent, waitFor } from "@testing-library/react-native"
import { AppRegistry, NativeModules } from "react-native"

import { getPublishedPlan, grantAllPermissions, installSqlite } from "./support/nativePhone"

// These packages have no JavaScript side that runs without their native views or Nitro objects.
jest.mock("react-native-vision-camera", () => ({}))
jest.mock("react-native-vision-camera-barcode-scanner", () => ({}))
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
)
require("@shopify/flash-list/jestSetup")

const WAIT_OPTIONS = { timeout: 20_000 }

installSqlite()
// Loaded outside the test, whose timeout would otherwise include transforming every module.
const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
require("../../index")
const Root = Object.fromEntries(registerComponent.mock.calls).BlockerTags()

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }, WAIT_OPTIONS))
}

it("publishes the plan of a press lock that was created through the real adapters", async () => {
  grantAllPermissions()
  NativeModules.NativeBlocker.listAppsJson.mockResolvedValue(
    JSON.stringify([{ packageName: "com.example.video", label: "Video", role: null }])
  )
  render(<Root />)

  await pressControl("button", "Continue")
  await pressControl("button", "Create profile")
  await userEvent.paste(await screen.findByLabelText("Name"), "Deep work")
  await pressControl("button", /Choose apps/)
  await pressControl("checkbox", "Video")
  await pressControl("button", /Done/)
  await pressControl("radio", /press/i)
  await pressControl("button", /Save/)
  await pressControl("button", "Lock Deep work")

  await waitFor(() => expect(getPublishedPlan().intervals).toHaveLength(1), WAIT_OPTIONS)
  expect(getPublishedPlan()).toMatchObject({
    profiles: [{ name: "Deep work", method: "press", packageNames: ["com.example.video"] }],
    intervals: [{ startsAt: null, endsAt: null }],
  })
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled()
})
