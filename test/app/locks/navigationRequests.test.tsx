import { act, screen } from "@testing-library/react-native"

import { emitLayoutEvents, renderLockedApp } from "./renderApp"

afterEach(() => jest.useRealTimers())

it("acknowledges a block request only after layout", async () => {
  const app = await renderLockedApp()

  await app.queueRequest()
  expect(app.getQueuedEvents()).toHaveLength(1)

  await emitLayoutEvents()
  expect(app.getQueuedEvents()).toEqual([])
})

it("shows a request that arrived just before the app reached the foreground", async () => {
  const app = await renderLockedApp()
  await app.setForeground(false)
  await app.queueRequest()

  await app.setForeground(true)

  expect(screen.getByText("Clips can wait")).toBeOnTheScreen()
})

it("shows no request that was withdrawn in the background", async () => {
  const app = await renderLockedApp()
  await app.setForeground(false)
  await app.queueRequest()
  await app.queueRequest({ isAwaitingScreen: false })

  await app.setForeground(true)

  expect(screen.queryByText("Clips can wait")).toBeNull()
})

it("goes on to the hold ring, above a single block screen, for an unlock request", async () => {
  const app = await renderLockedApp()
  await app.queueRequest()
  await emitLayoutEvents()

  await app.queueRequest({ id: "unlock", type: "unlockRequest" })
  await emitLayoutEvents()

  expect(screen.getByText("Press the ring for two seconds.")).toBeOnTheScreen()
  expect(screen.getAllByText("Clips can wait", { includeHiddenElements: true })).toHaveLength(1)
})

it("explains a chooser request for a deleted key", async () => {
  const { runtime } = await renderLockedApp()

  await act(async () => runtime.requestedAction.setValue({ type: "chooseProfile", keyId: "gone" }))

  expect(screen.getByText("This key has been deleted.")).toBeOnTheScreen()
})
