import { render } from "@testing-library/react-native"
import { NativeModules } from "react-native"

import { TimePicker } from "@/services/TimePicker"

import { flushPromises } from "../support/flushPromises"

const native = NativeModules.RNCTimePicker
const props = { initialTime: "09:30", is24Hour: true, onConfirm: jest.fn(), onCancel: jest.fn() }

beforeEach(() => {
  jest.clearAllMocks()
  native.open.mockReturnValue(new Promise(() => {}))
})

it("opens the dialog at initialTime in UTC", () => {
  render(<TimePicker {...props} />)
  expect(native.open.mock.lastCall[0]).toMatchObject({
    value: Date.UTC(2000, 0, 1, 9, 30),
    timeZoneName: "UTC",
    is24Hour: true,
  })
})

it("confirms the chosen time as HH:mm", async () => {
  native.open.mockResolvedValue({ action: "timeSetAction", timestamp: Date.UTC(2000, 0, 1, 0, 5) })
  render(<TimePicker {...props} />)
  await flushPromises()
  expect(props.onConfirm.mock.calls).toEqual([["00:05"]])
})

it("cancels when the dialog is dismissed", async () => {
  native.open.mockResolvedValue({ action: "dismissedAction" })
  render(<TimePicker {...props} />)
  await flushPromises()
  expect(props.onCancel).toHaveBeenCalledTimes(1)
})

it("does not reopen the dialog when its callbacks change", () => {
  render(<TimePicker {...props} />).rerender(<TimePicker {...props} onConfirm={() => {}} />)
  expect(native.open).toHaveBeenCalledTimes(1)
})

it("closes the dialog on unmount", () => {
  render(<TimePicker {...props} />).unmount()
  expect(native.dismiss).toHaveBeenCalledTimes(1)
})
