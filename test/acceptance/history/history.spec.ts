import { serializeTimeOfDay } from "../../../core/time/timeOfDay"
import { pressButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { openEditor } from "../support/profileEditor"
import {
  buildProfile,
  buildSchedule,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  PACKAGES,
} from "../support/records"

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]

function buildScheduledProfile(scheduleOverrides = {}) {
  const profile = buildProfile({ blockedPackages: [PACKAGES.clips, PACKAGES.chirp] })
  return { profiles: [profile], schedules: [buildSchedule(profile, scheduleOverrides)] }
}

test("a fresh install shows No locks yet", async ({ openHome, phone }) => {
  await openHome()
  await pressButton(phone, "History")

  await expect(phone.getByRole("heading", { name: "No locks yet" })).toBeVisible()
})

test("a row has the profile, start, end, end reason and duration", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome(buildScheduledProfile())
  await pressButton(phone, "History")
  await simulator.advanceTime(5 * HOUR_MS)

  await expect(phone.getByLabel("Focus, 09:00 – 12:00, Schedule, 3 hours")).toBeVisible()
})

test("times follow the phone's hour format", async ({ openHome, phone, simulator }) => {
  await simulator.setDeviceTraits({ is24Hour: false })
  await openHome(buildScheduledProfile())
  await pressButton(phone, "History")
  await simulator.advanceTime(5 * HOUR_MS)

  await expect(phone.getByText("9:00 AM – 12:00 PM")).toBeVisible()
})

test("times follow a change of time zone", async ({ openHome, phone, simulator }) => {
  await openHome(buildScheduledProfile())
  await pressButton(phone, "History")
  await simulator.advanceTime(5 * HOUR_MS)
  await simulator.setTimeZone("Asia/Kolkata")

  await expect(phone.getByText("14:30 – 17:30")).toBeVisible()
})

test("an active session counts up to now", async ({ openHome, phone, simulator }) => {
  await openHome(buildScheduledProfile())
  await pressButton(phone, "History")
  await simulator.advanceTime(HOUR_MS + 25 * MINUTE_MS)

  await expect(phone.getByLabel("Focus, Since 09:00, Still on, 25 minutes")).toBeVisible()
})

test("a session across midnight is split between two bars", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome(buildScheduledProfile({ startTime: "22:30", endTime: "02:00" }))
  await pressButton(phone, "History")
  await simulator.advanceTime(DAY_MS)

  await expect(phone.getByRole("img", { name: "Monday: 1 hour 30 minutes" })).toBeVisible()
  await expect(phone.getByRole("img", { name: "Today: 2 hours" })).toBeVisible()
  await expect(phone.getByText("22:30 – Tue 02:00")).toBeVisible()
})

test("a deleted profile's sessions keep its name", async ({ openHome, phone, simulator }) => {
  await openHome(buildScheduledProfile())
  await simulator.advanceTime(5 * HOUR_MS)
  await openEditor(phone)
  await pressButton(phone, "Delete profile")
  await pressButton(phone.getByRole("dialog"), /^Delete/)
  await pressButton(phone, "History")

  await expect(phone.getByLabel("Focus, 09:00 – 12:00")).toBeVisible()
  expect(await simulator.getProfiles()).toEqual([])
})

test("the streak counts consecutive days with a lock", async ({ openHome, phone, simulator }) => {
  await openHome(buildScheduledProfile({ daysOfWeek: EVERY_DAY }))
  await pressButton(phone, "History")
  await simulator.advanceTime(3 * DAY_MS)

  await expect(phone.getByLabel("Streak: 3 days")).toBeVisible()
})

test("blocked attempts are counted in total and by app", async ({ openHome, phone, simulator }) => {
  await openHome(buildScheduledProfile())
  await simulator.advanceTime(2 * HOUR_MS)
  for (const packageName of [PACKAGES.chirp, PACKAGES.clips, PACKAGES.clips]) {
    await simulator.launchApp(packageName)
    await simulator.goHome()
  }
  await simulator.advanceTime(3 * HOUR_MS)
  await simulator.launchApp(PACKAGES.blockerTags)
  await pressButton(phone, "History")

  await expect(phone.getByLabel("Blocked attempts: 3")).toBeVisible()
  await expect(phone.getByLabel(/: \d+ times?$/)).toHaveText([/Clips2 times/, /Chirp1 time/])
})

test("an uninstalled app counts in the total only", async ({ openHome, phone, simulator }) => {
  await openHome(buildScheduledProfile())
  await simulator.advanceTime(2 * HOUR_MS)
  for (const packageName of [PACKAGES.chirp, PACKAGES.clips]) {
    await simulator.launchApp(packageName)
    await simulator.goHome()
  }
  await simulator.uninstallApp(PACKAGES.chirp)
  await simulator.launchApp(PACKAGES.blockerTags)
  await pressButton(phone, "History")

  await expect(phone.getByLabel("Blocked attempts: 2")).toBeVisible()
  await expect(phone.getByLabel(/: \d+ times?$/)).toHaveText([/Clips1 time/])
})

test("3,000 sessions mount a bounded number of rows", async ({
  openHome,
  page,
  phone,
  simulator,
}) => {
  const profiles = Array.from({ length: 5 }, (_, index) => buildProfile({ name: `Focus ${index}` }))
  const schedules = profiles.flatMap((profile) =>
    Array.from({ length: 20 }, (_, hour) =>
      buildSchedule(profile, {
        daysOfWeek: EVERY_DAY,
        startTime: serializeTimeOfDay(hour * 60 + 10),
        endTime: serializeTimeOfDay(hour * 60 + 40),
      })
    )
  )
  await openHome({ profiles, schedules, settings: { statsEnabled: false } })
  await simulator.rebootPhone(30 * DAY_MS)
  expect(await simulator.getSessions()).toHaveLength(3000)
  await simulator.launchApp(PACKAGES.blockerTags)
  await pressButton(phone, "History")

  const rows = phone.getByLabel("Schedule, 30 minutes")
  await rows.first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000)
    await expect(phone.getByText("History stays on this phone")).toBeInViewport({ timeout: 500 })
  }).toPass()

  expect(await rows.count()).toBeLessThan(60)
})
