import { expect, test } from "../support/fixtures"
import { PACKAGES } from "../support/records"

test.beforeEach(async ({ openHome, phone }) => {
  await openHome()
  await phone.getByRole("button", { name: "Settings" }).click()
})

test("the statistics switch survives a restart", async ({ phone, simulator }) => {
  await phone.getByRole("switch", { name: "Usage statistics" }).click()
  await simulator.killProcess()
  await simulator.launchApp(PACKAGES.blockerTags)
  await phone.getByRole("button", { name: "Settings" }).click()

  await expect(phone.getByRole("switch", { name: "Usage statistics" })).not.toBeChecked()
})

test("a failed save leaves the statistics switch on and says so", async ({ phone, simulator }) => {
  await simulator.injectFault("storageWrite")
  await phone.getByRole("switch", { name: "Usage statistics" }).click()

  await expect(phone.getByRole("alert")).toContainText("couldn’t be saved")
  await expect(phone.getByRole("switch", { name: "Usage statistics" })).toBeChecked()
})

test("Continue on a reopened Setup returns to Settings", async ({ phone }) => {
  await phone.getByRole("button", { name: "Setup" }).click()
  await phone.getByRole("button", { name: "Continue" }).click()

  await expect(phone.getByRole("heading", { name: "Settings" })).toBeVisible()
})

test("the Setup row reports a missing permission", async ({ phone, simulator }) => {
  await simulator.setPermission("overlay", false)

  await expect(phone.getByRole("button", { name: "Setup" })).toContainText(
    "A permission is missing"
  )
})
