import { expectBlockScreen } from "./steps"
import { spendEmergencyUnlock } from "../emergency/emergencyActions"
import { lockByPress } from "../locks/lockActions"
import { getButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import {
  buildCodeKey,
  buildKeyProfile,
  buildProfile,
  buildTagKey,
  DAY_MS,
  DESK_TAG,
  KITCHEN_CODE,
  PACKAGES,
} from "../support/records"

test("a lock without strict mode leaves system settings open", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [buildProfile()] })
  await lockByPress(phone, "Focus")

  expect(await simulator.launchApp(PACKAGES.settings)).toBe("opened")
})

test.describe("a strict long-press lock", () => {
  test.beforeEach(async ({ openHome, phone }) => {
    await openHome({ profiles: [buildProfile({ isStrict: true })] })
    await lockByPress(phone, "Focus")
  })

  test("covers system settings", async ({ phone, simulator }) => {
    expect(await simulator.launchApp(PACKAGES.settings)).toBe("blocked")
    await expectBlockScreen(phone, "Settings")
  })

  test("covers the package installer after a reboot", async ({ simulator }) => {
    await simulator.rebootPhone(0)

    expect(await simulator.launchApp(PACKAGES.installer)).toBe("blocked")
  })

  test("leaves calls available", async ({ simulator }) => {
    expect(await simulator.launchApp(PACKAGES.dialer)).toBe("opened")
  })

  test("ends with an emergency unlock", async ({ phone, simulator }) => {
    await getButton(phone, "Emergency").click()
    await spendEmergencyUnlock(phone)

    expect(await simulator.launchApp(PACKAGES.settings)).toBe("opened")
  })

  for (const permission of ["usageAccess", "overlay"] as const) {
    test(`uncovers settings until ${permission} is granted again`, async ({ phone, simulator }) => {
      await simulator.setPermission(permission, false)
      expect(await simulator.launchApp(PACKAGES.settings)).toBe("opened")

      await simulator.setPermission(permission, true)
      await expectBlockScreen(phone, "Settings")
    })
  }

  test("uncovers only settings after 24 h, even if no new plan is published", async ({
    simulator,
  }) => {
    await simulator.injectFault("storageOpen")
    await simulator.killProcess()
    await simulator.advanceTime(DAY_MS - 1)
    expect(await simulator.launchApp(PACKAGES.settings)).toBe("blocked")

    await simulator.advanceTime(1)

    expect(await simulator.launchApp(PACKAGES.settings)).toBe("opened")
    expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  })
})

test("a strict tag lock uncovers settings while NFC is off", async ({ openHome, simulator }) => {
  const key = buildTagKey()
  await openHome({ keys: [key], profiles: [buildKeyProfile(key, { isStrict: true })] })
  await simulator.tapTag(DESK_TAG)
  expect(await simulator.launchApp(PACKAGES.settings)).toBe("blocked")

  await simulator.setNfcState("disabled")

  expect(await simulator.launchApp(PACKAGES.settings)).toBe("opened")
})

test("a strict code lock uncovers settings while the camera is denied", async ({
  openHome,
  phone,
  simulator,
}) => {
  const key = buildCodeKey()
  await openHome({ keys: [key], profiles: [buildKeyProfile(key, { isStrict: true })] })
  await getButton(phone, "Lock Focus").click()
  await simulator.showQrCode(KITCHEN_CODE)
  expect(await simulator.launchApp(PACKAGES.settings)).toBe("blocked")

  await simulator.setPermission("camera", false)

  expect(await simulator.launchApp(PACKAGES.settings)).toBe("opened")
})
