import { createAppRuntime } from "@/runtime/createAppRuntime"
import { createStore } from "core/store"

import { buildDraft, getLockedProfileIds, setUpCore, TAG_SCAN } from "../../core/support/builders"
import { flushPromises } from "../support/flushPromises"

const TAG_PROFILE = { method: "nfc", keyId: "tag", name: "Deep work" }
const SHARED_TAG_PROFILES = [TAG_PROFILE, { ...TAG_PROFILE, id: "sleep", name: "Sleep" }]

function createFakeNotifier() {
  const calls = []
  return {
    calls,
    show: async (id, title, body, action) =>
      void calls.push({ method: "show", id, title, body, action }),
    cancel: async (id) => void calls.push({ method: "cancel", id }),
    subscribeToActions: () => () => undefined,
  }
}

async function setUpRuntime(profiles = [{}]) {
  const harness = await setUpCore(profiles)
  const device = {
    events: [],
    apps: [{ packageName: "com.clips", label: "Clips", role: null }],
    permissions: { usageAccess: true, accessibility: false, overlay: true, notifications: true },
  }
  const services = {
    ...harness.ports,
    config: { refillPublicKey: null },
    blocker: {
      ...harness.ports.blocker,
      getQueuedEvents: async () => device.events,
      acknowledgeEvents: async (ids) =>
        void (device.events = device.events.filter(({ id }) => !ids.includes(id))),
      openApp: jest.fn(),
    },
    permissions: { getStatus: async () => ({ ...device.permissions }) },
    installedApps: { listApps: jest.fn(async () => device.apps) },
    notifier: createFakeNotifier(),
    toaster: { show: jest.fn() },
    lifecycle: { isForeground: createStore(false) },
    statsEndpoint: null,
    reportError: jest.fn(),
  }
  const runtime = createAppRuntime(services)
  harness.core = runtime.core
  await runtime.synchronize()

  function queueEvent(fields) {
    const time = { occurredAt: harness.clock.getNow(), elapsedRealtime: 0, bootCount: 1 }
    device.events = [...device.events, { id: `event-${device.events.length}`, ...time, ...fields }]
    return runtime.synchronize()
  }
  return {
    harness,
    device,
    services,
    runtime,
    tapTag: (scan = TAG_SCAN) => queueEvent({ ...scan, type: "tagScan" }),
    requestBlock: (isAwaitingScreen) =>
      queueEvent({ type: "blockRequest", packageName: "com.clips", isAwaitingScreen }),
  }
}

describe("background tag", () => {
  it("locks the profile", async () => {
    const { harness, tapTag } = await setUpRuntime([TAG_PROFILE])
    await tapTag()
    expect(getLockedProfileIds(harness)).toEqual(["work"])
  })

  it("is confirmed with a toast", async () => {
    const { services, tapTag } = await setUpRuntime([TAG_PROFILE])
    await tapTag()
    expect(services.toaster.show.mock.calls).toEqual([["Deep work is locked"]])
  })

  it("keeps translation syntax in a profile name as text", async () => {
    const { services, tapTag } = await setUpRuntime([{ ...TAG_PROFILE, name: "$t(a) {{name}}" }])
    await tapTag()
    expect(services.toaster.show.mock.calls).toEqual([["$t(a) {{name}} is locked"]])
  })

  it("is acknowledged without a toast when unknown", async () => {
    const { services, device, tapTag } = await setUpRuntime([TAG_PROFILE])
    await tapTag({ uid: "04FFFFFF", payload: null })
    expect([device.events, services.toaster.show.mock.calls]).toEqual([[], []])
  })

  it("reports a failed write", async () => {
    const { harness, services, tapTag } = await setUpRuntime([TAG_PROFILE])
    await harness.database.execute("PRAGMA query_only = ON")
    await tapTag()
    expect(services.toaster.show).toHaveBeenCalledWith(expect.stringContaining("nothing changed"))
  })

  it("shows the chooser notification for a shared key", async () => {
    const { services, tapTag } = await setUpRuntime(SHARED_TAG_PROFILES)
    await tapTag()
    expect(services.notifier.calls).toContainEqual(
      expect.objectContaining({ action: { type: "chooseProfile", keyId: "tag" } })
    )
  })

  it("opens the chooser screen when notifications are denied", async () => {
    const { services, device, runtime, tapTag } = await setUpRuntime(SHARED_TAG_PROFILES)
    device.permissions.notifications = false
    await tapTag()
    expect(runtime.requestedAction.getValue()).toEqual({ type: "chooseProfile", keyId: "tag" })
    expect(services.blocker.openApp).toHaveBeenCalledWith("com.blockertags")
  })
})

