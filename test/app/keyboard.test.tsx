import { act, render, screen } from "@testing-library/react-native"
import { DeviceEventEmitter, KeyboardAvoidingView } from "react-native"
import { SafeAreaInsetsContext } from "react-native-safe-area-context"

import { Screen } from "@/components/base/Screen"
import { Sheet } from "@/components/base/Sheet"

const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 }
const INSETS = { top: 24, right: 0, bottom: 48, left: 0 }
const KEYBOARD_TOP = 544

jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] })

it.each([
  ["a screen", <Screen key="screen">{null}</Screen>],
  ["a sheet", <Sheet key="sheet" footer={null} onClose={() => {}} />],
])("pads %s so that its bottom inset ends at the keyboard", async (_description, element) => {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>)
  const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType("View")

  await act(async () => {
    await container.props.onLayout({ nativeEvent: { layout: WINDOW_LAYOUT }, persist: () => {} })
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: KEYBOARD_TOP } })
  })

  expect(container).toHaveStyle({
    paddingBottom: WINDOW_LAYOUT.height - KEYBOARD_TOP - INSETS.bottom,
  })
})
