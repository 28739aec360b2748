import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { act, render } from "@testing-library/react-native"

import { useCoreSelector, useCurrentTime, useTagListener, useUnlockScreen } from "@/hooks"
import { RuntimeContext, UiServicesContext } from "@/hooks/useRuntime"
import { createStore } from "core/store"

const Stack = createNativeStackNavigator()

function OtherScreen() {
  return null
}

/** Renders a stack whose route "Subject" calls `useSubject`, and records each render's result. */
async function renderScreenHook(useSubject) {
  const results = []
  const tagListeners = new Set()
  const status = createStore({ type: "ready", snapshot: { profiles: [], keys: [] } })
  const isForeground = createStore(true)
  const setUnlockScreenVisible = jest.fn()
  const runtime = {
    core: { status },
    services: {
      clock: { getNow: () => Date.now() },
      lifecycle: { isForeground },
      blocker: { setUnlockScreenVisible },
    },
  }
  const tagReader = {
    getState: async () => "enabled",
    subscribeToState: () => () => undefined,
    subscribeToTags: (listener) => {
      tagListeners.add(listener)
      return () => tagListeners.delete(listener)
    },
  }
  const navigationRef = createNavigationContainerRef()

  function SubjectScreen() {
    results.push(useSubject())
    return null
  }

  render(
    <RuntimeContext value={runtime}>
      <UiServicesContext value={{ tagReader }}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={SubjectScreen} />
            <Stack.Screen name="Other" component={OtherScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </UiServicesContext>
    </RuntimeContext>
  )
  await act(async () => undefined)

  return {
    results,
    tagListeners,
    getVisibilityCalls: () => setUnlockScreenVisible.mock.calls.flat(),
    dispatch: (action) => act(async () => navigationRef.dispatch(action)),
    setForeground: (value) => act(async () => isForeground.setValue(value)),
    updateSnapshot: (changes) =>
      act(async () =>
        status.setValue({ type: "ready", snapshot: { ...status.getValue().snapshot, ...changes } })
      ),
  }
}

const advanceTimers = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs))

beforeEach(() => jest.useFakeTimers({ now: 10_000, doNotFake: ["queueMicrotask", "setImmediate"] }))
afterEach(() => jest.useRealTimers())

describe("useCoreSelector", () => {
  const useProfiles = () => useCoreSelector((snapshot) => snapshot.profiles)

  it("re-renders when the selected value changes", async () => {
    const screen = await renderScreenHook(useProfiles)
    await screen.updateSnapshot({ profiles: ["profile"] })
    expect(screen.results.at(-1)).toEqual(["profile"])
  })

  it("does not re-render when another value changes", async () => {
    const screen = await renderScreenHook(useProfiles)
    const renderCount = screen.results.length
    await screen.updateSnapshot({ keys: ["key"] })
    expect(screen.results).toHaveLength(renderCount)
  })
})

describe("useCurrentTime", () => {
  it("updates at multiples of intervalMs from origin", async () => {
    const screen = await renderScreenHook(() => useCurrentTime(1000, 250))
    await advanceTimers(1300)
    expect(screen.results.at(-1)).toBe(11_250)
  })

  it("updates when core's status changes", async () => {
    const screen = await renderScreenHook(() => useCurrentTime(60_000))
    jest.setSystemTime(5000)
    await screen.updateSnapshot({})
    expect(screen.results.at(-1)).toBe(5000)
  })

  it("stops while another screen is focused", async () => {
    const screen = await renderScreenHook(() => useCurrentTime(1000))
    await screen.dispatch(StackActions.push("Other"))
    await advanceTimers(5000)
    expect(screen.results.at(-1)).toBe(10_000)
  })

  it("stops in the background and catches up in the foreground", async () => {
    const screen = await renderScreenHook(() => useCurrentTime(1000))
    await screen.setForeground(false)
    await advanceTimers(5000)
    await screen.setForeground(true)
    expect([...new Set(screen.results)]).toEqual([10_000, 15_000])
  })
})

describe("useUnlockScreen", () => {
  it("reports false when a screen that is not a way to unlock gains focus", async () => {
    const screen = await renderScreenHook(useUnlockScreen)
    await screen.dispatch(StackActions.push("Other"))
    expect(screen.getVisibilityCalls()).toEqual([true, false])
  })

  it.each([
    ["replaces it", [StackActions.replace("Subject")]],
    ["is pushed and popped", [StackActions.push("Subject"), StackActions.pop()]],
  ])("never reports false when another unlock screen %s", async (_description, actions) => {
    const screen = await renderScreenHook(useUnlockScreen)
    for (const action of actions) await screen.dispatch(action)
    expect(new Set(screen.getVisibilityCalls())).toEqual(new Set([true]))
  })
})

describe("useTagListener", () => {
  const useInlineListener = () => useTagListener(async () => undefined)

  it("holds one subscription while the screen is active", async () => {
    const screen = await renderScreenHook(useInlineListener)
    expect(screen.tagListeners.size).toBe(1)
  })

  it("unsubscribes when another screen is focused", async () => {
    const screen = await renderScreenHook(useInlineListener)
    await screen.dispatch(StackActions.push("Other"))
    expect(screen.tagListeners.size).toBe(0)
  })

  it("unsubscribes in the background", async () => {
    const screen = await renderScreenHook(useInlineListener)
    await screen.setForeground(false)
    expect(screen.tagListeners.size).toBe(0)
  })
})
