import { getActiveProfileNames, getLockCard, lockByPress, pressHoldRing } from "./lockActions"
import { getButton, getHeading } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { buildProfile, buildSchedule, HOUR_MS, PACKAGES } from "../support/records"

const profile = buildProfile()

test("shows the next start, then today's total", async ({ openHome, phone, simulator }) => {
  await openHome({ profiles: [profile], schedules: [buildSchedule(profile)] })
  await expect(phone.getByText("Today 09:00")).toBeVisible()

  await simulator.advanceTime(4 * HOUR_MS)

  await expect(getButton(phone, "Locked today: 3 hours")).toBeVisible()
})

test("a lock card opens its profile", async ({ openHome, phone }) => {
  await openHome({ profiles: [profile] })
  await lockByPress(phone)

  await getLockCard(phone, "Focus").click()

  await expect(phone.getByRole("textbox", { name: "Name" })).toHaveValue("Focus")
})

test("Lock opens Setup while a permission is missing", async ({ openHome, phone, simulator }) => {
  await openHome({ profiles: [profile] })
  await simulator.setPermission("overlay", false)

  await getButton(phone, "Lock Focus").click()

  await expect(getHeading(phone, "Setup")).toBeVisible()
  expect(await simulator.getSessions()).toEqual([])
})

test("a profile without apps says so and cannot lock", async ({ openHome, phone, simulator }) => {
  await simulator.uninstallApp(PACKAGES.clips)

  await openHome({ profiles: [profile] })

  await expect(phone.getByText("No apps to block")).toBeVisible()
  await expect(getButton(phone, "Lock Focus")).toBeDisabled()
})

test("the warning about an unpublished plan retries", async ({ openHome, phone, simulator }) => {
  await openHome({ profiles: [profile] })
  await simulator.injectFault("planPublication")
  await lockByPress(phone)
  await simulator.clearFaults()

  await getButton(phone, /^Your last change isn’t in effect yet/).click()

  expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
})

test("the reliability offer appears once, after the first lock", async ({
  openHome,
  phone,
  simulator,
}) => {
  const offer = getHeading(phone, "Keep your locks running")
  await openHome({ profiles: [profile], settings: { reliabilityOfferDone: false } })
  await simulator.setPermission("exactAlarm", false)
  await expect(offer).toBeHidden()

  await lockByPress(phone)
  await getButton(phone, "Not now").click()
  await simulator.killProcess()
  await simulator.launchApp(PACKAGES.blockerTags)

  await expect(getLockCard(phone, "Focus")).toBeVisible()
  await expect(offer).toBeHidden()
})

test("the hold tolerates a moving finger", async ({ openHome, page, phone, simulator }) => {
  await openHome({ profiles: [profile] })
  await lockByPress(phone)
  await getButton(phone, "Hold to unlock: Focus").click()

  await pressHoldRing(phone)
  await page.mouse.move(260, 560, { steps: 3 })

  await expect.poll(() => getActiveProfileNames(simulator)).toEqual([])
})
