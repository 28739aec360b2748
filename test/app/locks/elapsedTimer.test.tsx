import { screen } from "@testing-library/react-native"

import * as textModule from "@/components/base/Text"

import { pressButton, renderLockedApp } from "./renderApp"

// No component is memoised, so one that re-renders also re-renders each Text inside it.
const textSpy = jest.spyOn(textModule, "Text")

afterEach(() => jest.useRealTimers())

async function listRenderedVariants(app, durationMs) {
  textSpy.mockClear()
  await app.advanceTime(durationMs)
  return textSpy.mock.calls.map(([props]) => props.variant)
}

it("re-renders only its own two text spans on Home", async () => {
  const app = await renderLockedApp()

  expect(await listRenderedVariants(app, 1000)).toEqual(["timer", "timer"])
  expect(screen.getByRole("timer")).toHaveTextContent("0:00:01")
})

it("re-renders only its own two text spans on the block screen", async () => {
  const app = await renderLockedApp()
  await app.queueRequest()

  expect(await listRenderedVariants(app, 1000)).toEqual(["timer", "timer"])
})

it("stops while the app is in the background", async () => {
  const app = await renderLockedApp()
  await app.setForeground(false)

  expect(await listRenderedVariants(app, 5000)).toEqual([])
})

it("stops while another screen covers Home", async () => {
  const app = await renderLockedApp()
  await pressButton("Hold to unlock: work")

  expect(await listRenderedVariants(app, 5000)).toEqual([])
})

it("shows the current value on return to the foreground", async () => {
  const app = await renderLockedApp()
  await app.setForeground(false)
  await app.advanceTime(65_000)

  await app.setForeground(true)

  expect(screen.getByRole("timer")).toHaveTextContent("0:01:05")
})
