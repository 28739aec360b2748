import { screen } from "@testing-library/react-native"

import { pressButton, renderLockedApp } from "./renderApp"

afterEach(() => jest.useRealTimers())

function hasLayoutAnimation() {
  const views = screen.UNSAFE_root.findAll(
    ({ props }) => props.entering || props.exiting || props.layout
  )
  return views.length > 0
}

it("animates Home's cards while Home is active", async () => {
  await renderLockedApp()

  expect(hasLayoutAnimation()).toBe(true)
})

it("animates no card while the Activity is paused", async () => {
  const app = await renderLockedApp()

  await app.setForeground(false)

  expect(hasLayoutAnimation()).toBe(false)
})

it("animates no card while another screen covers Home", async () => {
  await renderLockedApp()

  await pressButton("Settings")

  expect(hasLayoutAnimation()).toBe(false)
})
