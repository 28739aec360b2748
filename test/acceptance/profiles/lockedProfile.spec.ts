import { pressButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { openAppPicker, openEditor, saveProfile, toggleApps } from "../support/profileEditor"
import {
  buildCodeKey,
  buildKeyProfile,
  buildProfile,
  buildSchedule,
  HOUR_MS,
  PACKAGES,
} from "../support/records"

const key = buildCodeKey()
const profile = buildKeyProfile(key, {
  isStrict: true,
  suspensionPolicy: { maxCount: 2, durationMinutes: 5 },
})
// The schedule starts one hour after the test's start time.
const records = { keys: [key], profiles: [profile], schedules: [buildSchedule(profile)] }

test.describe("the editor of a locked profile", () => {
  test.beforeEach(async ({ openHome, phone, simulator }) => {
    await openHome(records)
    await simulator.advanceTime(HOUR_MS)
    await openEditor(phone)
    await expect(phone.getByText("This profile is locked")).toBeVisible()
  })

  test("saves a new name and an added app", async ({ phone, simulator }) => {
    await phone.getByRole("textbox", { name: "Name" }).fill("Study")
    await toggleApps(phone, ["Chirp"])

    await saveProfile(phone)

    expect(await simulator.getProfiles()).toMatchObject([{ name: "Study" }])
    expect(await simulator.launchApp(PACKAGES.chirp)).toBe("blocked")
  })

  test("cannot remove an app", async ({ phone }) => {
    await openAppPicker(phone)

    await expect(phone.getByRole("checkbox", { name: "Clips" })).toBeDisabled()
  })

  test("keeps a blocked app that is not installed", async ({ phone, simulator }) => {
    await simulator.uninstallApp(PACKAGES.clips)
    await toggleApps(phone, ["Chirp"])

    await saveProfile(phone)

    const [{ blockedPackages }] = await simulator.getProfiles()
    expect(blockedPackages.sort()).toEqual([PACKAGES.chirp, PACKAGES.clips])
  })

  test("offers no way to change the method or to reach a code", async ({ phone }) => {
    await phone.getByLabel("Key: Kitchen code").click()

    await expect(phone.getByRole("heading", { name: "Edit profile" })).toBeVisible()
    await expect(phone.getByRole("radio", { name: "Long press" })).toBeDisabled()
  })

  test("offers no way to change auto-end or schedules", async ({ phone }) => {
    const timingButtons = phone.getByRole("button", {
      name: /^(End automatically|09:00|Add schedule)/,
    })

    await expect(timingButtons).toHaveCount(0)
    await expect(phone.getByRole("switch", { name: "Schedule 09:00" })).toBeDisabled()
  })

  test("offers no weaker option", async ({ phone }) => {
    await pressButton(phone, /^More options/)

    await expect(phone.getByRole("switch", { name: "Strict mode" })).toBeDisabled()
    await expect(phone.getByRole("switch", { name: "Block everything except" })).toBeDisabled()
    await expect(phone.getByLabel("Breaks per lock").getByRole("radio")).toHaveText(["1", "2"])
    await expect(phone.getByLabel("Length of each break").getByRole("radio")).toHaveText(["5 min"])
  })

  test("refuses deletion", async ({ phone }) => {
    await pressButton(phone, "Delete profile")

    await expect(phone.getByText("“Focus” can’t be deleted while its lock is on.")).toBeVisible()
    await expect(phone.getByRole("button", { name: "Delete", exact: true })).toHaveCount(0)
  })
})

test.describe("a lock that starts during editing", () => {
  test.beforeEach(async ({ openHome, phone, simulator }) => {
    await openHome(records)
    await openEditor(phone)
    await phone.getByRole("textbox", { name: "Name" }).fill("Study")
    await phone.getByRole("radio", { name: "Long press" }).click()
    await simulator.advanceTime(HOUR_MS)
  })

  test("refuses the edit that would weaken it", async ({ phone, simulator }) => {
    await pressButton(phone, "Save")

    await expect(phone.getByText("This can’t be changed while the lock is on.")).toBeVisible()
    expect(await simulator.getProfiles()).toMatchObject([{ name: "Focus", method: "qr" }])
  })

  test("lets the user undo that edit and keep the others", async ({ phone, simulator }) => {
    await pressButton(phone, "Undo those changes")

    await saveProfile(phone)

    expect(await simulator.getProfiles()).toMatchObject([{ name: "Study", method: "qr" }])
  })
})

test("a locked allow list can shrink but not grow", async ({ openHome, phone }) => {
  await openHome({
    profiles: [buildProfile({ blockingMode: "allowList", allowedPackages: [PACKAGES.maps] })],
  })
  await pressButton(phone, "Lock Focus")
  await openEditor(phone)

  await openAppPicker(phone)

  await expect(phone.getByRole("checkbox", { name: "Maps" })).toBeEnabled()
  await expect(phone.getByRole("checkbox", { name: "Clips" })).toBeDisabled()
})