describe("block request", () => {
  it("stays queued until the screen acknowledges it", async () => {
    const { device, runtime, requestBlock } = await setUpRuntime()
    await requestBlock(true)
    expect(device.events).toEqual([runtime.blockRequest.getValue()])
  })

  it("is not shown again after its acknowledgement", async () => {
    const { device, runtime, requestBlock } = await setUpRuntime()
    await requestBlock(true)
    const staleEvents = device.events
    await runtime.acknowledgeBlockRequest(staleEvents[0].id)
    device.events = staleEvents
    await runtime.synchronize()
    expect(runtime.blockRequest.getValue()).toBeNull()
  })

  it("is shown although the tag scan before it failed", async () => {
    const { services, device, runtime, requestBlock } = await setUpRuntime([TAG_PROFILE])
    services.notifier.cancel = () => Promise.reject(new Error("native failure"))
    device.events = [{ ...TAG_SCAN, type: "tagScan", id: "tag", elapsedRealtime: 0, bootCount: 1 }]
    await requestBlock(true)
    expect(runtime.blockRequest.getValue()).not.toBeNull()
  })

  it("is counted without a screen once the user has left", async () => {
    const { harness, device, runtime, requestBlock } = await setUpRuntime()
    await requestBlock(false)
    expect(harness.getSnapshot().blockedLaunches).toHaveLength(1)
    expect([device.events, runtime.blockRequest.getValue()]).toEqual([[], null])
  })
})

describe("paused notification", () => {
  async function setUpPausedLock() {
    const context = await setUpRuntime()
    await context.runtime.core.startPressLock("work")
    context.device.permissions.overlay = false
    await context.runtime.synchronize()
    return context
  }

  it("opens Setup while a permission is missing during a lock", async () => {
    const { services } = await setUpPausedLock()
    expect(services.notifier.calls.at(-1)).toMatchObject({
      title: "Blocking paused — permission missing",
      action: { type: "openSetup" },
    })
  })

  it("is cancelled when the permission returns", async () => {
    const { services, device, runtime } = await setUpPausedLock()
    device.permissions.overlay = true
    await runtime.synchronize()
    expect(services.notifier.calls.at(-1)).toEqual({ method: "cancel", id: "blocking-paused" })
  })

  it("is cancelled when the lock ends", async () => {
    const { services, runtime } = await setUpPausedLock()
    await runtime.core.endPressLock("work")
    expect(services.notifier.calls.at(-1)).toEqual({ method: "cancel", id: "blocking-paused" })
  })

  it("is cancelled when the lock ends while it is still being posted", async () => {
    const { services, device, runtime } = await setUpRuntime()
    const { show } = services.notifier
    services.notifier.show = (...parameters) => flushPromises().then(() => show(...parameters))
    device.permissions.overlay = false
    await runtime.synchronize()
    await runtime.core.startPressLock("work")
    await runtime.core.endPressLock("work")
    await flushPromises()
    await flushPromises()
    expect(services.notifier.calls.at(-1)).toEqual({ method: "cancel", id: "blocking-paused" })
  })

  it("is not shown while the other detection mode has its permission", async () => {
    const { services, device, runtime } = await setUpRuntime()
    await runtime.core.startPressLock("work")
    Object.assign(device.permissions, { usageAccess: false, accessibility: true })
    await runtime.synchronize()
    expect(services.notifier.calls.filter(({ method }) => method === "show")).toEqual([])
  })
})

describe("app list", () => {
  it("is sorted without regard to case and accents", async () => {
    const { device, runtime } = await setUpRuntime()
    device.apps = ["Zoo", "éclair", "Maps", "apple"].map((label) => ({ packageName: label, label }))
    await runtime.refreshAppList()
    expect(runtime.appList.getValue().apps.map(({ label }) => label)).toEqual([
      "apple",
      "éclair",
      "Maps",
      "Zoo",
    ])
  })

  it("drops uninstalled apps when the app reaches the foreground", async () => {
    const { harness, services, runtime } = await setUpRuntime()
    await runtime.core.saveProfile(buildDraft({ blockedPackages: ["com.clips", "com.gone"] }))
    services.lifecycle.isForeground.setValue(true)
    await flushPromises()
    expect(harness.getSnapshot().profiles[0].blockedPackages).toEqual(["com.clips"])
  })

  it("drops nothing after a failed query", async () => {
    const { harness, services, runtime } = await setUpRuntime()
    services.installedApps.listApps.mockRejectedValue(new Error("DeadObjectException"))
    await runtime.refreshAppList()
    expect(harness.getSnapshot().profiles[0].blockedPackages).toEqual(["com.clips"])
  })
})

it("synchronize reports an unexpected error and still publishes the plan", async () => {
  const { harness, services, runtime } = await setUpRuntime()
  const error = new Error("native failure")
  services.permissions.getStatus = () => Promise.reject(error)
  harness.publishedPlan = null
  await runtime.synchronize()
  expect(services.reportError).toHaveBeenCalledWith(error)
  expect(harness.publishedPlan).not.toBeNull()
})
