import { pressButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { openEditor, saveProfile, toggleApps } from "../support/profileEditor"
import { buildProfile, buildSchedule, PACKAGES } from "../support/records"

test("a new profile blocks the chosen apps", async ({ openHome, phone, simulator }) => {
  await openHome()
  await pressButton(phone, "Create profile")
  await phone.getByRole("textbox", { name: "Name" }).fill("  Deep   work ")
  await toggleApps(phone, ["Chirp"])
  await saveProfile(phone)

  await pressButton(phone, "Lock Deep work")

  expect(await simulator.launchApp(PACKAGES.clips)).toBe("opened")
  expect(await simulator.launchApp(PACKAGES.chirp)).toBe("blocked")
})

test("Save shows an error at each incomplete field", async ({ openHome, phone, simulator }) => {
  await openHome()
  await pressButton(phone, "Create profile")
  await phone.getByRole("radio", { name: "QR code" }).click()

  await pressButton(phone, "Save")

  await expect(phone.getByRole("alert")).toHaveText([
    "Give this profile a name.",
    "Choose at least one app to block.",
    "Choose the code that unlocks this profile.",
  ])
  expect(await simulator.getProfiles()).toEqual([])
})

for (const [name, expectedMessage] of [
  ["DINNER ", "Another profile already has this name."],
  ["x".repeat(31), "Use 30 characters or fewer."],
]) {
  test(`the name "${name}" is refused and stays in the field`, async ({ openHome, phone }) => {
    await openHome({ profiles: [buildProfile(), buildProfile({ name: "Dinner" })] })
    await openEditor(phone)
    await phone.getByRole("textbox", { name: "Name" }).fill(name)

    await pressButton(phone, "Save")

    await expect(phone.getByRole("alert")).toHaveText(expectedMessage)
    await expect(phone.getByRole("textbox", { name: "Name" })).toHaveValue(name)
  })
}

test("Save scrolls to the first error", async ({ openHome, page, phone }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openHome({ profiles: [buildProfile()] })
  await openEditor(phone)
  await phone.getByRole("textbox", { name: "Name" }).clear()
  await pressButton(phone, /^More options/)
  await expect(phone.getByRole("textbox", { name: "Name" })).not.toBeInViewport()

  await pressButton(phone, "Save")

  await expect(phone.getByRole("alert")).toBeInViewport({ ratio: 1 })
})

test("a failed write changes nothing and says so", async ({ openHome, phone, simulator }) => {
  await openHome({ profiles: [buildProfile()] })
  const expectedProfiles = await simulator.getProfiles()
  await openEditor(phone)
  await phone.getByRole("textbox", { name: "Name" }).fill("Study")
  await simulator.injectFault("storageWrite")

  await pressButton(phone, "Save")

  await expect(phone.getByRole("alert")).toContainText("couldn’t be saved, so nothing changed")
  expect(await simulator.getProfiles()).toEqual(expectedProfiles)
})

test("the draft can be saved after a failed write", async ({ openHome, phone, simulator }) => {
  await openHome({ profiles: [buildProfile()] })
  await openEditor(phone)
  await phone.getByRole("textbox", { name: "Name" }).fill("Study")
  await simulator.injectFault("storageFull")
  await pressButton(phone, "Save")
  await expect(phone.getByRole("alert")).toContainText("storage is full")
  await simulator.clearFaults()

  await saveProfile(phone)

  expect(await simulator.getProfiles()).toMatchObject([{ name: "Study" }])
})

test.describe("Back with unsaved changes", () => {
  test.beforeEach(async ({ openHome, phone, simulator }) => {
    await openHome({ profiles: [buildProfile()] })
    await openEditor(phone)
    await phone.getByRole("textbox", { name: "Name" }).fill("Study")
    await simulator.goBack()
  })

  test("keeps the draft on Keep editing", async ({ phone }) => {
    await pressButton(phone, "Keep editing")

    await expect(phone.getByRole("textbox", { name: "Name" })).toHaveValue("Study")
  })

  test("returns to the unchanged profile on Discard", async ({ phone }) => {
    await pressButton(phone, "Discard")

    await expect(phone.getByRole("button", { name: "Lock Focus" })).toBeVisible()
  })
})

test("an uninstalled app is not an unsaved change", async ({ openHome, phone, simulator }) => {
  await openHome({ profiles: [buildProfile({ blockedPackages: [PACKAGES.clips, PACKAGES.news] })] })
  await openEditor(phone)
  await simulator.goHome()
  await simulator.uninstallApp(PACKAGES.news)
  await simulator.launchApp(PACKAGES.blockerTags)
  await expect(phone.getByRole("button", { name: "Apps to block, 1 app" })).toBeVisible()

  await pressButton(phone, "Back")

  await expect(phone.getByRole("button", { name: "Lock Focus" })).toBeVisible()
})

test("Delete removes the profile after confirmation", async ({ openHome, phone, simulator }) => {
  const profile = buildProfile()
  await openHome({ profiles: [profile], schedules: [buildSchedule(profile)] })
  await openEditor(phone)

  await pressButton(phone, "Delete profile")
  await pressButton(phone, "Delete")

  await expect(phone.getByText("No profiles yet — create one")).toBeVisible()
  expect(await simulator.getProfiles()).toEqual([])
})

test("the NFC method is disabled without NFC hardware", async ({ openHome, phone, simulator }) => {
  await simulator.setNfcState("absent")
  await openHome()

  await pressButton(phone, "Create profile")

  await expect(phone.getByRole("radio", { name: "NFC tag" })).toBeDisabled()
  await expect(phone.getByText("This phone has no NFC")).toBeVisible()
})

test("the NFC method links to Settings while NFC is off", async ({
  openHome,
  phone,
  simulator,
}) => {
  await simulator.setNfcState("disabled")
  await openHome()
  await pressButton(phone, "Create profile")
  await phone.getByRole("radio", { name: "NFC tag" }).click()

  await pressButton(phone, /^NFC is off/)

  await expect.poll(() => simulator.getForegroundPackage()).toBe(PACKAGES.settings)
})
