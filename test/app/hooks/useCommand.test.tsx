import { act, renderHook } from "@testing-library/react-native"
import { I18nextProvider } from "react-i18next"

import { useCommand } from "@/hooks/useCommand"
import { RuntimeContext } from "@/hooks/useRuntime"
import { i18n } from "@/i18n/i18n"
import { CommandError } from "core/commandError"

function renderUseCommand() {
  const runtime = { services: { reportError: jest.fn() } }
  const { result } = renderHook(useCommand, {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </RuntimeContext>
    ),
  })
  return { result, reportError: runtime.services.reportError }
}

it("runs a command once when it is submitted twice before a render", async () => {
  const { result } = renderUseCommand()
  const command = jest.fn(async () => undefined)
  const { runCommand } = result.current

  await act(() => Promise.all([runCommand(command), runCommand(command)]))

  expect(command).toHaveBeenCalledTimes(1)
})

it("translates a CommandError without reporting it", async () => {
  const { result, reportError } = renderUseCommand()
  const error = new CommandError("noActiveLock", "no session is active")

  await act(() => result.current.runCommand(() => Promise.reject(error)))

  expect(result.current.errorMessage).toBe("No lock is on right now.")
  expect(reportError).not.toHaveBeenCalled()
})

it("reports any other error and shows a general message", async () => {
  const { result, reportError } = renderUseCommand()
  const error = new TypeError("profile is undefined")

  await act(() => result.current.runCommand(() => Promise.reject(error)))

  expect(result.current.errorMessage).toBe("Something went wrong. Try again.")
  expect(reportError).toHaveBeenCalledWith(error)
})
