import { fireEvent, screen } from "@testing-library/react-native"

import { emitLayoutEvents, pressButton, renderLockedApp } from "./renderApp"

afterEach(() => jest.useRealTimers())

async function openEmergencyFromBlockScreen() {
  const app = await renderLockedApp()
  await app.queueRequest()
  await emitLayoutEvents()
  await pressButton("Emergency")
  return app
}

it("keeps Emergency and its typed refill code while another app is in front", async () => {
  const app = await openEmergencyFromBlockScreen()
  fireEvent.changeText(screen.getByLabelText("Refill code"), "BT1-")

  await app.setForeground(false)
  await app.setForeground(true)

  expect(screen.getByLabelText("Refill code")).toHaveDisplayValue("BT1-")
})

it("removes the block screen below Emergency when the app leaves the foreground", async () => {
  const app = await openEmergencyFromBlockScreen()

  await app.setForeground(false)

  expect(screen.queryByText("Clips can wait", { includeHiddenElements: true })).toBeNull()
})
