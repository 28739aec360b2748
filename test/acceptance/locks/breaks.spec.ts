import { getLockCard, lockByPress, startBreak } from "./lockActions"
import { getButton, getHeading } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { buildProfile, MINUTE_MS, PACKAGES, SECOND_MS } from "../support/records"

test.beforeEach(async ({ openHome, phone }) => {
  const suspensionPolicy = { maxCount: 1, durationMinutes: 5 }
  await openHome({
    profiles: [buildProfile({ suspensionPolicy }), buildProfile({ name: "Dinner" })],
  })
  await lockByPress(phone)
})

test.describe("during the wait", () => {
  test.beforeEach(async ({ phone }) => {
    await getButton(phone, /^Take a break/).click()
    await expect(getHeading(phone, "Your break is about to start")).toBeVisible()
  })

  test("the app is still blocked after 9 s", async ({ simulator }) => {
    await simulator.advanceTime(9 * SECOND_MS)

    expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  })

  test("Cancel uses no break", async ({ phone, simulator }) => {
    await getButton(phone, "Cancel").click()
    await simulator.advanceTime(10 * SECOND_MS)

    expect(await simulator.getSessions()).toMatchObject([{ suspensions: [] }])
  })

  test("leaving the app cancels the break", async ({ simulator }) => {
    await simulator.goHome()
    await simulator.advanceTime(10 * SECOND_MS)
    await simulator.launchApp(PACKAGES.blockerTags)

    expect(await simulator.getSessions()).toMatchObject([{ suspensions: [] }])
  })

  test("setting the clock ahead does not shorten it", async ({ phone, simulator }) => {
    await simulator.setClock("2027-01-11T08:01:00Z")

    await expect(phone.getByRole("timer", { name: "10 seconds" })).toBeVisible()
  })
})

test.describe("during a break", () => {
  test.beforeEach(({ phone, simulator }) => startBreak(phone, simulator))

  test("the lock card counts down", async ({ phone, simulator }) => {
    await simulator.advanceTime(90 * SECOND_MS)

    await expect(phone.getByRole("timer")).toHaveText("03:30 left")
  })

  test("the app opens, and is covered when the break ends", async ({ phone, simulator }) => {
    expect(await simulator.launchApp(PACKAGES.clips)).toBe("opened")

    await simulator.advanceTime(5 * MINUTE_MS)

    await expect(getHeading(phone, "Clips can wait")).toBeVisible()
  })

  test("End break resumes blocking and leaves no break", async ({ phone, simulator }) => {
    await getButton(phone, "End break from Focus").click()

    await expect(getLockCard(phone, "Focus")).toBeVisible()
    await expect(getButton(phone, /^Take a break/)).toBeHidden()
    expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  })

  test("blocking resumes with the process killed", async ({ simulator }) => {
    await simulator.killProcess()
    await simulator.advanceTime(5 * MINUTE_MS)

    expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  })

  test("a reboot neither ends nor extends it", async ({ simulator }) => {
    await simulator.rebootPhone(2 * MINUTE_MS)
    expect(await simulator.launchApp(PACKAGES.clips)).toBe("opened")

    await simulator.rebootPhone(3 * MINUTE_MS)
    expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  })
})

test("a break from the block screen returns to the app", async ({ phone, simulator }) => {
  await simulator.launchApp(PACKAGES.clips)

  await startBreak(phone, simulator)

  await expect.poll(() => simulator.getForegroundPackage()).toBe(PACKAGES.clips)
})

test("a break lifts no other profile's lock", async ({ phone, simulator }) => {
  await lockByPress(phone, "Dinner")
  await simulator.launchApp(PACKAGES.clips)

  await startBreak(phone, simulator)

  await expect(phone.getByText("Dinner is on")).toBeVisible()
})
