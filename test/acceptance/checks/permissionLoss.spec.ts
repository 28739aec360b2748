import { expectBlockScreen, getVisibleText } from "./steps"
import type { Simulator } from "../../../dev/simulator/simulatorApi"
import { lockByPress } from "../locks/lockActions"
import { getButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { buildProfile, PACKAGES } from "../support/records"

const WARNING = "Blocking paused — permission missing"

async function findWarning(simulator: Simulator) {
  return (await simulator.getNotifications()).find(({ title }) => title === WARNING)
}

test.beforeEach(async ({ openHome, phone }) => {
  await openHome({ profiles: [buildProfile()] })
  await lockByPress(phone, "Focus")
})

for (const permission of ["usageAccess", "overlay"] as const) {
  test(`losing ${permission} with the process killed warns and keeps the session`, async ({
    simulator,
  }) => {
    await simulator.killProcess()

    await simulator.setPermission(permission, false)

    expect(await findWarning(simulator)).toBeDefined()
    expect(await simulator.launchApp(PACKAGES.clips)).toBe("opened")
    expect(await simulator.getSessions()).toMatchObject([{ state: "active" }])
  })

  test(`regaining ${permission} covers the open app and removes the warning`, async ({
    phone,
    simulator,
  }) => {
    await simulator.setPermission(permission, false)
    await simulator.killProcess()
    await simulator.launchApp(PACKAGES.clips)

    await simulator.setPermission(permission, true)

    await expectBlockScreen(phone, "Clips")
    expect(await findWarning(simulator)).toBeUndefined()
  })
}

test("the warning opens Setup from a killed process and stays posted", async ({
  phone,
  simulator,
}) => {
  await simulator.setPermission("overlay", false)
  await simulator.killProcess()

  await simulator.tapNotification((await findWarning(simulator)).id)

  await expect(getButton(phone, "Open Settings: Display over other apps")).toBeVisible()
  expect(await findWarning(simulator)).toBeDefined()
})

test("the warning returns after a reboot", async ({ simulator }) => {
  await simulator.setPermission("overlay", false)

  await simulator.rebootPhone(0)

  expect(await findWarning(simulator)).toBeDefined()
})

test("Home shows the warning and still offers to unlock", async ({ phone, simulator }) => {
  await simulator.setPermission("usageAccess", false)

  await expect(getVisibleText(phone, WARNING)).toBeVisible()
  await expect(getButton(phone, "Hold to unlock: Focus")).toBeEnabled()
})

test("the other detection mode takes over without a warning", async ({ simulator }) => {
  await simulator.setPermission("accessibility", true)

  await simulator.setPermission("usageAccess", false)

  expect(await findWarning(simulator)).toBeUndefined()
  expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
})
