import "@shopify/flash-list/jestSetup"

import { act, render, screen, userEvent } from "@testing-library/react-native"
import { I18nextProvider } from "react-i18next"

import { AppIcon } from "@/components/AppIcon"
import { i18n } from "@/i18n/i18n"
import { AppList } from "@/screens/appPicker/AppList"
import { createStore } from "core/store"

// Each row renders one AppIcon, so its calls count the rows that render.
jest.mock("@/components/AppIcon", () => ({ AppIcon: jest.fn(() => null) }))

function getRenderedPackages() {
  return jest.mocked(AppIcon).mock.calls.map(([{ packageName }]) => packageName)
}

async function renderAppList(appCount: number) {
  const apps = Array.from({ length: appCount }, (_, index) => ({
    packageName: `com.example.app${index}`,
    label: `App ${index}`,
    role: null,
  }))
  render(
    <I18nextProvider i18n={i18n}>
      <AppList
        apps={apps}
        parameters={{ blockingMode: "blockList", selectedPackages: [], lockedPackages: null }}
        selection={createStore<ReadonlySet<string>>(new Set())}
      />
    </I18nextProvider>
  )
  await act(() => jest.runAllTimersAsync())
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.mocked(AppIcon).mockClear()
})

afterEach(() => {
  jest.useRealTimers()
})

it("re-renders one row when its checkbox is pressed", async () => {
  await renderAppList(500)
  jest.mocked(AppIcon).mockClear()

  await userEvent.press(screen.getByRole("checkbox", { name: "App 3" }))

  expect(screen.getByRole("checkbox", { name: "App 3" })).toBeChecked()
  expect(getRenderedPackages()).toEqual(["com.example.app3"])
})

it("mounts as many icons for 5,000 apps as for 500", async () => {
  await renderAppList(500)
  const expectedPackages = new Set(getRenderedPackages())
  screen.unmount()
  jest.mocked(AppIcon).mockClear()

  await renderAppList(5000)

  expect(new Set(getRenderedPackages())).toEqual(expectedPackages)
  expect(expectedPackages.size).toBeLessThan(30)
})
