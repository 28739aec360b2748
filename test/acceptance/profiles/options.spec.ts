import { pressButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { openEditor, saveProfile, toggleApps } from "../support/profileEditor"
import { buildProfile, PACKAGES } from "../support/records"

test.beforeEach(async ({ openHome, phone }) => {
  await openHome({ profiles: [buildProfile()] })
  await openEditor(phone)
  await pressButton(phone, /^More options/)
})

test("expanding the group scrolls its options into view", async ({ phone }) => {
  await expect(phone.getByRole("textbox", { name: "Reminder" })).toBeInViewport({ ratio: 1 })
})

test("strict mode blocks system settings", async ({ phone, simulator }) => {
  await phone.getByRole("switch", { name: "Strict mode" }).click()
  await pressButton(phone, "Turn on")
  await saveProfile(phone)

  await pressButton(phone, "Lock Focus")

  expect(await simulator.launchApp(PACKAGES.settings)).toBe("blocked")
})

test("strict mode stays off if its explanation is cancelled", async ({ phone }) => {
  await phone.getByRole("switch", { name: "Strict mode" }).click()
  await expect(phone.getByText("Calls and emergency unlocks always work.")).toBeVisible()

  await pressButton(phone, "Cancel")

  await expect(phone.getByRole("switch", { name: "Strict mode" })).not.toBeChecked()
})

test("breaks store their count and duration", async ({ phone, simulator }) => {
  await phone.getByRole("switch", { name: "Breaks" }).click()
  await phone.getByRole("radio", { name: "3", exact: true }).click()
  await phone.getByRole("radio", { name: "10 min" }).click()

  await saveProfile(phone)

  expect(await simulator.getProfiles()).toMatchObject([
    { suspensionPolicy: { maxCount: 3, durationMinutes: 10 } },
  ])
})

test("breaks in strict mode get a note about system settings", async ({ phone }) => {
  await phone.getByRole("switch", { name: "Strict mode" }).click()
  await pressButton(phone, "Turn on")

  await phone.getByRole("switch", { name: "Breaks" }).click()

  await expect(phone.getByText("A break also lets you open your phone’s Settings.")).toBeVisible()
})

test("an allow list blocks every app but the chosen ones", async ({ phone, simulator }) => {
  await phone.getByRole("switch", { name: "Block everything except" }).click()
  await toggleApps(phone, ["Clock"])
  await saveProfile(phone)

  await pressButton(phone, "Lock Focus")

  expect(await simulator.launchApp(PACKAGES.clock)).toBe("opened")
  expect(await simulator.launchApp(PACKAGES.maps)).toBe("blocked")
})

test("an allow list can be empty", async ({ phone, simulator }) => {
  await phone.getByRole("switch", { name: "Block everything except" }).click()

  await saveProfile(phone)

  expect(await simulator.getProfiles()).toMatchObject([
    { blockingMode: "allowList", allowedPackages: [] },
  ])
})

test("turning the allow list off restores the block list", async ({ phone, simulator }) => {
  await phone.getByRole("switch", { name: "Block everything except" }).click()
  await toggleApps(phone, ["Clock"])

  await phone.getByRole("switch", { name: "Block everything except" }).click()
  await saveProfile(phone)

  expect(await simulator.getProfiles()).toMatchObject([{ blockedPackages: [PACKAGES.clips] }])
})

test("the reminder appears on the block screen", async ({ phone, simulator }) => {
  await phone.getByRole("textbox", { name: "Reminder" }).fill("Finish\nchapter three ")
  await saveProfile(phone)
  await pressButton(phone, "Lock Focus")

  await simulator.launchApp(PACKAGES.clips)

  await expect(phone.getByText("“Finish chapter three”")).toBeVisible()
})

test("an error expands the collapsed group", async ({ phone }) => {
  await phone.getByRole("textbox", { name: "Reminder" }).fill("x".repeat(81))
  await pressButton(phone, /^More options/)

  await pressButton(phone, "Save")

  await expect(phone.getByText("Use 80 characters or fewer.")).toBeInViewport({ ratio: 1 })
})
