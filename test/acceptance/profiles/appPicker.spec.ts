import { pressButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { openAppPicker, openEditor } from "../support/profileEditor"
import { buildProfile } from "../support/records"

test.describe("the list", () => {
  test.beforeEach(async ({ openHome, phone, simulator }) => {
    await simulator.installApp({ packageName: "com.example.weather", label: "Météo" })
    await openHome({ profiles: [buildProfile()] })
    await openEditor(phone)
    await openAppPicker(phone)
  })

  test("ignores case, accents and spaces in a search", async ({ phone }) => {
    await phone.getByRole("textbox", { name: "Search apps" }).fill(" METEO ")

    await expect(phone.getByRole("checkbox")).toHaveText(["Météo"])
  })

  test("says when no app matches", async ({ phone }) => {
    await phone.getByRole("textbox", { name: "Search apps" }).fill("Settings")

    await expect(phone.getByText("No app has that name")).toBeVisible()
  })

  test("keeps the selection across searches", async ({ phone }) => {
    await phone.getByRole("textbox", { name: "Search apps" }).fill("shop")
    await phone.getByRole("checkbox", { name: "Shop" }).click()
    await pressButton(phone, "Clear search")

    await pressButton(phone, "Done · 2 apps")

    await expect(phone.getByRole("button", { name: "Apps to block, 2 apps" })).toBeVisible()
  })

  test("does not move a row that is checked", async ({ phone }) => {
    const row = phone.getByRole("checkbox", { name: "Chirp" })
    const expectedBounds = await row.boundingBox()

    await row.check()

    expect(await row.boundingBox()).toEqual(expectedBounds)
  })

  test("requires an app for a block list", async ({ phone }) => {
    await phone.getByRole("checkbox", { name: "Clips" }).uncheck()

    await expect(phone.getByRole("button", { name: "Choose at least one app" })).toBeDisabled()
  })

  test("asks before Back discards a changed selection", async ({ phone, simulator }) => {
    await phone.getByRole("checkbox", { name: "Chirp" }).check()

    await simulator.goBack()
    await pressButton(phone, "Discard")

    await expect(phone.getByRole("button", { name: "Apps to block, 1 app" })).toBeVisible()
  })
})

test("an allow list starts with the clock and messaging apps", async ({ openHome, phone }) => {
  await openHome({ profiles: [buildProfile({ blockingMode: "allowList" })] })
  await openEditor(phone)

  await openAppPicker(phone)

  await expect(phone.getByRole("heading", { name: "Suggested" })).toBeVisible()
  await expect(phone.getByRole("checkbox").nth(0)).toHaveText("Clock")
  await expect(phone.getByRole("checkbox").nth(1)).toHaveText("Messages")
})

test("mounted rows stay bounded with 5,000 apps", async ({ openHome, page, phone, simulator }) => {
  await simulator.installApps(
    Array.from({ length: 5000 }, (_, index) => ({
      packageName: `com.example.app${index}`,
      label: `App ${String(index).padStart(4, "0")}`,
    }))
  )
  await openHome({ profiles: [buildProfile()] })
  await openEditor(phone)
  await openAppPicker(phone)
  await phone.getByRole("checkbox", { name: "App 0000" }).hover()

  await page.mouse.wheel(0, 150_000)

  await expect(phone.getByRole("checkbox", { name: /^App [1-4]/ }).first()).toBeVisible()
  expect(await phone.getByRole("checkbox").count()).toBeLessThan(60)
})

test("a failed package query can be retried", async ({ openHome, phone, simulator }) => {
  await simulator.injectFault("appList")
  await openHome({ profiles: [buildProfile()] })
  await openEditor(phone)
  await openAppPicker(phone)
  await expect(phone.getByText("Your apps couldn’t be loaded")).toBeVisible()
  await simulator.clearFaults()

  await pressButton(phone, "Try again")

  await expect(phone.getByRole("checkbox", { name: "Clips" })).toBeChecked()
})
