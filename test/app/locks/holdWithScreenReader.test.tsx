import { fireEvent, screen } from "@testing-library/react-native"

import { pressButton, renderLockedApp } from "./renderApp"

afterEach(() => jest.useRealTimers())

function activateRing() {
  fireEvent(screen.getByRole("button", { name: "Hold to unlock" }), "accessibilityAction", {
    nativeEvent: { actionName: "activate" },
  })
}

async function startCountdown() {
  const app = await renderLockedApp()
  await pressButton("Hold to unlock: work")
  activateRing()
  return app
}

it("ends the lock 2 s after the action, and no sooner", async () => {
  const app = await startCountdown()

  await app.advanceTime(1999)
  expect(app.getSession().state).toBe("active")

  await app.advanceTime(1)
  expect(app.getSession().endedBy).toBe("press")
})

it("cancels the countdown on a second action", async () => {
  const app = await startCountdown()
  await app.advanceTime(1000)

  activateRing()
  await app.advanceTime(5000)

  expect(app.getSession().state).toBe("active")
})

it("cancels the countdown when the app leaves the foreground", async () => {
  const app = await startCountdown()

  await app.setForeground(false)
  await app.advanceTime(5000)

  expect(app.getSession().state).toBe("active")
})
