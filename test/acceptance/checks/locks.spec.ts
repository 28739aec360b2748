import type { Locator } from "@playwright/test"

import { advanceMinutes, expectBlockScreen, getVisibleText } from "./steps"
import { lockByPress } from "../locks/lockActions"
import { getButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { holdPointer } from "../support/gestures"
import { openKeySetup, toggleApps } from "../support/profileEditor"
import {
  buildCodeKey,
  buildKeyProfile,
  buildProfile,
  HOUR_MS,
  KITCHEN_CODE,
  PACKAGES,
} from "../support/records"

/** From an empty Home, leaves the editor open on a profile "Focus" that blocks Clips. */
async function draftProfile(phone: Locator) {
  await getButton(phone, "Create profile").click()
  await phone.getByRole("textbox", { name: "Name" }).fill("Focus")
  await toggleApps(phone, ["Clips"])
}

test("check 3: a long-press lock covers its app and shows the elapsed time", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome()
  await draftProfile(phone)
  await getButton(phone, "Save").click()
  await lockByPress(phone, "Focus")
  await advanceMinutes(simulator, 12)

  expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")

  await expectBlockScreen(phone, "Clips")
  expect(await simulator.getNotifications()).toMatchObject([
    { title: "Focus is on", body: expect.stringContaining("12:00") },
  ])
  expect(await simulator.launchApp(PACKAGES.mail)).toBe("opened")
})

test("check 4: a 1 s hold keeps the lock and a 2 s hold ends it", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [buildProfile()] })
  await lockByPress(phone, "Focus")
  await simulator.launchApp(PACKAGES.clips)
  await expectBlockScreen(phone, "Clips")
  await getButton(phone, "Unlock").click()

  await holdPointer(getButton(phone, "Hold to unlock"), 1000)
  await expect(getVisibleText(phone, "Still locked")).toBeVisible()
  expect(await simulator.getSessions()).toMatchObject([{ state: "active" }])

  await holdPointer(getButton(phone, "Hold to unlock"), 2000)
  expect(await simulator.getSessions()).toMatchObject([{ state: "ended", endedBy: "press" }])
  await expect(getVisibleText(phone, "Clips is open")).toBeVisible()
})

test("check 5: only the code that started a lock ends it", async ({
  openHome,
  phone,
  simulator,
}) => {
  const key = buildCodeKey()
  await openHome({ keys: [key], profiles: [buildKeyProfile(key)] })
  await getButton(phone, "Lock Focus").click()
  await simulator.showQrCode(KITCHEN_CODE)
  await advanceMinutes(simulator, 1)
  await getButton(phone, "Scan your code: Focus").click()

  await simulator.showQrCode("https://example.com/another-code")
  await expect(getVisibleText(phone, "This isn't the key for this lock")).toBeVisible()
  expect(await simulator.getSessions()).toMatchObject([{ state: "active" }])

  await simulator.showQrCode(KITCHEN_CODE)
  expect(await simulator.getSessions()).toMatchObject([{ state: "ended", endedBy: "key" }])
  await expect(getButton(phone, "Lock Focus")).toBeVisible()
})

test("check 6: a written tag locks and unlocks with the process killed", async ({
  openHome,
  phone,
  simulator,
}) => {
  // With a random UID, only the written record can identify the tag.
  const tag = { uid: "08000001", hasRandomUid: true }
  await openHome()
  await draftProfile(phone)
  await openKeySetup(phone, "NFC tag")
  await getButton(phone, /Write new tag/).click()
  await simulator.tapTag(tag)
  await getButton(phone, "Use this tag").click()
  await getButton(phone, "Save").click()
  await expect(getButton(phone, "Lock Focus")).toBeVisible()
  expect(await simulator.getTagPayload(tag.uid)).toMatch(/^zl-key:[0-9a-f-]{36}$/)

  await advanceMinutes(simulator, 1)
  await simulator.killProcess()
  await simulator.tapTag(tag)
  expect(await simulator.getToasts()).toEqual(["Focus is locked"])
  expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")

  await advanceMinutes(simulator, 1)
  await simulator.killProcess()
  await simulator.tapTag(tag)
  expect(await simulator.launchApp(PACKAGES.clips)).toBe("opened")
  expect(await simulator.getSessions()).toMatchObject([{ state: "ended", endedBy: "key" }])
})

test("check 8: a lock outlives a reboot and counts the downtime", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [buildProfile()] })
  await lockByPress(phone, "Focus")
  await advanceMinutes(simulator, 10)

  await simulator.rebootPhone(2 * HOUR_MS)

  expect(await simulator.getNotifications()).toMatchObject([
    { body: expect.stringContaining("2:10:00") },
  ])
  expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  await expectBlockScreen(phone, "Clips")
  await expect(phone.getByRole("timer")).toHaveText("2:10:00")
})
