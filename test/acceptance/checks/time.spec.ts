import type { Locator } from "@playwright/test"

import { advanceMinutes, expectBlockScreen, getVisibleText, PROCESS_STATES } from "./steps"
import type { Simulator } from "../../../dev/simulator/simulatorApi"
import { lockByPress } from "../locks/lockActions"
import { getButton } from "../support/controls"
import { expect, START_TIME, test } from "../support/fixtures"
import { openEditor, pickTime } from "../support/profileEditor"
import {
  buildProfile,
  buildSchedule,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  PACKAGES,
} from "../support/records"

const TIMED_PROFILE = buildProfile({ autoEndMinutes: 5 })
const TIMED_SESSION = {
  state: "ended",
  endedBy: "timer",
  endedAt: Date.parse(START_TIME) + 5 * MINUTE_MS,
}
const SCHEDULED_SESSION = {
  startedAt: Date.parse("2027-01-11T09:00:00Z"),
  endedAt: Date.parse("2027-01-11T12:00:00Z"),
  endedBy: "schedule",
}

/** Sets Monday 09:00 to 12:00 on the profile "Focus" in the editor. */
async function saveMondaySchedule(phone: Locator) {
  await openEditor(phone)
  await getButton(phone, "Add schedule").click()
  const sheet = phone.getByRole("dialog")
  for (const day of [
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
    "Saturday",
    "Sunday",
  ]) {
    await sheet.getByRole("checkbox", { name: day }).setChecked(day === "Monday")
  }
  await pickTime(phone, "Starts", "09:00")
  await pickTime(phone, "Ends", "12:00")
  await getButton(sheet, "Done").click()
  await getButton(phone, "Save").click()
  await expect(getVisibleText(phone, "Today 09:00")).toBeVisible()
}

async function openFromLauncher(simulator: Simulator, packageName: string) {
  await simulator.goHome()
  return simulator.launchApp(packageName)
}

for (const { description, enter } of PROCESS_STATES) {
  test(`check 7: a lock ends after its 5 minutes ${description}`, async ({
    openHome,
    phone,
    simulator,
  }) => {
    await openHome({ profiles: [TIMED_PROFILE] })
    await lockByPress(phone, "Focus")
    await simulator.advanceTime(5 * MINUTE_MS - 1)
    expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
    await enter(simulator)

    await simulator.advanceTime(1)

    expect(await simulator.getNotifications()).toEqual([])
    expect(await openFromLauncher(simulator, PACKAGES.clips)).toBe("opened")
    expect(await simulator.getSessions()).toMatchObject([TIMED_SESSION])
  })

  test(`check 10: History has bars only on days with a lock ${description}`, async ({
    openHome,
    phone,
    simulator,
  }) => {
    await openHome({ profiles: [buildProfile({ autoEndMinutes: 30 })] })
    // Locks on Monday, Wednesday and Friday, then History on Sunday.
    for (let index = 0; index < 3; index += 1) {
      await lockByPress(phone, "Focus")
      await enter(simulator)
      await simulator.advanceTime(2 * DAY_MS)
      await simulator.launchApp(PACKAGES.blockerTags)
    }

    await getButton(phone, "History").click()

    for (const day of ["Monday", "Wednesday", "Friday"]) {
      await expect(phone.getByRole("img", { name: `${day}: 30 minutes` })).toBeVisible()
    }
    for (const day of ["Tuesday", "Thursday", "Saturday", "Today"]) {
      await expect(phone.getByRole("img", { name: `${day}: no locks` })).toBeVisible()
    }
  })

  test(`check 12: a schedule locks at 09:00 and unlocks at 12:00 ${description}`, async ({
    openHome,
    phone,
    simulator,
  }) => {
    await openHome({ profiles: [buildProfile()] })
    await saveMondaySchedule(phone)
    await enter(simulator)
    await simulator.advanceTime(HOUR_MS - 1)
    expect(await simulator.launchApp(PACKAGES.clips)).toBe("opened")

    await simulator.advanceTime(1)
    await expectBlockScreen(phone, "Clips")

    await simulator.advanceTime(3 * HOUR_MS - 1)
    expect(await openFromLauncher(simulator, PACKAGES.clips)).toBe("blocked")
    await enter(simulator)

    await simulator.advanceTime(1)
    expect(await openFromLauncher(simulator, PACKAGES.clips)).toBe("opened")
    expect(await simulator.getSessions()).toMatchObject([SCHEDULED_SESSION])
  })
}

test("check 7: a lock that expires while the phone is off ends at its end time", async ({
  openHome,
  phone,
  simulator,
}) => {
  await openHome({ profiles: [TIMED_PROFILE] })
  await lockByPress(phone, "Focus")

  await simulator.rebootPhone(HOUR_MS)

  expect(await simulator.launchApp(PACKAGES.clips)).toBe("opened")
  expect(await simulator.getSessions()).toMatchObject([TIMED_SESSION])
})

test("check 12: a schedule that starts while the phone is off locks from 09:00", async ({
  openHome,
  simulator,
}) => {
  const profile = buildProfile()
  await openHome({ profiles: [profile], schedules: [buildSchedule(profile)] })

  await simulator.rebootPhone(2 * HOUR_MS)

  expect(await simulator.launchApp(PACKAGES.clips)).toBe("blocked")
  await advanceMinutes(simulator, 120)
  expect(await simulator.getSessions()).toMatchObject([SCHEDULED_SESSION])
})
