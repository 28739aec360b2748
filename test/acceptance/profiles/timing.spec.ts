import { pressButton } from "../support/controls"
import { expect, test } from "../support/fixtures"
import { openEditor, pickTime, saveProfile } from "../support/profileEditor"
import { buildProfile, buildSchedule, HOUR_MS, PACKAGES } from "../support/records"

test.describe("auto-end", () => {
  test.beforeEach(async ({ openHome, phone }) => {
    await openHome({ profiles: [buildProfile()] })
    await openEditor(phone)
    await pressButton(phone, /^End automatically/)
  })

  test("stores a preset", async ({ phone, simulator }) => {
    await phone.getByRole("radio", { name: "2 hours" }).click()
    await pressButton(phone, "Done")
    await saveProfile(phone)

    expect(await simulator.getProfiles()).toMatchObject([{ autoEndMinutes: 120 }])
  })

  test("stores a custom duration as people type it", async ({ phone, simulator }) => {
    await phone.getByRole("radio", { name: "Custom" }).click()
    await phone.getByRole("textbox", { name: "Hours" }).fill("1,5")
    await phone.getByRole("textbox", { name: "Minutes" }).fill(" 05 ")
    await pressButton(phone, "Done")
    await saveProfile(phone)

    expect(await simulator.getProfiles()).toMatchObject([{ autoEndMinutes: 95 }])
  })

  for (const minutes of ["4", "1441", "-10"]) {
    test(`refuses ${minutes} minutes and keeps the input`, async ({ phone }) => {
      await phone.getByRole("radio", { name: "Custom" }).click()
      await phone.getByRole("textbox", { name: "Minutes" }).fill(minutes)

      await pressButton(phone, "Done")

      await expect(phone.getByRole("alert")).toHaveText("Choose a time from 5 minutes to 24 hours.")
      await expect(phone.getByRole("textbox", { name: "Minutes" })).toHaveValue(minutes)
    })
  }
})

test.describe("a new schedule", () => {
  test.beforeEach(async ({ openHome, phone }) => {
    await openHome({ profiles: [buildProfile()] })
    await openEditor(phone)
    await pressButton(phone, "Add schedule")
  })

  test("can end on the next day", async ({ phone, simulator }) => {
    await pickTime(phone, "Starts", "21:00")
    await pickTime(phone, "Ends", "02:00")
    await expect(phone.getByRole("button", { name: "Ends next day 02:00" })).toBeVisible()
    await pressButton(phone, "Done")
    await saveProfile(phone)

    await simulator.advanceTime(13 * HOUR_MS)

    expect(await simulator.getSessions()).toMatchObject([
      { startedAt: Date.parse("2027-01-11T21:00Z"), endsAt: Date.parse("2027-01-12T02:00Z") },
    ])
  })

  test("can have no end time", async ({ phone, simulator }) => {
    await phone.getByRole("switch", { name: "No end time" }).click()
    await pressButton(phone, "Done")
    await saveProfile(phone)

    await simulator.advanceTime(HOUR_MS)

    expect(await simulator.getSessions()).toMatchObject([{ state: "active", endsAt: null }])
  })

  test("shows the next start when the current time is inside its span", async ({ phone }) => {
    await pickTime(phone, "Starts", "07:00")

    await expect(phone.getByText("First lock: Tomorrow 07:00")).toBeVisible()
  })

  test("needs a day", async ({ phone }) => {
    for (const day of ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]) {
      await phone.getByRole("checkbox", { name: day }).click()
    }

    await pressButton(phone, "Done")

    await expect(phone.getByRole("alert")).toHaveText("Choose at least one day.")
  })

  test("needs different start and end times", async ({ phone }) => {
    await pickTime(phone, "Ends", "09:00")

    await pressButton(phone, "Done")

    await expect(phone.getByRole("alert")).toHaveText("Start and end can’t be the same time.")
  })
})

test("the days start on the phone's first day", async ({ openHome, phone, simulator }) => {
  await simulator.setDeviceTraits({ firstDayOfWeek: 7 })
  await openHome({ profiles: [buildProfile()] })
  await openEditor(phone)

  await pressButton(phone, "Add schedule")

  await expect(phone.getByRole("checkbox").first()).toHaveAccessibleName("Sunday")
})

test.describe("a stored schedule", () => {
  test.beforeEach(async ({ openHome, phone }) => {
    const profile = buildProfile()
    await openHome({ profiles: [profile], schedules: [buildSchedule(profile)] })
    await openEditor(phone)
  })

  test("does not start once it is turned off", async ({ phone, simulator }) => {
    await phone.getByRole("switch", { name: "Schedule 09:00" }).click()
    await saveProfile(phone)

    await simulator.advanceTime(2 * HOUR_MS)

    expect(await simulator.getSessions()).toEqual([])
  })

  test("does not start once it is removed", async ({ phone, simulator }) => {
    await pressButton(phone, /^09:00/)
    await pressButton(phone, "Remove schedule")
    await saveProfile(phone)

    await simulator.advanceTime(2 * HOUR_MS)

    expect(await simulator.getSessions()).toEqual([])
  })

  test("gets a note when auto-end shortens it", async ({ phone }) => {
    await pressButton(phone, /^End automatically/)
    await phone.getByRole("radio", { name: "1 hour" }).click()
    await pressButton(phone, "Done")

    await expect(phone.getByText("ends a scheduled lock early, after 1 hour")).toBeVisible()
  })

  test("gets a note when another one overlaps it", async ({ phone }) => {
    await pressButton(phone, "Add schedule")
    await pressButton(phone, "Done")

    await expect(phone.getByText("Two schedules overlap")).toBeVisible()
  })

  test("prevents a second exact-alarm request", async ({ phone, simulator }) => {
    await simulator.setPermission("exactAlarm", false)
    await pressButton(phone, "Add schedule")
    await pressButton(phone, "Done")

    await saveProfile(phone)

    await expect(phone.getByText("Start schedules on time")).toHaveCount(0)
  })
})

test.describe("the exact-alarm request after the first schedule", () => {
  test.beforeEach(async ({ openHome, phone, simulator }) => {
    await openHome({ profiles: [buildProfile()] })
    await simulator.setPermission("exactAlarm", false)
    await openEditor(phone)
    await pressButton(phone, "Add schedule")
    await pressButton(phone, "Done")
    await pressButton(phone, "Save")
  })

  test("opens Settings", async ({ phone, simulator }) => {
    await pressButton(phone, "Open Settings")

    await expect.poll(() => simulator.getForegroundPackage()).toBe(PACKAGES.settings)
  })

  test("can be declined without losing the schedule", async ({ phone, simulator }) => {
    await pressButton(phone, "Not now")

    await simulator.advanceTime(HOUR_MS)

    expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  })
})
