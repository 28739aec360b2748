import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { App } from "@/App"
import { createAppRuntime } from "@/runtime/createAppRuntime"
import { createStore } from "core/store"

import { setUpLockedCore } from "../../core/support/builders"

const SAFE_AREA_METRICS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 390, height: 844 },
}

const subscribeToNothing = () => () => undefined

/** The whole app on Home, with the long-press profile "work" locked. Installs fake timers. */
export async function renderLockedApp() {
  const harness = await setUpLockedCore()
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] })
  const isForeground = createStore(true)
  let queuedEvents = []
  const runtime = createAppRuntime({
    ...harness.ports,
    config: { refillPublicKey: null },
    blocker: {
      ...harness.ports.blocker,
      getQueuedEvents: async () => queuedEvents,
      acknowledgeEvents: async (eventIds) => {
        queuedEvents = queuedEvents.filter(({ id }) => !eventIds.includes(id))
      },
      setUnlockScreenVisible: () => undefined,
    },
    permissions: {
      getStatus: async () => ({ usageAccess: true, overlay: true, exactAlarm: true }),
    },
    installedApps: {
      listApps: async () => [{ packageName: "com.clips", label: "Clips", role: null }],
      getIconUri: async () => null,
    },
    notifier: { cancel: async () => undefined, subscribeToActions: subscribeToNothing },
    lifecycle: { isForeground },
    statsEndpoint: null,
    reportError: (error) => {
      throw error
    },
  })
  const uiServices = {
    tagReader: { getState: async () => "absent", subscribeToState: subscribeToNothing },
    haptics: { play: () => undefined },
    hideSplashScreen: () => undefined,
  }

  render(<App runtime={runtime} uiServices={uiServices} safeAreaMetrics={SAFE_AREA_METRICS} />)
  await act(() => runtime.synchronize())

  return {
    runtime,
    getQueuedEvents: () => queuedEvents,
    getSession: () => runtime.core.status.getValue().snapshot.sessions[0],
    setForeground: (value) => act(async () => isForeground.setValue(value)),
    advanceTime: (durationMs) =>
      act(async () => {
        harness.clock.advance(durationMs)
        await jest.advanceTimersByTimeAsync(durationMs)
      }),
    /** Replaces the event queue with one request for Clips, and runs the headless task. */
    queueRequest: (fields = {}) => {
      const request = { id: "request", type: "blockRequest", packageName: "com.clips" }
      const occurredAt = harness.clock.getNow()
      queuedEvents = [{ ...request, occurredAt, isAwaitingScreen: true, ...fields }]
      return act(() => runtime.synchronize())
    },
  }
}

/** The test renderer has no layout pass. */
export function emitLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 300 }
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.onLayout)
  return act(async () => {
    for (const view of views) view.props.onLayout({ nativeEvent: { layout }, persist: () => {} })
  })
}

export async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole("button", { name })))
  await emitLayoutEvents()
}
