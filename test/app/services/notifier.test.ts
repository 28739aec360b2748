import { EventType } from "@notifee/react-native"
import { DeviceEventEmitter, NativeModules } from "react-native"

import { createNotifier } from "@/services/notifier"

import { createFakeLifecycle } from "../support/fakeLifecycle"
import { flushPromises } from "../support/flushPromises"

const native = NativeModules.NotifeeApiModule
const chooseProfile = { type: "chooseProfile", keyId: "key-1" }
const openSetup = { type: "openSetup" }

// One notifier, as in the app: Notifee's handlers cannot be removed through the port.
const lifecycle = createFakeLifecycle()
const notifier = createNotifier(lifecycle)
const listener = jest.fn()
let unsubscribe = () => {}

beforeEach(() => jest.clearAllMocks())
afterEach(() => unsubscribe())

async function showNotification(...args) {
  await notifier.show(...args)
  return native.displayNotification.mock.lastCall[0]
}

async function subscribeToActions() {
  unsubscribe = notifier.subscribeToActions(listener)
  await flushPromises()
}

/** Notifee returns a stored tap once. */
function storeTap(notification) {
  native.getInitialNotification.mockResolvedValueOnce({
    notification,
    pressAction: notification.android.pressAction,
  })
}

async function emitEvent(type, notification) {
  DeviceEventEmitter.emit("app.notifee.notification-event", { type, detail: { notification } })
  await flushPromises()
}

async function returnToForeground() {
  lifecycle.isForeground.setValue(false)
  lifecycle.isForeground.setValue(true)
  await flushPromises()
}

describe("show", () => {
  it("escapes markup in the title and the body", async () => {
    const notification = await showNotification("id", "<b>R&D</b>", "a < b\n&lt;", openSetup)
    expect(notification).toMatchObject({
      title: "&lt;b&gt;R&amp;D&lt;/b&gt;",
      body: "a &lt; b<br>&amp;lt;",
      android: { style: { text: "a &lt; b<br>&amp;lt;" } },
    })
  })

  it("posts to a named channel that it has created", async () => {
    const { android } = await showNotification("id", "Title", "Body", chooseProfile)
    expect(native.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android.channelId, name: "Choose a profile" })
    )
  })

  it("keeps a persistent notification after a tap", async () => {
    const { android } = await showNotification("id", "T", "B", openSetup, { isPersistent: true })
    expect(android).toMatchObject({ ongoing: true, autoCancel: false })
  })

  it("posts a persistent notification again after a swipe", async () => {
    const notification = await showNotification("id", "R&D", "B", openSetup, { isPersistent: true })
    await emitEvent(EventType.DISMISSED, notification)
    expect(native.displayNotification.mock.calls).toEqual([[notification], [notification]])
  })

  it("lets the user dismiss any other notification", async () => {
    await emitEvent(EventType.DISMISSED, await showNotification("id", "T", "B", chooseProfile))
    expect(native.displayNotification).toHaveBeenCalledTimes(1)
  })
})

describe("subscribeToActions", () => {
  it("reports the launching tap once, although its event and a resume follow", async () => {
    const notification = await showNotification("id", "Title", "Body", chooseProfile)
    storeTap(notification)

    await subscribeToActions()
    await emitEvent(EventType.PRESS, notification)
    await returnToForeground()

    expect(listener.mock.calls).toEqual([[chooseProfile]])
  })

  it("reports each of two taps on one notification", async () => {
    const notification = await showNotification("id", "Title", "Body", openSetup)
    await subscribeToActions()

    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      storeTap(notification)
      await emitEvent(EventType.PRESS, notification)
    }

    expect(listener.mock.calls).toEqual([[openSetup], [openSetup]])
  })

  it("reports a tap whose event was lost when the app resumes", async () => {
    await subscribeToActions()
    storeTap(await showNotification("id", "Title", "Body", openSetup))
    await returnToForeground()
    expect(listener.mock.calls).toEqual([[openSetup]])
  })

  it("ignores the intent that Recents delivers again", async () => {
    const notification = await showNotification("id", "Title", "Body", chooseProfile)
    native.getInitialNotification.mockResolvedValueOnce({ notification })
    await subscribeToActions()
    expect(listener).not.toHaveBeenCalled()
  })

  it("leaves a tap stored until there is a subscriber", async () => {
    await returnToForeground()
    expect(native.getInitialNotification).not.toHaveBeenCalled()
  })
})
